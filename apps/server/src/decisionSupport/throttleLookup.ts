import { setTimeout as sleep } from "node:timers/promises";
import { ApiError } from "../common/errors";
import type { ServerContext } from "../context";
import { createRateLimit } from "../http/rateLimit";

/** Includes the time spent waiting for a slot. */
const TIMEOUT_MS = 3000;
/** PubChem allows five requests a second, and any one second overlaps at most five slots. */
const SLOT_DURATION_MS = 250;
const MAX_RESERVATION_ATTEMPT_COUNT = 7;

const SLOT_LIMIT = {
  name: "drug_lookup",
  maxCount: 1,
  windowSeconds: SLOT_DURATION_MS / 1000,
  message: { en: "Too many drug look-ups.", "pt-BR": "Muitas consultas de fármacos." },
};

async function reserveSlot(context: ServerContext): Promise<boolean> {
  try {
    await createRateLimit(context, SLOT_LIMIT).consume("all_servers");
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

/**
 * Runs `lookUp` within a request rate that all servers share, or resolves to null when no slot comes
 * free. Takes its own pool connection, so call it outside a tenant scope.
 */
export async function throttleLookup<Result>(
  context: ServerContext,
  lookUp: (signal: AbortSignal) => Promise<Result | null>,
): Promise<Result | null> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  for (let attemptCount = 0; attemptCount < MAX_RESERVATION_ATTEMPT_COUNT; attemptCount += 1) {
    if (await reserveSlot(context)) return lookUp(signal);
    await sleep(SLOT_DURATION_MS);
  }
  return null;
}
