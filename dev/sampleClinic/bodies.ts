import { prescriptionItemSchema, type PrescriptionItem } from "@rubrica/clinical/documents";
import type { SampleBody } from "./samplePatient";

const RENEWAL_INTERVAL_DAYS = 180;

export function createOralItem(fields: Partial<PrescriptionItem>): PrescriptionItem {
  return prescriptionItemSchema.parse({
    form: "Tablet",
    dose: "1 tablet",
    route: "Oral",
    ...fields,
  });
}

export function createContinuousItem(
  drugName: string,
  strength: string,
  dailyTabletCount: 1 | 2 = 1,
): PrescriptionItem {
  return createOralItem({
    drugName,
    strength,
    frequency: dailyTabletCount === 1 ? "Once a day" : "Every 12 hours",
    durationDays: RENEWAL_INTERVAL_DAYS,
    quantity: `${RENEWAL_INTERVAL_DAYS * dailyTabletCount} tablets`,
    continuousUse: true,
  });
}

export function createPrescription(...prescriptionItems: PrescriptionItem[]): SampleBody {
  return { type: "prescription", prescriptionItems };
}

export function createExamRequest(indication: string, ...examNames: string[]): SampleBody {
  return { type: "exam", examItems: examNames.map((examName) => ({ examName, indication })) };
}

export const AMOXICILLIN = createOralItem({
  drugName: "Amoxicillin",
  strength: "500 mg",
  form: "Capsule",
  dose: "1 capsule",
  frequency: "Every 8 hours",
  durationDays: 7,
  quantity: "21 capsules",
});

export const PARACETAMOL = createOralItem({
  drugName: "Paracetamol",
  strength: "750 mg",
  frequency: "Every 6 hours",
  durationDays: 3,
  quantity: "12 tablets",
  instructions: "Only if in pain or feverish. No more than 4 tablets a day.",
});
