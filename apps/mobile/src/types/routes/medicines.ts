export type MedicineRoutes = {
  StopMedicine: { patientId: string; courseId: string };
  OutsideMedicine: { patientId: string };
  RecordExport: { patientId: string };
};
