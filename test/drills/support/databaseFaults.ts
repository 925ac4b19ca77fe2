import { expect } from "vitest";
import type { Cluster } from "./cluster";

/** Keeps the locks of `statement` until the returned function is called. */
async function holdLock(
  cluster: Cluster,
  statement: string,
  values?: string[],
): Promise<() => void> {
  const client = await cluster.pool.connect();
  await client.query("BEGIN");
  await client.query(statement, values);
  return () => client.release(true);
}

/** Blocks every write for the patient. */
export function holdPatientLock(cluster: Cluster, patientId: string): Promise<() => void> {
  return holdLock(cluster, "SELECT FROM patients WHERE id = $1 FOR UPDATE", [patientId]);
}

export function holdTableLock(cluster: Cluster, tableName: string): Promise<() => void> {
  return holdLock(cluster, `LOCK TABLE ${tableName}`);
}

export async function waitForBlockedQueries(
  cluster: Cluster,
  expectedCount: number,
): Promise<void> {
  const sql =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  await expect.poll(async () => (await cluster.pool.query(sql)).rowCount).toBe(expectedCount);
}

/** Resolves to the number of server connections that were terminated. */
export async function terminateConnections(cluster: Cluster): Promise<number> {
  const { rows } = await cluster.pool.query(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'rubrica'`);
  return rows.length;
}
