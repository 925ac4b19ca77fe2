export type SyncRoutes = {
  UnsyncedWork: undefined;
  MoveWork: { itemId: string };
  /** `itemId` is a patient in the outbox, and `existingId` the record that is the same person. */
  ComparePatients: { itemId: string; existingId: string };
};
