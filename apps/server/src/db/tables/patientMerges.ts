import type { CalendarDate } from "@rubrica/clinical/common";
import type { ColumnType } from "kysely";

export type PatientMergeTables = {
  patient_merges: {
    professional_id: string;
    id: string;
    /** The record that now holds the duplicate's rows. A later merge of that record re-points it. */
    patient_id: string;
    duplicate_id: string;
    /** Greater than that of every earlier merge of either record. */
    merge_index: number;
    /** This column and the next five are null once the merge is undone. */
    kept_folded_name: string | null;
    kept_birth_date: CalendarDate | null;
    duplicate_folded_name: string | null;
    duplicate_birth_date: CalendarDate | null;
    /** Both patients before the merge, and its result. */
    snapshot: ColumnType<unknown, string, null>;
    /** The ids of the rows that each record held before the merge. */
    row_ids: ColumnType<unknown, string, null>;
    merged_at: Date;
    undone_at: Date | null;
    /** The ids of the entries that were made between the merge and its undo. */
    undo_result: ColumnType<unknown, never, string>;
  };
};
