import type { CalendarDate } from "@rubrica/clinical/common";
import type { PlannedRenewal } from "@rubrica/clinical/medicines";
import type { JSONColumnType } from "kysely";

export type RenewalTables = {
  patient_renewals: {
    professional_id: string;
    patient_id: string;
    /** The `originId` of the first of `renewals`, so a dismissal names the row that was shown. */
    id: string;
    /** The `noticeDate` of the first of `renewals`. */
    notice_date: CalendarDate;
    /** The earliest `dueDate` of `renewals`. */
    due_date: CalendarDate;
    renewals: JSONColumnType<PlannedRenewal[]>;
  };
  renewal_dismissals: {
    professional_id: string;
    course_origin_id: string;
    patient_id: string;
    /** The `patient_renewals.id` that was dismissed. Restoring it restores all of its courses. */
    row_id: string;
    /** The dismissal does not apply once a correction has changed the course's due date. */
    due_date: CalendarDate;
  };
  /** The patients whose derived rows a migration left to be rebuilt. */
  stale_patients: { professional_id: string; patient_id: string };
};
