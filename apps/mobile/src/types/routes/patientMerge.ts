export type PatientMergeRoutes = {
  ChooseDuplicate: { patientId: string };
  /** `keptId` is only the initial choice of the record to keep. */
  MergePatients: { keptId: string; duplicateId: string };
  UndoMerge: { patientId: string; mergeId: string };
};
