import type { Page } from "@rubrica/clinical/common";
import type { SendProblem } from "@rubrica/clinical/deliveries";
import type { DocumentListItem } from "@rubrica/clinical/documents";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import {
  deliverDocument,
  getLatestLinkPath,
  setUpIssuedDocument,
  submitLinkForm,
} from "../support/deliveries";
import { getDocument } from "../support/documentRequests";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";
import {
  deliverDocuments,
  issueVisit,
  shareDocuments,
  waitForAllDeliveries,
} from "../support/visitMessages";

const server = setUpTestServer();

async function failEmail(account: TestAccount, documentId: string) {
  server.smtp.mode = "refuse";
  await deliverDocument(account, documentId);
  server.smtp.mode = "accept";
}

async function setUpFailedSend() {
  const { account, patient, document } = await setUpIssuedDocument(server);
  await failEmail(account, document.id);
  const getProblem = async () => (await getDocument(account, document.id)).sendProblem;
  return { account, patient, document, getProblem };
}

async function lockLink(linkPath: string) {
  for (let index = 0; index < 5; index += 1)
    await submitLinkForm(server, linkPath, { answer: "1989" });
}

describe("a failed send", () => {
  test.each(["/documents", "/patients/:id/history"])("is marked in %s", async (path) => {
    const { account, patient, document } = await setUpFailedSend();
    const { items } = await account.get<Page<DocumentListItem>>(path.replace(":id", patient.id));
    expect(items.find(({ id }) => id === document.id)!.sendProblem).toBe("failed");
  });

  test("is no problem when the other channel is delivered", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    server.smtp.mode = "refuse";
    expect(
      (await deliverDocument(account, document.id, ["email", "sms"])).sendProblem,
    ).toBeUndefined();
  });

  test("on both channels marks every document of the message", async () => {
    const { account, documentIds } = await issueVisit(await createAccount(server));
    server.smtp.mode = "refuse";
    server.smsGateway.handleRequest = (_request, response) => response.writeHead(400).end();
    expect(await deliverDocuments(account, documentIds, ["email", "sms"])).toMatchObject(
      Array(3).fill({ sendProblem: "failed" }),
    );
  });

  test("is resolved by a cancellation", async () => {
    const { account, document, getProblem } = await setUpFailedSend();
    await account.post(`/documents/${document.id}/cancel`, { reason: "Wrong patient" });
    expect(await getProblem()).toBeUndefined();
  });

  test("stays when a link is shared and not yet opened", async () => {
    const { account, document, getProblem } = await setUpFailedSend();
    await shareDocuments(account, [document.id]);
    expect(await getProblem()).toBe("failed");
  });

  test("that was not confirmed is resolved when the patient opens it", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    server.smsGateway.handleRequest = (_request, response) => response.destroy();
    expect((await deliverDocument(account, document.id, ["sms"])).sendProblem).toBe("failed");
    await submitLinkForm(server, getLatestLinkPath(server, "sms"), { answer: "1990" });
    expect((await getDocument(account, document.id)).sendProblem).toBeUndefined();
  });
});

describe("a corrected e-mail address", () => {
  async function setUpFailedSms() {
    const { account, patient, document } = await setUpIssuedDocument(server);
    server.smsGateway.handleRequest = (_request, response) => response.writeHead(400).end();
    await deliverDocument(account, document.id, ["email", "sms"]);
    const changes = { revision: patient.revision, email: "corrected@example.test" };
    const correctEmail = () => account.patch(`/patients/${patient.id}`, changes);
    const getProblem = async () => (await getDocument(account, document.id)).sendProblem;
    return { account, document, correctEmail, getProblem };
  }

  test("marks the failed SMS that the delivered e-mail made up for", async () => {
    const { correctEmail, getProblem } = await setUpFailedSms();
    await correctEmail();
    expect(await getProblem()).toBe("failed");
  });

  test("does not bring back a dismissed failure", async () => {
    const { account, document, correctEmail } = await setUpFailedSms();
    await deliverDocument(account, document.id, ["sms"]);
    await account.post(`/worklist/failedDeliveries/${document.id}/dismiss`);
    await correctEmail();
    expect(await account.get("/worklist")).toMatchObject({ failedDeliveries: 0 });
  });

  test("does not mark a document that was viewed", async () => {
    const { correctEmail, getProblem } = await setUpFailedSms();
    await submitLinkForm(server, getLatestLinkPath(server), { answer: "1990" });
    await correctEmail();
    expect(await getProblem()).toBeUndefined();
  });

  test("does not mark a document that was cancelled", async () => {
    const { account, document, correctEmail, getProblem } = await setUpFailedSms();
    await account.post(`/documents/${document.id}/cancel`, { reason: "Wrong patient" });
    await correctEmail();
    expect(await getProblem()).toBeUndefined();
  });
});

describe("revoking a locked shared link", () => {
  async function lockAndRevokeSharedLink(account: TestAccount, documentId: string) {
    const { linkPath, deliveryId } = await shareDocuments(account, [documentId]);
    await lockLink(linkPath);
    await account.post(`/deliveries/${deliveryId}/revoke`);
    return (await getDocument(account, documentId)).sendProblem;
  }

  test("resolves its own lock", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    expect(await lockAndRevokeSharedLink(account, document.id)).toBeUndefined();
  });

  test("leaves a failed e-mail marked", async () => {
    const { account, document } = await setUpFailedSend();
    expect(await lockAndRevokeSharedLink(account, document.id)).toBe("failed");
  });

  test("leaves an unread e-mail that was locked with it marked", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    await deliverDocument(account, document.id);
    expect(await lockAndRevokeSharedLink(account, document.id)).toBe("locked");
  });

  test("does not bring back a lock that a view resolved", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    await deliverDocument(account, document.id);
    await lockLink(getLatestLinkPath(server));
    const { linkPath } = await shareDocuments(account, [document.id]);
    await submitLinkForm(server, linkPath, { answer: "1990" });
    expect(await lockAndRevokeSharedLink(account, document.id)).toBeUndefined();
  });
});

describe("a lock", () => {
  test("marks the tried and the unread documents, and not those viewed before", async () => {
    const { account, prescription, certificate, letter, documentIds } = await issueVisit(
      await createAccount(server),
    );
    await deliverDocument(account, certificate.id);
    for (const { id } of [prescription, letter]) {
      await deliverDocument(account, id);
      await submitLinkForm(server, getLatestLinkPath(server), { answer: "1990" });
    }
    await lockLink(getLatestLinkPath(server));

    const documents = await waitForAllDeliveries(account, documentIds);
    expect(documents.map(({ sendProblem }) => sendProblem)).toEqual([
      undefined,
      "locked",
      "locked",
    ]);
  });
});

test("a document's problem follows the latest thing that happened to it", async () => {
  type Step = { run(account: TestAccount, id: string): Promise<unknown>; problem?: SendProblem };
  const getSharedPath = async (account: TestAccount, id: string) =>
    (await shareDocuments(account, [id])).linkPath;
  const steps: Record<string, Step> = {
    deliver: { run: deliverDocument },
    fail: { run: failEmail, problem: "failed" },
    lock: { run: async (...args) => lockLink(await getSharedPath(...args)), problem: "locked" },
    view: {
      run: async (...args) =>
        submitLinkForm(server, await getSharedPath(...args), { answer: "1990" }),
    },
  };
  const stepNames = fc.array(fc.constantFrom(...Object.keys(steps)), {
    minLength: 3,
    maxLength: 6,
  });

  await fc.assert(
    fc.asyncProperty(stepNames, async (names) => {
      const { account, document } = await setUpIssuedDocument(server);
      for (const name of names) {
        await steps[name]!.run(account, document.id);
        expect((await getDocument(account, document.id)).sendProblem).toBe(steps[name]!.problem);
      }
    }),
    { numRuns: 10 },
  );
});
