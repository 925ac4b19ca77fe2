import type { Selectable, Updateable } from "kysely";
import { createSignedOutError } from "../common/errors";
import type { AccountTables } from "../db/tables/account";
import type { Tenant } from "../db/tenantScope";

type SessionTable = AccountTables["sessions"];
type SessionScope = Pick<Tenant, "db" | "professionalId" | "sessionId">;

export function getCurrentSession(tenant: SessionScope): Promise<Selectable<SessionTable>> {
  return tenant.db
    .selectFrom("sessions")
    .selectAll()
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", tenant.sessionId)
    .executeTakeFirstOrThrow(() => createSignedOutError());
}

export async function updateCurrentSession(
  tenant: SessionScope,
  columns: Updateable<SessionTable>,
): Promise<void> {
  await tenant.db
    .updateTable("sessions")
    .set(columns)
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", tenant.sessionId)
    .execute();
}
