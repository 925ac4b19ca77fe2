import { createDraft, createPatient } from "../support/records";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import {
  choosePatientOption,
  getPatientRow,
  openPatient,
  pressButton,
  startNewPatient,
} from "./support/patients";
import { getPreview, getRecentDocuments, openPreview } from "./support/wizard";

const NAMES = { name: "Rogério Peçanha Ávila", socialName: "Bruna Ávila" };
const CIVIL_NAME_LINE = "Civil name: Rogério Peçanha Ávila";

test("a new patient's screen leads with the social name", async ({ page, account }) => {
  await signIn(page, account);
  await startNewPatient(page, NAMES.name);
  await page.getByRole("textbox", { name: "Social name" }).fill(NAMES.socialName);

  await pressButton(page, "Save patient");

  await expect(page.getByRole("heading", { name: NAMES.socialName })).toBeVisible();
  await expect(page.getByText(NAMES.name)).toBeHidden();
});

test("the patient's menu gives the civil name", async ({ page, account }) => {
  await createPatient(account, NAMES);
  await signIn(page, account);
  await openPatient(page, NAMES.socialName);

  await pressButton(page, "Patient options");

  await expect(page.getByText(CIVIL_NAME_LINE)).toBeVisible();
});

test("the edit form's header gives no civil name", async ({ page, account }) => {
  await createPatient(account, NAMES);
  await signIn(page, account);
  await openPatient(page, NAMES.socialName);

  await choosePatientOption(page, "Edit patient");

  await expect(page.getByRole("textbox", { name: "Social name" })).toHaveValue(NAMES.socialName);
  await expect(page.getByText(NAMES.name)).toBeHidden();
});

test("a row gives the civil name only to a search for it", async ({ page, account }) => {
  await createPatient(account, NAMES);
  await signIn(page, account);
  const searchField = page.getByRole("textbox", { name: "Search patients" });
  const row = getPatientRow(page, NAMES.socialName);

  await searchField.fill("rogerio");
  await expect(row).toContainText(CIVIL_NAME_LINE);

  await searchField.fill("bruna");
  await expect(row).not.toContainText("Rogério");
});

test("adding a patient under a recorded social name offers that record", async ({
  page,
  account,
}) => {
  await createPatient(account, NAMES);
  await signIn(page, account);
  await startNewPatient(page, NAMES.socialName);

  await pressButton(page, "Save patient");

  await expect(page.getByText("Is this the same person?")).toBeVisible();
  await expect(page.getByText(CIVIL_NAME_LINE)).toBeVisible();
});

test("a certificate's text has the social name, and its heading both", async ({
  page,
  account,
}) => {
  const { id } = await createPatient(account, NAMES);
  const certificateStart = new Date().toISOString().slice(0, 10);
  await createDraft(account, id, { type: "certificate", certificateDays: 2, certificateStart });
  await signIn(page, account);
  await getRecentDocuments(page).click();

  await openPreview(page);

  await expect(getPreview(page)).toContainText(
    /Bruna Ávila.*Civil name Rogério Peçanha Ávila.*I certify that Bruna Ávila/s,
  );
});
