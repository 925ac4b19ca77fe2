import { z } from "zod";
import { calendarDateSchema, lineSchema, pageQuerySchema, timestampSchema } from "../common";
import { documentListItemSchema, documentStatusSchema, documentTypeSchema } from "../documents";
import { documentKindSchema } from "../generalDocuments";
import { patientSchema } from "../patients";
import { isEnteredInError, noteAmendmentSchema, noteCategorySchema } from "./notes";

const baseEntrySchema = z.object({
  id: z.uuid(),
  /** The professional's calendar day. */
  date: z.iso.date(),
  /** Display name in English, such as "Referral: Cardiology" or "Stopped: Ibuprofen 400 mg". */
  label: z.string(),
  /** A document's items, a note's whole text, or the reason for a medicine event. */
  summary: z.string(),
});

const documentEntrySchema = baseEntrySchema.extend({
  type: documentTypeSchema,
  kind: documentKindSchema.nullable(),
  status: documentStatusSchema,
  cancelReason: z.string().nullable(),
  conflictCopyAt: documentListItemSchema.shape.conflictCopyAt,
});
export type DocumentHistoryEntry = z.infer<typeof documentEntrySchema>;

export const noteEntrySchema = baseEntrySchema.extend({
  type: z.literal("note"),
  category: noteCategorySchema,
  teeth: z.array(z.string()),
  /** The day on which the server stored the note; later than `date` for a backdated note. */
  recordedDate: z.iso.date(),
  /** Absent from the notes of the first release. */
  writtenAt: timestampSchema.optional(),
  /** Oldest first. */
  amendments: z.array(noteAmendmentSchema),
});
export type NoteHistoryEntry = z.infer<typeof noteEntrySchema>;

const allergyEntrySchema = baseEntrySchema.extend({
  type: z.literal("allergy"),
  added: z.array(z.string()),
  removed: z.array(z.string()),
  noKnownAllergies: z.boolean(),
});
export type AllergyHistoryEntry = z.infer<typeof allergyEntrySchema>;

const medicineEntrySchema = baseEntrySchema.extend({
  type: z.literal("medicine"),
  /**
   * "resumed" undoes a stop. "reaction" is an adverse reaction to a course that was already over.
   * "outside" and "removed" concern a medicine prescribed elsewhere.
   */
  action: z.enum(["stopped", "resumed", "reaction", "reaction-removed", "outside", "removed"]),
  medicineName: z.string(),
  /** Id of the prescription item or outside medicine. */
  courseId: z.string(),
  /** An outside medicine's own dates, which begin its `summary`. */
  period: z.object({ startDate: z.iso.date(), endDate: z.iso.date().nullable() }).optional(),
});
export type MedicineHistoryEntry = z.infer<typeof medicineEntrySchema>;

const historyEntrySchema = z.discriminatedUnion("type", [
  documentEntrySchema,
  noteEntrySchema,
  allergyEntrySchema,
  medicineEntrySchema,
]);
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export function isDocumentEntry(entry: HistoryEntry): entry is DocumentHistoryEntry {
  return "status" in entry;
}

/** True for a draft, a cancelled document or a note entered in error: none of them is treatment. */
export function isVoidEntry(entry: HistoryEntry): boolean {
  if (isDocumentEntry(entry)) return entry.status === "draft" || entry.status === "cancelled";
  return entry.type === "note" && isEnteredInError(entry);
}

const historyFiltersSchema = z
  .object({
    q: lineSchema,
    type: z.enum([...documentTypeSchema.options, "note", "allergy", "medicine"]),
    /** Only documents have a status, so this filter excludes every other entry. */
    status: documentStatusSchema,
    from: calendarDateSchema,
    to: calendarDateSchema,
  })
  .partial();
export type HistoryFilters = z.output<typeof historyFiltersSchema>;

export const historyQuerySchema = pageQuerySchema.extend({
  ...historyFiltersSchema.shape,
  includeOverview: z.stringbool().optional(),
});
export type HistoryQuery = z.output<typeof historyQuerySchema>;

const patientOverviewSchema = z.object({
  patient: patientSchema,
  /** Date of the newest entry that is not a draft. */
  lastEntryDate: z.iso.date().nullable(),
  /** See `countRecentLeaveDays`. */
  leaveDayCount: z.int(),
  /** True blocks deletion of the patient. */
  hasIssuedDocuments: z.boolean(),
  /** Newest first. */
  drafts: z.array(documentEntrySchema),
});
export type PatientOverview = z.output<typeof patientOverviewSchema>;

export const historyPageSchema = z.object({
  items: z.array(historyEntrySchema),
  nextCursor: z.string().nullable(),
  overview: patientOverviewSchema.optional(),
});
export type HistoryPage = z.output<typeof historyPageSchema>;
