import { userInfo } from "node:os";
import pg from "pg";

// Each is below the app's 15-second request timeout.
const STATEMENT_TIMEOUT_MS = 10_000;
const CONNECTION_TIMEOUT_MS = 10_000;

/** How long after `statement_timeout` a connection with no reply counts as dead. */
const REPLY_MARGIN_MS = 2000;

/** Frees the locks of a transaction whose connection went silent. */
const IDLE_TRANSACTION_TIMEOUT_MS = 20_000;

// The default parser converts a date to local midnight, which shifts it between time zones.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// pg reads its default user from $USER, which may be unset.
pg.defaults.user ??= userInfo().username;

// A broken connection rejects its pending queries and leaves the pool. An "error" event with no
// listener would also terminate the process.
function ignoreConnectionError(): void {}

export function createPool(databaseUrl: string, overrides: pg.PoolConfig = {}): pg.Pool {
  const statementTimeoutMs = overrides.statement_timeout ?? STATEMENT_TIMEOUT_MS;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: "rubrica",
    pipeline: true,
    statement_timeout: statementTimeoutMs,
    // In pipeline mode, this timeout also destroys the connection, so that it leaves the pool.
    query_timeout: statementTimeoutMs ? statementTimeoutMs + REPLY_MARGIN_MS : undefined,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    ...overrides,
  });
  pool.on("error", ignoreConnectionError);
  pool.on("connect", (client) => client.on("error", ignoreConnectionError));
  return pool;
}
