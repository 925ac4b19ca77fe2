import { z } from "zod";
import {
  calendarDateSchema,
  lineSchema,
  mapBlankToNull,
  mapNullToEmpty,
  MAX_LIST_LENGTH,
} from "../common";
import { generalContentSchema, type DocumentKind } from "../generalDocuments";
import { rejectedDaysTextSchema } from "./dayCounts";
import {
  examItemSchema,
  prescriptionItemSchema,
  storedExamItemSchema,
  storedPrescriptionItemSchema,
} from "./items";

export const documentTypeSchema = z.enum(["prescription", "exam", "certificate", "other"]);
export type DocumentType = z.infer<typeof documentTypeSchema>;

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  prescription: "Prescription",
  exam: "Exam request",
  certificate: "Certificate",
  other: "General document",
};

/** Everything that the editors change. Fields that the type does not use stay empty. */
export const documentBodySchema = generalContentSchema.extend({
  type: documentTypeSchema,
  prescriptionItems: z.array(prescriptionItemSchema).max(MAX_LIST_LENGTH),
  examItems: z.array(examItemSchema).max(MAX_LIST_LENGTH),
  certificateDays: z.int32({ error: "Enter a whole number of days." }).nullable(),
  rejectedDaysText: rejectedDaysTextSchema,
  certificateStart: mapBlankToNull(calendarDateSchema),
  icdCode: mapNullToEmpty(lineSchema.toUpperCase()),
});
export type DocumentBody = z.output<typeof documentBodySchema>;

export const storedDocumentBodySchema = documentBodySchema.extend({
  prescriptionItems: z.array(storedPrescriptionItemSchema),
  examItems: z.array(storedExamItemSchema),
});
export type StoredDocumentBody = z.output<typeof storedDocumentBodySchema>;

export function createEmptyBody(
  type: DocumentType,
  kind: DocumentKind | null = null,
): DocumentBody {
  return {
    type,
    kind: type === "other" ? (kind ?? "letter") : null,
    title: "",
    bodyText: "",
    fields: {},
    blankValues: {},
    diagnosisConsent: false,
    patientSignature: null,
    prescriptionItems: [],
    examItems: [],
    certificateDays: null,
    certificateStart: null,
    icdCode: "",
  };
}
