import { listStarterTemplates } from "@rubrica/clinical/templates";
import sharp from "sharp";
import { createContinuousItem, createOralItem, createPrescription } from "../bodies";
import type { SampleAccount, SampleProfile } from "../sampleAccount";
import { seedSampleRecord, type SampleBody } from "../samplePatient";
import { seedDeceasedPatient } from "./deceasedPatient";
import { DIABETES_EXAMS, seedDiabeticPatient } from "./diabeticPatient";
import { seedDuplicatePatient } from "./duplicatePatient";
import { FOLLOW_UP_RECORDS } from "./followUpPatients";
import { seedChildPatient, seedTaperPatient, seedWarfarinPatient } from "./recentPatients";

export const DOCTOR_PROFILE: SampleProfile = {
  name: "Helena Prado",
  councilNumber: "000123",
  councilState: "SP",
  specialty: "Family medicine",
};

const IMAGES = {
  logo: `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="240">
    <circle cx="120" cy="120" r="116" fill="#277C7A"/>
    <path d="M120 66v108M66 120h108" stroke="#FFFFFF" stroke-width="34" stroke-linecap="round"/>
  </svg>`,
  signature: `<svg xmlns="http://www.w3.org/2000/svg" width="560" height="180">
    <path fill="none" stroke="#1B2F6B" stroke-width="5" stroke-linecap="round" d="M70 30 45 145
      M125 25 100 140M35 95c60-12 110-18 118 4s-30 36-12 12 40-70 46-66-26 84-6 82 30-40 40-34-8
      36 10 32 26-30 40-20M335 35l-28 120M315 50c90-40 90 50 8 48 50 2 50 36 72 6s6 32 34 14 40-74
      44-66-24 74 0 72 40-20 60-24"/>
  </svg>`,
};

const TEMPLATES: Record<string, SampleBody> = {
  "Hypertension, first prescription": createPrescription(createContinuousItem("Losartan", "50 mg")),
  "Diabetes follow-up exams": DIABETES_EXAMS,
  "Home blood pressure diary": {
    type: "other",
    kind: "letter",
    title: "Measuring your blood pressure at home",
    bodyText:
      "Dear {{patient.name}},\n\n1. Sit quietly for five minutes.\n2. Take two readings, morning and evening, for seven days.\n3. Write each one down and bring the list to your next visit.",
  },
};

/** Saved as own templates, under “My documents”. */
const PINNED_STARTER_IDS = ["surgical-risk", "social-security-report"];

const URINARY_INFECTION_PROTOCOL = {
  name: "Cystitis",
  indication: "Uncomplicated UTI",
  prescriptionItems: [
    createOralItem({
      drugName: "Nitrofurantoin",
      strength: "100 mg",
      form: "Capsule",
      dose: "1 capsule",
      frequency: "Every 6 hours",
      durationDays: 5,
      quantity: "20 capsules",
    }),
  ],
  examItems: [{ examName: "Urinalysis" }, { examName: "Urine culture" }],
};

export async function seedDoctorClinic(account: SampleAccount): Promise<void> {
  await account.sendRequest("PATCH", "/me", {
    letterheadName: "Clínica Jardim das Acácias",
    letterheadLine: "Rua das Acácias, 240 · São Paulo, SP",
    phone: "(11) 5555-0100",
  });
  for (const [kind, svg] of Object.entries(IMAGES)) {
    await account.sendRequest("PUT", `/me/${kind}`, await sharp(Buffer.from(svg)).png().toBuffer());
  }
  for (const [name, { type, ...body }] of Object.entries(TEMPLATES)) {
    await account.sendRequest("POST", "/templates", { id: account.createId(), name, type, body });
  }
  const pinnedStarters = listStarterTemplates("en").filter(({ id }) =>
    PINNED_STARTER_IDS.includes(id),
  );
  for (const { name, body } of pinnedStarters) {
    const template = { id: account.createId(), name, type: body.type, body, isPinned: true };
    await account.sendRequest("POST", "/templates", template);
  }
  await account.sendRequest("POST", "/protocols", {
    id: account.createId(),
    ...URINARY_INFECTION_PROTOCOL,
  });

  await seedDiabeticPatient(account);
  await seedWarfarinPatient(account);
  await seedTaperPatient(account);
  await seedChildPatient(account);
  for (const record of FOLLOW_UP_RECORDS) await seedSampleRecord(account, record);
  await seedDeceasedPatient(account);
  await seedDuplicatePatient(account);
}
