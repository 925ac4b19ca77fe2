import type { PostgresPoolClient } from "kysely";
import type pg from "pg";
import { createDb, type Db } from "./database";

type StatementRunner = (text: string, values: unknown[]) => Promise<pg.QueryResult>;

/**
 * A query builder that hands each query to `runStatement`, whose caller owns the connection.
 * Kysely's own transactions neither prepare nor pipeline statements; see docs/performance.md.
 */
export function createConnectionDb(runStatement: StatementRunner): Db {
  // Kysely calls the cursor overload of `query` only for streaming, which is not configured.
  const client = { query: runStatement, release: () => {} } as unknown as PostgresPoolClient;
  return createDb({ connect: async () => client, end: async () => {} });
}
