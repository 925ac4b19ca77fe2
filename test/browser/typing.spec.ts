import type { Page } from "@playwright/test";
import { createPatient } from "../support/records";
import { signIn } from "./support/accounts";
import { disconnectApi } from "./support/appLock";
import { expect, test } from "./support/fixtures";
import {
  getLetterText,
  getPreview,
  goBack,
  listStoredDocuments,
  openPreview,
  signDocument,
  startDocument,
  writeLetter,
} from "./support/wizard";

/** With the clock paused, no timer can store the draft. */
async function pauseClock(page: Page): Promise<void> {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
}

async function failStorageWrites(page: Page): Promise<void> {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("The quota has been exceeded.", "QuotaExceededError");
    };
  });
}

test.beforeEach(async ({ page, account }) => {
  await createPatient(account);
  await signIn(page, account);
  await startDocument(page, "Letter");
});

test("the last key is previewed and issued", async ({ page, account }) => {
  await writeLetter(page, "Referral", "Dose 5");
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  await getLetterText(page).press("0");

  await openPreview(page);
  await expect(getPreview(page)).toContainText("Dose 50");
  await signDocument(page, account.pin);

  expect(await listStoredDocuments(account)).toMatchObject([{ bodyText: "Dose 50" }]);
});

test("going back a step stores the last key without a pause", async ({ page }) => {
  await disconnectApi(page);
  await pauseClock(page);
  await getLetterText(page).fill("Dose 50");

  await goBack(page);

  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toContainEqual(expect.stringContaining("/outbox/"));
});

test("an offline draft that the phone cannot store says so", async ({ page }) => {
  await disconnectApi(page);
  await failStorageWrites(page);

  await getLetterText(page).fill("Dose 50");

  await expect(page.getByText("This draft is not saved")).toBeVisible();
});

test("a write that fails as the form is left is reported in place of the kept draft", async ({
  page,
}) => {
  await disconnectApi(page);
  await failStorageWrites(page);
  await pauseClock(page);
  await getLetterText(page).fill("Dose 50");

  await goBack(page);

  await expect(page.getByText("This phone could not store your work.")).toBeVisible();
});
