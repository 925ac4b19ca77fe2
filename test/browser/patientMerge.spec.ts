import type { Page } from "@playwright/test";
import type { Patient } from "@rubrica/clinical/patients";
import type { TestAccount } from "../support/apiClient";
import { createNote } from "../support/historyRecords";
import { mergePatients, undoLatestMerge } from "../support/patientMerges";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
} from "../support/records";
import { enterPin, signIn } from "./support/accounts";
import { loseNextResponse } from "./support/appLock";
import { expect, test } from "./support/fixtures";
import { choosePatientOption, getPatientRow, openPatient, pressButton } from "./support/patients";
import { getRecentDocuments } from "./support/wizard";

const KEPT_NAME = "Ana Teste";
const DUPLICATE_NAME = "Ana Maria Teste";
const TAX_ID = "111.444.777-35";

async function createRecords(account: TestAccount, duplicateFields: object = {}) {
  const kept = await createPatient(account, {
    email: "old@example.test",
    taxId: TAX_ID,
    allergies: ["penicillin"],
  });
  const duplicate = await createPatient(account, {
    name: DUPLICATE_NAME,
    email: "new@example.test",
    ...duplicateFields,
  });
  return { kept, duplicate };
}

async function openComparison(page: Page, account: TestAccount) {
  await signIn(page, account);
  await openPatient(page, KEPT_NAME);
  await choosePatientOption(page, "Merge records");
  await getPatientRow(page, DUPLICATE_NAME).click();
  await expect(page.getByText("Record to keep")).toBeVisible();
}

async function confirmMerge(page: Page, { pin }: TestAccount) {
  await pressButton(page, "Merge records");
  await enterPin(page, pin);
}

async function expectPatientScreen(page: Page, name: string) {
  await expect(page.getByRole("button", { name: "Add note" })).toBeVisible();
  await expect(page.getByRole("heading", { name })).toBeVisible();
}

async function listPatients(account: TestAccount): Promise<Patient[]> {
  return (await account.get("/patients")).items;
}

async function setOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(page.getByRole("status").getByText("You are offline")).toBeVisible();
}

test("a merge takes each chosen field and shows both histories", async ({ page, account }) => {
  const { kept, duplicate } = await createRecords(account, { allergies: ["latex"] });
  await createNote(account, duplicate.id, { text: "Seen for a sprain" });
  await openComparison(page, account);

  await page.getByRole("radio", { name: "Duplicate: new@example.test" }).click();
  await expect(page.getByText("Links sent to old@example.test will stop working.")).toBeVisible();
  await confirmMerge(page, account);

  await expectPatientScreen(page, KEPT_NAME);
  await expect(page.getByRole("button", { name: /Seen for a sprain/ }).first()).toBeVisible();
  expect(await listPatients(account)).toMatchObject([
    { id: kept.id, email: "new@example.test", allergies: ["penicillin", "latex"] },
  ]);
});

test("a likely duplicate is listed before other patients", async ({ page, account }) => {
  await createRecords(account);
  await createPatient(account, { name: "Abel Costa" });
  await signIn(page, account);
  await openPatient(page, KEPT_NAME);

  await choosePatientOption(page, "Merge records");

  await expect(page.getByRole("button", { name: /^(Ana|Abel) / })).toHaveText([
    /Ana Maria Teste/,
    /Abel Costa/,
  ]);
});

test("the comparison flags a medicine that the other record's allergy rules out", async ({
  page,
  account,
}) => {
  const { duplicate } = await createRecords(account);
  const prescription = buildPrescriptionBody({ drugName: "Amoxicillin", durationDays: 7 });
  await issueDocument(account, duplicate.id, prescription);

  await openComparison(page, account);

  await expect(page.getByRole("alert")).toContainText("Check Amoxicillin");
  await expect(page.getByRole("region", { name: "What this changes" })).toContainText(
    "Amoxicillin",
  );
});

test("the comparison shows an interaction between the two records' medicines", async ({
  page,
  account,
}) => {
  const { kept, duplicate } = await createRecords(account);
  await issueDocument(
    account,
    kept.id,
    buildPrescriptionBody({ drugName: "Warfarin", durationDays: 30 }),
  );
  await issueDocument(
    account,
    duplicate.id,
    buildPrescriptionBody({ drugName: "Ibuprofen", durationDays: 5 }),
  );

  await openComparison(page, account);

  await expect(page.getByRole("alert")).toContainText([/warfarin/i]);
});

test("keeping the other record keeps a choice already made", async ({ page, account }) => {
  const { duplicate } = await createRecords(account);
  await openComparison(page, account);
  await page.getByRole("radio", { name: "Kept record: old@example.test" }).click();

  await page.getByRole("radio", { name: /^Duplicate: Added/ }).click();
  await expect(page.getByRole("radio", { name: "Duplicate: old@example.test" })).toBeChecked();
  await confirmMerge(page, account);

  await expectPatientScreen(page, DUPLICATE_NAME);
  expect(await listPatients(account)).toMatchObject([
    { id: duplicate.id, email: "old@example.test" },
  ]);
});

test("differing birth dates take a choice and a second confirmation", async ({ page, account }) => {
  await createRecords(account, { birthDate: "1991-01-01" });
  await openComparison(page, account);
  await expect(page.getByRole("button", { name: "Merge records" })).toBeDisabled();

  await page.getByRole("radio", { name: "Duplicate: 1 Jan 1991" }).click();
  await pressButton(page, "Merge records");
  await pressButton(page, "Same person");
  await enterPin(page, account.pin);

  await expectPatientScreen(page, KEPT_NAME);
  expect(await listPatients(account)).toMatchObject([{ birthDate: "1991-01-01" }]);
});

test("a record that changed during the comparison is shown again", async ({ page, account }) => {
  const { duplicate } = await createRecords(account);
  await openComparison(page, account);
  const { id, revision } = duplicate;
  await account.patch(`/patients/${id}`, { revision, allergies: ["iodine"] });

  await confirmMerge(page, account);

  await expect(page.getByText("One of the records has changed")).toBeVisible();
  await expect(page.getByText("iodine").first()).toBeVisible();
  expect(await listPatients(account)).toHaveLength(2);
});

test("a merge whose response was lost finishes on Retry", async ({ page, account }) => {
  await createRecords(account);
  await openComparison(page, account);
  await loseNextResponse(page, "**/merge");

  await confirmMerge(page, account);
  await pressButton(page, "Retry");

  await expectPatientScreen(page, KEPT_NAME);
});

test("a tax ID in use leads to the merge, with the form's other changes", async ({
  page,
  account,
}) => {
  const { kept } = await createRecords(account);
  await signIn(page, account);
  await openPatient(page, DUPLICATE_NAME);
  await choosePatientOption(page, "Edit patient");
  await page.getByRole("textbox", { name: "Tax ID" }).fill(TAX_ID);
  await page.getByRole("textbox", { name: "Allergy" }).fill("latex");
  await pressButton(page, "Save patient");

  await pressButton(page, "Merge the two records");
  await confirmMerge(page, account);

  await expectPatientScreen(page, KEPT_NAME);
  expect(await listPatients(account)).toMatchObject([
    { id: kept.id, taxId: TAX_ID, allergies: ["penicillin", "latex"] },
  ]);
});

test("an undo lists the later entries and separates the records", async ({ page, account }) => {
  const { kept, duplicate } = await createRecords(account);
  await mergePatients(account, kept.id, duplicate.id);
  await createNote(account, kept.id, { text: "Written while merged" });
  await signIn(page, account);
  await openPatient(page, KEPT_NAME);
  await choosePatientOption(page, "Merge records");
  await pressButton(page, "Undo merge");
  await expect(page.getByText("The records afterwards")).toBeVisible();

  await pressButton(page, "Undo merge");
  await enterPin(page, account.pin);

  await expect(page.getByText("The records are separate again")).toBeVisible();
  await expect(page.getByRole("listitem")).toContainText(["Written while merged"]);
  await getPatientRow(page, DUPLICATE_NAME).click();
  await expectPatientScreen(page, DUPLICATE_NAME);
});

test("an open draft returns to the duplicate when another phone undoes the merge", async ({
  page,
  account,
}) => {
  const { kept, duplicate } = await createRecords(account);
  await createDraft(account, duplicate.id);
  await mergePatients(account, kept.id, duplicate.id);
  await page.clock.install();
  await signIn(page, account);
  await getRecentDocuments(page).first().click();
  await expect(page.getByRole("button", { name: "Preview", exact: true })).toBeVisible();

  await undoLatestMerge(account, kept.id);
  await page.clock.fastForward("00:15");

  await expect(page.getByText(new RegExp(`^.?${DUPLICATE_NAME}.? · \\d`))).toBeVisible();
});

test("an open duplicate turns into the kept record, with its offline note", async ({
  page,
  account,
}) => {
  const { kept, duplicate } = await createRecords(account);
  await signIn(page, account);
  await openPatient(page, DUPLICATE_NAME);
  await setOffline(page);
  await pressButton(page, "Add note");
  await page.getByRole("textbox", { name: "Note" }).fill("Home visit");
  await pressButton(page, "Save note");
  await mergePatients(account, kept.id, duplicate.id);

  await page.context().setOffline(false);

  await expect(page.getByText(`This record was merged into that of ${KEPT_NAME}`)).toBeVisible();
  await expect
    .poll(() => account.get(`/patients/${kept.id}/history?type=note`))
    .toMatchObject({ items: [{ summary: "Home visit" }] });
  await expect(page.getByRole("button", { name: /Home visit/ }).first()).toBeVisible();
});

test("a duplicate opens as itself after another phone undoes the merge", async ({
  page,
  account,
}) => {
  const { kept, duplicate } = await createRecords(account);
  await signIn(page, account);
  await page.getByRole("tab", { name: "Patients" }).click();
  await expect(getPatientRow(page, DUPLICATE_NAME)).toBeVisible();
  await mergePatients(account, kept.id, duplicate.id);
  await getPatientRow(page, DUPLICATE_NAME).click();
  await expectPatientScreen(page, KEPT_NAME);
  await pressButton(page, "Back");
  await expect(getPatientRow(page, DUPLICATE_NAME)).toBeHidden();

  await undoLatestMerge(account, kept.id);
  await page
    .getByLabel("Search by name or tax ID")
    .and(page.locator("input:visible"))
    .fill("Maria");
  await getPatientRow(page, DUPLICATE_NAME).click();

  await expectPatientScreen(page, DUPLICATE_NAME);
});

test("offline, merging asks for a connection", async ({ page, account }) => {
  await createRecords(account);
  await signIn(page, account);
  await openPatient(page, KEPT_NAME);
  await setOffline(page);

  await choosePatientOption(page, "Merge records");

  await expect(page.getByText("Connect to continue")).toBeVisible();
});
