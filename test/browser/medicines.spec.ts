import type { Bundle } from "@medplum/fhirtypes";
import type { Page } from "@playwright/test";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { MedicineList } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import {
  fillStopForm,
  getRegion,
  openMedicines,
  signInWithPrescription,
} from "./support/medicines";
import { choosePatientOption, openPatient } from "./support/patients";
import { downloadFile, extractPageTexts } from "./support/pdf";
import { startTapCounter } from "./support/tapCounter";
import { previewAndIssue, sendDocument } from "./support/wizard";

const LOSARTAN = {
  drugName: "Losartan",
  strength: "50 mg",
  form: "Tablet",
  durationDays: 90,
  quantity: "90 tablets",
  instructions: "In the morning.",
  continuousUse: true,
};
const METFORMIN = { drugName: "Metformin", strength: "850 mg", continuousUse: true };
const AMOXICILLIN = { drugName: "Amoxicillin", strength: "500 mg", durationDays: 7 };
const OMEPRAZOLE = { drugName: "Omeprazole", strength: "20 mg" };

async function openExport(page: Page): Promise<void> {
  await openPatient(page);
  await choosePatientOption(page, "Export record");
}

test("current medicines are in sight in 2 taps from Home", async ({ page, account }) => {
  await signInWithPrescription(page, account, [LOSARTAN, METFORMIN, AMOXICILLIN]);
  const getTapCount = await startTapCounter(page);
  await openPatient(page);

  await expect(getRegion(page, "Current medicines").getByText("Metformin 850 mg")).toBeInViewport();
  expect(await getTapCount()).toBe(2);
});

test("all of them are renewed, signed and sent in 7 taps from Home", async ({ page, account }) => {
  const patientId = await signInWithPrescription(page, account, [LOSARTAN, METFORMIN, OMEPRAZOLE]);
  const getTapCount = await startTapCounter(page);
  await openPatient(page);
  await page.getByRole("button", { name: "Renew all" }).click();
  await previewAndIssue(page, account.pin);
  await sendDocument(page);

  expect(await getTapCount()).toBeLessThanOrEqual(7);
  const { current } = await account.get<MedicineList>(`/patients/${patientId}/medications`);
  expect(await account.get<ClinicalDocument>(`/documents/${current[0]?.documentId}`)).toMatchObject(
    {
      prescriptionItems: [LOSARTAN, METFORMIN],
      deliveries: [{ channel: "email" }],
    },
  );
});

test("only the ticked medicines go into a renewal", async ({ page, account }) => {
  await signInWithPrescription(page, account, [LOSARTAN, METFORMIN, OMEPRAZOLE]);
  await openMedicines(page);
  await page.getByRole("checkbox", { name: "Renew Losartan" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Renew 1 ticked" }).click();

  await expect(page.getByRole("group", { name: /^Medicine \d/ })).toHaveText([/Metformin/]);
});

test("stopping for a reaction can add the allergy", async ({ page, account }) => {
  const patientId = await signInWithPrescription(page, account, [AMOXICILLIN]);
  await fillStopForm(page, "Amoxicillin", ["Adverse reaction", "Serious or allergic"]);
  await page.getByRole("checkbox", { name: "Add to allergies" }).click();
  await page.getByRole("textbox", { name: "Details" }).fill("rash");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Stop medicine" }).click();

  await expect(getRegion(page, "Past medicines")).toContainText("Adverse reaction (rash)");
  expect((await account.get<Patient>(`/patients/${patientId}`)).allergies).toEqual(["Amoxicillin"]);
});

test("an allergy added with a stop that fails offline is kept", async ({
  page,
  context,
  account,
}) => {
  const patientId = await signInWithPrescription(page, account, [AMOXICILLIN]);
  await openMedicines(page);
  await page.getByRole("button", { name: "Stop Amoxicillin" }).click();
  await context.setOffline(true);
  await page.getByRole("radio", { name: "Adverse reaction" }).click();
  await page.getByRole("radio", { name: "Serious or allergic" }).click();
  await page.getByRole("checkbox", { name: "Add to allergies" }).click();
  await page.getByRole("button", { name: "Stop medicine" }).click();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();

  await context.setOffline(false);

  await expect
    .poll(() => account.get(`/patients/${patientId}`))
    .toMatchObject({ allergies: ["Amoxicillin"] });
});

test("a mistaken stop can be undone", async ({ page, account }) => {
  await signInWithPrescription(page, account, [LOSARTAN]);
  await fillStopForm(page, "Losartan", ["Not effective"]);
  await page.getByRole("button", { name: "Stop medicine" }).click();

  await page.getByRole("button", { name: "Options for Losartan" }).click();
  await page.getByRole("button", { name: "Undo stop: Losartan" }).click();
  await page.getByRole("button", { name: "Undo", exact: true }).click();
  await expect(getRegion(page, "Taking now")).toContainText("Losartan 50 mg");
});

test("one tap marks a medicine with no duration as continuous", async ({ page, account }) => {
  await signInWithPrescription(page, account, [OMEPRAZOLE]);
  await openMedicines(page);
  await page.getByRole("button", { name: "Mark Omeprazole 20 mg as continuous" }).click();

  await expect(getRegion(page, "Taking now")).toContainText("Continuous use");
});

test("a medicine prescribed elsewhere can be recorded and removed", async ({ page, account }) => {
  await signInWithPrescription(page, account, [LOSARTAN]);
  await openMedicines(page);
  await page.getByRole("button", { name: "Add a medicine prescribed elsewhere" }).click();
  await page.getByRole("textbox", { name: "Prescribed by" }).fill("Hospital clinic");
  await page.getByLabel("Drug name", { exact: true }).fill("Warfarin");
  await page.getByRole("checkbox", { name: "Continuous use" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Save medicine" }).click();
  await expect(getRegion(page, "Taking now")).toContainText(
    "Prescribed elsewhere · Hospital clinic",
  );

  await page.getByRole("button", { name: "Remove Warfarin" }).click();
  await page.getByRole("button", { name: "Remove", exact: true }).click();
  await expect(getRegion(page, "Taking now")).not.toContainText("Warfarin");
});

test("the history is shared as a PDF of the chosen sections", async ({ page, account }) => {
  await signInWithPrescription(page, account, [LOSARTAN]);
  await openExport(page);
  await page.getByRole("checkbox", { name: "Allergies" }).click();
  await expectAccessible(page);

  const [text] = await extractPageTexts(
    await downloadFile(page.getByRole("button", { name: "Share PDF" })),
  );
  expect(text).toContain("Losartan 50 mg");
  expect(text).not.toMatch(/allergies/i);
});

test("the record is shared as a FHIR file", async ({ page, account }) => {
  const id = await signInWithPrescription(page, account, [LOSARTAN]);
  await openExport(page);

  const file = await downloadFile(page.getByRole("button", { name: "Share FHIR file" }));
  const bundle = JSON.parse(file.toString()) as Bundle;
  expect(bundle.entry?.[0]?.resource).toMatchObject({ resourceType: "Patient", id });
});
