import { setTimeout as sleep } from "node:timers/promises";

const MIN_BLOCKING_MS = 10;
/** Lets a waiting request finish, which takes several turns of the event loop. */
const PAUSE_MS = 20;

/** Runs `compute`, then pauses if it blocked the event loop, so that such steps do not add up. */
export async function computeThenYield<Result>(compute: () => Result): Promise<Result> {
  const startMs = performance.now();
  const result = compute();
  if (performance.now() - startMs >= MIN_BLOCKING_MS) await sleep(PAUSE_MS);
  return result;
}
