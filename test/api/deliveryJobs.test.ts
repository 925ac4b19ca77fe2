import type { ServerResponse } from "node:http";
import type { Channel, DeliveryActivity } from "@rubrica/clinical/deliveries";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { describe, expect, test } from "vitest";
import {
  claimNextDelivery,
  listExpiredClaims,
  releaseExpiredClaims,
} from "../../apps/server/src/delivery/claims";
import {
  deliverDocument,
  getLatestLinkPath,
  setUpIssuedDocument,
  submitLinkForm,
  waitForDeliveries,
} from "../support/deliveries";
import { issueDocument } from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

/** Sends an SMS that the gateway leaves unanswered until `acceptSms` is called. */
async function setUpPendingSms() {
  const { account, patient, document } = await setUpIssuedDocument(server);
  const pendingResponse = new Promise<ServerResponse>((resolve) => {
    server.smsGateway.handleRequest = (_request, response) => resolve(response);
  });
  await account.post(`/documents/${document.id}/send`, { channels: ["sms"] });
  const response = await pendingResponse;
  server.smsGateway.handleRequest = null;

  const getDocument = () => account.get<ClinicalDocument>(`/documents/${document.id}`);
  async function acceptSms() {
    response.writeHead(202).end();
    await expect.poll(getDocument).toMatchObject({ deliveries: [{ status: "delivered" }] });
  }
  return { account, patient, document, getDocument, acceptSms };
}

async function backdateQueuedDeliveries(column: "claimed_at" | "first_attempt_at") {
  await server.context.pool.query(
    `UPDATE deliveries SET ${column} = now() - interval '61 seconds' WHERE status = 'queued'`,
  );
}

function listLoggedFailures(deliveryId: string) {
  return server.logLines
    .filter((line) => line.includes(deliveryId))
    .map((line) => JSON.parse(line));
}

/** Resolves once the provider has failed the first attempt. */
async function setUpFailedAttempt(channel: Channel) {
  const { account, document } = await setUpIssuedDocument(server);
  const { deliveries } = await account.post<ClinicalDocument>(`/documents/${document.id}/send`, {
    channels: [channel],
  });
  const deliveryId = deliveries[0]!.id;
  await expect.poll(() => listLoggedFailures(deliveryId)).not.toEqual([]);
  return { account, document, deliveryId };
}

describe("a temporary error", () => {
  test("of the mail server is retried", async () => {
    server.smtp.mode = "defer";
    const { account, document } = await setUpFailedAttempt("email");
    server.smtp.mode = "accept";
    expect((await waitForDeliveries(account, document.id)).status).toBe("sent");
  });

  test("of the gateway is retried no sooner than its Retry-After", async () => {
    const requestTimes: number[] = [];
    server.smsGateway.handleRequest = (_request, response) => {
      requestTimes.push(performance.now());
      response.writeHead(requestTimes.length === 1 ? 429 : 202, { "retry-after": "4" }).end();
    };
    const { account, document } = await setUpFailedAttempt("sms");
    expect((await waitForDeliveries(account, document.id)).status).toBe("sent");
    expect(requestTimes[1]! - requestTimes[0]!).toBeGreaterThan(3990);
  });

  test("fails the delivery after a minute", async () => {
    server.smtp.mode = "defer";
    const { account, document } = await setUpFailedAttempt("email");
    await backdateQueuedDeliveries("first_attempt_at");
    expect((await waitForDeliveries(account, document.id)).deliveries).toMatchObject([
      { status: "failed", failureReason: "unavailable", error: expect.stringContaining("451") },
    ]);
  });

  test("is not retried once the document is cancelled", async () => {
    server.smtp.mode = "defer";
    const { account, document } = await setUpFailedAttempt("email");
    await account.post(`/documents/${document.id}/cancel`, { reason: "Wrong patient" });
    server.smtp.mode = "accept";
    expect((await waitForDeliveries(account, document.id)).deliveries).toMatchObject([
      { status: "failed", error: expect.stringContaining("cancelled") },
    ]);
  });
});

test("20 hanging SMS do not hold back another account's e-mail", async () => {
  const pendingResponses: ServerResponse[] = [];
  server.smsGateway.handleRequest = (_request, response) => pendingResponses.push(response);
  const sender = await setUpIssuedDocument(server);
  const documentIds: string[] = [];
  while (documentIds.length < 20) {
    const { id } = await issueDocument(sender.account, sender.patient.id);
    documentIds.push(id);
  }
  const other = await setUpIssuedDocument(server);
  for (const id of documentIds)
    await sender.account.post(`/documents/${id}/send`, { channels: ["sms"] });

  expect((await deliverDocument(other.account, other.document.id)).status).toBe("sent");
  expect(await sender.account.get("/deliveries/activity")).toMatchObject({ events: [] });

  server.smsGateway.handleRequest = null;
  for (const response of pendingResponses) response.writeHead(202).end();
  for (const id of documentIds) await waitForDeliveries(sender.account, id);
});

describe("provider errors", () => {
  test("a failure is logged with its code, and without the address", async () => {
    server.smtp.mode = "refuse";
    const { deliveryId } = await setUpFailedAttempt("email");
    expect(listLoggedFailures(deliveryId)).toMatchObject([
      { channel: "email", reason: "refused", code: 550 },
    ]);
    expect(JSON.stringify(listLoggedFailures(deliveryId))).not.toContain("@");
  });

  test("a refused e-mail fails with the mail server's error", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    server.smtp.mode = "refuse";
    expect(await deliverDocument(account, document.id)).toMatchObject({
      status: "issued",
      deliveries: [
        {
          status: "failed",
          failureReason: "refused",
          error: expect.stringContaining("Mailbox unavailable"),
        },
      ],
    });
  });

  test("a gateway error that echoes the message is stored without the link's token", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    server.smsGateway.handleRequest = ({ body }, response) =>
      response.writeHead(400).end(`No credit\0${body}`);
    const { deliveries } = await deliverDocument(account, document.id, ["sms"]);
    expect(deliveries[0]!.error).toContain("No credit");
    expect(deliveries[0]!.error).not.toContain(getLatestLinkPath(server, "sms"));
  });
});

describe("a delivery in progress", () => {
  test("cannot be claimed by a second worker", async () => {
    const { acceptSms } = await setUpPendingSms();
    expect(await claimNextDelivery(server.context.ownerDb, "sms")).toBeUndefined();
    await acceptSms();
  });

  test("does not count as abandoned", async () => {
    const { acceptSms } = await setUpPendingSms();
    expect(await listExpiredClaims(server.context.ownerDb)).toEqual([]);
    await acceptSms();
  });

  test("is sent again with the same link when its worker has been silent for a minute", async () => {
    const { account, document, acceptSms } = await setUpPendingSms();
    const { ownerDb } = server.context;
    await backdateQueuedDeliveries("claimed_at");
    await releaseExpiredClaims(ownerDb, await listExpiredClaims(ownerDb));

    expect((await waitForDeliveries(account, document.id)).status).toBe("sent");
    const [firstRequest, secondRequest] = server.smsGateway.requests.slice(-2);
    expect(secondRequest!.body).toBe(firstRequest!.body);
    await acceptSms();
  });

  test("fails when the document is cancelled", async () => {
    const { account, document, getDocument, acceptSms } = await setUpPendingSms();
    await account.post(`/documents/${document.id}/cancel`, { reason: "Wrong patient" });
    expect((await getDocument()).deliveries).toMatchObject([{ status: "failed" }]);
    await acceptSms();
  });

  test("fails when its contact is corrected", async () => {
    const { account, patient, getDocument, acceptSms } = await setUpPendingSms();
    await account.patch(`/patients/${patient.id}`, {
      revision: patient.revision,
      phone: "(11) 98765-0000",
    });
    expect((await getDocument()).deliveries).toMatchObject([
      { status: "failed", linkStatus: "revoked" },
    ]);
    await acceptSms();
  });

  test("does not undo a cancellation when it is accepted late", async () => {
    const { account, document, getDocument, acceptSms } = await setUpPendingSms();
    await account.post(`/documents/${document.id}/cancel`, { reason: "Wrong patient" });
    await acceptSms();
    expect((await getDocument()).status).toBe("cancelled");
  });

  test("does not undo a view when it is accepted late", async () => {
    const { getDocument, acceptSms } = await setUpPendingSms();
    await submitLinkForm(server, getLatestLinkPath(server, "sms"), { answer: "1990" });
    await acceptSms();
    expect((await getDocument()).status).toBe("viewed");
  });
});

describe("delivery activity", () => {
  test("a view replaces the delivered event under a new id", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    await deliverDocument(account, document.id);
    const before = await account.get<DeliveryActivity>("/deliveries/activity");
    await submitLinkForm(server, getLatestLinkPath(server), { answer: "1990" });
    const after = await account.get<DeliveryActivity>("/deliveries/activity");

    expect(before.events).toMatchObject([
      { type: "delivered", documentId: document.id, patientName: "Ana Teste" },
    ]);
    expect(after.events).toMatchObject([{ type: "viewed" }]);
    expect(after.events[0]!.id).not.toBe(before.events[0]!.id);
  });

  test("a failure says whether the message may have arrived", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    server.smsGateway.handleRequest = (_request, response) => response.destroy();
    await deliverDocument(account, document.id, ["sms"]);
    expect(await account.get("/deliveries/activity")).toMatchObject({
      events: [{ type: "failed", failureReason: "unconfirmed" }],
    });
  });

  test("a queued delivery is flagged and has no event", async () => {
    const { account, acceptSms } = await setUpPendingSms();
    expect(await account.get("/deliveries/activity")).toEqual({
      events: [],
      hasQueuedDeliveries: true,
    });
    await acceptSms();
  });

  test("another professional sees none of it", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    await deliverDocument(account, document.id);
    const otherAccount = await createAccount(server);
    expect(await otherAccount.get("/deliveries/activity")).toEqual({
      events: [],
      hasQueuedDeliveries: false,
    });
  });
});

describe("push tokens", () => {
  function listTokens(professionalId: string) {
    return server.context.ownerDb
      .selectFrom("push_tokens")
      .select("token")
      .where("professional_id", "=", professionalId)
      .execute();
  }

  test("a session keeps only its latest token", async () => {
    const account = await createAccount(server);
    await account.put("/me/push-token", { token: "first", platform: "ios" });
    await account.put("/me/push-token", { token: "second", platform: "ios" });
    expect(await listTokens(account.id)).toEqual([{ token: "second" }]);
  });

  test("a sign-out deletes the token", async () => {
    const account = await createAccount(server);
    await account.put("/me/push-token", { token: "first", platform: "android" });
    await account.post("/auth/signout");
    expect(await listTokens(account.id)).toEqual([]);
  });
});
