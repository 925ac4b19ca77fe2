import type { FastifyReply } from "fastify";
import { z } from "zod";
import { holdSlot } from "../capacity/holdSlot";
import type { ServerContext } from "../context";
import { runAsProfessional, type TenantWork } from "../db/tenantScope";
import { TRANSFER_TIMEOUT_MS } from "../http/deadlines";

/** Describes a file in OpenAPI. */
export const binarySchema = z.unknown().meta({ type: "string", format: "binary" });

/** Counts the request against the concurrent transfers of `key` until `reply` has been sent. */
export function holdTransferSlot(
  { capacity }: ServerContext,
  reply: FastifyReply,
  key: string,
): Promise<void> {
  return holdSlot(reply, { limit: capacity.fileTransfers, key, timeoutMs: TRANSFER_TIMEOUT_MS });
}

/** Each chunk has its own short transaction, so a slow client holds no database connection. */
export function runChunkTransaction<Result>(
  context: ServerContext,
  professionalId: string,
  work: TenantWork<Result>,
): Promise<Result> {
  return context.capacity.fileChunks.runInSlot(professionalId, () =>
    runAsProfessional(context, professionalId, work),
  );
}
