import type { NoteAmendment } from "@rubrica/clinical/history";

export type PatientRoutes = {
  /** `patientId` edits a patient; `newPatientId` fixes the id of a new one. */
  PatientForm: { patientId?: string; newPatientId?: string; returnOnSave?: boolean };
  PatientDetail: { patientId: string };
  /** `unsyncedNoteId` edits a note that is still in the outbox. */
  NoteForm: { patientId: string; unsyncedNoteId?: string };
  NoteDetail: { patientId: string; noteId: string };
  NoteAmendment: { patientId: string; noteId: string; kind: NoteAmendment["kind"] };
};
