import type { Bundle, Resource } from "@medplum/fhirtypes";
import type { PdfSource } from "@rubrica/clinical/printouts";
import { Fhir } from "fhir";
import { expect, test } from "vitest";
import { EXAM_REQUEST_BODY, REFERRAL_BODY } from "../support/answerRecords";
import { createAttachment } from "../support/attachments";
import { createNote } from "../support/historyRecords";
import { recordValues } from "../support/measurementRecords";
import { issueDocument, LETTER_BODY } from "../support/records";
import { createBeforeEach, setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);
const referral = createBeforeEach(() => issueDocument(account, patient.id, REFERRAL_BODY));

async function listResources(resourceType: string): Promise<Resource[]> {
  const { entry = [] } = await account.get<Bundle>(`/patients/${patient.id}/fhir`);
  return entry.flatMap(({ resource }) => (resource?.resourceType === resourceType ? resource : []));
}

async function getRecordHtml(): Promise<string> {
  return (await account.get<PdfSource>(`/patients/${patient.id}/export`)).html;
}

function writeAnswer() {
  return createNote(account, patient.id, { category: "answer", answersId: referral.id });
}

test("an answered request is a ServiceRequest", async () => {
  await writeAnswer();

  expect(await listResources("ServiceRequest")).toMatchObject([
    {
      id: referral.id,
      status: "completed",
      code: { text: "Referral: Cardiology" },
      supportingInfo: [{ reference: `DocumentReference/${referral.id}` }],
    },
  ]);
});

test("that ServiceRequest is not named after the request's template", async () => {
  const body = { ...REFERRAL_BODY, templateName: "Suspected angina" };
  const { id } = await issueDocument(account, patient.id, body);
  await createNote(account, patient.id, { category: "answer", answersId: id });

  expect(await listResources("ServiceRequest")).toMatchObject([
    { code: { text: "Referral: Cardiology" } },
  ]);
});

test("that ServiceRequest passes the fhir package's validator", async () => {
  await writeAnswer();
  const [request] = await listResources("ServiceRequest");

  const { messages } = new Fhir().validate(request!, { errorOnUnexpected: true });

  expect(messages.filter(({ severity }) => severity !== "info")).toEqual([]);
});

test("a result is based on its exam request", async () => {
  const { id } = await issueDocument(account, patient.id, EXAM_REQUEST_BODY);
  await recordValues(account, patient.id, { hba1c: "7" }, { answersId: id });

  expect(await listResources("Observation")).toMatchObject([
    { basedOn: [{ reference: `ServiceRequest/${id}` }] },
  ]);
});

test.each([
  ["note", writeAnswer],
  ["photo", () => createAttachment(account, patient.id, { answersId: referral.id })],
])("a %s is related to its request", async (_name, recordAnswer) => {
  const answer = await recordAnswer();

  const references = await listResources("DocumentReference");

  expect(references.find(({ id }) => id === answer.id)).toMatchObject({
    context: { related: [{ reference: `ServiceRequest/${referral.id}` }] },
  });
});

test("every reference resolves after back-dated answers and a correction into a letter", async () => {
  const fields = { answersId: referral.id, date: "2025-01-02" };
  await createNote(account, patient.id, { category: "answer", ...fields });
  await recordValues(account, patient.id, { creatinine: "1.1" }, fields);
  await createAttachment(account, patient.id, fields);
  await issueDocument(account, patient.id, { ...LETTER_BODY, replacesId: referral.id });

  const { entry = [] } = await account.get<Bundle>(`/patients/${patient.id}/fhir`);

  const paths = entry.map(({ resource }) => `${resource!.resourceType}/${resource!.id}`);
  const references = JSON.stringify(entry).match(/(?<="reference":")[^"]+/g)!;
  expect(references).toContain(`ServiceRequest/${referral.id}`);
  expect(references.filter((reference) => !paths.includes(reference))).toEqual([]);
});

test("an answer does not bring its request's template name into the exports", async () => {
  const body = { ...REFERRAL_BODY, templateName: "Suspected angina" };
  const { id } = await issueDocument(account, patient.id, body);
  await createNote(account, patient.id, { category: "answer", answersId: id });

  const bundle = await account.get<Bundle>(`/patients/${patient.id}/fhir`);

  expect(JSON.stringify(bundle) + (await getRecordHtml())).not.toContain("angina");
});

test("the record PDF says what an entry answers", async () => {
  await writeAnswer();

  expect(await getRecordHtml()).toContain("In answer to the referral of");
});

test("an answer does not bring a cancelled request's text into the exports", async () => {
  await writeAnswer();
  await account.post(`/documents/${referral.id}/cancel`, { reason: "Wrong patient" });

  const bundle = await account.get<Bundle>(`/patients/${patient.id}/fhir`);

  expect(JSON.stringify(bundle) + (await getRecordHtml())).not.toContain("Cardiology");
});
