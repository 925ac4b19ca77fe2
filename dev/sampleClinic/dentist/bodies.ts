import type { PlanRow } from "@rubrica/clinical/generalDocuments";
import { createOralItem, PARACETAMOL } from "../bodies";
import type { SampleBody } from "../samplePatient";

export function createDentalPlan(rows: PlanRow[], fields: SampleBody["fields"] = {}): SampleBody {
  return { type: "other", kind: "dental-plan", fields: { rows, ...fields } };
}

export const EXTRACTION_ITEMS = [
  createOralItem({
    drugName: "Ibuprofen",
    strength: "400 mg",
    frequency: "Every 8 hours",
    durationDays: 3,
    quantity: "9 tablets",
    instructions: "Take with food.",
  }),
  PARACETAMOL,
];

export const AFTERCARE: SampleBody = {
  type: "other",
  kind: "aftercare",
  fields: {
    procedure: "Tooth extraction",
    site: "Tooth [[Tooth]]",
    instructions:
      "Bite on the gauze for 30 minutes.\nUse a cold pack on the first day.\nEat soft, cool food, and chew on the other side.",
    avoid: "Rinsing or spitting for 24 hours\nSmoking and alcohol for 72 hours",
    warningSigns:
      "Bleeding that does not stop with pressure\nFever, or pain that worsens after the third day\nDifficulty breathing or swallowing",
    phone: "+55 11 5555 0120",
  },
};

export const ATTENDANCE: SampleBody = {
  type: "other",
  kind: "attendance",
  fields: { purpose: "Dental treatment" },
};
