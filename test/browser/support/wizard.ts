import { expect, type Page } from "@playwright/test";
import { enterPin } from "./accounts";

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

export async function chooseDocumentType(page: Page, choiceLabel: string): Promise<void> {
  await page.getByRole("button", { name: choiceLabel, exact: true }).click();
}

export async function openPreview(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Preview", exact: true }).click();
  await expect(page.getByRole("region", { name: "Preview" })).toBeVisible();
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
