import { randomUUID } from "node:crypto";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
} from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn, signUpAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { findLayoutProblems } from "./support/layout";

const WIDTHS = [430, 390, 320];
const PATIENT_NAME = "Maria Auxiliadora da Conceição Albuquerque Wojciechowski-Vasconcellos";

const TO_PATIENT = [/^Patients$/, /^Maria Aux[^,]*, \d/];
const TO_MEDICINES = [...TO_PATIENT, /^All medicines/];
const TO_NOTE = [...TO_PATIENT, /^Visit/];
const TO_DOCUMENT = [/^Maria Aux.*Prescription/];
const TO_SETTINGS = [/^Settings/];

/** The buttons and tabs that lead from Home to each screen. */
const SCREEN_PATHS: Record<string, RegExp[]> = {
  Home: [],
  Patients: [/^Patients$/],
  Documents: [/^Documents$/],
  More: [/^More$/],
  "Waiting to sync": [/^More$/, /^Waiting to sync/],
  Patient: TO_PATIENT,
  "Edit patient": [...TO_PATIENT, /^Patient options/, /^Edit patient/],
  "Export record": [...TO_PATIENT, /^Patient options/, /^Export record/],
  "New note": [...TO_PATIENT, /^Add note/],
  Note: TO_NOTE,
  Addendum: [...TO_NOTE, /addendum/i],
  Medicines: TO_MEDICINES,
  "Stop medicine": [...TO_MEDICINES, /^Stop /],
  "Prescribed elsewhere": [...TO_MEDICINES, /prescribed elsewhere/],
  "Apply protocol": [...TO_PATIENT, /^Apply protocol/],
  "Sign together": [...TO_PATIENT, /^Sign together/],
  "New document": [/^New document/],
  "Dental plan": [...TO_PATIENT, /^New document/, /^Dental treatment plan/],
  Document: TO_DOCUMENT,
  Correction: [...TO_DOCUMENT, /^Correct and replace/],
  Preview: [...TO_DOCUMENT, /^Correct and replace/, /^Preview/],
  Send: [...TO_DOCUMENT, /^Send/],
  "Cancel document": [...TO_DOCUMENT, /^More actions/, /^Cancel document/],
  Templates: [/^Templates/],
  Template: [/^Templates/, /^New template/, /^Certificate/],
  Protocols: [/^Protocols/],
  Protocol: [/^Protocols/, /^New protocol/],
  "Decision support": [/^Decision support/],
  Settings: TO_SETTINGS,
  Profile: [...TO_SETTINGS, /^Profile/],
  Letterhead: [...TO_SETTINGS, /^Letterhead/],
  "Time zone": [...TO_SETTINGS, /^Time zone/],
  "Change PIN": [...TO_SETTINGS, /^Change PIN/],
  "Forgot PIN": [...TO_SETTINGS, /^Change PIN/, /^Forgot PIN/],
  "Change password": [...TO_SETTINGS, /^Change password/],
  "Change e-mail": [...TO_SETTINGS, /^Change e-mail/],
  "Signed-in phones": [...TO_SETTINGS, /^Signed-in phones/],
  "Data deletion": [...TO_SETTINGS, /^Request data deletion/],
};

async function createClinicWithLongNames() {
  const account = await signUpAccount({
    name: "Maximiliano Bartolomeu de Albuquerque Figueiredo Neto",
    specialty: "Otorhinolaryngology and cervicofacial surgery",
  });
  const { id } = await createPatient(account, {
    name: PATIENT_NAME,
    allergies: ["Sulfamethoxazole and trimethoprim"],
  });
  const { date } = await issueDocument(
    account,
    id,
    buildPrescriptionBody({
      drugName: "Valsartan + hydrochlorothiazide + amlodipine",
      strength: "160 mg + 12.5 mg + 5 mg",
      continuousUse: true,
    }),
  );
  await account.post(`/patients/${id}/notes`, {
    id: randomUUID(),
    category: "visit",
    date,
    text: "Blood pressure is on target.",
  });
  await Promise.all([createDraft(account, id), createDraft(account, id)]);
  return account;
}

for (const [screenName, path] of Object.entries(SCREEN_PATHS)) {
  test(`${screenName} fits every phone width and is accessible`, async ({ page }, testInfo) => {
    await signIn(page, await createClinicWithLongNames());
    for (const name of path) {
      await page.getByRole("tab", { name }).or(page.getByRole("button", { name })).first().click();
    }
    await expect(page.getByRole("progressbar")).toHaveCount(0);

    for (const width of WIDTHS) {
      await page.setViewportSize({ width, height: 844 });
      await expect.poll(() => findLayoutProblems(page)).toEqual([]);
      await page.screenshot({ path: testInfo.outputPath(`${screenName}-${width}.png`) });
    }
    await expectAccessible(page);
  });
}
