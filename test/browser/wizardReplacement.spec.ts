import type { Page } from "@playwright/test";
import type { TestAccount } from "../support/apiClient";
import { createPatient, issueDocument } from "../support/records";
import { signIn } from "./support/accounts";
import { restartApp } from "./support/appLock";
import { expect, test } from "./support/fixtures";
import {
  getLetterText,
  getRecentDocuments,
  goBack,
  listStoredDocuments,
  previewAndIssue,
  skipSending,
} from "./support/wizard";

async function startReplacement(page: Page, account: TestAccount) {
  const original = await issueDocument(account, (await createPatient(account)).id);
  await signIn(page, account);
  await getRecentDocuments(page).click();
  await page.getByRole("button", { name: "Correct and replace" }).click();
  await getLetterText(page).fill("Please return in three weeks.");
  return original;
}

test("Back from a replacement skips the cancelled original", async ({ page, account }) => {
  await startReplacement(page, account);
  await previewAndIssue(page, account.pin);
  await skipSending(page);
  await expect(page.getByRole("article")).toContainText("three weeks");

  await goBack(page);
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("Correct and replace reopens the correction that was started", async ({ page, account }) => {
  await startReplacement(page, account);
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  await goBack(page);

  await page.getByRole("button", { name: "Correct and replace" }).click();

  await expect(getLetterText(page)).toHaveValue("Please return in three weeks.");
});

test("not sending the correction of a sent document warns of the dead link", async ({
  page,
  account,
}) => {
  const original = await startReplacement(page, account);
  await account.post(`/documents/${original.id}/send`, { channels: ["email"] });
  await expect
    .poll(() => account.get(`/documents/${original.id}`))
    .toMatchObject({ status: "sent" });
  await previewAndIssue(page, account.pin);

  await page.getByRole("button", { name: "Don't send" }).click();

  await expect(page.getByRole("dialog")).toContainText("The patient holds a dead link");
});

test("a replacement whose original was cancelled can be issued on its own", async ({
  page,
  account,
}) => {
  const original = await startReplacement(page, account);
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  await account.post(`/documents/${original.id}/cancel`, { reason: "Wrong patient" });
  await restartApp(page, account.pin);
  await getRecentDocuments(page).filter({ hasText: "Draft" }).click();

  await page.getByRole("button", { name: "Make this a separate document" }).click();
  await previewAndIssue(page, account.pin);
  expect(await listStoredDocuments(account)).toContainEqual(
    expect.objectContaining({ status: "issued", replacesId: null }),
  );
});
