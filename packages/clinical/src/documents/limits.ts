export { MAX_CERTIFICATE_DAYS } from "../generalDocuments";

export const MAX_PRESCRIPTION_ITEM_COUNT = 20;
export const MAX_EXAM_ITEM_COUNT = 30;
export const MAX_DURATION_DAYS = 3650;
export const MAX_BATCH_DOCUMENT_COUNT = 20;
/** Prescription items across all the drafts that are signed together. */
export const MAX_BATCH_ITEM_COUNT = 60;
