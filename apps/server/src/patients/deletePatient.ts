import type { Tenant } from "../db/tenantScope";
import { createConflictError } from "../http/errors";
import { lockPatientForDeletion } from "./queries";

/** Deletes the patient with their drafts and history events. Throws a 409 once any document is issued. */
export async function deletePatient(tenant: Tenant, id: string): Promise<void> {
  const { db, professionalId } = tenant;
  // Issuing locks the patient too, so no document can be issued between the check and the deletion.
  await lockPatientForDeletion(tenant, id);

  const issuedDocument = await db
    .selectFrom("documents")
    .select("id")
    .where("professional_id", "=", professionalId)
    .where("patient_id", "=", id)
    .where("issued_at", "is not", null)
    .limit(1)
    .executeTakeFirst();
  if (issuedDocument) {
    throw createConflictError(
      "has_issued_documents",
      "A patient with issued documents cannot be deleted. Archive them instead.",
    );
  }

  await db
    .deleteFrom("documents")
    .where("professional_id", "=", professionalId)
    .where("patient_id", "=", id)
    .execute();
  await db
    .deleteFrom("patients")
    .where("professional_id", "=", professionalId)
    .where("id", "=", id)
    .execute();
}
