export type MedicineRoutes = {
  /** `isLaterReaction` records a reaction to a medicine that is no longer taken. */
  StopMedicine: { patientId: string; courseId: string; isLaterReaction: boolean };
  OutsideMedicine: { patientId: string };
  PastMedicine: { patientId: string };
  RecordExport: { patientId: string };
};
