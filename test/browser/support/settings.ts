import type { Page } from "@playwright/test";

/** From Home, presses the row of Settings whose title is `rowTitle`. */
export async function openSetting(page: Page, rowTitle: string): Promise<void> {
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: rowTitle }).click();
}

export async function fillNewPin(page: Page, pin: string): Promise<void> {
  await page.getByRole("textbox", { name: "New PIN" }).fill(pin);
  await page.getByRole("textbox", { name: "Repeat the PIN" }).fill(pin);
}
