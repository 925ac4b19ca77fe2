export type PatientImportTables = {
  patient_imports: {
    professional_id: string;
    id: string;
    /** Of the file and its options, to tell a retry from another import with the same `id`. */
    request_hash: Buffer;
    /** The patients that the import added. */
    patient_ids: string[];
    /** How many conditions it gave each of `patient_ids`. */
    condition_counts: number[];
    created_at: Date;
    /** This column and the next two are null until the undo. */
    undone_at: Date | null;
    removed_patient_ids: string[] | null;
    kept_count: number | null;
  };
};
