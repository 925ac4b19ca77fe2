export const CACHE_TAGS = [
  "Profile",
  "Patients",
  "Documents",
  "History",
  "Medicines",
  "Templates",
  "Protocols",
] as const;

/** For a reply that the server words, and that may have none of `CACHE_TAGS`. */
export const LANGUAGE_TAG = "language";

/** `id` is a patient's id, or for "Documents" a document's too. A bare type matches every id. */
export type CacheTag = { type: (typeof CACHE_TAGS)[number]; id: string };

export const PATIENT_LIST_TAG: CacheTag = { type: "Patients", id: "list" };
export const DOCUMENT_LIST_TAG: CacheTag = { type: "Documents", id: "list" };
/** Home's counts and lists, which also provide `DOCUMENT_LIST_TAG`. */
export const WORKLIST_TAG: CacheTag = { type: "Documents", id: "worklist" };

/** What a change to a patient's medicines outdates. */
export function listMedicineTags(patientId: string): CacheTag[] {
  return [{ type: "History", id: patientId }, { type: "Medicines", id: patientId }, WORKLIST_TAG];
}

/** What adding or voiding a history entry outdates. An answer also closes or reopens its request. */
export function listEntryTags(patientId: string, answersId: string | undefined): CacheTag[] {
  const historyTag: CacheTag = { type: "History", id: patientId };
  return answersId ? [historyTag, DOCUMENT_LIST_TAG] : [historyTag];
}

/** What issuing or cancelling one of a patient's documents outdates. */
export function listPatientRecordTags(patientId: string): CacheTag[] {
  return [DOCUMENT_LIST_TAG, { type: "Documents", id: patientId }, ...listMedicineTags(patientId)];
}

/** What saving a draft or sending a document outdates. */
export function listDocumentTags({ id, patientId }: { id: string; patientId: string }): CacheTag[] {
  return [DOCUMENT_LIST_TAG, { type: "Documents", id }, { type: "History", id: patientId }];
}
