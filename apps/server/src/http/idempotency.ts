import type { FastifyRequest } from "fastify";
import type { Tenant, TenantWork } from "../db/tenantScope";
import { createConflictError } from "./errors";
import { hashToken } from "./tokens";

/** A retry may carry another credential, and a stored hash of the PIN could be enumerated. */
function hashRequestBody({ body }: FastifyRequest): Buffer {
  const { pin, signingSecret, ...content } = (body ?? {}) as Record<string, unknown>;
  return hashToken(JSON.stringify(content));
}

/** Runs `work` once for each `Idempotency-Key` and URL, and returns the stored result on a repeat. */
export async function runIdempotently<Result>(
  tenant: Tenant,
  request: FastifyRequest,
  work: TenantWork<Result>,
): Promise<Result> {
  const idempotencyKey = request.headers["idempotency-key"];
  if (!idempotencyKey) return work(tenant);

  const key = {
    professional_id: tenant.professionalId,
    request_hash: hashToken(`${request.url} ${idempotencyKey}`),
  };
  const bodyHash = hashRequestBody(request);
  // A concurrent duplicate blocks on the primary key until the first transaction ends.
  const stored = await tenant.db
    .insertInto("idempotency_keys")
    .values({ ...key, body_hash: bodyHash, created_at: tenant.now })
    .onConflict((conflict) =>
      conflict.columns(["professional_id", "request_hash"]).doUpdateSet({ created_at: tenant.now }),
    )
    .returning(["body_hash", "response"])
    .executeTakeFirstOrThrow();
  if (stored.body_hash && !stored.body_hash.equals(bodyHash)) {
    throw createConflictError(
      "idempotency_key_in_use",
      "An earlier try already went through, with other details. Go back and check its result.",
    );
  }
  if (stored.response !== null) return JSON.parse(stored.response) as Result;

  const result = await work(tenant);
  await tenant.db
    .updateTable("idempotency_keys")
    .set({ response: JSON.stringify(result ?? null) })
    .where((expression) => expression.and(key))
    .execute();
  return result;
}
