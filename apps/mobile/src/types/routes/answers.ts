export type AnswerRoutes = {
  /** `documentId` is the request. `unsyncedNoteId` edits an answer that is still in the outbox. */
  RecordAnswer: { documentId: string; patientId: string; unsyncedNoteId?: string };
};
