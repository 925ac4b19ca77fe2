import type { TenantReader } from "./tenantScope";

/** The record that holds the rows of `patientId`. Undefined unless that patient was merged away. */
export async function findKeptPatientId(
  { db, professionalId }: TenantReader,
  patientId: string,
): Promise<string | undefined> {
  const row = await db
    .selectFrom("patient_merges")
    .select("patient_id")
    .where("professional_id", "=", professionalId)
    .where("duplicate_id", "=", patientId)
    .where("undone_at", "is", null)
    .executeTakeFirst();
  return row?.patient_id;
}
