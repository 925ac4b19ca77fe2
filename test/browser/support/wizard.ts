import { expect, type Locator, type Page } from "@playwright/test";
import type { Page as ListPage } from "@rubrica/clinical/common";
import type { ClinicalDocument, DocumentListItem } from "@rubrica/clinical/documents";
import type { TestAccount } from "../../support/apiClient";
import { createPatient } from "../../support/records";
import { enterPin, signIn } from "./accounts";

/** From Home to the body step. `choiceLabel` is the title of a choice card. */
export async function startDocument(
  page: Page,
  choiceLabel: string,
  patientName = "Ana Teste",
): Promise<void> {
  await page.getByRole("button", { name: "New document", exact: true }).click();
  await chooseDocumentType(page, choiceLabel);
  await page.getByRole("button", { name: patientName }).click();
  await expect(page.getByRole("button", { name: "Preview", exact: true })).toBeVisible();
}

/** Creates Ana Teste, signs in, and ends on the body step of her new document. */
export async function signInAndStartDocument(
  page: Page,
  account: TestAccount,
  choiceLabel: string,
): Promise<void> {
  await createPatient(account);
  await signIn(page, account);
  await startDocument(page, choiceLabel);
}

export async function chooseDocumentType(page: Page, choiceLabel: string): Promise<void> {
  await page.getByRole("button", { name: choiceLabel, exact: true }).click();
}

/** The text box of a plain letter. */
export function getLetterText(page: Page): Locator {
  return page.getByRole("textbox", { name: "Text", exact: true });
}

export async function writeLetter(page: Page, title: string, text: string): Promise<void> {
  await page.getByRole("textbox", { name: "Title", exact: true }).fill(title);
  await getLetterText(page).fill(text);
}

export async function goBack(page: Page, stepCount = 1): Promise<void> {
  for (let step = 0; step < stepCount; step += 1) {
    await page.getByRole("button", { name: "Back", exact: true }).click();
  }
}

/** The rows of Home's list. */
export function getRecentDocuments(page: Page): Locator {
  return page.getByRole("group", { name: "Recent documents" }).getByRole("button");
}

export function getPreview(page: Page): Locator {
  return page.getByRole("region", { name: "Preview" });
}

export async function openPreview(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Preview", exact: true }).click();
  await expect(getPreview(page)).toBeVisible();
}

/** From the preview to the choice of channels. */
export async function signDocument(page: Page, pin: string): Promise<void> {
  await page.getByRole("button", { name: /^Issue/ }).click();
  await enterPin(page, pin);
  await expect(page.getByRole("heading", { name: "Signed and issued" })).toBeVisible();
}

export async function previewAndIssue(page: Page, pin: string): Promise<void> {
  await openPreview(page);
  await signDocument(page, pin);
}

/** Sends through the preselected channels. */
export async function sendDocument(page: Page): Promise<void> {
  await page.getByRole("button", { name: /^Send/ }).click();
  await expect(page.getByRole("heading", { name: "Signed and issued" })).toBeHidden();
}

export async function skipSending(page: Page): Promise<void> {
  await page.getByRole("button", { name: /^Don.t send/ }).click();
  await expect(page.getByRole("heading", { name: "Signed and issued" })).toBeHidden();
}

/** The account's documents as the server holds them, newest first. */
export async function listStoredDocuments(account: TestAccount): Promise<ClinicalDocument[]> {
  const { items } = await account.get<ListPage<DocumentListItem>>("/documents");
  return Promise.all(items.map(({ id }) => account.get<ClinicalDocument>(`/documents/${id}`)));
}
