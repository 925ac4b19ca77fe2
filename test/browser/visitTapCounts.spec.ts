import type { Page } from "@playwright/test";
import type { HistoryPage } from "@rubrica/clinical/history";
import type { TestAccount } from "../support/apiClient";
import { createCondition } from "../support/conditionRecords";
import { getSeriesValues, recordValues } from "../support/measurementRecords";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getRegion, getStoredMedicines } from "./support/medicines";
import { openPatient, pressButton } from "./support/patients";
import { startTapCounter } from "./support/tapCounter";
import {
  chooseDocumentType,
  listStoredDocuments,
  sendDocument,
  signDocument,
} from "./support/wizard";

const EXAM_ITEMS = [
  "HbA1c",
  "Fasting glucose",
  "Full blood count",
  "Creatinine",
  "Potassium",
  "Lipid profile",
  "Urinalysis",
  "Vitamin B12",
].map((examName) => ({ examName }));

async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole("textbox", { name }).fill(text);
  }
}

async function listNoteTexts(account: TestAccount, patientId: string): Promise<string[]> {
  const { items } = await account.get<HistoryPage>(`/patients/${patientId}/history?type=note`);
  return items.map(({ summary }) => summary);
}

/** Resolves to the patient's id. */
async function createDiabeticPatient(account: TestAccount): Promise<string> {
  const { id } = await createPatient(account);
  await createCondition(account, id, { name: "Type 2 diabetes" });
  await recordValues(account, id, { "blood-pressure": "138/86", hba1c: "7.9" });
  const prescription = buildPrescriptionBody(
    { drugName: "Losartan", strength: "50 mg", continuousUse: true },
    { drugName: "Metformin", strength: "500 mg", quantity: "60 tablets", continuousUse: true },
  );
  await issueDocument(account, id, prescription);
  await issueDocument(account, id, { type: "exam", examItems: EXAM_ITEMS });
  return id;
}

test("a note with pressure and weight is saved within 4 taps from the patient's screen", async ({
  page,
  account,
}) => {
  const { id } = await createPatient(account);
  await signIn(page, account);
  await openPatient(page);
  const getTapCount = await startTapCounter(page);

  await pressButton(page, "Add note");
  await fillFields(page, { Note: "Feels well.", "Blood pressure": "13x8", Weight: "72,5" });
  await pressButton(page, "Save note");

  await expect.poll(() => listNoteTexts(account, id)).toEqual(["Feels well."]);
  await expect
    .poll(() => getSeriesValues(account, id))
    .toEqual({ "blood-pressure": [130], weight: [72.5] });
  expect(await getTapCount()).toBeLessThanOrEqual(4);
});

test("a diabetic follow-up is recorded, signed and sent within 22 taps from Home", async ({
  page,
  account,
}) => {
  const patientId = await createDiabeticPatient(account);
  await signIn(page, account);
  const getTapCount = await startTapCounter(page);

  await openPatient(page);
  await pressButton(page, "Add note");
  await fillFields(page, { Note: "Walking less.", "Blood pressure": "130/80", HbA1c: "8,4" });
  await pressButton(page, "Save note");

  await getRegion(page, "Current medicines")
    .getByRole("button", { name: /^Metformin/ })
    .click();
  await pressButton(page, /^Change dose/);
  await fillFields(page, { Strength: "850 mg" });
  await expect(page.getByRole("textbox", { name: "Quantity" })).toBeEmpty();
  await fillFields(page, { Quantity: "90 tablets" });

  await pressButton(page, "Add another document");
  await chooseDocumentType(page, "Exam request");
  await pressButton(page, "Repeat last request");

  await pressButton(page, "Add another document");
  await chooseDocumentType(page, "Referral");
  await pressButton(page, "Cardiology");
  await page.getByRole("radio", { name: "Soon" }).click();
  await fillFields(page, { Question: "Please assess her chest pain on exertion." });

  await pressButton(page, "Sign together");
  await signDocument(page, account.pin);
  await sendDocument(page);

  await expect
    .poll(() => listStoredDocuments(account))
    .toMatchObject([
      { status: "sent" },
      { status: "sent" },
      { status: "sent" },
      { status: "issued" },
      { status: "issued" },
    ]);
  const documents = await listStoredDocuments(account);
  expect(documents.find(({ type }) => type === "exam")).toMatchObject({
    status: "sent",
    examItems: EXAM_ITEMS,
  });
  const referral = documents.find(({ kind }) => kind === "referral");
  const { html } = await account.get<{ html: string }>(`/documents/${referral?.id}/html`);
  expect(html).toMatch(/Type 2 diabetes.*Metformin 850 mg/s);
  const { current } = await getStoredMedicines(account, patientId);
  expect(current.flatMap(({ courses }) => courses)).toMatchObject([
    { drugName: "Losartan", strength: "50 mg" },
    { drugName: "Metformin", strength: "850 mg" },
  ]);
  expect(await listNoteTexts(account, patientId)).toEqual(["Walking less."]);
  expect(await getSeriesValues(account, patientId)).toEqual({
    "blood-pressure": [138, 130],
    hba1c: [7.9, 8.4],
  });
  expect(await getTapCount()).toBeLessThanOrEqual(22);
});
