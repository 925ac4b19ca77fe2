import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { addCalendarDays, formatShortDate } from "@rubrica/clinical/common";
import type { TestAccount } from "../support/apiClient";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import {
  fillStopForm,
  getRegion,
  getStoredMedicines,
  openMedicines,
  signInWithPrescription,
} from "./support/medicines";
import { choosePatientOption, openPatient, pressButton } from "./support/patients";
import { addMedicine, getMedicineCard } from "./support/prescriptions";
import { chooseDocumentType } from "./support/wizard";

const ENALAPRIL = {
  drugName: "Enalapril",
  strength: "10 mg",
  dose: "1 tablet",
  frequency: "Once a day",
  route: "Oral",
  continuousUse: true,
};

async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).click();
}

/** Records `item` as taken from 30 days ago, and returns today's date. */
async function recordEarlierCourse(
  account: TestAccount,
  patientId: string,
  item: object,
): Promise<string> {
  const { today } = await getStoredMedicines(account, patientId);
  const medicine = { ...item, id: randomUUID(), startDate: addCalendarDays(today, -30) };
  await account.post(`/patients/${patientId}/medications/outside`, medicine);
  return today;
}

test("a reaction's grade can be changed later, and sets the alert", async ({ page, account }) => {
  await signInWithPrescription(page, account, [ENALAPRIL]);
  await fillStopForm(page, "Enalapril", ["Adverse reaction", "Serious or allergic"]);
  await page.getByRole("textbox", { name: "Details" }).fill("dry cough");
  await pressButton(page, "Stop medicine");

  const reactions = getRegion(page, "Adverse reactions");
  await reactions.getByRole("radio", { name: "Side effect" }).click();
  await expect(reactions.getByRole("radio", { name: "Side effect" })).toBeChecked();
  await expectAccessible(page);

  await pressButton(page, "New document");
  await chooseDocumentType(page, "Prescription");
  await addMedicine(page, "Enalapril");
  await expect(getMedicineCard(page, 1).getByRole("alert")).toContainText(/Moderate.*dry cough/);
});

test("a stop for a reaction waits for its grade", async ({ page, account }) => {
  await signInWithPrescription(page, account, [ENALAPRIL]);
  await fillStopForm(page, "Enalapril", ["Adverse reaction"]);

  await pressButton(page, "Stop medicine");

  await expect(page.getByText("Choose one of the two.")).toBeInViewport();
});

test("undoing a stop offers to remove the allergy that it added", async ({ page, account }) => {
  const patientId = await signInWithPrescription(page, account, [ENALAPRIL]);
  await fillStopForm(page, "Enalapril", ["Adverse reaction", "Serious or allergic"]);
  await page.getByRole("checkbox", { name: "Add to allergies" }).click();
  await pressButton(page, "Stop medicine");

  await page.getByRole("button", { name: "Options for Enalapril" }).click();
  await page.getByRole("button", { name: "Undo stop: Enalapril" }).click();
  await pressButton(page, "Undo and remove the allergy");

  await expect(getRegion(page, "Taking now")).toContainText("Enalapril");
  await expect.poll(() => account.get(`/patients/${patientId}`)).toMatchObject({ allergies: [] });
});

test("a stop dated before a renewal asks about that prescription", async ({ page, account }) => {
  const patient = await createPatient(account);
  const stopDate = addCalendarDays(await recordEarlierCourse(account, patient.id, ENALAPRIL), -10);
  await issueDocument(account, patient.id, buildPrescriptionBody(ENALAPRIL));
  await signIn(page, account);
  await fillStopForm(page, "Enalapril", ["Not effective"]);
  await page.getByLabel("Stopped on").fill(stopDate);
  await expectAccessible(page);

  await chooseOption(page, "Also ended");
  await pressButton(page, "Stop medicine");

  await expect(getRegion(page, "Past medicines")).toContainText(
    `Stopped ${formatShortDate(stopDate, "en")}`,
  );
});

test("a stop waits for an answer about an upcoming course", async ({ page, account }) => {
  const patientId = await signInWithPrescription(page, account, [ENALAPRIL]);
  const startDate = addCalendarDays((await getStoredMedicines(account, patientId)).today, 7);
  const laterDose = { ...ENALAPRIL, strength: "20 mg", startDate, relationToCurrent: "replaces" };
  await issueDocument(account, patientId, buildPrescriptionBody(laterDose));
  await openMedicines(page);
  await pressButton(page, "Stop Enalapril 10 mg");
  await chooseOption(page, "Not effective");
  await pressButton(page, "Stop medicine");
  await expect(page.getByText("Choose one of the two.")).toBeInViewport();

  await chooseOption(page, "Call it off");
  await pressButton(page, "Stop medicine");

  await expect(page.getByText("No current medicines")).toBeVisible();
  await expect(getRegion(page, "Upcoming")).toBeHidden();
});

test("stopping a course that awaits review leaves its timed renewal", async ({ page, account }) => {
  const patientId = await signInWithPrescription(page, account, [ENALAPRIL]);
  const renewal = { ...ENALAPRIL, continuousUse: false, durationDays: 14 };
  await issueDocument(account, patientId, buildPrescriptionBody(renewal));
  await openMedicines(page);
  await pressButton(page, /^Stop Enalapril.*awaiting review$/);
  await chooseOption(page, "No longer needed");

  await pressButton(page, "Stop medicine");

  await expect(getRegion(page, "Taking now")).toContainText("Day 1 of 14");
  await expect(getRegion(page, "Taking now")).not.toContainText("Awaiting review");
});

test("a finished medicine takes a later reaction", async ({ page, account }) => {
  const patient = await createPatient(account);
  const today = await recordEarlierCourse(account, patient.id, {
    drugName: "Amoxicillin",
    durationDays: 7,
  });
  await signIn(page, account);
  await openMedicines(page);
  await page.getByRole("button", { name: "Options for Amoxicillin" }).click();
  await page.getByRole("button", { name: "Record a reaction" }).click();
  await chooseOption(page, "Side effect");
  await page.getByRole("textbox", { name: "Details" }).fill("late rash");

  await pressButton(page, "Save reaction");

  await expect(getRegion(page, "Adverse reactions")).toContainText(
    `${formatShortDate(today, "en")} · late rash`,
  );
  await expect(getRegion(page, "Past medicines")).toContainText(
    `Ended ${formatShortDate(addCalendarDays(today, -24), "en")}`,
  );
});

test("an allergy added offline flags its medicine at once", async ({ page, context, account }) => {
  await signInWithPrescription(page, account, [ENALAPRIL]);
  await openPatient(page);
  await expect(getRegion(page, "Current medicines")).toContainText("Enalapril");
  await context.setOffline(true);

  await choosePatientOption(page, "Edit patient");
  await page.getByRole("textbox", { name: /allerg/i }).fill("enalapril");
  await page.getByRole("button", { name: /^Save/ }).click();

  await expect(getRegion(page, "Current medicines")).toContainText("Matches an allergy");
});
