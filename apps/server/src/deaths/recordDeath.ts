import type { CalendarDate } from "@rubrica/clinical/common";
import { findLifetimeDateError, type Patient } from "@rubrica/clinical/patients";
import { sql, type UpdateObject } from "kysely";
import { createValidationError } from "../common/errors";
import type { Database } from "../db/database";
import type { Tenant } from "../db/tenantScope";
import { withdrawPatientDeliveries } from "../delivery/queries";
import { appendHistoryEvent } from "../historyEvents/events";
import { refreshDerivedMedicineRows } from "../medicines/renewals";
import { lockPatient, toPatient } from "../patients/queries";

async function markDeathEntriesAsError(tenant: Tenant, patientId: string): Promise<void> {
  await tenant.db
    .updateTable("history_events")
    .set({ amendments: JSON.stringify([{ kind: "error", date: tenant.today }]) })
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where("type", "=", "death")
    .where(sql<boolean>`amendments = '[]'`)
    .execute();
}

/** The new revision makes every edit that was begun before it stale. */
async function updateDeathColumns(
  tenant: Tenant,
  { id, revision }: Patient,
  columns: UpdateObject<Database, "patients">,
): Promise<Patient> {
  const row = await tenant.db
    .updateTable("patients")
    .set({ ...columns, revision: revision + 1, updated_at: tenant.now })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await refreshDerivedMedicineRows(tenant, id);
  return toPatient(row);
}

/** Also corrects the date of a recorded death. A repeat changes nothing. */
export async function recordDeath(
  tenant: Tenant,
  id: string,
  date: CalendarDate,
): Promise<Patient> {
  const patient = await lockPatient(tenant, id);
  if (patient.deathDate === date) return patient;
  const { birthDate } = patient;
  const dateError = findLifetimeDateError(date, { birthDate, today: tenant.today });
  if (dateError) throw createValidationError({ date: dateError });

  await markDeathEntriesAsError(tenant, patient.id);
  await appendHistoryEvent(tenant, patient.id, { type: "death", amendments: [] }, { date });
  await withdrawPatientDeliveries(tenant, patient.id);
  return updateDeathColumns(tenant, patient, {
    death_date: date,
    archived: true,
    ...(patient.deathDate === null && { archived_before_death: patient.archived }),
  });
}

/** A repeat changes nothing. The messages that the death withdrew stay failed, to be resent. */
export async function undoDeath(tenant: Tenant, id: string): Promise<Patient> {
  const patient = await lockPatient(tenant, id);
  if (patient.deathDate === null) return patient;

  await markDeathEntriesAsError(tenant, patient.id);
  return updateDeathColumns(tenant, patient, {
    death_date: null,
    archived: sql.ref<boolean>("archived_before_death"),
    archived_before_death: false,
  });
}
