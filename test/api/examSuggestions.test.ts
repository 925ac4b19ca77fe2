import type { LastExamRequest } from "@rubrica/clinical/documents";
import type { Suggestions } from "@rubrica/clinical/generalDocuments";
import { describe, expect, test } from "vitest";
import { createDraft, createPatient, issueDocument } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);

function buildRequest(...examNames: string[]) {
  const examItems = examNames.map((examName) => ({ examName, indication: "Follow-up" }));
  return { type: "exam" as const, examItems };
}

function requestExams(...examNames: string[]) {
  return issueDocument(account, patient.id, buildRequest(...examNames));
}

async function addDraftAndCancelledRequest(): Promise<void> {
  await createDraft(account, patient.id, buildRequest("Ferritin"));
  const { id } = await requestExams("Lipase");
  await account.post(`/documents/${id}/cancel`, { reason: "Wrong patient" });
}

async function listExamNames(): Promise<string[]> {
  return (await account.get<Suggestions>("/suggestions")).examNames;
}

async function getLastRequest(patientId = patient.id): Promise<LastExamRequest["request"]> {
  return (await account.get<LastExamRequest>(`/patients/${patientId}/last-exam-request`)).request;
}

describe("suggested exam names", () => {
  test("come most used first, once each, in their latest spelling", async () => {
    await requestExams("TSH", "acido urico");
    await requestExams("Ácido úrico");
    expect(await listExamNames()).toEqual(["Ácido úrico", "TSH"]);
  });

  test("keep their digits", async () => {
    const names = ["HbA1c", "Vitamin B12", "CA 15-3", "Holter 24 h"];
    await requestExams(...names);
    expect(await listExamNames()).toEqual(names);
  });

  test("name no tooth and no patient", async () => {
    await requestExams("Periapical do dente 36", "Ana's karyotype", "Panoramic radiograph");
    expect(await listExamNames()).toEqual(["Panoramic radiograph"]);
  });

  test("come from no draft or cancelled request", async () => {
    await addDraftAndCancelledRequest();
    expect(await listExamNames()).toEqual([]);
  });

  test("come from no other professional", async () => {
    await requestExams("TSH");
    const otherAccount = await createAccount(server);
    expect(await otherAccount.get("/suggestions")).toMatchObject({ examNames: [] });
  });
});

describe("the last exam request", () => {
  async function listLastExamNames(): Promise<string[] | undefined> {
    return (await getLastRequest())?.examItems.map(({ examName }) => examName);
  }

  test("joins the requests of one day, with each exam once", async () => {
    server.setTime("2027-01-31T09:00:00-03:00");
    await requestExams("HbA1c", "TSH");
    server.setTime("2027-01-31T09:05:00-03:00");
    await requestExams("tsh", "Echocardiogram");
    expect(await listLastExamNames()).toEqual(["HbA1c", "TSH", "Echocardiogram"]);
  });

  test("keeps a day's requests together after one is corrected on a later day", async () => {
    server.setTime("2027-01-31T09:00:00-03:00");
    await requestExams("Echocardiogram");
    const { id: replacesId } = await requestExams("THS");
    server.setTime("2027-02-01T09:00:00-03:00");
    await issueDocument(account, patient.id, { ...buildRequest("TSH"), replacesId });
    expect(await listLastExamNames()).toEqual(["Echocardiogram", "TSH"]);
  });

  test("has every exam of the latest day, with its indication", async () => {
    server.setTime("2027-01-31T09:00:00-03:00");
    await requestExams("TSH");
    server.setTime("2027-02-01T09:00:00-03:00");
    await requestExams("HbA1c", "Creatinine");
    expect((await getLastRequest())?.examItems).toEqual(
      buildRequest("HbA1c", "Creatinine").examItems,
    );
  });

  test("is never a draft or a cancelled request", async () => {
    const { id } = await requestExams("TSH");
    await addDraftAndCancelledRequest();
    expect(await getLastRequest()).toMatchObject({ documentId: id });
  });

  test("is the correction of a corrected request", async () => {
    const { id: replacesId } = await requestExams("THS");
    await issueDocument(account, patient.id, { ...buildRequest("TSH"), replacesId });
    expect(await getLastRequest()).toMatchObject({ examItems: [{ examName: "TSH" }] });
  });

  test("is never another patient's", async () => {
    await requestExams("TSH");
    const otherPatient = await createPatient(account, { name: "Bruno Lima" });
    expect(await getLastRequest(otherPatient.id)).toBeNull();
  });
});
