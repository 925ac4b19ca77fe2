import type { FastifyReply, FastifyRequest } from "fastify";
import { holdSlot } from "../capacity/holdSlot";
import type { ServerContext } from "../context";

const EXPORT_TIMEOUT_MS = 60 * 60_000;

export type ExportSession = Pick<FastifyRequest, "runAsTenant">;

/** Counts the request as a running export. The session's transactions take turns with other exports'. */
export async function startExport(
  { capacity }: ServerContext,
  reply: FastifyReply,
  timeoutMs = EXPORT_TIMEOUT_MS,
): Promise<ExportSession> {
  const { request } = reply;
  const key = await request.getProfessionalId();
  await holdSlot(reply, { limit: capacity.exportDownloads, key, timeoutMs });
  return {
    runAsTenant: (work) =>
      capacity.exportTransactions.runInSlot(key, () => request.runAsTenant(work)),
  };
}
