import type { Locator, Page } from "@playwright/test";

export function getMedicineCard(page: Page, itemNumber: number): Locator {
  return page.getByRole("group", { name: `Medicine ${itemNumber}`, exact: true });
}

/** Adds an item with the fields that issue requires. `otherFields` is keyed by field label. */
export async function addMedicine(
  page: Page,
  drugName: string,
  otherFields: Record<string, string> = {},
): Promise<void> {
  await page.getByRole("button", { name: "Add medicine", exact: true }).click();
  const fields = {
    "Drug name": drugName,
    Dose: "1 tablet",
    Frequency: "Once a day",
    ...otherFields,
  };
  for (const [name, value] of Object.entries(fields)) {
    await page.getByRole("textbox", { name, exact: true }).fill(value);
  }
}
