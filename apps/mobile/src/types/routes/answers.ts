export type AnswerRoutes = {
  /** `documentId` is the request. */
  RecordAnswer: { documentId: string; patientId: string };
};
