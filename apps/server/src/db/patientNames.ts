import { sql, type RawBuilder } from "kysely";

/** `getDisplayName` of a row of `patients`. */
export const DISPLAY_NAME_SQL = sql<string>`coalesce(patients.social_name, patients.name)`;

/** The social and the civil name of a row of `patients`, joined by a space. */
export const ALL_NAMES_SQL = sql<string>`concat_ws(' ', patients.social_name, patients.name)`;

/** `expression` for the patient that the current row of `tableName` belongs to. */
export function selectFromPatient(
  expression: RawBuilder<string>,
  tableName: string,
): RawBuilder<string> {
  const table = sql.table(tableName);
  return sql<string>`(
    SELECT ${expression} FROM patients
    WHERE patients.professional_id = ${table}.professional_id AND patients.id = ${table}.patient_id
  )`;
}
