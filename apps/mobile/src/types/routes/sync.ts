export type SyncRoutes = {
  UnsyncedWork: undefined;
  MoveWork: { entryId: string };
  /** `entryId` is a patient in the outbox, and `existingId` the record that is the same person. */
  ComparePatients: { entryId: string; existingId: string };
};
