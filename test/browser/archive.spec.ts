import type { Page } from "@playwright/test";
import { getText, unzip } from "../support/archives";
import { createPatient, issueDocument, LETTER_BODY } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { disconnectApi } from "./support/appLock";
import { expect, test } from "./support/fixtures";
import { pressButton, startNewPatient } from "./support/patients";
import { downloadFile } from "./support/pdf";
import { openSetting } from "./support/settings";

const ARCHIVE_URL = "**/me/archive";

async function openArchiveScreen(page: Page): Promise<void> {
  await openSetting(page, "Export all records");
  await expect(page.getByRole("heading", { name: "What it holds" })).toBeVisible();
}

test("the deletion screen leads to a ZIP file with a readable record", async ({
  page,
  account,
}) => {
  await issueDocument(account, (await createPatient(account)).id);
  await signIn(page, account);
  await openSetting(page, "Request data deletion");
  await pressButton(page, "Export all records");
  await pressButton(page, "Download");
  await expect(page.getByText("Ready to save")).toBeVisible();
  await expectAccessible(page);

  const archive = await unzip(
    await downloadFile(page.getByRole("button", { name: "Save or share" })),
  );

  await page.goto("about:blank");
  await page.setContent(getText(archive, "record.html"));
  await expect(page.getByText(LETTER_BODY.bodyText)).toBeVisible();
  await expectAccessible(page);
});

test("a failed download says so, and can be repeated", async ({ page, account }) => {
  await signIn(page, account);
  await openArchiveScreen(page);
  await page.route(ARCHIVE_URL, (route) => route.abort(), { times: 1 });
  await pressButton(page, "Download");
  await expect(page.getByRole("alert")).toContainText("The download did not finish");

  await pressButton(page, "Download");

  await expect(page.getByText("Ready to save")).toBeVisible();
});

test("a download can be cancelled", async ({ page, account }) => {
  await signIn(page, account);
  await openArchiveScreen(page);
  await page.route(ARCHIVE_URL, () => {});
  await pressButton(page, "Download");
  await expect(page.getByText("Keep this screen open.")).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, "Cancel");

  await expect(page.getByRole("button", { name: "Download" })).toBeEnabled();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("work that is only on the phone is pointed out", async ({ page, account }) => {
  await signIn(page, account);
  await disconnectApi(page);
  await startNewPatient(page, "Bia Souza");
  await pressButton(page, "Save patient");
  await expect(page.getByRole("heading", { name: "Bia Souza" })).toBeVisible();
  await pressButton(page, "Back");
  await page.getByRole("tab", { name: "Home" }).click();

  await openSetting(page, "Export all records");

  await expect(page.getByText("1 change is only on this phone")).toBeVisible();
});
