import type { MergedPair } from "@rubrica/clinical/patientMerge";
import type { Patient } from "@rubrica/clinical/patients";
import { createConflictError, createValidationError } from "../common/errors";
import { findKeptPatientId } from "../db/mergedPatients";
import type { Tenant } from "../db/tenantScope";
import { getPatient } from "../patients/queries";
import { MERGE_MESSAGES } from "./refusals";

/** As `lockPatientForDeletion`, in id order, so that crossed merges cannot deadlock. */
export async function lockPatients(tenant: Tenant, ids: string[]): Promise<void> {
  await tenant.db
    .selectFrom("patients")
    .select("id")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "in", ids)
    .orderBy("id")
    .forUpdate()
    .execute();
}

/** Throws a 409 for a record that has been merged away, and a 404 for an unknown one. */
export async function getPatientPair(
  tenant: Tenant,
  ids: MergedPair<string>,
): Promise<MergedPair<Patient>> {
  async function getUnmergedPatient(id: string): Promise<Patient> {
    if (await findKeptPatientId(tenant, id)) {
      throw createConflictError("already_merged", MERGE_MESSAGES.alreadyMerged);
    }
    return getPatient(tenant, id);
  }

  const kept = await getUnmergedPatient(ids.kept);
  const duplicate = await getUnmergedPatient(ids.duplicate);
  if (kept.id === duplicate.id) {
    throw createValidationError({ duplicateId: MERGE_MESSAGES.sameRecord });
  }
  return { kept, duplicate };
}
