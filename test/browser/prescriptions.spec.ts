import type { Page } from "@playwright/test";
import type { Page as ListPage } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { MedicineList } from "@rubrica/clinical/medicines";
import type { TestAccount } from "../support/apiClient";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { addMedicine, getMedicineCard } from "./support/prescriptions";
import {
  openPreview,
  previewAndIssue,
  sendDocument,
  signDocument,
  startDocument,
} from "./support/wizard";

async function startPrescription(page: Page, account: TestAccount) {
  await signIn(page, account);
  await startDocument(page, "Prescription");
}

async function getLatestStatus(account: TestAccount) {
  return (await account.get<ListPage<ClinicalDocument>>("/documents")).items[0]!.status;
}

test("acceptance check 3: issue prescription", async ({ page, account }) => {
  await createPatient(account);
  await startPrescription(page, account);
  await addMedicine(page, "Amoxicillin", { Strength: "500 mg", "Duration (days)": "7" });
  await addMedicine(page, "Paracetamol", { Strength: "750 mg" });

  await previewAndIssue(page, account.pin);
  expect(await getLatestStatus(account)).toBe("issued");
  await sendDocument(page);

  await expect(page.getByRole("list", { name: "Delivery log" })).toContainText("Delivered");
  await expect(page.getByText("Sent", { exact: true }).filter({ visible: true })).toBeVisible();
});

test("acceptance check 4: allergy alert", async ({ page, account }) => {
  await createPatient(account, { allergies: ["penicillin"] });
  await startPrescription(page, account);
  await addMedicine(page, "amoxicillin");
  await expect(getMedicineCard(page, 1).getByRole("alert")).toContainText("Major alert: allergy");
  await expectAccessible(page);

  await openPreview(page);
  const reviewBox = page.getByRole("checkbox", { name: "I have reviewed this alert" });
  await expect(reviewBox).not.toBeChecked();
  await expect(page.getByRole("button", { name: "Issue", exact: true })).toBeDisabled();
  await expectAccessible(page);

  await reviewBox.click();
  await signDocument(page, account.pin);
});

test("ibuprofen raises an alert that names the earlier warfarin prescription", async ({
  page,
  account,
}) => {
  const patient = await createPatient(account);
  await issueDocument(
    account,
    patient.id,
    buildPrescriptionBody({ drugName: "Warfarin", durationDays: 30 }),
  );
  await startPrescription(page, account);

  await addMedicine(page, "Ibuprofen");

  await expect(getMedicineCard(page, 1).getByRole("alert")).toContainText(
    /Ibuprofen with Warfarin \(prescribed on \d+ \w+ \d{4}/,
  );
});

test("a new strength replaces the current one when the professional says so", async ({
  page,
  account,
}) => {
  const patient = await createPatient(account);
  const losartan = { drugName: "Losartan", strength: "50 mg", continuousUse: true };
  await issueDocument(account, patient.id, buildPrescriptionBody(losartan));
  await startPrescription(page, account);

  await addMedicine(page, "Losartan", { Strength: "100 mg" });
  await page.getByRole("checkbox", { name: "Continuous use" }).click();
  await page.getByRole("radio", { name: "Replaces it" }).click();
  await previewAndIssue(page, account.pin);

  const { current } = await account.get<MedicineList>(`/patients/${patient.id}/medications`);
  expect(current).toMatchObject([{ courses: [{ strength: "100 mg" }] }]);
});
