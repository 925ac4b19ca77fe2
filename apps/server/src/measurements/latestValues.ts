import {
  buildMeasurementSeries,
  listLatestValues,
  type LatestValue,
  type ValuesEntry,
} from "@rubrica/clinical/measurements";
import type { Patient } from "@rubrica/clinical/patients";
import { sql } from "kysely";
import type { Tenant } from "../db/tenantScope";
import { listMeasurementSeries } from "./queries";

/** Call after each change to a patient's values, with all their entries, under the patient's lock. */
export async function cacheLatestValues(
  tenant: Tenant,
  patient: Patient,
  entries: ValuesEntry[],
): Promise<void> {
  const items = JSON.stringify(listLatestValues(buildMeasurementSeries(entries, patient)));
  const columns = { birth_date: patient.birthDate, sex: patient.sex, items };
  await tenant.db
    .insertInto("latest_values")
    .values({ professional_id: tenant.professionalId, patient_id: patient.id, ...columns })
    .onConflict((conflict) =>
      conflict.columns(["professional_id", "patient_id"]).doUpdateSet(columns),
    )
    .execute();
}

/** Each with the one before. A corrected birth date or sex is a cache miss. */
export async function getLatestValues(tenant: Tenant, patientId: string): Promise<LatestValue[]> {
  const cachedItems = tenant.db
    .selectFrom("latest_values")
    .select("items")
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where("birth_date", "=", sql.ref<string>("patients.birth_date"))
    .where("sex", "=", sql.ref<Patient["sex"]>("patients.sex"));
  const hasValues = sql<boolean>`EXISTS (
    SELECT FROM history_events
    WHERE professional_id = ${tenant.professionalId} AND patient_id = ${patientId}
      AND type = 'measurement')`;
  const row = await tenant.db
    .selectFrom("patients")
    .select([cachedItems.as("items"), hasValues.as("hasValues")])
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", patientId)
    .executeTakeFirst();
  if (row && !row.hasValues) return [];
  return row?.items ?? listLatestValues(await listMeasurementSeries(tenant, patientId));
}
