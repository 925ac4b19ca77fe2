import type { Locator, Page } from "@playwright/test";
import type { MedicineList } from "@rubrica/clinical/medicines";
import type { TestAccount } from "../../support/apiClient";
import { buildPrescriptionBody, createPatient, issueDocument } from "../../support/records";
import { signIn } from "./accounts";
import { openPatient } from "./patients";

/** Ends on Home, and returns the patient's id. */
export async function signInWithPrescription(
  page: Page,
  account: TestAccount,
  items: object[],
): Promise<string> {
  const { id } = await createPatient(account);
  await issueDocument(account, id, buildPrescriptionBody(...items));
  await signIn(page, account);
  return id;
}

export async function openMedicines(page: Page): Promise<void> {
  await openPatient(page);
  await page.getByRole("tab", { name: "Medicines" }).click();
}

/** From any tab to the stop form of `drugName`, with each of `optionNames` chosen. */
export async function fillStopForm(
  page: Page,
  drugName: string,
  optionNames: string[],
): Promise<void> {
  await openMedicines(page);
  await page.getByRole("button", { name: `Stop ${drugName}` }).click();
  for (const name of optionNames) await page.getByRole("radio", { name, exact: true }).click();
}

export function getRegion(page: Page, name: string): Locator {
  return page.getByRole("region", { name });
}

export function getStoredMedicines(account: TestAccount, patientId: string): Promise<MedicineList> {
  return account.get(`/patients/${patientId}/medications`);
}
