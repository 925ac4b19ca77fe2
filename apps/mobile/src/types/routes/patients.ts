import type { NoteAmendment } from "@rubrica/clinical/history";

export type PatientRoutes = {
  /** `patientId` edits a patient; `newPatientId` fixes the id of a new one. */
  PatientForm: { patientId?: string; newPatientId?: string; returnOnSave?: boolean };
  PatientDetail: { patientId: string };
  PatientImport: undefined;
  Conditions: { patientId: string };
  /** `conditionId` edits a condition. */
  ConditionForm: { patientId: string; conditionId?: string };
  NoteForm: {
    patientId: string;
    /** Edits a note or a visit that is still in the outbox. */
    unsyncedNoteId?: string;
    /** The teeth of a new note. */
    teeth?: string[];
  };
  NoteDetail: { patientId: string; noteId: string };
  NoteAmendment: { patientId: string; noteId: string; kind: NoteAmendment["kind"] };
};
