import type { Patient } from "@rubrica/clinical/patients";
import type { Tenant } from "../db/tenantScope";
import { toPatient } from "../patients/queries";
import { toPatientColumns } from "../patients/savePatient";
import type { Snapshot } from "./queries";

/** Unlike an edit, it sets the revision and adds no history event. */
export async function writeKeptPatient(tenant: Tenant, patient: Patient): Promise<Patient> {
  const row = await tenant.db
    .updateTable("patients")
    .set({ ...toPatientColumns(patient), revision: patient.revision, updated_at: tenant.now })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", patient.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toPatient(row);
}

export async function deleteDuplicate(tenant: Tenant, id: string): Promise<void> {
  await tenant.db
    .deleteFrom("patients")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .execute();
}

export function getDuplicateColumns(
  tenant: Tenant,
  id: string,
): Promise<Snapshot["duplicateColumns"]> {
  return tenant.db
    .selectFrom("patients")
    .select("archived_before_death")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
}

export async function insertDuplicate(
  tenant: Tenant,
  patient: Patient,
  columns: Snapshot["duplicateColumns"],
): Promise<Patient> {
  const row = await tenant.db
    .insertInto("patients")
    .values({
      ...toPatientColumns(patient),
      ...columns,
      professional_id: tenant.professionalId,
      id: patient.id,
      revision: patient.revision,
      death_date: patient.deathDate,
      created_at: new Date(patient.createdAt),
      updated_at: tenant.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return toPatient(row);
}
