import type { CalendarDate } from "@rubrica/clinical/common";
import type { PrescriptionItem } from "@rubrica/clinical/documents";
import type {
  EntryIds,
  FlaggedDrug,
  MedicineAction,
  ReactionGrade,
  RecalledPeriod,
  StopReason,
} from "@rubrica/clinical/medicines";
import type { Generated, JSONColumnType } from "kysely";

export type MedicineTables = {
  outside_medicines: {
    professional_id: string;
    id: string;
    patient_id: string;
    item: JSONColumnType<PrescriptionItem>;
    prescriber: string | null;
    start_date: CalendarDate;
    /** Set for a past medicine, whose stop is the action with the same id. */
    recalled_period: JSONColumnType<RecalledPeriod | null, string | undefined, never>;
    /** `created_at` as a day in the professional's time zone. */
    recorded_date: CalendarDate;
    is_first_release: Generated<boolean>;
    created_at: Date;
    removed_at: Date | null;
  };
  medicine_actions: {
    professional_id: string;
    id: string;
    patient_id: string;
    course_id: string;
    type: MedicineAction["type"];
    scope: MedicineAction["scope"];
    calendar_date: CalendarDate;
    recorded_date: CalendarDate;
    reason: StopReason | null;
    note: string | null;
    ends_later_courses: boolean;
    ends_upcoming_courses: boolean;
    reaction_grade: ReactionGrade | null;
    added_allergies: string[];
    created_at: Date;
    undone_at: Date | null;
  };
  medicine_lists: {
    professional_id: string;
    patient_id: string;
    /** The `SOURCE_HASH` of the server that derived the row. */
    source_hash: string;
    /** A `daterange`: the professional's days on which a replay gives this result. */
    valid_dates: string;
    /** The JSON of the reply, without `today` and with no allergy flags. */
    limited_list: string;
    /** One for each row of `limited_list`, in its order. */
    leading_drugs: JSONColumnType<FlaggedDrug[]>;
    summary: string;
    /** The result of `indexEntryIds`. */
    entry_ids: JSONColumnType<Record<string, EntryIds>>;
  };
};
