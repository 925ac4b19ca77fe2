import type { PostgresPoolClient } from "kysely";
import type pg from "pg";
import { createDb, type Db } from "./database";

/** Bounds the prepared statements that each connection holds. Further queries run unnamed. */
const MAX_PREPARED_STATEMENT_COUNT = 500;

const statementNames = new Map<string, string>();
const connectionDbs = new WeakMap<pg.PoolClient, Db>();

function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENT_COUNT) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** A query builder bound to `client`, which runs each query as a named prepared statement. */
export function getConnectionDb(client: pg.PoolClient): Db {
  let db = connectionDbs.get(client);
  if (!db) {
    // Kysely calls the cursor overload of `query` only for streaming, which is not configured.
    const preparingClient = {
      query: (text: string, values: unknown[]) =>
        client.query({ name: getStatementName(text), text, values }),
      // The tenant scope owns the connection and releases it.
      release: () => {},
    } as unknown as PostgresPoolClient;
    db = createDb({ connect: async () => preparingClient, end: async () => {} });
    connectionDbs.set(client, db);
  }
  return db;
}
