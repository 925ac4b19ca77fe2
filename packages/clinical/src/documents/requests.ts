import { z } from "zod";
import { signingCredentialSchema } from "../accounts";
import {
  calendarDateSchema,
  defineSchemaMessage,
  idSchema,
  lineSchema,
  pageQuerySchema,
  revisionSchema,
  timestampSchema,
} from "../common";
import { documentBodySchema, documentTypeSchema } from "./body";
import { documentListItemSchema, documentStatusSchema } from "./document";
import { MAX_BATCH_DOCUMENT_COUNT } from "./limits";

/** Accepts null as `emptyValue`, for a client that sends every field of its model. */
function mapNullToValue<Value>(schema: z.ZodType<Value>, emptyValue: Value): z.ZodType<Value> {
  return schema.nullable().transform((value) => value ?? emptyValue);
}

const bodyShape = documentBodySchema.shape;

const draftFieldsSchema = documentBodySchema
  .extend({
    fields: mapNullToValue(bodyShape.fields, {}),
    blankValues: mapNullToValue(bodyShape.blankValues, {}),
    diagnosisConsent: mapNullToValue(bodyShape.diagnosisConsent, false),
    prescriptionItems: mapNullToValue(bodyShape.prescriptionItems, []),
    examItems: mapNullToValue(bodyShape.examItems, []),
    patientId: idSchema,
    templateId: idSchema.nullable(),
    protocolId: idSchema.nullable(),
    replacesId: idSchema.nullable(),
  })
  .partial();

export const createDocumentSchema = draftFieldsSchema.extend({
  id: idSchema,
  type: documentTypeSchema,
  patientId: idSchema,
  /** For a draft written offline. It dates and orders the draft, and defaults to the present. */
  writtenAt: timestampSchema.optional(),
  conflictCopyAt: documentListItemSchema.shape.conflictCopyAt,
});
export type CreateDocumentRequest = z.output<typeof createDocumentSchema>;

export const updateDocumentSchema = draftFieldsSchema.extend({ revision: revisionSchema });
export type UpdateDocumentRequest = z.output<typeof updateDocumentSchema>;

export const documentListQuerySchema = pageQuerySchema.extend({
  /** Words from the document's text or code, or from its patient's name. */
  q: lineSchema.optional(),
  status: documentStatusSchema.optional(),
  type: documentTypeSchema.optional(),
  patientId: idSchema.optional(),
  from: calendarDateSchema.optional(),
  to: calendarDateSchema.optional(),
});
export type DocumentListQuery = z.output<typeof documentListQuerySchema>;
export type DocumentFilters = Omit<DocumentListQuery, "cursor" | "limit">;

const BATCH_SIZE_MESSAGE = defineSchemaMessage({
  en: `At most ${MAX_BATCH_DOCUMENT_COUNT} documents can be signed together.`,
  "pt-BR": `É possível assinar juntos no máximo ${MAX_BATCH_DOCUMENT_COUNT} documentos.`,
});

const batchIdsSchema = z
  .string()
  .transform((ids) => ids.split(",").filter(Boolean))
  .pipe(z.array(idSchema).max(MAX_BATCH_DOCUMENT_COUNT, BATCH_SIZE_MESSAGE));

export const previewQuerySchema = z.object({
  /** Comma-separated ids of the drafts that will be issued in the same batch. */
  signedWith: batchIdsSchema.optional(),
});

export const batchPreviewQuerySchema = z.object({
  /** Comma-separated ids of the batch's drafts. */
  ids: batchIdsSchema.refine(
    (ids) => ids.length > 0,
    defineSchemaMessage({
      en: "Choose at least one document.",
      "pt-BR": "Escolha ao menos um documento.",
    }),
  ),
});

const reviewSchema = z.object({
  fingerprint: lineSchema,
  reviewedAlertIds: z.array(lineSchema).max(2000).default([]),
});

export const issueDocumentSchema = signingCredentialSchema.extend(reviewSchema.shape);
export type IssueDocumentRequest = z.output<typeof issueDocumentSchema>;

export const issueBatchSchema = signingCredentialSchema.extend({
  documents: z
    .array(reviewSchema.extend({ id: idSchema }))
    .min(1)
    .max(MAX_BATCH_DOCUMENT_COUNT, BATCH_SIZE_MESSAGE)
    .refine(
      (reviews) => new Set(reviews.map(({ id }) => id)).size === reviews.length,
      defineSchemaMessage({
        en: "List each document once.",
        "pt-BR": "Liste cada documento uma só vez.",
      }),
    ),
});
export type IssueBatchRequest = z.output<typeof issueBatchSchema>;

export const cancelDocumentSchema = z.object({
  reason: lineSchema.min(
    1,
    defineSchemaMessage({
      en: "Give a reason for cancelling.",
      "pt-BR": "Informe o motivo do cancelamento.",
    }),
  ),
});

export const duplicateDocumentSchema = z.object({ id: idSchema });
