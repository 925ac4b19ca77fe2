import { randomUUID } from "node:crypto";
import type { DeliveryActivity } from "@rubrica/clinical/deliveries";
import { describe, expect, test, vi } from "vitest";
import { changeAppSecret } from "../../apps/server/src/appSecret";
import { hashToken } from "../../apps/server/src/common/tokens";
import { deriveLinkToken, deriveOwnLinkToken } from "../../apps/server/src/delivery/links";
import type { TestAccount } from "../support/apiClient";
import { deliverDocument, submitLinkForm } from "../support/deliveries";
import { getDocument } from "../support/documentRequests";
import { createDraft, createPatient, issueDocument, LETTER_BODY } from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";
import {
  deliverDocuments,
  issueVisit,
  listLinkPaths,
  waitForAllDeliveries,
} from "../support/visitMessages";

const server = setUpTestServer();

async function setUpVisit() {
  return issueVisit(await createAccount(server));
}

function listEmails({ email }: { email: string | null }) {
  return server.smtp.messages.filter(({ to }) => to === email);
}

function requestSend(account: TestAccount, documentIds: string[], headers = {}) {
  return account.request("POST", "/documents/send", { documentIds, channels: ["email"] }, headers);
}

/** Resolves once the mail server has deferred the first attempt. The retry comes 2 seconds later. */
async function setUpDeferredVisit() {
  const visit = await setUpVisit();
  server.smtp.mode = "defer";
  await requestSend(visit.account, visit.documentIds);
  const { deliveries } = await getDocument(visit.account, visit.prescription.id);
  const messageId = deliveries[0]!.id;
  await vi.waitUntil(() => server.logLines.some((line) => line.includes(messageId)), 10_000);
  return { ...visit, messageId };
}

describe("documents sent together", () => {
  test("make one e-mail", async () => {
    const { account, patient, documentIds } = await setUpVisit();
    await deliverDocuments(account, documentIds);
    expect(listEmails(patient)).toMatchObject([{ subject: "Marta Lima sent you 3 documents" }]);
  });

  test("make one SMS, with a labelled link for the certificate", async () => {
    const { account, documentIds } = await setUpVisit();
    const earlierCount = server.smsGateway.requests.length;
    await deliverDocuments(account, documentIds, ["sms"]);
    const requests = server.smsGateway.requests.slice(earlierCount);
    expect(requests.map(({ body }) => JSON.parse(body).text)).toEqual([
      expect.stringMatching(/^Marta Lima sent you 3 documents: \S+\n.+\nCertificate: \S+$/),
    ]);
  });

  test("each keep their own status and delivery rows", async () => {
    const { account, documentIds } = await setUpVisit();
    const documents = await deliverDocuments(account, documentIds, ["email", "sms"]);
    expect(documents).toMatchObject(
      documentIds.map((documentId) => ({
        status: "sent",
        deliveries: ["email", "sms"].map((channel) => ({
          documentId,
          channel,
          status: "delivered",
          documentCount: 3,
        })),
      })),
    );
  });

  test("are not named in the message", async () => {
    const { account, patient, documents, documentIds } = await setUpVisit();
    await deliverDocuments(account, documentIds);
    const codes = documents.map(({ verificationCode }) => verificationCode).join("|");
    expect(listEmails(patient)[0]!.text).not.toMatch(
      new RegExp(`Teste|prescription|sertraline|follow-up|${codes}`, "i"),
    );
  });

  test("raise one event", async () => {
    const { account, prescription, documentIds } = await setUpVisit();
    await deliverDocuments(account, documentIds);
    expect((await account.get<DeliveryActivity>("/deliveries/activity")).events).toMatchObject([
      { type: "delivered", documentId: prescription.id },
    ]);
  });

  test("say that one of them is a correction", async () => {
    const { account, patient, prescription, letter } = await setUpVisit();
    const body = { ...LETTER_BODY, replacesId: letter.id };
    const correction = await issueDocument(account, patient.id, body);
    await deliverDocuments(account, [prescription.id, correction.id]);
    expect(listEmails(patient)[0]!.text).toContain("They include a correction.");
  });

  test("say in an SMS too that one of them is a correction", async () => {
    const { account, patient, prescription, letter } = await setUpVisit();
    const body = { ...LETTER_BODY, replacesId: letter.id };
    const correction = await issueDocument(account, patient.id, body);
    await deliverDocuments(account, [prescription.id, correction.id], ["sms"]);
    expect(server.smsGateway.requests.at(-1)!.body).toContain(
      "2 documents, including a correction: ",
    );
  });

  test("warn in an SMS that its first link shows everything", async () => {
    const { account, documentIds } = await setUpVisit();
    await deliverDocuments(account, documentIds, ["sms"]);
    expect(server.smsGateway.requests.at(-1)!.body).toContain(
      "That link shows everything, so do not forward this message.",
    );
  });

  test("say in an e-mail what a third party needs to open the certificate", async () => {
    const { account, patient, documentIds } = await setUpVisit();
    await deliverDocuments(account, documentIds);
    expect(listEmails(patient)[0]!.text).toMatch(
      /needs the patient's year of birth:\s+Certificate: /,
    );
  });

  test("leave a resend of one with a link to that one alone", async () => {
    const { account, patient, letter, documentIds } = await setUpVisit();
    await deliverDocuments(account, documentIds);
    await deliverDocument(account, letter.id);
    const [linkPath] = listLinkPaths(listEmails(patient)[1]!.text);
    const { body } = await submitLinkForm(server, linkPath!, { answer: "1990" });
    expect(body.match(/<article/g)).toHaveLength(1);
  });

  test("make one message for requests with one idempotency key", async () => {
    const { account, patient, documentIds } = await setUpVisit();
    const headers = { "idempotency-key": "double-tap" };
    await Promise.all([1, 2, 3].map(() => requestSend(account, documentIds, headers)));
    await waitForAllDeliveries(account, documentIds);
    expect(listEmails(patient)).toHaveLength(1);
  });

  test("count a repeated id once", async () => {
    const { account, letter } = await setUpVisit();
    const [document] = await deliverDocuments(account, [letter.id, letter.id.toUpperCase()]);
    expect(document!.deliveries).toMatchObject([{ documentCount: 1 }]);
  });

  test("keep every token out of a gateway error that echoes the message", async () => {
    const { account, documentIds } = await setUpVisit();
    server.smsGateway.handleRequest = ({ body }, response) => response.writeHead(400).end(body);
    const [document] = await deliverDocuments(account, documentIds, ["sms"]);
    const error = document!.deliveries[0]!.error!;
    expect(error).toContain("Certificate");
    expect(error).not.toMatch(/\/d\/\w/);
  });
});

describe("nothing is sent when the list holds", () => {
  type Visit = Awaited<ReturnType<typeof setUpVisit>>;

  async function getDraftId({ account, patient }: Visit) {
    return (await createDraft(account, patient.id)).id;
  }

  async function getCancelledId({ account, letter }: Visit) {
    await account.post(`/documents/${letter.id}/cancel`, { reason: "Wrong patient" });
    return letter.id;
  }

  async function getOtherPatientsId({ account }: Visit) {
    const otherPatient = await createPatient(account, { name: "Bruno Teste" });
    return (await issueDocument(account, otherPatient.id)).id;
  }

  async function getExhaustedId({ account, letter }: Visit) {
    for (let index = 0; index < 6; index += 1) await deliverDocument(account, letter.id);
    return letter.id;
  }

  test.each([
    ["a draft", 409, getDraftId],
    ["a cancelled document", 409, getCancelledId],
    ["another patient's document", 422, getOtherPatientsId],
    ["an unknown id", 404, async () => randomUUID()],
    ["a document at its resend limit", 429, getExhaustedId],
  ])("%s", async (_name, expectedStatus, getRefusedId) => {
    const visit = await setUpVisit();
    const { account, prescription } = visit;
    const response = await requestSend(account, [prescription.id, await getRefusedId(visit)]);
    expect(response.status).toBe(expectedStatus);
    expect((await getDocument(account, prescription.id)).deliveries).toEqual([]);
  });

  test.each([0, 21])("%i ids", async (length) => {
    const documentIds = Array.from({ length }, () => randomUUID());
    expect((await requestSend(await createAccount(server), documentIds)).status).toBe(422);
  });
});

describe("a queued message", () => {
  test("leaves without its first document, once that is cancelled", async () => {
    const { account, patient, prescription, documentIds } = await setUpDeferredVisit();
    await account.post(`/documents/${prescription.id}/cancel`, { reason: "Wrong dose" });
    server.smtp.mode = "accept";

    const documents = await waitForAllDeliveries(account, documentIds);
    expect(documents.map(({ deliveries }) => deliveries[0]!.status)).toEqual([
      "failed",
      "delivered",
      "delivered",
    ]);
    expect(listEmails(patient)).toMatchObject([{ subject: "Marta Lima sent you 2 documents" }]);
  });

  test("fails as a whole when its contact is corrected", async () => {
    const { account, patient, documentIds } = await setUpDeferredVisit();
    const changes = { revision: patient.revision, email: "corrected@example.test" };
    await account.patch(`/patients/${patient.id}`, changes);

    expect(await waitForAllDeliveries(account, documentIds)).toMatchObject(
      Array(3).fill({
        sendProblem: "failed",
        deliveries: [{ status: "failed", linkStatus: "revoked" }],
      }),
    );
  });

  test("waits whole while another transaction holds one of its rows", async () => {
    const { account, patient, letter, messageId, documentIds } = await setUpDeferredVisit();
    const { ownerDb, pool } = server.context;
    await ownerDb.transaction().execute(async (db) => {
      await db
        .selectFrom("deliveries")
        .select("id")
        .where("document_id", "=", letter.id)
        .forUpdate()
        .execute();
      server.smtp.mode = "accept";
      const overdueSql =
        "SELECT FROM deliveries WHERE id = $1 AND next_attempt_at < now() - interval '2.5 seconds'";
      await vi.waitUntil(async () => (await pool.query(overdueSql, [messageId])).rowCount, 15_000);
      expect(listEmails(patient)).toEqual([]);
    });

    await waitForAllDeliveries(account, documentIds);
    expect(listEmails(patient)).toMatchObject([{ subject: "Marta Lima sent you 3 documents" }]);
  });

  test("gets both kinds of link from a new APP_SECRET", async () => {
    const { account, certificate, messageId } = await setUpDeferredVisit();
    const { ownerDb, settings } = server.context;
    const { deliveries } = await getDocument(account, certificate.id);
    const newSecret = randomUUID();

    await changeAppSecret(ownerDb, newSecret);
    const row = await ownerDb
      .selectFrom("deliveries")
      .select(["link_hash", "own_link_hash"])
      .where("document_id", "=", certificate.id)
      .executeTakeFirst();
    await changeAppSecret(ownerDb, settings.appSecret);

    expect(row).toEqual({
      link_hash: hashToken(deriveLinkToken(messageId, newSecret)),
      own_link_hash: hashToken(deriveOwnLinkToken(deliveries[0]!.id, newSecret)),
    });
  });
});
