import pg from "pg";
import { createPool } from "../apps/server/src/db/pool";

const INVALID_CATALOG_NAME = "3D000";

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const pool = createPool(databaseUrl, { statement_timeout: 0 });
  await pool.query(statement).finally(() => pool.end());
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

/** Uses template0 and UTF8, which the ICU collation of patient names requires. */
export function createDatabase(databaseUrl: string): Promise<void> {
  return runStatement(
    replaceDatabaseName(databaseUrl, "postgres"),
    `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runStatement(
    replaceDatabaseName(databaseUrl, "postgres"),
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)}`,
  );
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, "SELECT 1");
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== INVALID_CATALOG_NAME) throw error;
    await createDatabase(databaseUrl);
  }
}
