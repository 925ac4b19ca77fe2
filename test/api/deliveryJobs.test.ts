import type { ServerResponse } from "node:http";
import type { DeliveryActivity } from "@rubrica/clinical/deliveries";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { describe, expect, test } from "vitest";
import { claimDelivery } from "../../apps/server/src/delivery/claims";
import { sweepDeliveriesJob } from "../../apps/server/src/delivery/jobs";
import {
  deliverDocument,
  getLatestLinkPath,
  setUpIssuedDocument,
  submitLinkForm,
  waitForDeliveries,
} from "../support/deliveries";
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

describe("provider errors", () => {
  test("a refused e-mail fails with the mail server's error", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    server.smtp.mode = "refuse";
    expect(await deliverDocument(account, document.id)).toMatchObject({
      status: "issued",
      deliveries: [{ status: "failed", error: expect.stringContaining("Mailbox unavailable") }],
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
    const { getDocument, acceptSms } = await setUpPendingSms();
    const { deliveries } = await getDocument();
    expect(await claimDelivery(server.context, deliveries[0]!.id)).toBeUndefined();
    await acceptSms();
  });

  test("is sent again with the same link when its worker has been silent for a minute", async () => {
    const { account, document, acceptSms } = await setUpPendingSms();
    server.setTime(new Date(Date.now() + 60_000));
    await sweepDeliveriesJob.run(server.context, {});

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
