import {
  buildMeasurementSeries,
  listLatestValues,
  type LatestValue,
  type ValuesEntry,
} from "@rubrica/clinical/measurements";
import type { Patient } from "@rubrica/clinical/patients";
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
  const cachedRow = await tenant.db
    .selectFrom(["latest_values", "patients"])
    .select("items")
    .where("latest_values.professional_id", "=", tenant.professionalId)
    .where("latest_values.patient_id", "=", patientId)
    .where("patients.professional_id", "=", tenant.professionalId)
    .where("patients.id", "=", patientId)
    .whereRef("latest_values.birth_date", "=", "patients.birth_date")
    .whereRef("latest_values.sex", "=", "patients.sex")
    .executeTakeFirst();
  return cachedRow?.items ?? listLatestValues(await listMeasurementSeries(tenant, patientId));
}
