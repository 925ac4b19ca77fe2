import { createNotFoundError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";

/** Throws a 404 for a document that is missing or belongs to another professional. */
export async function assertReplacedDocumentExists(tenant: Tenant, id: string): Promise<void> {
  await tenant.db
    .selectFrom("documents")
    .select("id")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => createNotFoundError("document"));
}
