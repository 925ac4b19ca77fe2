import { finished } from "node:stream/promises";
import type { FastifyReply } from "fastify";
import type { ConcurrencyLimit } from "./concurrencyLimit";

type Slot = { limit: ConcurrencyLimit; key: string; timeoutMs: number };

/** Holds a slot until `reply` is sent or its connection closes, which `timeoutMs` forces. */
export async function holdSlot(
  reply: FastifyReply,
  { limit, key, timeoutMs }: Slot,
): Promise<void> {
  const releaseSlot = await limit.acquireSlot(key);
  void finished(reply.raw, { signal: AbortSignal.timeout(timeoutMs) })
    .catch(() => reply.raw.destroy())
    .finally(releaseSlot);
}
