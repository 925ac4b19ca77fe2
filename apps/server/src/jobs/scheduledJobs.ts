import { once } from "node:events";
import { Logger, parseCronItems, run, type Runner, type Task } from "graphile-worker";
import type pg from "pg";
import type { ServerContext } from "../context";
import { createDb } from "../db/database";
import { createPool } from "../db/pool";
import { describeErrorForLog } from "../http/logging";
import type { JobDefinition } from "./jobDefinition";
import { repeatUntilAborted, sleepUnlessAborted } from "./loops";

/** Purging a large account takes longer than the timeout that is meant for requests. */
const JOB_STATEMENT_TIMEOUT_MS = 600_000;
/** On a read-only database, each runner starts and then fails at once. */
const RESTART_DELAY_MS = 1000;

function createTask(job: JobDefinition, context: ServerContext): Task {
  return async () => {
    const pool = createPool(context.settings.databaseUrl, {
      max: 1,
      statement_timeout: JOB_STATEMENT_TIMEOUT_MS,
    });
    try {
      await job.run({ ...context, pool, ownerDb: createDb(pool) });
    } catch (error) {
      context.logger.error({ job: job.name, error: describeErrorForLog(error) }, "Job failed");
      // graphile-worker logs and stores the message, which may quote personal data.
      throw new Error(`Job ${job.name} failed`);
    } finally {
      await pool.end();
    }
  };
}

function startRunner(
  context: ServerContext,
  pool: pg.Pool,
  jobs: JobDefinition[],
): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: 1,
    noHandleSignals: true,
    // Without batching, a completion that loses its connection is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (level === "error" || level === "warning") context.logger.warn(message);
    }),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job, context)])),
    parsedCronItems: parseCronItems(jobs.map((job) => ({ task: job.name, match: job.schedule }))),
  });
}

/** Runs each job on its schedule until `signal` aborts, then finishes the one in progress. */
export async function runScheduledJobs(
  context: ServerContext,
  jobs: JobDefinition[],
  signal: AbortSignal,
): Promise<void> {
  // One connection listens for new jobs, and the other fetches them.
  const pool = createPool(context.settings.databaseUrl, { max: 2 });
  // graphile-worker does not retry a lost connection: it stops when it cannot complete a job, and
  // it caches a failure of its first fetch. So a runner is replaced after either kind of error.
  await repeatUntilAborted(context.logger.child({ loop: "scheduled_jobs" }), signal, async () => {
    const runner = await startRunner(context, pool, jobs);
    const subscription = new AbortController();
    const fetchError = once(runner.events, "worker:getJob:error", {
      signal: AbortSignal.any([signal, subscription.signal]),
    });
    // `stop` rejects when the runner has already stopped itself.
    await Promise.allSettled([
      runner.promise.finally(() => subscription.abort()),
      fetchError.finally(() => runner.stop()),
    ]);
    await sleepUnlessAborted(RESTART_DELAY_MS, signal);
  });
  await pool.end();
}
