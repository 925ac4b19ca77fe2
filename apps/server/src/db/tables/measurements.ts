import type { CalendarDate } from "@rubrica/clinical/common";
import type { LatestValue } from "@rubrica/clinical/measurements";
import type { Sex } from "@rubrica/clinical/patients";
import type { JSONColumnType } from "kysely";

export type MeasurementTables = {
  latest_values: {
    professional_id: string;
    patient_id: string;
    /** With `sex`, what the BMI and eGFR in `items` were calculated for. */
    birth_date: CalendarDate;
    sex: Sex;
    items: JSONColumnType<LatestValue[]>;
  };
};
