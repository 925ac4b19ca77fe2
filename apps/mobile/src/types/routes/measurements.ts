export type MeasurementRoutes = {
  /** `refusedItemId` edits values that the server refused, and that are still in the outbox. */
  ValuesForm: { patientId: string; refusedItemId?: string };
  ValuesDetail: { patientId: string; entryId: string };
};
