import { expect, type Locator, type Page } from "@playwright/test";

/** From any tab to the patient's screen. */
export async function openPatient(page: Page, name = "Ana Teste"): Promise<void> {
  await page.getByRole("tab", { name: "Patients" }).click();
  await getPatientRow(page, name).click();
  await expect(page.getByRole("heading", { name })).toBeVisible();
}

/** The age that follows the name tells a patient's row from the rows of their documents. */
export function getPatientRow(page: Page, name: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^${name}, \\d`) });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

export async function fillPatientIdentity(page: Page, name: string): Promise<void> {
  await page.getByRole("textbox", { name: "Full name" }).fill(name);
  await page.getByLabel("Birth date").fill("1990-01-01");
  await page.getByRole("radio", { name: "Female" }).click();
}

/** From any tab to a patient form with its required fields filled. */
export async function startNewPatient(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name: "Patients" }).click();
  await pressButton(page, "Add patient");
  await fillPatientIdentity(page, name);
}

export async function choosePatientOption(page: Page, name: string): Promise<void> {
  await pressButton(page, "Patient options");
  await page.getByRole("button", { name }).click();
}
