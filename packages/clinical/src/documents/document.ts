import { z } from "zod";
import { alertReportSchema } from "../alerts";
import { timestampSchema } from "../common";
import { deliverySchema, sendProblemSchema } from "../deliveries";
import { documentKindSchema } from "../generalDocuments";
import { printoutSchema } from "../printouts";
import { documentTypeSchema, storedDocumentBodySchema } from "./body";
import { documentFactsSchema } from "./facts";
import { medicineChangeSchema } from "./medicineChange";

export const documentStatusSchema = z.enum(["draft", "issued", "sent", "viewed", "cancelled"]);
export type DocumentStatus = z.infer<typeof documentStatusSchema>;

export const documentListItemSchema = z.object({
  id: z.uuid(),
  patientId: z.uuid(),
  patientName: z.string(),
  type: documentTypeSchema,
  kind: documentKindSchema.nullable(),
  status: documentStatusSchema,
  /** In the reader's language, such as "Prescription" or "Referral: Cardiology". */
  label: z.string(),
  summary: z.string(),
  /** Absent from a reply that the first release cached. */
  facts: documentFactsSchema.optional(),
  /** The professional's calendar day of issue, or of creation for a draft. */
  date: z.iso.date(),
  /** Only on a draft that keeps one device's version after a conflict: when that was written. */
  conflictCopyAt: timestampSchema.optional(),
  sendProblem: sendProblemSchema.optional(),
});
export type DocumentListItem = z.infer<typeof documentListItemSchema>;

export const documentSchema = storedDocumentBodySchema.extend({
  ...documentListItemSchema.shape,
  professionalId: z.uuid(),
  revision: z.int(),
  verificationCode: z.string().nullable(),
  pdfUrl: z.string().nullable(),
  templateId: z.uuid().nullable(),
  protocolId: z.uuid().nullable(),
  replacesId: z.uuid().nullable(),
  replacedById: z.uuid().nullable(),
  issuedAt: timestampSchema.nullable(),
  cancelledAt: timestampSchema.nullable(),
  cancelReason: z.string().nullable(),
  createdAt: timestampSchema,
  /** Frozen at issue, with the cancellation notice added after a cancel. Null for a draft. */
  printout: printoutSchema.nullable(),
  deliveries: z.array(deliverySchema),
});
export type ClinicalDocument = z.output<typeof documentSchema>;

const previewNoticeSchema = z.object({
  title: z.string(),
  message: z.string(),
  /** A draft prescription that the letter could be signed with. */
  waitingDraftId: z.uuid().optional(),
});
export type PreviewNotice = z.infer<typeof previewNoticeSchema>;

export const documentPreviewSchema = alertReportSchema.extend({
  id: z.uuid(),
  printout: printoutSchema,
  fingerprint: z.string(),
  /** What signing does to the patient's medicine list. The fingerprint covers it. */
  medicineChanges: z.array(medicineChangeSchema),
  /** What to know before signing. A notice does not block issue. */
  notices: z.array(previewNoticeSchema),
  /** The messages with which issue would refuse the draft now. */
  issueErrors: z.array(z.string()),
});
export type DocumentPreview = z.infer<typeof documentPreviewSchema>;

export const batchPreviewSchema = z.object({ previews: z.array(documentPreviewSchema) });
export type BatchPreview = z.infer<typeof batchPreviewSchema>;

export const documentBatchSchema = z.object({ documents: z.array(documentSchema) });
export type DocumentBatch = z.output<typeof documentBatchSchema>;
