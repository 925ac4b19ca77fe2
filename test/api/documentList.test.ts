import type { DocumentListItem } from "@rubrica/clinical/documents";
import { expect, test } from "vitest";
import { listAllItems } from "../support/pages";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
  issueDraft,
} from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

const account = setUpAccount(server);
const patient = setUpPatient(account);

async function listIds(query: string): Promise<string[]> {
  const documents = await listAllItems<DocumentListItem>(account, `/documents?${query}`);
  return documents.map((document) => document.id);
}

test("a row names the patient, type, date and status", async () => {
  server.setTime("2027-03-10T15:00:00Z");
  await issueDocument(
    account,
    patient.id,
    buildPrescriptionBody({ drugName: "Losartan", strength: "50 mg" }),
  );

  expect(await account.get("/documents")).toMatchObject({
    items: [
      {
        patientName: "Ana Teste",
        label: "Prescription",
        summary: "Losartan 50 mg",
        date: "2027-03-10",
        status: "issued",
      },
    ],
    nextCursor: null,
  });
});

test("documents sort by their time of issue, newest first", async () => {
  server.setTime("2027-03-01T15:00:00Z");
  const writtenFirst = await createDraft(account, patient.id);
  server.setTime("2027-03-02T15:00:00Z");
  const issuedFirst = await issueDocument(account, patient.id);
  server.setTime("2027-03-02T16:00:00Z");
  await issueDraft(account, writtenFirst.id);

  expect(await listIds("limit=30")).toEqual([writtenFirst.id, issuedFirst.id]);
});

test.each([1, 2, 7])(
  "pages of %i hold each of 7 documents with one timestamp once",
  async (limit) => {
    server.setTime("2027-03-10T15:00:00Z");
    const drafts = await Promise.all(
      Array.from({ length: 7 }, () => createDraft(account, patient.id)),
    );

    expect(await listIds(`limit=${limit}`)).toEqual(
      drafts
        .map((draft) => draft.id)
        .sort()
        .reverse(),
    );
  },
);

test("the status and type filters combine", async () => {
  const examBody = { type: "exam", examItems: [{ examName: "TSH" }] };
  const issuedExam = await issueDocument(account, patient.id, examBody);
  await createDraft(account, patient.id, examBody);
  await issueDocument(account, patient.id);

  expect(await listIds("status=issued&type=exam")).toEqual([issuedExam.id]);
});

test("the patient filter leaves out other patients", async () => {
  const otherPatient = await createPatient(account, { name: "Bruno Costa" });
  const draft = await createDraft(account, patient.id);
  await createDraft(account, otherPatient.id);

  expect(await listIds(`patientId=${patient.id}`)).toEqual([draft.id]);
});

test.each(["carvedilol", "12.5", "d'avila", "DAVILA carvedilol", "with food"])(
  "searching %j finds a document by its patient and its text",
  async (q) => {
    const otherPatient = await createPatient(account, { name: "Bruna D’Ávila" });
    const item = { drugName: "Carvedilol", strength: "12,5 mg", instructions: "Take with food" };
    const { id } = await issueDocument(account, otherPatient.id, buildPrescriptionBody(item));
    await issueDocument(account, patient.id);

    expect(await listIds(new URLSearchParams({ q }).toString())).toEqual([id]);
  },
);

test("a search needs every word", async () => {
  await issueDocument(account, patient.id);

  expect(await listIds("q=ana+carvedilol")).toEqual([]);
});

test("a document issued at 22:30 on 31 January is in January's range only", async () => {
  server.setTime("2027-02-01T01:30:00Z");
  const { id } = await issueDocument(account, patient.id);

  expect(await listIds("from=2027-01-31&to=2027-01-31")).toEqual([id]);
  expect(await listIds("from=2027-02-01")).toEqual([]);
  expect(await listIds("to=2027-01-30")).toEqual([]);
});

test.each(["cursor=bm90LWEta2V5", "status=lost", "from=2027-13-01", "limit=0"])(
  "the query %s is refused",
  async (query) => {
    expect((await account.request("GET", `/documents?${query}`)).status).toBe(422);
  },
);
