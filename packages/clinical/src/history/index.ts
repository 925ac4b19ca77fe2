export * from "./catalog";
export * from "./conditionAmendments";
export { RECORD_SECTIONS } from "./definition";
export * from "./entry";
export * from "./entryTeeth";
export * from "./excerpt";
export * from "./lastVisit";
export * from "./leave";
export * from "./letterFromEntries";
export * from "./notes";
export * from "./page";
export * from "./requestAnswers";
export * from "./search";
export { matchesTextSearch, parseTextSearch } from "./textSearch";
export * from "./treatmentLines";
export type { AllergyHistoryEntry } from "./types/allergy";
export { attachmentEntrySchema, type AttachmentHistoryEntry } from "./types/attachment";
export {
  buildConditionFacts,
  conditionEntrySchema,
  type ConditionAmendment,
  type ConditionFacts,
} from "./types/condition";
export type { DocumentHistoryEntry } from "./types/document";
export { measurementEntrySchema, type MeasurementHistoryEntry } from "./types/measurement";
export { extractOutsideMedicineFacts } from "./types/medicine";
export { buildNoteFacts, noteEntrySchema, type NoteHistoryEntry } from "./types/note";
export {
  buildPlanFacts,
  planEntrySchema,
  planFactsSchema,
  type PlanHistoryEntry,
} from "./types/plan";
export { toothEntrySchema, type ToothHistoryEntry } from "./types/tooth";
export { buildUnknownEntry } from "./types/unknown";
export * from "./visit";
