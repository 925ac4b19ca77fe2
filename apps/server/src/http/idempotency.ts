import type { Tenant, TenantWork } from "../db/tenantScope";

/** Runs `work` once for each `requestHash`, and returns the stored result on a repeat. */
export async function runIdempotently<Result>(
  tenant: Tenant,
  requestHash: Buffer,
  work: TenantWork<Result>,
): Promise<Result> {
  const key = { professional_id: tenant.professionalId, request_hash: requestHash };

  // A concurrent duplicate blocks on the primary key until the first transaction ends.
  const { response } = await tenant.db
    .insertInto("idempotency_keys")
    .values({ ...key, created_at: tenant.now })
    .onConflict((conflict) =>
      conflict.columns(["professional_id", "request_hash"]).doUpdateSet({ created_at: tenant.now }),
    )
    .returning("response")
    .executeTakeFirstOrThrow();
  if (response !== null) return JSON.parse(response) as Result;

  const result = await work(tenant);
  await tenant.db
    .updateTable("idempotency_keys")
    .set({ response: JSON.stringify(result ?? null) })
    .where((expression) => expression.and(key))
    .execute();
  return result;
}
