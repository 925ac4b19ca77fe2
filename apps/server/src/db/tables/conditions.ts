import type { CalendarDate } from "@rubrica/clinical/common";
import type { Condition, PartialDate } from "@rubrica/clinical/conditions";
import type { Generated } from "kysely";

export type ConditionTables = {
  conditions: {
    professional_id: string;
    id: string;
    patient_id: string;
    revision: Generated<number>;
    name: string;
    kind: Condition["kind"];
    icd_code: string | null;
    since: PartialDate | null;
    status: Condition["status"];
    is_private: boolean;
    recorded_date: CalendarDate;
    created_at: Date;
    /** The row stays, so that a late retry of its create cannot bring it back. */
    removed_at: Date | null;
  };
};
