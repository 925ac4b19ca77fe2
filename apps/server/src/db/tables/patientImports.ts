import type { Generated } from "kysely";

export type PatientImportTables = {
  patient_imports: {
    professional_id: string;
    id: string;
    /** Of the file and its options, to tell a retry from another import with the same `id`. */
    request_hash: Buffer;
    /** The patients that the import added. */
    patient_ids: string[];
    /** The row that added each of `patient_ids`. */
    row_numbers: number[];
    /** How many history events it wrote for each of `patient_ids`. */
    event_counts: number[];
    /** The stored patients whose records lacked allergies of the file. */
    allergy_patient_count: number;
    created_at: Date;
    undone_at: Date | null;
    /** With `kept_count`, the result of the undo. */
    removed_count: Generated<number>;
    kept_count: Generated<number>;
  };
};
