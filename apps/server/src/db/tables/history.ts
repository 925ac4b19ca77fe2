import type { CalendarDate } from "@rubrica/clinical/common";
import type { NoteAmendment } from "@rubrica/clinical/history";
import type { JSONColumnType } from "kysely";

export type HistoryTables = {
  history_events: {
    professional_id: string;
    id: string;
    patient_id: string;
    type: "note" | "allergy" | "medicine";
    calendar_date: CalendarDate;
    created_at: Date;
    label: string;
    summary: string;
    /** The fields of the entry that are specific to `type`. */
    details: JSONColumnType<object>;
    /** Empty unless `type` is "note". */
    amendments: JSONColumnType<NoteAmendment[], string | undefined>;
    /** Folded label, summary and amendments. */
    search_text: string;
  };
};
