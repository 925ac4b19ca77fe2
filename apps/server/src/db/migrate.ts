import { Logger, runMigrations } from "graphile-worker";
import { Migrator, sql, type Migration } from "kysely";
import { createDb } from "./database";
import { MIGRATION_SCRIPTS } from "./migrations";
import { createPool } from "./pool";
import { ensureTenantRole } from "./tenantRole";

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations = Object.entries(MIGRATION_SCRIPTS).map(
    ([name, script]): [string, Migration] => [
      name,
      { up: async (db) => void (await sql.raw(script).execute(db)) },
    ],
  );
  return Object.fromEntries(migrations);
}

/** Safe to run from several servers at once: an advisory lock serialises them. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl, { statement_timeout: 0, pipeline: false });
  const lockClient = await pool.connect();
  try {
    await lockClient.query("SELECT pg_advisory_lock(hashtext('rubrica.migrations'))");
    await ensureTenantRole(lockClient);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
    const migrator = new Migrator({ db: createDb(pool), provider: { getMigrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  } finally {
    // Closing the connection releases the advisory lock.
    lockClient.release(true);
    await pool.end();
  }
}
