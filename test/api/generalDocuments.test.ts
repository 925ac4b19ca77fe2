import { randomUUID } from "node:crypto";
import type { ErrorBody } from "@rubrica/clinical/common";
import type { ClinicalDocument, DocumentPreview } from "@rubrica/clinical/documents";
import {
  documentKindSchema,
  type DocumentKind,
  type FieldValues,
} from "@rubrica/clinical/generalDocuments";
import { listLetterMedicines, type MedicineList } from "@rubrica/clinical/medicines";
import { beforeEach, describe, expect, test } from "vitest";
import { createCompleteContent } from "../support/generalDocuments";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
  issueDraft,
  LETTER_BODY,
} from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account, { allergies: ["penicillin"] });

// 22:30 on 7 January in São Paulo, which is already 8 January in UTC.
beforeEach(() => server.setTime("2027-01-08T01:30:00Z"));

function buildBody(kind: DocumentKind, fields?: FieldValues) {
  return { type: "other", ...createCompleteContent(kind, fields) };
}

async function requestIssue(body: object) {
  const { id } = await createDraft(account, patient.id, body);
  const { fingerprint } = await account.get<DocumentPreview>(`/documents/${id}/preview`);
  return account.request<ErrorBody>("POST", `/documents/${id}/issue`, {
    pin: account.pin,
    fingerprint,
  });
}

test.each(documentKindSchema.options)("issues a complete %s", async (kind) => {
  expect(await issueDocument(account, patient.id, buildBody(kind))).toMatchObject({
    kind,
    status: "issued",
  });
});

test("refuses an unknown merge field and an unfilled blank, naming both", async () => {
  const response = await requestIssue({
    ...LETTER_BODY,
    bodyText: "{{patient.nmae}}, tooth [[Tooth]]",
  });
  expect(response.status).toBe(422);
  expect(response.body.message).toMatch(/patient\.nmae.*Tooth/);
});

test("refuses an attendance dated tomorrow in the professional's time zone", async () => {
  const response = await requestIssue(buildBody("attendance", { date: "2027-01-08" }));
  expect(response.body.fields).toEqual({ "fields.date": "This date cannot be in the future." });
});

test("refuses a field that the kind does not have, by name", async () => {
  const response = await requestIssue(buildBody("referral", { reason: "Chest pain" }));
  expect([response.status, response.body.message]).toEqual([
    422,
    expect.stringContaining("“reason”"),
  ]);
});

test.each([
  [{ rows: [{ procedure: "Crown", fee: 200 }] }, "Write numbers as text"],
  [{ alternatives: "x".repeat(20_001) }, "at most 20,000 characters"],
])("refuses to save a malformed field, naming the cause (%#)", async (fields, expectedMessage) => {
  const body = {
    id: randomUUID(),
    patientId: patient.id,
    type: "other",
    kind: "dental-plan",
    fields,
  };
  const response = await account.request<ErrorBody>("POST", "/documents", body);
  expect(response.body.fields).toEqual({
    [`fields.${Object.keys(fields)[0]}`]: expect.stringContaining(expectedMessage),
  });
});

test("an infant's merged age is the same a year after issue", async () => {
  const infant = await createPatient(account, { name: "Bia Teste", birthDate: "2026-10-20" });
  const { id } = await issueDocument(account, infant.id, {
    ...LETTER_BODY,
    bodyText: "{{patient.age}}",
  });
  server.setTime("2028-01-07T15:00:00Z");
  const { printout } = await account.get<ClinicalDocument>(`/documents/${id}`);
  expect(printout?.blocks).toMatchObject([{ text: "2 months 18 days" }]);
});

describe("a referral for a patient on losartan and sertraline, with sertraline unticked", () => {
  let prescription: ClinicalDocument;
  let draft: ClinicalDocument;

  async function listMedicineLines() {
    return listLetterMedicines(
      await account.get<MedicineList>(`/patients/${patient.id}/medications`),
      "en",
    ).map(({ line }) => line);
  }

  beforeEach(async () => {
    const items = ["Losartan", "Sertraline"].map((drugName) => ({ drugName, continuousUse: true }));
    prescription = await issueDocument(account, patient.id, buildPrescriptionBody(...items));
    const medicines = (await listMedicineLines()).filter((line) => line.startsWith("Losartan"));
    draft = await createDraft(account, patient.id, buildBody("referral", { medicines }));
  });

  test("holds losartan, and sertraline nowhere", async () => {
    const storedText = JSON.stringify(await issueDraft(account, draft.id));
    expect(storedText).toContain("Losartan");
    expect(storedText).not.toMatch(/sertraline/i);
  });

  test("leaves sertraline in the history", async () => {
    await issueDraft(account, draft.id);
    expect(await listMedicineLines()).toContainEqual(expect.stringContaining("Sertraline"));
  });

  test("is duplicated with the history read afresh", async () => {
    await issueDraft(account, draft.id);
    const copy = await account.post<ClinicalDocument>(`/documents/${draft.id}/duplicate`, {
      id: randomUUID(),
    });
    expect(JSON.stringify(await account.get(`/documents/${copy.id}/preview`))).toContain(
      "Sertraline",
    );
  });

  test("cannot be issued once losartan is no longer current", async () => {
    await account.post(`/documents/${prescription.id}/cancel`, { reason: "Wrong patient" });
    await expect(issueDraft(account, draft.id)).rejects.toThrow(/No longer among.*Losartan/);
  });
});
