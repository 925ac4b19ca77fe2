import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyBaseLogger } from "fastify";
import { describeErrorForLog } from "../http/logging";

const DELAY_AFTER_ERROR_MS = 1000;

export function sleepUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  return sleep(durationMs, undefined, { signal }).catch(() => {});
}

/** An error of `runStep`, such as a database outage, is logged and does not end the loop. */
export async function repeatUntilAborted(
  logger: FastifyBaseLogger,
  signal: AbortSignal,
  runStep: () => Promise<unknown>,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await runStep();
    } catch (error) {
      logger.warn({ error: describeErrorForLog(error) }, "Background step failed");
      await sleepUnlessAborted(DELAY_AFTER_ERROR_MS, signal);
    }
  }
}
