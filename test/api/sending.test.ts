import type { ErrorBody } from "@rubrica/clinical/common";
import { describe, expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import {
  deliverDocument,
  getLatestLinkPath,
  setUpIssuedDocument,
  waitForDeliveries,
} from "../support/deliveries";
import { buildPrescriptionBody, createDraft } from "../support/records";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

function requestSend(account: TestAccount, documentId: string, channels = ["email"], headers = {}) {
  return account.request<ErrorBody>("POST", `/documents/${documentId}/send`, { channels }, headers);
}

describe("sending", () => {
  test("an accepted e-mail marks the delivery delivered and the document sent", async () => {
    const { account, patient, document } = await setUpIssuedDocument(server);
    expect(await deliverDocument(account, document.id)).toMatchObject({
      status: "sent",
      deliveries: [{ channel: "email", destination: patient.email, status: "delivered" }],
    });
  });

  test("an SMS holds the professional's name and the link", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    await deliverDocument(account, document.id, ["sms"]);
    expect(JSON.parse(server.smsGateway.requests.at(-1)!.body)).toEqual({
      to: "+5511987654321",
      text: expect.stringMatching(
        /^Marta Lima sent you a document: https:\/\/rubrica\.example\/d\/[0-9a-f]{32}$/,
      ),
    });
  });

  test("an e-mail names no patient, title, drug or code", async () => {
    const body = buildPrescriptionBody({ drugName: "Sertraline" });
    const { account, document } = await setUpIssuedDocument(server, { body });
    await deliverDocument(account, document.id);
    const { subject, text } = server.smtp.messages.at(-1)!;
    expect(subject).toBe("Marta Lima sent you a document");
    expect(text).not.toMatch(
      new RegExp(`Teste|prescription|sertraline|${document.verificationCode}`, "i"),
    );
  });

  test("a message uses the language that was frozen at issue", async () => {
    const { account, document } = await setUpIssuedDocument(server, {
      account: { document_language: "pt-BR" },
    });
    await account.patch("/me", { documentLanguage: "en" });
    await deliverDocument(account, document.id);
    expect(server.smtp.messages.at(-1)!.subject).toBe("Marta Lima enviou um documento para você");
  });

  test("each channel gets its own link", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    await deliverDocument(account, document.id, ["email", "sms"]);
    expect(getLatestLinkPath(server, "email")).not.toBe(getLatestLinkPath(server, "sms"));
  });

  test("a channel listed twice is sent once", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    const { deliveries } = await deliverDocument(account, document.id, ["email", "email"]);
    expect(deliveries).toHaveLength(1);
  });

  test("requests with one idempotency key make one delivery for each channel", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    const headers = { "idempotency-key": "double-tap" };
    await Promise.all(
      [1, 2, 3].map(() => requestSend(account, document.id, ["email", "sms"], headers)),
    );
    const { deliveries } = await waitForDeliveries(account, document.id);
    expect(deliveries.map(({ channel }) => channel)).toEqual(["email", "sms"]);
  });

  test("an archived patient's document can be sent", async () => {
    const { account, patient, document } = await setUpIssuedDocument(server);
    await account.patch(`/patients/${patient.id}`, { revision: patient.revision, archived: true });
    expect((await deliverDocument(account, document.id)).status).toBe("sent");
  });
});

describe("refusals", () => {
  test("a draft cannot be sent", async () => {
    const { account, patient } = await setUpIssuedDocument(server);
    const draft = await createDraft(account, patient.id);
    expect((await requestSend(account, draft.id)).status).toBe(409);
  });

  test("a cancelled document cannot be sent", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    await account.post(`/documents/${document.id}/cancel`, { reason: "Wrong patient" });
    expect((await requestSend(account, document.id)).status).toBe(409);
  });

  test("one missing contact refuses both channels", async () => {
    const { account, document } = await setUpIssuedDocument(server, { patient: { phone: null } });
    expect(await requestSend(account, document.id, ["email", "sms"])).toMatchObject({
      status: 422,
      body: { message: "This patient has no phone number." },
    });
    expect((await waitForDeliveries(account, document.id)).deliveries).toEqual([]);
  });
});

describe("without an SMS gateway", () => {
  const serverWithoutSms = setUpTestServer({ SMS_GATEWAY_URL: "" });

  test("SMS is refused", async () => {
    const { account, document } = await setUpIssuedDocument(serverWithoutSms);
    expect(await requestSend(account, document.id, ["sms"])).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining("SMS is unavailable") },
    });
  });
});

describe("resend limit", () => {
  test("5 of 10 concurrent resends pass, with both channels counting once", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    await deliverDocument(account, document.id);
    const responses = await Promise.all(
      Array.from({ length: 10 }, () => requestSend(account, document.id, ["email", "sms"])),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(5);
    expect((await waitForDeliveries(account, document.id)).deliveries).toHaveLength(11);
  });

  test("the window is 24 hours and not a calendar day", async () => {
    server.setTime("2027-03-01T20:00:00Z");
    const { account, document } = await setUpIssuedDocument(server);
    for (let index = 0; index < 6; index += 1) await deliverDocument(account, document.id);

    server.setTime("2027-03-02T19:59:59Z");
    expect((await requestSend(account, document.id)).status).toBe(429);
    server.setTime("2027-03-02T20:00:00Z");
    expect((await requestSend(account, document.id)).status).toBe(200);
  });
});
