import { describe, expect, test } from "vitest";
import { deliverDocument, setUpIssuedDocument, submitLinkForm } from "../support/deliveries";
import { buildCertificateBody, getDocument } from "../support/documentRequests";
import { createDraft, issueDocument } from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";
import { issueVisit, listLinkPaths, shareDocuments } from "../support/visitMessages";

const server = setUpTestServer();

async function setUpSharedVisit() {
  const visit = await issueVisit(await createAccount(server));
  return { ...visit, link: await shareDocuments(visit.account, visit.documentIds) };
}

async function setUpSharedLetter() {
  const { account, patient, document } = await setUpIssuedDocument(server);
  const shareAgain = () => shareDocuments(account, [document.id]);
  return { account, patient, document, shareAgain, link: await shareAgain() };
}

async function submitAnswer(linkPath: string, answer = "1990"): Promise<number> {
  return (await submitLinkForm(server, linkPath, { answer })).status;
}

describe("a shared link", () => {
  test("comes with a message that also has the certificate's own link", async () => {
    const { message, url } = (await setUpSharedVisit()).link;
    expect(message).toContain(
      `Marta Lima sent you 3 documents through Rubrica. Open them here:\n\n${url}`,
    );
    expect(message).toMatch(/\nCertificate: \S+\/d\/[0-9a-f]{32}$/);
  });

  test("numbers the own links that have the same label", async () => {
    const { account, patient, certificate, documentIds } = await issueVisit(
      await createAccount(server),
    );
    const second = await issueDocument(account, patient.id, buildCertificateBody(certificate.date));
    const { message } = await shareDocuments(account, [...documentIds, second.id]);
    expect(message).toMatch(/\nCertificate 1: \S+\n\nCertificate 2: \S+$/);
  });

  test("is logged as shared, and leaves each document issued", async () => {
    expect((await setUpSharedVisit()).link.documents).toMatchObject(
      Array(3).fill({ status: "issued", deliveries: [{ channel: "share", status: "shared" }] }),
    );
  });

  test("marks the document viewed after the birth year", async () => {
    const { account, document, link } = await setUpSharedLetter();
    await submitAnswer(link.linkPath);
    expect(await getDocument(account, document.id)).toMatchObject({
      status: "viewed",
      deliveries: [{ status: "shared", openedAt: expect.any(String) }],
    });
  });

  test("does not take the phone's digits", async () => {
    const { link } = await setUpSharedLetter();
    expect(await submitAnswer(link.linkPath, "4321")).toBe(403);
  });

  test("uses up neither the first send nor a resend", async () => {
    const { account, document } = await setUpSharedLetter();
    for (let index = 0; index < 5; index += 1) await deliverDocument(account, document.id);
    expect((await deliverDocument(account, document.id)).deliveries).toHaveLength(7);
  });

  test("outlives a corrected contact", async () => {
    const { account, patient, link } = await setUpSharedLetter();
    await account.patch(`/patients/${patient.id}`, { revision: patient.revision, email: null });
    expect(await submitAnswer(link.linkPath)).toBe(200);
  });

  test("is not stored with an idempotency key", async () => {
    const { account, document, link } = await setUpSharedLetter();
    const headers = { "idempotency-key": "share" };
    await account.request("POST", "/documents/link", { documentIds: [document.id] }, headers);
    const { rows } = await server.context.pool.query("SELECT response FROM idempotency_keys");
    expect(JSON.stringify(rows)).not.toContain(link.linkPath);
  });

  test("is refused for a draft", async () => {
    const { account, patient } = await setUpIssuedDocument(server);
    const documentIds = [(await createDraft(account, patient.id)).id];
    expect((await account.request("POST", "/documents/link", { documentIds })).status).toBe(409);
  });
});

describe("sharing again", () => {
  test("at once, in any order, gives one link and one row", async () => {
    const { account, letter, documentIds } = await issueVisit(await createAccount(server));
    const links = await Promise.all(
      [documentIds, documentIds, documentIds.toReversed()].map((ids) =>
        shareDocuments(account, ids),
      ),
    );
    expect(new Set(links.map(({ message }) => message)).size).toBe(1);
    expect((await getDocument(account, letter.id)).deliveries).toHaveLength(1);
  });

  test("a part of the documents gives a link to that part alone", async () => {
    const { account, certificate } = await setUpSharedVisit();
    const { linkPath } = await shareDocuments(account, [certificate.id]);
    const { body } = await submitLinkForm(server, linkPath, { answer: "1990" });
    expect(body.match(/<article/g)).toHaveLength(1);
  });

  test("after a lock gives a link that opens", async () => {
    const { link, shareAgain } = await setUpSharedLetter();
    for (let index = 0; index < 5; index += 1) await submitAnswer(link.linkPath, "1989");
    expect(await submitAnswer((await shareAgain()).linkPath)).toBe(200);
  });

  test("after 24 hours gives a new link, good for a whole year", async () => {
    server.setTime("2027-03-01T20:00:00Z");
    const { link, shareAgain } = await setUpSharedLetter();
    server.setTime("2027-03-02T20:00:00Z");
    expect((await shareAgain()).url).not.toBe(link.url);
  });

  test("is refused at the 21st new link in 24 hours", async () => {
    const { account, document, shareAgain } = await setUpSharedLetter();
    for (let index = 0; index < 20; index += 1)
      await account.post(`/deliveries/${(await shareAgain()).deliveryId}/revoke`);
    const documentIds = [document.id];
    expect(await account.request("POST", "/documents/link", { documentIds })).toMatchObject({
      status: 429,
      body: { code: "share_limit" },
    });
  });
});

describe("revoking", () => {
  test("turns off every link of the message", async () => {
    const { account, link } = await setUpSharedVisit();
    await account.post(`/deliveries/${link.deliveryId}/revoke`);
    const statuses = await Promise.all(
      listLinkPaths(link.message).map((path) => submitAnswer(path)),
    );
    expect(statuses).toEqual([410, 410]);
  });

  test("returns all its documents, also when repeated", async () => {
    const { account, link, documentIds } = await setUpSharedVisit();
    await account.post(`/deliveries/${link.deliveryId}/revoke`);
    expect(await account.post(`/deliveries/${link.deliveryId}/revoke`)).toMatchObject({
      documents: documentIds.map((id) => ({ id, deliveries: [{ linkStatus: "revoked" }] })),
    });
  });

  test("leaves an e-mailed link working", async () => {
    const { account, document, link } = await setUpSharedLetter();
    await deliverDocument(account, document.id);
    await account.post(`/deliveries/${link.deliveryId}/revoke`);
    expect(await submitAnswer(listLinkPaths(server.smtp.messages.at(-1)!.text)[0]!)).toBe(200);
  });

  test("is refused for an e-mail", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    const { deliveries } = await deliverDocument(account, document.id);
    expect((await account.request("POST", `/deliveries/${deliveries[0]!.id}/revoke`)).status).toBe(
      409,
    );
  });
});
