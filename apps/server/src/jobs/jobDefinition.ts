import { sql } from "kysely";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";

export type JobDefinition = {
  name: string;
  /** Cron pattern in UTC, for a recurring job. One server runs each occurrence. */
  schedule?: string;
  runsAtStartup?: boolean;
  run(context: ServerContext, payload: unknown): Promise<void>;
};

/** Commits with the transaction of `db`. A pending job with the same `jobKey` is replaced. */
export async function enqueueJob(
  db: Db,
  name: string,
  payload: object,
  jobKey: string,
): Promise<void> {
  await sql`SELECT enqueue_job(${name}, ${JSON.stringify(payload)}, ${jobKey})`.execute(db);
}
