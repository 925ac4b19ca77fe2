import { z } from "zod";
import {
  calendarDateSchema,
  createListSchema,
  lineSchema,
  mapBlankToNull,
  mapNullToEmpty,
  type Localized,
} from "../common";
import { generalContentSchema, type DocumentKind } from "../generalDocuments";
import { dayCountSchema, rejectedDaysTextSchema } from "./dayCounts";
import {
  examItemSchema,
  prescriptionItemSchema,
  storedExamItemSchema,
  storedPrescriptionItemSchema,
} from "./items";

export const documentTypeSchema = z.enum(["prescription", "exam", "certificate", "other"]);
export type DocumentType = z.infer<typeof documentTypeSchema>;

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, Localized> = {
  prescription: { en: "Prescription", "pt-BR": "Receita" },
  exam: { en: "Exam request", "pt-BR": "Pedido de exames" },
  certificate: { en: "Certificate", "pt-BR": "Atestado" },
  other: { en: "General document", "pt-BR": "Documento geral" },
};

/** Everything that the editors change. Fields that the type does not use stay empty. */
export const documentBodySchema = generalContentSchema.extend({
  type: documentTypeSchema,
  prescriptionItems: createListSchema(prescriptionItemSchema),
  examItems: createListSchema(examItemSchema),
  certificateDays: dayCountSchema.nullable(),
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
