export type MedicineRoutes = { RecordExport: { patientId: string } };
