import { setTimeout as sleep } from "node:timers/promises";
import { expect } from "vitest";
import { createPatient } from "../../support/records";
import { measurePeakMemory } from "../../support/releaseServer";
import { signUp, type Cluster } from "./cluster";

export const MEMORY_CAP_MEGABYTES = 250;
const MAX_P95_MS = 250;
const POLL_INTERVAL_MS = 20;
/** Lets stalled transfers fill their buffers, and gives a quick refusal enough samples. */
const MIN_DURATION_MS = 1500;

/**
 * Runs `work` while another account reads a history, and checks the first server's memory.
 * That account's p95 is checked only under `npm run drill`, which runs one drill at a time.
 */
export async function expectNoImpact<Result>(
  cluster: Cluster,
  work: () => Promise<Result>,
): Promise<Result> {
  const otherAccount = await signUp(cluster);
  const { id } = await createPatient(otherAccount);
  const latenciesMs: number[] = [];
  let isRunning = true;

  async function pollHistory() {
    while (isRunning) {
      const startMs = performance.now();
      await otherAccount.get(`/patients/${id}/history?includeOverview=true`);
      latenciesMs.push(Math.round(performance.now() - startMs));
      await sleep(POLL_INTERVAL_MS);
    }
  }

  const result = work();
  void Promise.allSettled([result, sleep(MIN_DURATION_MS)]).then(() => (isRunning = false));
  const peakMegabytes = await measurePeakMemory(cluster.servers[0], pollHistory);

  latenciesMs.sort((first, second) => first - second);
  const p95Ms = latenciesMs[Math.ceil(latenciesMs.length * 0.95) - 1];
  console.log(
    `server at ${peakMegabytes} MB; another account's p95 ${p95Ms} ms, slowest ${latenciesMs.at(-1)} ms`,
  );
  expect.soft(peakMegabytes).toBeLessThan(MEMORY_CAP_MEGABYTES);
  if (process.env.ASSERT_TIMINGS) expect.soft(p95Ms).toBeLessThan(MAX_P95_MS);
  return result;
}

export function runInParallel<Result>(
  count: number,
  start: (index: number) => Result | Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, async (_value, index) => start(index)));
}
