import { randomUUID } from "node:crypto";
import type { ErrorBody } from "@rubrica/clinical/common";
import type { PdfSource } from "@rubrica/clinical/printouts";
import { beforeEach, expect, test } from "vitest";
import { buildPrescriptionBody, createDraft, issueDocument, LETTER_BODY } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account, { allergies: ["latex"] });

beforeEach(() => server.setTime("2027-03-01T10:00:00-03:00"));

function addNote(text: string, date = "2027-03-01"): Promise<unknown> {
  return account.post(`/patients/${patient.id}/notes`, {
    id: randomUUID(),
    category: "visit",
    date,
    text,
  });
}

async function getExportHtml(query = ""): Promise<string> {
  return (await account.get<PdfSource>(`/patients/${patient.id}/export?${query}`)).html;
}

test("a history of 120 entries is exported whole, each once", async () => {
  const texts = Array.from({ length: 120 }, (_, index) => `Entry ${index}.`);
  await Promise.all(texts.map((text) => addNote(text)));
  expect((await getExportHtml()).match(/Entry \d+\./g)?.sort()).toEqual(texts.sort());
});

test("a period includes its first and last day, newest first", async () => {
  for (const date of ["2026-12-31", "2027-01-01", "2027-01-31", "2027-02-01"])
    await addNote(`Seen ${date}`, date);
  const html = await getExportHtml("from=2027-01-01&to=2027-01-31");
  expect(html.match(/Seen [\d-]+/g)).toEqual(["Seen 2027-01-31", "Seen 2027-01-01"]);
});

test.each([
  ["allergies", "latex"],
  ["medicines", "Warfarin"],
  ["documents", LETTER_BODY.title],
  ["notes", "Feels well"],
])("the section %s alone prints only its own content", async (section, expected) => {
  await account.post(`/patients/${patient.id}/medications/outside`, {
    id: randomUUID(),
    drugName: "Warfarin",
  });
  await issueDocument(account, patient.id);
  await addNote("Feels well");
  const html = await getExportHtml(`sections=${section}`);
  const markers = ["latex", "Warfarin", LETTER_BODY.title, "Feels well"];
  expect(markers.filter((marker) => html.includes(marker))).toEqual([expected]);
});

test("a record with no medicine says that none is current", async () => {
  expect(await getExportHtml("sections=medicines")).toMatch(/Current medicines.*None recorded/s);
});

test("a record whose only medicine has no stated duration does not say that none is current", async () => {
  await account.post(`/patients/${patient.id}/medications/outside`, {
    id: randomUUID(),
    drugName: "Warfarin",
  });
  const html = await getExportHtml("sections=medicines");
  expect(html).toMatch(/no stated duration.*Warfarin/s);
  expect(html).not.toContain("None recorded");
});

test("a draft is left out", async () => {
  await createDraft(account, patient.id);
  expect(await getExportHtml()).not.toContain(LETTER_BODY.title);
});

test("in Portuguese, a stop's reason is translated in the list and the timeline", async () => {
  const { prescriptionItems } = await issueDocument(
    account,
    patient.id,
    buildPrescriptionBody({ drugName: "Enalapril" }),
  );
  await account.post(`/patients/${patient.id}/medications/actions`, {
    id: randomUUID(),
    type: "stop",
    courseId: prescriptionItems[0]?.id,
    reason: "adverse-reaction",
    note: "tosse",
  });
  expect((await getExportHtml("language=pt-BR")).match(/Reação adversa \(tosse\)/g)).toHaveLength(
    2,
  );
});

test("markup in a note stays text", async () => {
  await addNote("<b>INR</b> & platelets");
  expect(await getExportHtml()).toContain("&lt;b>INR&lt;/b> &amp; platelets");
});

test.each([
  "from=2027-02-01&to=2027-01-31",
  "sections=",
  "sections=billing",
  "language=fr",
  "documentDetail=brief",
])("the query %s is refused", async (query) => {
  expect((await account.request("GET", `/patients/${patient.id}/export?${query}`)).status).toBe(
    422,
  );
});

test("a history too large for one PDF is refused rather than cut", async () => {
  await Promise.all(Array.from({ length: 200 }, () => addNote("x".repeat(20_000))));
  const { body } = await account.request<ErrorBody>("GET", `/patients/${patient.id}/export`);
  expect(body.message).toContain("Choose a shorter period");
});
