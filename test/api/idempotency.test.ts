import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { addAcceptLanguage } from "../support/apiClient";
import { deliverDocument, setUpIssuedDocument } from "../support/deliveries";
import { createDraft, createPatient } from "../support/records";
import { createProtocol } from "../support/templateRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

async function setUpTwoPatients() {
  const records = await setUpIssuedDocument(server);
  const headers = { "idempotency-key": randomUUID() };
  return {
    ...records,
    otherPatient: await createPatient(records.account, { name: "Bruno Teste" }),
    postWithKey: (url: string, body: object, language = "en") =>
      addAcceptLanguage(records.account, language).request("POST", url, body, headers),
  };
}

describe("a reused Idempotency-Key", () => {
  test("does not return one patient's protocol drafts for another", async () => {
    const { account, patient, otherPatient, postWithKey } = await setUpTwoPatients();
    const url = `/protocols/${(await createProtocol(account)).id}/apply`;
    await postWithKey(url, { patientId: patient.id });
    expect(await postWithKey(url, { patientId: otherPatient.id })).toMatchObject({
      status: 409,
      body: { code: "idempotency_key_in_use" },
    });
  });

  test.each([
    ["send", { channels: ["email"] }, { channels: ["sms"] }],
    ["cancel", { reason: "Wrong dose" }, { reason: "Wrong patient" }],
  ])("is refused for %s with another body", async (action, body, otherBody) => {
    const { document, postWithKey } = await setUpTwoPatients();
    const url = `/documents/${document.id}/${action}`;
    await postWithKey(url, body);
    expect((await postWithKey(url, otherBody)).body).toMatchObject({
      code: "idempotency_key_in_use",
    });
  });

  test("in the other language, returns the same drafts in that language", async () => {
    const { account, patient, postWithKey } = await setUpTwoPatients();
    const url = `/protocols/${(await createProtocol(account)).id}/apply`;
    const { body } = await postWithKey(url, { patientId: patient.id });
    const portugueseAccount = addAcceptLanguage(account, "pt-BR");
    const documents = await Promise.all(
      body.documents.map(({ id }) => portugueseAccount.get(`/documents/${id}`)),
    );
    expect(documents[0].label).toBe("Receita");
    expect((await postWithKey(url, { patientId: patient.id }, "pt-BR")).body).toEqual({
      documents,
    });
  });

  test("in the other language, words an earlier delivery's error and sends nothing", async () => {
    const { account, document, postWithKey } = await setUpTwoPatients();
    server.smsGateway.handleRequest = (_request, response) => response.writeHead(402).end("E402");
    await deliverDocument(account, document.id, ["sms"]);
    const url = `/documents/${document.id}/send`;
    await postWithKey(url, { channels: ["email"] });
    expect((await postWithKey(url, { channels: ["email"] }, "pt-BR")).body).toMatchObject({
      deliveries: [{ error: "O serviço de SMS respondeu HTTP 402: E402" }, { status: "queued" }],
    });
  });

  test("returns the issued document when the retry is signed another way", async () => {
    const { account, patient, postWithKey } = await setUpTwoPatients();
    const { signingSecret } = await account.post("/me/signing-secret", { pin: account.pin });
    const url = `/documents/${(await createDraft(account, patient.id)).id}`;
    const { fingerprint } = await account.get(`${url}/preview`);
    const { body } = await postWithKey(`${url}/issue`, { fingerprint, signingSecret });
    expect(await postWithKey(`${url}/issue`, { pin: account.pin, fingerprint })).toMatchObject({
      status: 200,
      body,
    });
  });
});

describe("the id of one patient's document", () => {
  const REFUSAL = { status: 409, body: { code: "id_in_use" } };

  test("cannot create a draft for another", async () => {
    const { account, document, otherPatient } = await setUpTwoPatients();
    const draft = { id: document.id, type: "other", patientId: otherPatient.id };
    expect(await account.request("POST", "/documents", draft)).toMatchObject(REFUSAL);
  });

  test("cannot name the duplicate of another's", async () => {
    const { account, document, otherPatient } = await setUpTwoPatients();
    const url = `/documents/${(await createDraft(account, otherPatient.id)).id}/duplicate`;
    expect(await account.request("POST", url, { id: document.id })).toMatchObject(REFUSAL);
  });
});
