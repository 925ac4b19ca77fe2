import type { CalendarDate } from "@rubrica/clinical/common";
import type { EventType } from "@rubrica/clinical/history";
import type { JSONColumnType } from "kysely";

export type HistoryTables = {
  history_events: {
    professional_id: string;
    id: string;
    patient_id: string;
    type: EventType;
    calendar_date: CalendarDate;
    created_at: Date;
    /** The facts that never change. Read with the `factsSchema` of `type`, as is `amendments`. */
    details: JSONColumnType<object>;
    /** Empty unless the facts of `type` have `amendments`. An update can only append one. */
    amendments: JSONColumnType<object[], string | undefined>;
    /** The folded `buildEntrySearchText`. */
    search_text: string;
  };
};
