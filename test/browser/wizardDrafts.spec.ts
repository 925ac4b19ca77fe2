import { createDraft, createPatient, issueDraft } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { takeDocumentLink } from "./support/inbox";
import { answerIdentityQuestion } from "./support/patientPage";
import { downloadFile, extractPageTexts } from "./support/pdf";
import {
  chooseDocumentType,
  getLetterText,
  getPreview,
  getRecentDocuments,
  goBack,
  listStoredDocuments,
  openPreview,
  sendDocument,
  signDocument,
  startDocument,
  writeLetter,
} from "./support/wizard";

const SENTENCE = "Proceed if INR <3.5 & platelets >50; dose <half usual. Fee R$ 200";

test.describe("a new letter", () => {
  let patientEmail: string;

  test.beforeEach(async ({ page, account }) => {
    patientEmail = (await createPatient(account)).email!;
    await createPatient(account, { name: "Bruno Costa" });
    await signIn(page, account);
    await startDocument(page, "Letter");
  });

  test("keeps the whole sentence in one draft after going back at once", async ({
    page,
    account,
  }) => {
    await getLetterText(page).pressSequentially(SENTENCE);
    await goBack(page, 3);
    await getRecentDocuments(page).filter({ hasText: "Draft" }).click();

    await expect(getLetterText(page)).toHaveValue(SENTENCE);
    await expect.poll(() => listStoredDocuments(account)).toMatchObject([{ bodyText: SENTENCE }]);
  });

  test("keeps its text while stepping back through each step and forward again", async ({
    page,
  }) => {
    await writeLetter(page, "Advice", SENTENCE);
    await openPreview(page);

    for (const heading of ["Letter", "Choose the patient", "New document"]) {
      await goBack(page);
      await expect(page.getByRole("heading", { name: heading, exact: true })).toBeVisible();
      await expectAccessible(page);
    }
    await chooseDocumentType(page, "Letter");
    await page.getByRole("button", { name: "Ana Teste" }).click();

    await expect(getLetterText(page)).toHaveValue(SENTENCE);
  });

  test("stays with its own patient when another one is chosen", async ({ page, account }) => {
    await getLetterText(page).fill(SENTENCE);
    await goBack(page);
    await page.getByRole("button", { name: "Bruno Costa" }).click();

    await expect(getLetterText(page)).toHaveValue("");
    await expect
      .poll(() => listStoredDocuments(account))
      .toMatchObject([{ patientName: "Ana Teste", bodyText: SENTENCE }]);
  });

  test("is not saved while untouched", async ({ page, account }) => {
    await goBack(page);
    // A later draft that has synced proves that the outbox has been uploaded.
    await page.getByRole("button", { name: "Bruno Costa" }).click();
    await getLetterText(page).fill(SENTENCE);
    await expect(page.getByText("Saved", { exact: true })).toBeVisible();

    expect(await listStoredDocuments(account)).toMatchObject([{ patientName: "Bruno Costa" }]);
  });

  test("is deleted from the server when discarded", async ({ page, account }) => {
    await getLetterText(page).fill(SENTENCE);
    await expect(page.getByText("Saved", { exact: true })).toBeVisible();

    await page.getByRole("button", { name: "Draft options" }).click();
    await page.getByRole("button", { name: "Discard draft" }).click();
    await page.getByRole("button", { name: "Discard", exact: true }).click();

    await expect(page.getByText("No documents yet — add a patient to start")).toBeVisible();
    await expect.poll(() => account.get("/documents")).toMatchObject({ items: [] });
  });

  test("keeps line breaks through a template, in the preview, the PDF and the patient's page", async ({
    page,
    account,
  }) => {
    const text = "1. Bite on gauze\n2. Do not rinse\n\nCall if bleeding";
    await writeLetter(page, "Aftercare", text);
    await page.getByRole("button", { name: "Draft options" }).click();
    await page.getByRole("button", { name: "Save as template" }).click();
    await page.getByRole("textbox", { name: "Template name" }).fill("Gauze");
    await page.getByRole("button", { name: "Save template" }).click();
    await expect(page.getByRole("button", { name: "Preview", exact: true })).toBeVisible();
    await goBack(page, 3);

    await startDocument(page, "Letter");
    await page.getByRole("button", { name: "Start from Gauze" }).click();
    await openPreview(page);
    expect(await getPreview(page).innerText()).toContain(text);

    await signDocument(page, account.pin);
    await sendDocument(page);
    const pdf = await downloadFile(page.getByRole("button", { name: "Share PDF" }));
    const [pdfText] = await extractPageTexts(pdf);
    // PDF text extraction drops empty lines.
    expect(pdfText).toContain("1. Bite on gauze\n2. Do not rinse\nCall if bleeding");

    await page.goto(await takeDocumentLink(patientEmail));
    await answerIdentityQuestion(page, "1990");
    expect(await page.getByRole("article").innerText()).toContain(text);
  });
});

test("a listed draft that was issued on another device opens as a document", async ({
  page,
  account,
}) => {
  const draft = await createDraft(account, (await createPatient(account)).id);
  await signIn(page, account);
  await expect(getRecentDocuments(page)).toHaveAccessibleName(/Draft/);
  const { verificationCode } = await issueDraft(account, draft.id);

  await getRecentDocuments(page).click();

  await expect(page.getByRole("article")).toContainText(verificationCode!);
});
