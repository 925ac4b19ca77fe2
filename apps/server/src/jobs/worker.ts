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

  return {
    async stop() {
      await runner.stop();
      await pool.end();
    },
  };
}
