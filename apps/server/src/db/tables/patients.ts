import type { CalendarDate } from "@rubrica/clinical/common";
import type { Sex } from "@rubrica/clinical/patients";
import type { Generated } from "kysely";

export type PatientTables = {
  patients: {
    professional_id: string;
    id: string;
    revision: Generated<number>;
    name: string;
    social_name: string | null;
    /** `foldPatientNames(patient)`. */
    folded_name: string;
    birth_date: CalendarDate;
    sex: Sex;
    tax_id: string | null;
    /** `getTaxIdKey(tax_id)`; unique for each professional. */
    tax_id_key: string | null;
    email: string | null;
    phone: string | null;
    guardian_name: string | null;
    guardian_relationship: string | null;
    allergies: Generated<string[]>;
    no_known_allergies: Generated<boolean>;
    notes: string | null;
    archived: Generated<boolean>;
    death_date: CalendarDate | null;
    /** What `archived` returns to when the death is undone. */
    archived_before_death: Generated<boolean>;
    created_at: Date;
    updated_at: Date;
  };
};
