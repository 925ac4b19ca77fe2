import { Logger, parseCronItems, run, type Task } from "graphile-worker";
import { accountJobs } from "../account/jobs";
import type { ServerContext } from "../context";
import { createPool } from "../db/pool";
import { deliveryJobs } from "../delivery/jobs";
import { describeErrorForLog } from "../http/logging";
import { deleteExpiredRequestStateJob } from "./deleteExpiredRequestState";
import type { JobDefinition } from "./jobDefinition";

const JOBS = [...accountJobs, ...deliveryJobs, deleteExpiredRequestStateJob];
const CONCURRENT_JOB_COUNT = 5;

export type Worker = { stop(): Promise<void> };

function createTask(job: JobDefinition, context: ServerContext): Task {
  return async (payload) => {
    try {
      await job.run(context, payload);
    } catch (error) {
      context.logger.error({ job: job.name, error: describeErrorForLog(error) }, "Job failed");
      // graphile-worker logs and stores the message, which may quote personal data.
      throw new Error(`Job ${job.name} failed`);
    }
  };
}

export async function startWorker(context: ServerContext): Promise<Worker> {
  const pool = createPool(context.settings.databaseUrl, {
    max: CONCURRENT_JOB_COUNT,
    pipeline: false,
  });
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    // Only batched completions are retried after a lost connection and awaited by `stop`.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (level === "error" || level === "warning") context.logger.warn(message);
    }),
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, createTask(job, context)])),
    parsedCronItems: parseCronItems(
      JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });

  for (const { name, runsAtStartup } of JOBS) {
    if (runsAtStartup) await runner.addJob(name, {}, { jobKey: name });
  }

  let isStopping = false;
  // The unhandled rejection ends the process, so that no server accepts sends without a worker.
  void runner.promise.then(() => {
    if (!isStopping) throw new Error("Job worker stopped after repeated database errors");
  });

  return {
    async stop() {
      isStopping = true;
      await runner.stop();
      await pool.end();
    },
  };
}
