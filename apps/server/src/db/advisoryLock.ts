import { sql } from "kysely";
import type { Db } from "./database";

export type LockMode = "shared" | "exclusive";

/** Waits for every conflicting holder of `lockName`, and holds it until the transaction ends. */
export async function acquireAdvisoryLock(
  db: Db,
  lockName: string,
  mode: LockMode = "exclusive",
): Promise<void> {
  const lockFunction =
    mode === "shared" ? sql`pg_advisory_xact_lock_shared` : sql`pg_advisory_xact_lock`;
  await sql`SELECT ${lockFunction}(hashtextextended(${lockName}, 0))`.execute(db);
}
