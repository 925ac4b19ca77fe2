import type { Page } from "@playwright/test";
import type { PdfSource } from "@rubrica/clinical/printouts";
import type { TestAccount } from "../support/apiClient";
import { uploadPdf } from "../support/deliveries";
import { issueVisit } from "../support/visitMessages";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { takeDocumentLink } from "./support/inbox";
import { answerIdentityQuestion } from "./support/patientPage";
import { downloadFile, extractPageTexts } from "./support/pdf";

async function openVisitLink(page: Page, account: TestAccount) {
  const visit = await issueVisit(account);
  for (const id of visit.documentIds) {
    const { html } = await account.get<PdfSource>(`/documents/${id}/html`);
    await uploadPdf(account, id, await account.post<Buffer>("/dev/pdf", { html }));
  }
  await account.post("/documents/send", { documentIds: visit.documentIds, channels: ["email"] });
  await page.goto(await takeDocumentLink(visit.patient.email!));
  return visit;
}

function cancelDocument(account: TestAccount, id: string) {
  return account.post(`/documents/${id}/cancel`, { reason: "Wrong dose" });
}

test("one answer shows a visit's documents, and a cancelled one in its place", async ({
  page,
  account,
}, testInfo) => {
  const { prescription } = await openVisitLink(page, account);
  await expectAccessible(page);
  await cancelDocument(account, prescription.id);
  await page.setViewportSize({ width: 320, height: 700 });

  await answerIdentityQuestion(page, "1990");

  await expect(page.getByRole("navigation").getByRole("link")).toHaveText([
    /^Prescription · Cancelled on/,
    /certificate/i,
    "Follow-up letter",
  ]);
  await expect(page.getByRole("article")).toHaveCount(2);
  expect(await page.evaluate("document.documentElement.scrollWidth")).toBe(320);
  await expectAccessible(page);
  await page.screenshot({ path: testInfo.outputPath("visit.png"), fullPage: true });
});

test("with no JavaScript, the contents lead to a document and its PDF", async ({
  browser,
  account,
}) => {
  const page = await browser.newPage({ javaScriptEnabled: false });
  const { letter } = await openVisitLink(page, account);
  await answerIdentityQuestion(page, "1990");
  const downloadButton = page.getByRole("button", { name: "Download PDF: Follow-up letter" });

  await page.getByRole("link", { name: "Follow-up letter" }).click();

  await expect(downloadButton).toBeInViewport();
  expect(await extractPageTexts(await downloadFile(downloadButton))).toEqual([
    expect.stringContaining(letter.verificationCode!),
  ]);
  await page.close();
});

test("in print, each document has a sheet with its own code in the footer", async ({
  page,
  account,
}, testInfo) => {
  const { documents } = await openVisitLink(page, account);
  await answerIdentityQuestion(page, "1990");
  await expect(page.getByRole("article")).toHaveCount(3);

  const pdf = await page.pdf({ preferCSSPageSize: true, path: testInfo.outputPath("visit.pdf") });

  expect((await extractPageTexts(pdf)).join()).not.toContain("of 3");
  const codePattern = new RegExp(
    documents.map(({ verificationCode }) => verificationCode).join("|"),
    "g",
  );
  // Beside the QR code, in its address and in the footer.
  expect((await extractPageTexts(pdf)).map((text) => text.match(codePattern))).toEqual(
    documents.map(({ verificationCode }) => Array(3).fill(verificationCode)),
  );
});

test("a link whose documents are all cancelled says so of each", async ({
  page,
  account,
}, testInfo) => {
  const { documentIds } = await openVisitLink(page, account);
  for (const id of documentIds) await cancelDocument(account, id);

  await page.reload();

  await expect(page.getByRole("heading", { name: /^Cancelled on/ })).toHaveCount(3);
  await expectAccessible(page);
  await page.screenshot({ path: testInfo.outputPath("cancelled.png"), fullPage: true });
});
