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
