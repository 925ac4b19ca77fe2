import type { FastifyRequest } from "fastify";
import { sql } from "kysely";
import { createConflictError } from "../common/errors";
import { hashToken } from "../common/tokens";
import type { Tenant, TenantWork } from "../db/tenantScope";

const MAX_STORED_REPLY_COUNT = 2000;
const MAX_STORED_REPLY_BYTES = 20 * 1024 * 1024;

/** Words a stored result in `tenant.language`, which may differ from the first request's. */
export type RewordResult<Result> = (tenant: Tenant, result: Result) => Promise<Result>;

/** A retry may carry another credential, and a stored hash of the PIN could be enumerated. */
function hashRequestBody({ body }: FastifyRequest): Buffer {
  const { pin, signingSecret, ...content } = (body ?? {}) as Record<string, unknown>;
  return hashToken(JSON.stringify(content));
}

/** Keeps the account's latest replies. Refusing instead would stop a clinic from issuing. */
async function deleteOldestReplies(tenant: Tenant, currentRequestHash: Buffer): Promise<void> {
  const isOfTenant = sql`professional_id = ${tenant.professionalId}`;
  await sql`
    WITH replies AS (
      SELECT request_hash, row_number() OVER latest AS reply_count,
        sum(octet_length(response)) OVER latest AS byte_count
      FROM idempotency_keys WHERE ${isOfTenant} AND request_hash <> ${currentRequestHash}
      WINDOW latest AS (ORDER BY created_at DESC ROWS UNBOUNDED PRECEDING)
    ), oldest_replies AS (
      SELECT request_hash FROM idempotency_keys
      WHERE ${isOfTenant} AND request_hash = ANY (ARRAY(
        SELECT request_hash FROM replies
        WHERE reply_count >= ${MAX_STORED_REPLY_COUNT} OR byte_count > ${MAX_STORED_REPLY_BYTES}))
      FOR UPDATE SKIP LOCKED
    )
    DELETE FROM idempotency_keys
    WHERE ${isOfTenant} AND request_hash = ANY (ARRAY(SELECT request_hash FROM oldest_replies))`.execute(
    tenant.db,
  );
}

/** Runs `work` once for each `Idempotency-Key` and URL, and returns the stored result on a repeat. */
export async function runIdempotently<Result>(
  tenant: Tenant,
  request: FastifyRequest,
  work: TenantWork<Result>,
  rewordResult: RewordResult<Result>,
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
    throw createConflictError("idempotency_key_in_use", {
      en: "An earlier try already went through, with other details. Go back and check its result.",
      "pt-BR":
        "Uma tentativa anterior já foi concluída, com outros dados. Volte e confira o resultado.",
    });
  }
  if (stored.response !== null) return rewordResult(tenant, JSON.parse(stored.response) as Result);

  const result = await work(tenant);
  const storeReply = tenant.db
    .updateTable("idempotency_keys")
    .set({ response: JSON.stringify(result ?? null) })
    .where((expression) => expression.and(key));
  await Promise.all([storeReply.execute(), deleteOldestReplies(tenant, key.request_hash)]);
  return result;
}
