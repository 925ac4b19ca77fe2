import type { Page } from "@playwright/test";
import type { HistoryPage } from "@rubrica/clinical/history";
import type { TestAccount } from "../support/apiClient";
import { createDraft, createPatient } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { restartApp, waitUntilTypingIsStored } from "./support/appLock";
import { chooseFiles, createPhotoFile } from "./support/attachments";
import { expect, test } from "./support/fixtures";
import { signInWithPrescription } from "./support/medicines";
import { openPatient, pressButton } from "./support/patients";
import {
  chooseDocumentType,
  listStoredDocuments,
  signDocument,
  writeLetter,
} from "./support/wizard";

async function listStoredTypes(account: TestAccount, patientId: string): Promise<string[]> {
  const { items } = await account.get<HistoryPage>(`/patients/${patientId}/history`);
  return items.map(({ type }) => type).sort();
}

async function fillVisit(page: Page): Promise<void> {
  await openPatient(page);
  await pressButton(page, "Add note");
  await page.getByRole("textbox", { name: "Note" }).fill("Feels well.");
  await page.getByRole("textbox", { name: "Blood pressure" }).fill("13x8");
  await page.getByRole("textbox", { name: "Condition or past procedure" }).fill("Asthma");
}

test("a visit reopens as typed after a restart", async ({ page, account }) => {
  const { id } = await createPatient(account);
  await signIn(page, account);
  await fillVisit(page);
  await expectAccessible(page);
  await waitUntilTypingIsStored(page);

  await restartApp(page, account.pin);
  await openPatient(page);
  await pressButton(page, "Add note");

  await expect(page.getByRole("textbox", { name: "Blood pressure" })).toHaveValue("13x8");
  await pressButton(page, "Add another document");
  await expect(page.getByRole("heading", { name: "New document" })).toBeVisible();
  expect(await listStoredTypes(account, id)).toEqual(["condition", "measurement", "note"]);
});

test("a file that fails loses nothing else, and Retry saves nothing twice", async ({
  page,
  account,
}) => {
  const { id } = await createPatient(account);
  await signIn(page, account);
  await fillVisit(page);
  await chooseFiles(page, "Camera", [await createPhotoFile()]);
  await page.route("**/attachments/**", (route) => route.abort(), { times: 1 });

  await pressButton(page, "Save note");
  await expect(page.getByText("1 file was not sent")).toBeVisible();
  expect(await listStoredTypes(account, id)).toEqual(["condition", "measurement", "note"]);

  await pressButton(page, "Retry");
  await expect(page.getByText("Note saved")).toBeVisible();
  expect(await listStoredTypes(account, id)).toEqual([
    "attachment",
    "condition",
    "measurement",
    "note",
  ]);
});

test("documents added one after another offline are signed together, without an older draft", async ({
  page,
  context,
  account,
}) => {
  const losartan = { drugName: "Losartan", continuousUse: true };
  const olderDraft = await createDraft(
    account,
    await signInWithPrescription(page, account, [losartan]),
  );
  await openPatient(page);
  await pressButton(page, "Renew all");
  await expect(page.getByRole("button", { name: "Preview" })).toBeVisible();
  await context.setOffline(true);

  await pressButton(page, "Add another document");
  await chooseDocumentType(page, "Letter");
  await writeLetter(page, "Diet", "Less salt.");
  await pressButton(page, "Sign together");
  await expect(page.getByRole("button", { name: "Issue 2 documents" })).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText("This preview was made on this phone")).toBeHidden();
  await expect(page.getByRole("checkbox", { name: "Follow-up letter" })).not.toBeChecked();
  await signDocument(page, account.pin);

  const drafts = (await listStoredDocuments(account)).filter(({ status }) => status === "draft");
  expect(drafts).toMatchObject([{ id: olderDraft.id }]);
});
