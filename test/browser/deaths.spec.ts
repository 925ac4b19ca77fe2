import type { Page } from "@playwright/test";
import type { TestAccount } from "../support/apiClient";
import { DEATH_DATE, recordDeath } from "../support/deaths";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
  LETTER_BODY,
} from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { findLayoutProblems } from "./support/layout";
import { getRegion, getStoredMedicines } from "./support/medicines";
import { choosePatientOption, getPatientRow, openPatient, pressButton } from "./support/patients";
import {
  chooseDocumentType,
  getRecentDocuments,
  openPreview,
  previewAndIssue,
  writeLetter,
} from "./support/wizard";

const PRESCRIPTION_BODY = buildPrescriptionBody({ drugName: "Losartan", continuousUse: true });
const NOTICE_TITLE = "Died on 10 June 2024";

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

async function submitDeathDate(page: Page, date: string, buttonName = "Record death") {
  const sheet = page.getByRole("dialog");
  await sheet.getByLabel("Date of death", { exact: true }).fill(date);
  await sheet.getByRole("button", { name: buttonName, exact: true }).click();
}

async function createTreatedPatient(account: TestAccount) {
  const patient = await createPatient(account);
  const medicine = { drugName: "Losartan", continuousUse: true, startDate: "2024-01-01" };
  const url = `/patients/${patient.id}/medications/outside`;
  await account.post(url, { id: crypto.randomUUID(), ...medicine });
  return patient;
}

async function openArchivedPatients(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Patients" }).click();
  await page.getByRole("radio", { name: "Archived" }).click();
}

async function openDeceasedPatient(page: Page, account: TestAccount) {
  const patient = await createTreatedPatient(account);
  await recordDeath(account, patient.id);
  await signIn(page, account);
  await openArchivedPatients(page);
  await getPatientRow(page, "Ana Teste").click();
  await expect(page.getByText(NOTICE_TITLE)).toBeVisible();
  return patient;
}

test("recording a death ends the medicines on the open screen", async ({ page, account }) => {
  await createTreatedPatient(account);
  await signIn(page, account);
  await openPatient(page);
  await expect(getRegion(page, "Current medicines")).toContainText("Losartan");

  await choosePatientOption(page, "Record death");
  await submitDeathDate(page, DEATH_DATE);

  await expect(page.getByText(NOTICE_TITLE)).toBeVisible();
  await expect(getRegion(page, "Current medicines")).toBeHidden();
  await expectAccessible(page);
});

for (const [date, message] of [
  ["", "Choose a date."],
  ["1989-12-31", "This date is before the patient was born."],
]) {
  test(`the sheet answers the date "${date}" beside its field`, async ({ page, account }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await createPatient(account);
    await signIn(page, account);
    await openPatient(page);
    await choosePatientOption(page, "Record death");

    await submitDeathDate(page, date);

    await expect(page.getByRole("dialog").getByText(message)).toBeVisible();
    expect(await findLayoutProblems(page)).toEqual([]);
  });
}

test("the date of death can be corrected", async ({ page, account }) => {
  await openDeceasedPatient(page, account);

  await choosePatientOption(page, "Correct date of death");
  await submitDeathDate(page, "2024-06-11", "Save");

  await expect(page.getByText("Died on 11 June 2024")).toBeVisible();
});

test("undoing a death brings the medicines back", async ({ page, account }) => {
  const { id } = await openDeceasedPatient(page, account);

  await choosePatientOption(page, "Undo record of death");
  await pressButton(page, "Undo");

  await expect(getRegion(page, "Current medicines")).toContainText("Losartan");
  await expect(page.getByText(NOTICE_TITLE)).toBeHidden();
  expect((await getStoredMedicines(account, id)).current).toHaveLength(1);
});

test("the archive marks a deceased patient, with the age at death", async ({ page, account }) => {
  await recordDeath(account, (await createPatient(account)).id);
  await signIn(page, account);

  await openArchivedPatients(page);

  await expect(getPatientRow(page, "Ana Teste")).toContainText(/34 years.*Deceased/);
});

test("a past medicine says that the death ended it", async ({ page, account }) => {
  await openDeceasedPatient(page, account);

  await page.getByRole("tab", { name: "Medicines" }).click();

  await expect(page.getByText("Ended at death, 10 Jun 2024")).toBeVisible();
});

test("New document offers no prescription after a death", async ({ page, account }) => {
  await openDeceasedPatient(page, account);

  await pressButton(page, "New document");

  await expect(getButton(page, /^Certificate/)).toBeVisible();
  await expect(getButton(page, /^(Prescription|Exam request)/)).toHaveCount(0);
});

test("a letter is issued after a death, and only its PDF can be shared", async ({
  page,
  account,
}) => {
  await openDeceasedPatient(page, account);
  await pressButton(page, "New document");
  await chooseDocumentType(page, "Letter");
  await writeLetter(page, "For the insurer", "She was under my care.");

  await previewAndIssue(page, account.pin);
  await pressButton(page, "Done");

  await expect(getButton(page, "Share PDF")).toBeVisible();
  await expect(getButton(page, /^(Send|Share link)$/)).toHaveCount(0);
});

test("an earlier prescription offers no correction", async ({ page, account }) => {
  const patient = await createPatient(account);
  await issueDocument(account, patient.id, PRESCRIPTION_BODY);
  await recordDeath(account, patient.id);
  await signIn(page, account);

  await getRecentDocuments(page).click();

  await expect(page.getByText(NOTICE_TITLE)).toBeVisible();
  await expect(getButton(page, /^Correct/)).toHaveCount(0);
  await pressButton(page, "More actions");
  await expect(getButton(page, /^Cancel document/)).toBeVisible();
  await expect(getButton(page, /^Duplicate/)).toHaveCount(0);
});

test("the timeline offers to repeat a letter, but no prescription", async ({ page, account }) => {
  const patient = await createPatient(account);
  await issueDocument(account, patient.id, PRESCRIPTION_BODY);
  await issueDocument(account, patient.id, { ...LETTER_BODY, title: "To the family" });
  await recordDeath(account, patient.id);
  await signIn(page, account);
  await openArchivedPatients(page);

  await getPatientRow(page, "Ana Teste").click();

  await expect(getButton(page, /^Prescription/)).toBeVisible();
  await expect(getButton(page, /^Repeat/)).toHaveAccessibleName(/To the family/);
});

test("a refused merge with a living record promises no effects", async ({ page, account }) => {
  await createPatient(account, { name: "Ana Maria Teste" });
  await openDeceasedPatient(page, account);

  await choosePatientOption(page, "Merge records");
  await getPatientRow(page, "Ana Maria Teste").click();

  await expect(page.getByText("These records cannot be merged")).toBeVisible();
  await expect(page.getByRole("heading", { name: "After the merge" })).toHaveCount(0);
});

test("a prescription that was drafted before the death cannot be issued", async ({
  page,
  account,
}) => {
  const patient = await createPatient(account);
  await createDraft(account, patient.id, PRESCRIPTION_BODY);
  await recordDeath(account, patient.id);
  await signIn(page, account);
  await getRecentDocuments(page).click();

  await openPreview(page);

  await expect(page.getByText("This patient has died, so no prescription")).toBeVisible();
  await expect(getButton(page, /^Issue/)).toBeDisabled();
});
