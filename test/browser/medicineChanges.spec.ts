import type { Locator } from "@playwright/test";
import { addCalendarDays, formatShortDate } from "@rubrica/clinical/common";
import { buildPrescriptionBody, createDraft, createPatient } from "../support/records";
import { createProtocol } from "../support/templateRecords";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import {
  getRegion,
  getStoredMedicines,
  openMedicines,
  signInWithPrescription,
} from "./support/medicines";
import { openPatient, pressButton } from "./support/patients";
import { addMedicine, getMedicineCard } from "./support/prescriptions";
import {
  getRecentDocuments,
  goBack,
  openPreview,
  signDocument,
  signInAndStartDocument,
  skipSending,
  startDocument,
} from "./support/wizard";

const CHANGES = "What this changes";
const LOSARTAN = { drugName: "Losartan", strength: "50 mg", continuousUse: true };
const AMOXICILLIN = { drugName: "Amoxicillin", strength: "500 mg", durationDays: 7 };

function getField(group: Locator, name: string): Locator {
  return group.getByRole("textbox", { name, exact: true });
}

test("a taper written with Then… is one row with today's step and its last day", async ({
  page,
  account,
}) => {
  const patient = await createPatient(account);
  const { today } = await getStoredMedicines(account, patient.id);
  const lastDay = formatShortDate(addCalendarDays(today, 14), "en");
  await signIn(page, account);
  await startDocument(page, "Prescription");
  await addMedicine(page, "Prednisone", { Strength: "40 mg", "Duration (days)": "5" });
  for (const [index, strength] of ["20 mg", "10 mg"].entries()) {
    await pressButton(page, "Then…");
    await getField(page.getByRole("group", { name: `Step ${index + 2}` }), "Strength").fill(
      strength,
    );
  }
  await expectAccessible(page);
  await pressButton(page, "Done with medicine 1");

  await openPreview(page);
  await expect(getRegion(page, CHANGES).getByRole("listitem")).toHaveText([/Prednisone.*New/]);
  await expect(getRegion(page, "Preview").getByRole("alert")).toHaveCount(0);
  await signDocument(page, account.pin);
  await skipSending(page);
  await goBack(page);
  await openMedicines(page);

  await expect(getRegion(page, "Taking now").getByRole("group")).toHaveText([
    new RegExp(`Prednisone 40 mg.*Step 1 of 3.*${lastDay}`),
  ]);
});

test("two items of one medicine become steps when the doctor says so", async ({
  page,
  account,
}) => {
  await signInAndStartDocument(page, account, "Prescription");
  await addMedicine(page, "Prednisone", { Strength: "40 mg", "Duration (days)": "5" });
  await addMedicine(page, "Prednisone", { Strength: "20 mg", "Duration (days)": "5" });

  await page.getByRole("radio", { name: "One after the other" }).click();

  await expect(page.getByRole("group", { name: /^Medicine \d/ })).toHaveText([
    /Prednisone 40 mg → 20 mg/,
  ]);
});

test("a dose that starts later is upcoming, and what it replaces runs until then", async ({
  page,
  account,
}) => {
  const patientId = await signInWithPrescription(page, account, [LOSARTAN]);
  const startDate = addCalendarDays((await getStoredMedicines(account, patientId)).today, 7);
  await startDocument(page, "Prescription");
  await addMedicine(page, "Losartan", { Strength: "100 mg" });
  await page.getByRole("checkbox", { name: "Continuous use" }).click();
  await pressButton(page, "Start later");
  await page.getByLabel("Starts on", { exact: true }).fill(startDate);
  await page.getByRole("radio", { name: "Replaces it" }).click();
  await openPreview(page);
  await expect(getRegion(page, CHANGES)).toContainText("Dose changed");
  await expectAccessible(page);
  await signDocument(page, account.pin);
  await skipSending(page);
  await goBack(page);
  await openMedicines(page);

  await expect(getRegion(page, "Taking now")).toContainText(
    `Due to be replaced on ${formatShortDate(startDate, "en")}`,
  );
  await expect(getRegion(page, "Upcoming")).toContainText(
    `Starts ${formatShortDate(startDate, "en")}`,
  );
});

test("a timed renewal of a continuous medicine asks, and ends on its last day", async ({
  page,
  account,
}) => {
  const patientId = await signInWithPrescription(page, account, [LOSARTAN]);
  const { today } = await getStoredMedicines(account, patientId);
  await startDocument(page, "Prescription");
  await addMedicine(page, "Losartan", { Strength: "50 mg", "Duration (days)": "14" });
  await expect(page.getByText("Still continuous, or ends then?")).toBeVisible();

  await page.getByRole("radio", { name: "Ends then" }).click();
  await openPreview(page);

  await expect(getRegion(page, CHANGES)).toContainText(
    formatShortDate(addCalendarDays(today, 13), "en"),
  );
});

test("a change of dose waits for its answer before the preview", async ({ page, account }) => {
  await signInWithPrescription(page, account, [LOSARTAN]);
  await startDocument(page, "Prescription");
  await addMedicine(page, "Losartan", { Strength: "50 mg", Frequency: "At lunch" });
  await expect(page.getByText("Already takes")).toBeVisible();

  await pressButton(page, "Preview");

  await expect(page.getByText("Choose an answer.")).toBeInViewport();
});

test("a protocol's change of dose is asked about before signing together", async ({
  page,
  account,
}) => {
  const lunchDose = { ...LOSARTAN, dose: "1 tablet", frequency: "At lunch" };
  await createProtocol(account, { name: "Hypertension", prescriptionItems: [lunchDose] });
  await signInWithPrescription(page, account, [LOSARTAN]);
  await openPatient(page);
  await pressButton(page, "Apply protocol");
  await pressButton(page, /Hypertension/);
  await expect(page.getByText("A prescription still needs your answer.")).toBeVisible();

  await pressButton(page, "Answer");
  await page.getByRole("radio", { name: "Adds to it" }).click();
  await pressButton(page, "Done");

  await expect(getRegion(page, CHANGES)).toContainText("Added");
  await expect(page.getByRole("button", { name: "Issue 2 documents" })).toBeEnabled();
});

test("Renew all names what it left out, and one tap adds it", async ({ page, account }) => {
  await signInWithPrescription(page, account, [LOSARTAN, AMOXICILLIN]);
  await openPatient(page);
  await pressButton(page, "Renew all");
  await expect(getRegion(page, "Left out")).toContainText("Amoxicillin 500 mg");
  await expect(page.getByRole("radiogroup")).toHaveCount(0);
  await expectAccessible(page);

  await pressButton(page, "Add Amoxicillin 500 mg");

  await expect(getMedicineCard(page, 2)).toContainText("Amoxicillin 500 mg");
  await expect(getRegion(page, "Left out")).toBeHidden();
});

test("the preview of a renewal names what it leaves out", async ({ page, account }) => {
  await signInWithPrescription(page, account, [LOSARTAN, AMOXICILLIN]);
  await openPatient(page);
  await pressButton(page, "Renew all");

  await openPreview(page);

  await expect(getRegion(page, CHANGES)).toContainText(
    /Renewed.*Left out of this renewal: Amoxicillin/,
  );
});

test("with nothing continuous, Renew… opens the list to tick", async ({ page, account }) => {
  await signInWithPrescription(page, account, [AMOXICILLIN]);
  await openPatient(page);

  await pressButton(page, "Renew…");

  await expect(page.getByRole("checkbox", { name: "Renew Amoxicillin" })).toBeInViewport();
});

test("correcting a strength asks nothing, and shows what it changes", async ({ page, account }) => {
  await signInWithPrescription(page, account, [{ ...LOSARTAN, strength: "500 mg" }]);
  await getRecentDocuments(page).click();
  await pressButton(page, "Correct and replace");
  await pressButton(page, "Edit medicine 1");
  await getField(getMedicineCard(page, 1), "Strength").fill("50 mg");
  await expect(page.getByText("Already takes")).toBeHidden();

  await openPreview(page);

  await expect(getRegion(page, CHANGES)).toContainText(/Losartan 50 mg.*Corrected/);
});

test("signing together and cancelling both show what changes", async ({ page, account }) => {
  const patientId = await signInWithPrescription(page, account, [LOSARTAN]);
  const newDose = { ...LOSARTAN, strength: "100 mg", relationToCurrent: "replaces" };
  await createDraft(account, patientId, buildPrescriptionBody(newDose, AMOXICILLIN));
  await createDraft(account, patientId);
  await openPatient(page);
  await page.getByRole("button", { name: "Sign together" }).click();
  await expect(getRegion(page, CHANGES)).toContainText("50 mg → 100 mg");
  await signDocument(page, account.pin);
  await skipSending(page);

  await page.getByRole("button", { name: /^Prescription.*Issued, Losartan 100 mg/ }).click();
  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("button", { name: "Cancel document" }).click();

  await expect(getRegion(page, CHANGES)).toContainText("Losartan 50 mg");
  await expect(getRegion(page, CHANGES).getByRole("alert")).toContainText("Follow-up letter");
  await expectAccessible(page);
});
