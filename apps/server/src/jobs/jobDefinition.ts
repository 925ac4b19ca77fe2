import type { ServerContext } from "../context";

export type JobDefinition = {
  name: string;
  /** Cron pattern in UTC. One server runs each occurrence. */
  schedule: string;
  run(context: ServerContext): Promise<void>;
};
