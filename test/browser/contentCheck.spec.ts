import type { Page } from "@playwright/test";
import type { PdfSource } from "@rubrica/clinical/printouts";
import { extractLinks } from "unpdf";
import type { TestAccount } from "../support/apiClient";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { decodePdfQr, extractPageTexts } from "./support/pdf";
import { decodeImageQr } from "./support/qrCode";
import { getRecentDocuments } from "./support/wizard";

const REFERRAL_BODY = {
  type: "other",
  kind: "referral",
  fields: { specialty: "Cardiology", question: "Is a stress test indicated?" },
};

async function printDocument(account: TestAccount, body: object) {
  const { id } = await issueDocument(account, (await createPatient(account)).id, body);
  const { html } = await account.get<PdfSource>(`/documents/${id}/html`);
  return account.post<Buffer>("/dev/pdf", { html });
}

async function submitBirthYear(page: Page, year: string) {
  await page.getByRole("textbox", { name: "The patient's year of birth" }).fill(year);
  await page.getByRole("button", { name: "Show what was signed" }).click();
}

test("an employer scans a certificate and sees its days, and no diagnosis", async ({
  page,
  account,
}) => {
  const pdf = await printDocument(account, {
    type: "certificate",
    certificateDays: 3,
    certificateStart: new Date().toISOString().slice(0, 10),
    icdCode: "J11.1",
    diagnosisConsent: true,
  });

  await page.goto(await decodePdfQr(pdf));
  await submitBirthYear(page, "1989");
  await expect(page.getByRole("alert")).toHaveText("That does not match. Tries left: 4.");
  await expectAccessible(page);
  await submitBirthYear(page, "1990");

  await expect(page.getByRole("main")).toContainText(/Ana Teste.*3 .*days/);
  await expect(page.getByRole("main")).not.toContainText("J11");
  await expectAccessible(page);
});

test("a pharmacist with no JavaScript sees the whole prescription", async ({
  browser,
  account,
}) => {
  const pdf = await printDocument(account, buildPrescriptionBody({ drugName: "Losartan" }));
  const page = await browser.newPage({ javaScriptEnabled: false });

  await page.goto(await decodePdfQr(pdf));
  await submitBirthYear(page, "1990");

  await expect(page.getByRole("article")).toContainText("Losartan");
  await page.close();
});

test("the printed address is a link in the PDF", async ({ account }) => {
  const pdf = await printDocument(account, REFERRAL_BODY);

  const { links } = await extractLinks(new Uint8Array(pdf));

  expect(links).toContain(await decodePdfQr(pdf));
});

test.describe("on a phone's dense screen", () => {
  test.use({ deviceScaleFactor: 3 });

  test("the app shows the QR code that the PDF prints", async ({ page, account }) => {
    const pdf = await printDocument(account, REFERRAL_BODY);
    await signIn(page, account);

    await getRecentDocuments(page).click();
    const screenshot = await page.getByRole("img", { name: "QR code" }).screenshot();

    expect(await decodeImageQr(screenshot)).toBe(await decodePdfQr(pdf));
  });
});

test("a referral prints Reply online, and its pages lead to the form", async ({
  page,
  account,
}) => {
  const pdf = await printDocument(account, REFERRAL_BODY);
  expect(await extractPageTexts(pdf)).toEqual([expect.stringContaining("Reply online")]);
  const replyLink = page.getByRole("link", { name: "Reply online" });

  await page.goto(await decodePdfQr(pdf));
  await expect(replyLink).toBeInViewport();
  await expectAccessible(page);
  await submitBirthYear(page, "1990");

  await expect(page.getByRole("article")).toContainText("Is a stress test indicated?");
  await expect(replyLink).toBeInViewport();
  await expectAccessible(page);
});
