import type { ServerResponse } from "node:http";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { expect, test } from "vitest";
import { buildCertificateBody, getDocument, requestIssue } from "../support/documentRequests";
import {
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
const patient = setUpPatient(account);

function createCorrection(
  original: ClinicalDocument,
  body: object = LETTER_BODY,
): Promise<ClinicalDocument> {
  return createDraft(account, patient.id, { ...body, replacesId: original.id });
}

test("the original stays valid while its correction is a draft", async () => {
  const original = await issueDocument(account, patient.id);

  await createCorrection(original);

  expect(await getDocument(account, original.id)).toEqual(original);
});

test("issuing a correction cancels the original and links both", async () => {
  const original = await issueDocument(account, patient.id);
  const correction = await createCorrection(original);

  const replacement = await issueDraft(account, correction.id);

  expect(replacement.replacesId).toBe(original.id);
  expect(await getDocument(account, original.id)).toMatchObject({
    status: "cancelled",
    replacedById: replacement.id,
    cancelledAt: replacement.issuedAt,
    cancelReason: `Corrected and replaced by document ${replacement.verificationCode}`,
  });
});

test("a replacement prints the code of the original", async () => {
  const original = await issueDocument(account, patient.id);
  const correction = await createCorrection(original);

  const { printout } = await issueDraft(account, correction.id);

  expect(printout?.blocks.at(-1)).toMatchObject({
    text: expect.stringContaining(original.verificationCode!),
  });
});

test("the original's queued deliveries fail", async () => {
  const original = await issueDocument(account, patient.id);
  const correction = await createCorrection(original);
  await account.patch(`/patients/${patient.id}`, { revision: 1, phone: "(11) 98765-4321" });
  const heldResponse = new Promise<ServerResponse>((resolve) => {
    server.smsGateway.handleRequest = (_request, response) => resolve(response);
  });
  await account.post(`/documents/${original.id}/send`, { channels: ["sms"] });
  const gatewayResponse = await heldResponse;

  await issueDraft(account, correction.id);

  const { deliveries } = await getDocument(account, original.id);
  gatewayResponse.end();
  expect(deliveries).toMatchObject([{ status: "failed" }]);
});

test("of two corrections issued in parallel, one is refused", async () => {
  const original = await issueDocument(account, patient.id);
  const corrections = [await createCorrection(original), await createCorrection(original)];

  const responses = await Promise.all(corrections.map(({ id }) => requestIssue(account, id)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("an original that was already cancelled keeps its reason", async () => {
  const original = await issueDocument(account, patient.id);
  const correction = await createCorrection(original);
  await account.post(`/documents/${original.id}/cancel`, { reason: "Typo in the title" });

  await issueDraft(account, correction.id);

  expect(await getDocument(account, original.id)).toMatchObject({
    cancelReason: "Typo in the title",
    replacedById: correction.id,
  });
});

test("a draft cannot be replaced", async () => {
  const draft = await createDraft(account, patient.id);

  await expect(createCorrection(draft)).rejects.toThrow(/422.*replacesId/);
});

test("another patient's document cannot be replaced", async () => {
  const otherPatient = await createPatient(account, { name: "Bruno Costa" });
  const original = await issueDocument(account, otherPatient.id);

  await expect(createCorrection(original)).rejects.toThrow(/422.*replacesId/);
});

test("a document of another type cannot be replaced", async () => {
  const original = await issueDocument(account, patient.id);

  await expect(createCorrection(original, { type: "exam" })).rejects.toThrow(/422.*replacesId/);
});

test.each([
  ["the original's start date", "2027-01-10", 200],
  ["another start date over 30 days old", "2027-01-11", 422],
])(
  "a certificate corrected 60 days later with %s (%s) gets a %i",
  async (_description, start, expectedStatus) => {
    server.setTime("2027-01-10T15:00:00Z");
    const original = await issueDocument(account, patient.id, buildCertificateBody("2027-01-10"));
    server.setTime("2027-03-11T15:00:00Z");
    const correction = await createCorrection(original, buildCertificateBody(start));

    const response = await requestIssue(account, correction.id);

    expect(response.status).toBe(expectedStatus);
  },
);
