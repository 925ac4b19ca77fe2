import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { describe, expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import { submitLinkForm, uploadPdf } from "../support/deliveries";
import { issueDocument, LETTER_BODY } from "../support/records";
import { createAccount, createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";
import {
  deliverDocuments,
  issueVisit,
  listLinkPaths,
  waitForAllDeliveries,
} from "../support/visitMessages";

const server = setUpTestServer();

async function setUpSentVisit() {
  const visit = await issueVisit(await createAccount(server));
  await deliverDocuments(visit.account, visit.documentIds);
  const [mainLink, ownLink] = listLinkPaths(server.smtp.messages.at(-1)!.text);
  return { ...visit, mainLink: mainLink!, ownLink: ownLink! };
}

function submitAnswer(linkPath: string, fields: Record<string, string> = {}) {
  return submitLinkForm(server, linkPath, { answer: "1990", ...fields });
}

async function submitWrongAnswers(linkPath: string, count: number) {
  for (let index = 0; index < count; index += 1) await submitAnswer(linkPath, { answer: "1989" });
}

function cancelDocument(account: TestAccount, { id }: ClinicalDocument) {
  return account.post(`/documents/${id}/cancel`, { reason: "Private reason" });
}

function listShownCodes(html: string): string[] {
  return Array.from(html.matchAll(/class="code">(\w+)</g), (match) => match[1]!);
}

async function listStatuses(account: TestAccount, documentIds: string[]) {
  return (await waitForAllDeliveries(account, documentIds)).map(({ status }) => status);
}

describe("the link of a visit", () => {
  test("shows the documents in the order that they were sent", async () => {
    const { documents, mainLink } = await setUpSentVisit();
    expect(listShownCodes((await submitAnswer(mainLink)).body)).toEqual(
      documents.map(({ verificationCode }) => verificationCode),
    );
  });

  test("marks them all viewed", async () => {
    const { account, documentIds, mainLink } = await setUpSentVisit();
    await submitAnswer(mainLink);
    expect(await listStatuses(account, documentIds)).toEqual(["viewed", "viewed", "viewed"]);
  });

  test("serves the PDF of the chosen document", async () => {
    const { account, documentIds, mainLink } = await setUpSentVisit();
    for (const id of documentIds)
      await uploadPdf(account, id, Buffer.from(`%PDF-1.4 ${id}\n%%EOF\n`));
    const { body } = await submitAnswer(mainLink, { format: "pdf", documentIndex: "2" });
    expect(String(body)).toContain(documentIds[2]);
  });

  test("opens one document on its own", async () => {
    const { letter, mainLink } = await setUpSentVisit();
    const { body } = await submitAnswer(mainLink, { documentIndex: "2" });
    expect(listShownCodes(body)).toEqual([letter.verificationCode]);
  });

  test("warns beside a single document that its address opens them all", async () => {
    const { mainLink } = await setUpSentVisit();
    const { body } = await submitAnswer(mainLink, { documentIndex: "1" });
    expect(body).toContain("address opens all your documents");
  });

  test("shows a cancellation in its document's place, without the content or the reason", async () => {
    const { account, prescription, mainLink } = await setUpSentVisit();
    await cancelDocument(account, prescription);
    const { body } = await submitAnswer(mainLink);
    expect(body).toMatch(/Document 1 of 3.*Prescription · Cancelled on .*Document 2 of 3/s);
    expect(body).not.toMatch(/Sertraline|Private reason/);
  });

  test("serves no PDF of a cancelled document", async () => {
    const { account, prescription, mainLink } = await setUpSentVisit();
    await uploadPdf(account, prescription.id);
    await cancelDocument(account, prescription);
    const { body } = await submitAnswer(mainLink, { format: "pdf", documentIndex: "0" });
    expect(body).toContain("Cancelled on");
  });

  test("does not show the correction that replaced one of them", async () => {
    const { account, patient, letter, mainLink } = await setUpSentVisit();
    await issueDocument(account, patient.id, { ...LETTER_BODY, replacesId: letter.id });
    const { body } = await submitAnswer(mainLink);
    expect(body).toContain("It was replaced by a corrected version.");
    expect(body).not.toContain(LETTER_BODY.title);
  });

  test("asks no question once they are all cancelled", async () => {
    const { account, documents, mainLink } = await setUpSentVisit();
    for (const document of documents) await cancelDocument(account, document);
    const page = await createClient(server).get<string>(mainLink);
    expect(page).toContain("These documents were cancelled");
    expect(page).not.toContain("<form");
  });

  test("counts a wrong answer once", async () => {
    const { mainLink } = await setUpSentVisit();
    expect((await submitAnswer(mainLink, { answer: "1989" })).body).toContain("Tries left: 4.");
  });

  test("still locks when its first document is cancelled", async () => {
    const { account, prescription, mainLink } = await setUpSentVisit();
    await cancelDocument(account, prescription);
    await submitWrongAnswers(mainLink, 5);
    expect((await submitAnswer(mainLink)).status).toBe(429);
  });

  test("keeps markup in a title as text", async () => {
    const { account, patient, letter } = await setUpSentVisit();
    const title = '"></style><script>x</script>';
    const { id } = await issueDocument(account, patient.id, { ...LETTER_BODY, title });
    await deliverDocuments(account, [letter.id, id]);
    const { body } = await submitAnswer(listLinkPaths(server.smtp.messages.at(-1)!.text)[0]!);
    expect(body).toContain("&lt;script>x");
    expect(body).not.toContain("<script");
  });

  test("leaves the documents past 2 million characters to their buttons", async () => {
    const { account, patient } = await setUpSentVisit();
    // Escaping makes each character 5 long.
    const sections = Array(4).fill({ heading: "Notes", style: "text", text: "&".repeat(20_000) });
    const documentIds: string[] = [];
    while (documentIds.length < 7)
      documentIds.push(
        (await issueDocument(account, patient.id, { ...LETTER_BODY, fields: { sections } })).id,
      );
    await deliverDocuments(account, documentIds);

    const { body } = await submitAnswer(listLinkPaths(server.smtp.messages.at(-1)!.text)[0]!);
    expect(listShownCodes(body)).toHaveLength(5);
    expect(body.match(/name="documentIndex"/g)).toHaveLength(7);
    expect(body.match(/Open it on its own to read or print it/g)).toHaveLength(2);
  });
});

describe("a certificate's own link", () => {
  test("shows it with no trace of the others", async () => {
    const { certificate, ownLink } = await setUpSentVisit();
    const questionPage = await createClient(server).get<string>(ownLink);
    const { body } = await submitAnswer(ownLink);
    expect(listShownCodes(body)).toEqual([certificate.verificationCode]);
    expect(questionPage + body).not.toMatch(/Sertraline|Follow-up|documents|documentIndex|\/d\/\w/);
  });

  test("serves its own PDF at index 0, which is another document's in the visit", async () => {
    const { account, certificate, documentIds, ownLink } = await setUpSentVisit();
    for (const id of documentIds)
      await uploadPdf(account, id, Buffer.from(`%PDF-1.4 ${id}\n%%EOF\n`));
    const { body } = await submitAnswer(ownLink, { format: "pdf", documentIndex: "0" });
    expect(String(body)).toContain(certificate.id);
  });

  test("marks only it viewed", async () => {
    const { account, documentIds, ownLink } = await setUpSentVisit();
    await submitAnswer(ownLink);
    expect(await listStatuses(account, documentIds)).toEqual(["sent", "viewed", "sent"]);
  });

  test.each([
    ["1", 404],
    ["2", 404],
    ["-1", 400],
    ["first", 400],
  ])("refuses the document index %s", async (documentIndex, expectedStatus) => {
    const { ownLink } = await setUpSentVisit();
    expect((await submitAnswer(ownLink, { documentIndex })).status).toBe(expectedStatus);
  });

  test("shares the limit on wrong answers with the visit's link", async () => {
    const { mainLink, ownLink } = await setUpSentVisit();
    await submitWrongAnswers(mainLink, 3);
    await submitWrongAnswers(ownLink, 2);
    expect((await submitAnswer(ownLink)).status).toBe(429);
  });

  test("is revoked when the contact is corrected", async () => {
    const { account, patient, ownLink } = await setUpSentVisit();
    const changes = { revision: patient.revision, email: "corrected@example.test" };
    await account.patch(`/patients/${patient.id}`, changes);
    expect((await submitAnswer(ownLink)).status).toBe(410);
  });

  test("is the only link when it is sent alone", async () => {
    const { account, certificate } = await setUpSentVisit();
    await deliverDocuments(account, [certificate.id]);
    expect(listLinkPaths(server.smtp.messages.at(-1)!.text)).toHaveLength(1);
  });
});
