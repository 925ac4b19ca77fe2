import { revokeSessions } from "../auth/sessions";
import type { Tenant } from "../db/tenantScope";
import { updateProfessionalRow } from "./professionals";

/** Locks the account. The purge job finds it by `deletion_requested_at`. */
export async function requestDeletion(tenant: Tenant): Promise<void> {
  await updateProfessionalRow(tenant, { deletion_requested_at: tenant.now });
  await revokeSessions(tenant.db, tenant.professionalId);
}
