import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import type { TestAccount } from "../support/apiClient";
import { createCondition } from "../support/conditionRecords";
import { createNote } from "../support/historyRecords";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { watchFrameTexts } from "./support/firstPaint";
import { expect, test } from "./support/fixtures";
import { getRegion, getStoredMedicines } from "./support/medicines";
import { getPatientRow, openPatient, pressButton } from "./support/patients";
import { goBack } from "./support/wizard";

/** What a phone's status bar and home indicator leave of 844 points. */
const SAFE_VIEWPORT = { width: 390, height: 844 - 47 - 34 };

const NOTE_TEXT =
  "Breathless on two flights of stairs for a month. No chest pain or oedema. New systolic murmur.";

const CURRENT_ITEMS = [
  { drugName: "Atorvastatin", strength: "40 mg", instructions: "Take at night." },
  { drugName: "Losartan", strength: "100 mg", instructions: "Take in the morning." },
  { drugName: "Metformin", strength: "850 mg", instructions: "Take with breakfast and dinner." },
].map((item) => ({ ...item, continuousUse: true }));

/** Those of the sample clinic's diabetic patient. */
const STOPS = [
  { drugName: "Amoxicillin", reason: "adverse-reaction", note: "urticaria on day 2" },
  { drugName: "Enalapril", reason: "adverse-reaction", note: "persistent dry cough" },
  { drugName: "Simvastatin", reason: "ineffective", note: "LDL stayed above target" },
];

/** Resolves to the patient's id. */
async function createChronicPatient(account: TestAccount): Promise<string> {
  const { id } = await createPatient(account, { allergies: ["Penicillin"] });
  for (const name of ["Type 2 diabetes", "Hypertension", "Hypercholesterolaemia"]) {
    await createCondition(account, id, { name });
  }
  await createCondition(account, id, { name: "Mitral prosthesis", kind: "procedure" });
  await issueDocument(account, id, buildPrescriptionBody(...CURRENT_ITEMS));
  const date = "2025-03-10";
  const values = [{ code: "hba1c", value: "7,2" }];
  await account.post(`/patients/${id}/measurements`, { id: randomUUID(), date, values });
  await createNote(account, id, { date, text: NOTE_TEXT });
  return id;
}

async function addStoppedMedicines(account: TestAccount, patientId: string): Promise<void> {
  const items = STOPS.map(({ drugName }) => ({ drugName, continuousUse: true }));
  await issueDocument(account, patientId, buildPrescriptionBody(...items));
  const { current } = await getStoredMedicines(account, patientId);
  for (const { drugName, ...stop } of STOPS) {
    const courseId = current.find((medicine) => medicine.drugName === drugName)?.id;
    const action = { id: randomUUID(), type: "stop", courseId, ...stop };
    await account.post(`/patients/${patientId}/medications/actions`, action);
  }
}

async function openFirstScreen(page: Page, account: TestAccount): Promise<void> {
  await page.setViewportSize(SAFE_VIEWPORT);
  await signIn(page, account);
  await openPatient(page);
}

test("the first screen holds the whole patient, and a value opens its chart", async ({
  page,
  account,
}) => {
  await createChronicPatient(account);
  await openFirstScreen(page, account);

  await expect(page.getByRole("group", { name: "Allergies" })).toBeInViewport({ ratio: 1 });
  for (const name of [
    "Type 2 diabetes · Hypertension · Hypercholesterolaemia · Mitral prosthesis",
    "HbA1c, 7.2% (10 Mar 2025)",
    "Renew all",
    /^Metformin/,
    `Last visit · 10 Mar 2025, ${NOTE_TEXT}`,
  ]) {
    await expect(page.getByRole("button", { name })).toBeInViewport({ ratio: 1 });
  }
  await expectAccessible(page);

  await pressButton(page, /^HbA1c, /);
  await expect(getRegion(page, "Treatment and response")).toBeInViewport({ ratio: 0.5 });
});

test("three stops and a medicine with no duration leave room for the last visit's first line", async ({
  page,
  account,
}) => {
  const patientId = await createChronicPatient(account);
  await addStoppedMedicines(account, patientId);
  await issueDocument(account, patientId, buildPrescriptionBody({ drugName: "Omeprazole" }));
  await openFirstScreen(page, account);

  await expect(page.getByRole("group", { name: "Tried and stopped" })).toContainText("Simvastatin");
  const lastVisit = page.getByRole("button", { name: /^Last visit/ });
  await expect(lastVisit.getByText(NOTE_TEXT)).toBeInViewport({ ratio: 0.5 });
});

for (const [summarySize, createSummary] of [
  ["short", async (account: TestAccount) => (await createPatient(account)).id],
  ["long", createChronicPatient],
] as const) {
  test(`a cached patient with a ${summarySize} summary is whole in the first frame`, async ({
    page,
    account,
  }) => {
    const patientId = await createSummary(account);
    for (let index = 0; index < 12; index += 1) await createNote(account, patientId);
    await openFirstScreen(page, account);
    const entries = page.getByRole("article");
    await expect(entries.first()).toBeVisible();
    await goBack(page);

    const readFirstFrame = await watchFrameTexts(page, "Ana Teste");
    await getPatientRow(page, "Ana Teste").click();
    const firstTexts = await readFirstFrame();
    await expect(entries.nth(7)).toBeVisible();
    const readLastFrame = await watchFrameTexts(page, "Ana Teste");

    expect(firstTexts).toContainEqual(expect.stringMatching(/^Allergies/));
    expect(firstTexts).toEqual(await readLastFrame());
  });
}
