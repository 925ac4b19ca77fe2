import { sql } from "kysely";
import type { Db } from "./database";

/** Waits for every other transaction that holds `lockName`, and holds it until this one ends. */
export async function acquireAdvisoryLock(db: Db, lockName: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(db);
}
