import { expect, test } from "vitest";
import { findEnglishWords } from "../../../../test/support/findEnglishWords";
import { createLetterContext } from "../../../../test/support/generalDocuments";
import { getPortugueseText } from "../../../../test/support/getPortugueseText";
import { normalizeBody, type PartialDocumentBody } from "./bodyTransforms";
import { validateDocumentBody } from "./documentContent";
import { examItemSchema, prescriptionItemSchema, type PrescriptionItem } from "./items";

function buildPrescription(...items: Partial<PrescriptionItem>[]): PartialDocumentBody {
  const prescriptionItems = items.map((item) => prescriptionItemSchema.parse(item));
  return { type: "prescription", prescriptionItems };
}

const FIRST_STEP = { drugName: "Prednisona" };
const NEXT_STEP = { ...FIRST_STEP, followsPrevious: true };

test.each<[string, PartialDocumentBody]>([
  ["prescriptionItems", buildPrescription()],
  ["prescriptionItems", buildPrescription(...Array.from({ length: 21 }, () => ({})))],
  ["prescriptionItems.0.durationDays", buildPrescription({ durationDays: 0 })],
  ["prescriptionItems.0.durationDays", buildPrescription(FIRST_STEP, NEXT_STEP)],
  [
    "prescriptionItems.0.durationDays",
    buildPrescription({ ...FIRST_STEP, continuousUse: true }, NEXT_STEP),
  ],
  ["prescriptionItems.0.followsPrevious", buildPrescription(NEXT_STEP)],
  ["prescriptionItems.0.startDate", buildPrescription({ startDate: "2020-01-01" })],
  ["prescriptionItems.0.startDate", buildPrescription({ startDate: "2030-01-01" })],
  [
    "prescriptionItems.1.startDate",
    buildPrescription(FIRST_STEP, { ...NEXT_STEP, startDelayDays: 2 }),
  ],
  ["prescriptionItems.0.instructions", buildPrescription({ instructions: "[[Dente]]" })],
  ["prescriptionItems.0.strength", buildPrescription({ strength: "50 \uF06Dg" })],
  ["examItems", { type: "exam" }],
  [
    "examItems",
    { type: "exam", examItems: Array.from({ length: 31 }, () => examItemSchema.parse({})) },
  ],
  ["certificateStart", { type: "certificate" }],
  ["certificateStart", { type: "certificate", certificateStart: "2020-01-01" }],
  ["certificateStart", { type: "certificate", certificateStart: "2030-01-01" }],
  ["icdCode", { type: "certificate", icdCode: "gripe" }],
  ["patientSignature", { type: "other", kind: "consent", patientSignature: "M0,0L9,9" }],
])("a document that is refused at %s has only Portuguese messages (case %#)", (path, values) => {
  const errors = validateDocumentBody(normalizeBody(values), createLetterContext());

  expect(errors).toHaveProperty([path, "pt-BR"]);
  expect(findEnglishWords(getPortugueseText(errors))).toEqual([]);
});
