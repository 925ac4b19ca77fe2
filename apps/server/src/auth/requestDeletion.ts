import { updateProfessionalRow } from "../account/professionals";
import type { Tenant } from "../db/tenantScope";
import { revokeSessions } from "./sessions";

/** Locks the account. The purge job finds it by `deletion_requested_at`. */
export async function requestDeletion(tenant: Tenant): Promise<void> {
  await updateProfessionalRow(tenant, { deletion_requested_at: tenant.now });
  await revokeSessions(tenant.db, tenant.professionalId);
}
