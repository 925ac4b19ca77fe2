import { setMaxListeners } from "node:events";
import { accountJobs } from "./account/jobs";
import type { ServerContext } from "./context";
import { runDeliveryWorker } from "./delivery/worker";
import { deleteExpiredRequestStateJob } from "./jobs/deleteExpiredRequestState";
import { runScheduledJobs } from "./jobs/scheduledJobs";
import { deleteDismissedRepliesJob } from "./replies/jobs";

const SCHEDULED_JOBS = [...accountJobs, deleteExpiredRequestStateJob, deleteDismissedRepliesJob];

export type Worker = { stop(): Promise<void> };

/** Starts the background work. `stop` waits for whatever is in progress. */
export function startWorker(context: ServerContext): Worker {
  const shutdown = new AbortController();
  // During an outage, every send in progress listens to this signal.
  setMaxListeners(0, shutdown.signal);
  const work = Promise.all([
    runDeliveryWorker(context, shutdown.signal),
    runScheduledJobs(context, SCHEDULED_JOBS, shutdown.signal),
  ]);
  return {
    async stop() {
      shutdown.abort();
      await work;
    },
  };
}
