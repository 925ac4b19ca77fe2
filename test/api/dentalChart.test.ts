import { randomUUID } from "node:crypto";
import type { DentalChart, ToothState } from "@rubrica/clinical/dentistry";
import { filterHistoryEntries, type HistoryPage } from "@rubrica/clinical/history";
import { describe, expect, test } from "vitest";
import { createAttachment } from "../support/attachments";
import { buildPlanBody, issuePlan, markTeeth, tickRow } from "../support/dentalRecords";
import { createCompleteContent } from "../support/generalDocuments";
import { createNote } from "../support/historyRecords";
import { createDraft, issueDocument } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const EXTRACTION = { procedure: "Surgical extraction", teeth: "38" };

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);

async function listStates() {
  return (await account.get<DentalChart>(`/patients/${patient.id}/teeth`)).teeth;
}

async function listTeeth(flag: Exclude<keyof ToothState, "tooth">) {
  return (await listStates()).filter((state) => state[flag]).map(({ tooth }) => tooth);
}

async function listEntries(queryString = "") {
  return (await account.get<HistoryPage>(`/patients/${patient.id}/history?${queryString}`)).items;
}

function issueAftercare(site: string, blankValues = {}) {
  const { kind, fields } = createCompleteContent("aftercare", { site, reviewDate: "" });
  return issueDocument(account, patient.id, { type: "other", kind, fields, blankValues });
}

/** Each names tooth 36, and none counts. */
async function createVoidEntries() {
  const note = await createNote(account, patient.id, { category: "procedure", teeth: ["36"] });
  const amendment = { id: randomUUID(), kind: "error", text: "Wrong patient" };
  await account.post(`/patients/${patient.id}/notes/${note.id}/amendments`, amendment);
  const plan = await issuePlan(account, patient.id, [{ teeth: "36" }]);
  await account.post(`/documents/${plan.id}/cancel`, { reason: "Wrong patient" });
  await createDraft(account, patient.id, buildPlanBody([{ teeth: "36" }]));
}

test("a tooth is planned until its last row is done, and treated from its first", async () => {
  const rows = [{ teeth: "16, 36" }, { procedure: "Crown", teeth: "36" }, { teeth: "75" }];

  await tickRow(account, await issuePlan(account, patient.id, rows), 0);

  expect(await listTeeth("isPlanned")).toEqual(["36", "75"]);
  expect(await listTeeth("isTreated")).toEqual(["16", "36"]);
});

test("a procedure note treats its teeth, and a visit note does not", async () => {
  await createNote(account, patient.id, { category: "procedure", teeth: ["11"] });
  await createNote(account, patient.id, { category: "visit", teeth: ["21"] });

  expect(await listTeeth("isTreated")).toEqual(["11"]);
});

test("withdrawn notes, cancelled documents and drafts mark nothing", async () => {
  await createVoidEntries();

  expect(await listStates()).toEqual([]);
});

describe("a missing tooth", () => {
  test("is never inferred from the name of a procedure", async () => {
    await tickRow(account, await issuePlan(account, patient.id, [EXTRACTION]), 0);

    expect(await listTeeth("isMissing")).toEqual([]);
  });

  test("follows from a confirmed extraction, until that tick is undone", async () => {
    const plan = await issuePlan(account, patient.id, [EXTRACTION]);
    const note = await tickRow(account, plan, 0, { isExtraction: true });
    expect(await listTeeth("isMissing")).toEqual(["38"]);

    await account.request("DELETE", `/patients/${patient.id}/plan-ticks/${note.id}`);

    expect(await listTeeth("isMissing")).toEqual([]);
  });

  test("is marked once when only a second phone's tick confirms the extraction", async () => {
    const plan = await issuePlan(account, patient.id, [EXTRACTION]);
    await tickRow(account, plan, 0);
    const secondTick = { id: randomUUID(), isExtraction: true };

    await tickRow(account, plan, 0, secondTick);
    await tickRow(account, plan, 0, secondTick);

    expect(await listEntries("type=tooth")).toMatchObject([
      { label: "Marked as missing: tooth 38" },
    ]);
  });

  test("follows the mark that was made last, whichever arrives first", async () => {
    const undo = { teeth: ["18"], isMissing: false, writtenAt: "2026-05-02T10:00:00.000Z" };
    await markTeeth(account, patient.id, undo);

    await markTeeth(account, patient.id, {
      teeth: ["28", "18"],
      writtenAt: "2026-05-01T10:00:00.000Z",
    });

    expect(await listTeeth("isMissing")).toEqual(["28"]);
  });

  test("is recorded once by a repeated request", async () => {
    const mark = { id: randomUUID(), teeth: ["18"] };

    await markTeeth(account, patient.id, mark);
    await markTeeth(account, patient.id, mark);

    expect(await listEntries()).toHaveLength(1);
  });

  test.each([
    [409, { isMissing: false }],
    [422, { id: randomUUID(), teeth: [] }],
    [422, { id: randomUUID(), teeth: ["19"] }],
  ])("is a %i when the request is repeated with %j", async (expectedStatus, changes) => {
    const mark = { id: randomUUID(), teeth: ["18"], isMissing: true };
    await markTeeth(account, patient.id, mark);

    const url = `/patients/${patient.id}/tooth-marks`;
    const response = await account.request("POST", url, { ...mark, ...changes });

    expect(response.status).toBe(expectedStatus);
  });

  test("is counted before its patient is deleted", async () => {
    await markTeeth(account, patient.id, { teeth: ["18"] });

    const counts = await account.get(`/patients/${patient.id}/deletion`);

    expect(counts).toMatchObject({ toothMarkCount: 1 });
  });

  test.each(["missing 18", "ausente 18"])("is found by the search %j", async (searchText) => {
    await markTeeth(account, patient.id, { teeth: ["18"] });

    expect(await listEntries(`q=${searchText}`)).toHaveLength(1);
  });

  test.each(["export", "fhir"])("is in the record's %s", async (route) => {
    await markTeeth(account, patient.id, { teeth: ["18"] });

    const { body } = await account.request("GET", `/patients/${patient.id}/${route}`);

    expect(JSON.stringify(body)).toContain("Marked as missing: tooth 18");
  });
});

describe("a tooth's entries", () => {
  test("are the notes, files and documents whose structured teeth name it", async () => {
    const expectedEntries = [
      await createNote(account, patient.id, { teeth: ["36", "37"] }),
      await createAttachment(account, patient.id, { teeth: "35,36" }),
      await issuePlan(account, patient.id, [{ teeth: "11" }, { teeth: "36" }]),
      await issueAftercare("Dente [[Dente]]", { Dente: "36" }),
      await issueAftercare("Tooth 36"),
    ];
    await createNote(account, patient.id, { teeth: ["37"] });

    const ids = (await listEntries("tooth=36")).map(({ id }) => id);

    expect(ids.sort()).toEqual(expectedEntries.map(({ id }) => id).sort());
  });

  test("exclude a number in prose", async () => {
    await createNote(account, patient.id, { text: "Temp 36.5, pain in tooth 36" });
    await createAttachment(account, patient.id, { title: "Result 36" });
    await issueDocument(account, patient.id, {
      type: "other",
      title: "Letter",
      bodyText: "Age 36",
    });

    expect(await listEntries("tooth=36")).toEqual([]);
  });

  test.each([
    [{ examName: "Radiografia periapical do dente 36" }, 1],
    [{ examName: "Periapical x-ray", indication: "Pain in tooth 36" }, 1],
    [{ examName: "Blood count", indication: "Temp 36.5" }, 0],
    [{ examName: "Ultrasound", indication: "36" }, 0],
  ])("list an exam request for %j %i times", async (examItem, expectedCount) => {
    await issueDocument(account, patient.id, { type: "exam", examItems: [examItem] });

    expect(await listEntries("tooth=36")).toHaveLength(expectedCount);
  });

  test("exclude withdrawn notes, cancelled documents and drafts", async () => {
    await createVoidEntries();

    expect(await listEntries("tooth=36")).toEqual([]);
  });

  test("are the same when an offline phone filters its cached rows", async () => {
    await createVoidEntries();
    await tickRow(account, await issuePlan(account, patient.id, [{ teeth: "36" }]), 0);
    await markTeeth(account, patient.id, { teeth: ["36"] });

    const filteredEntries = filterHistoryEntries(await listEntries(), { tooth: "36" });

    expect(filteredEntries).toHaveLength(3);
    expect(filteredEntries).toEqual(await listEntries("tooth=36"));
  });
});
