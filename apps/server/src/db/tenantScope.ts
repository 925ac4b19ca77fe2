import type { CalendarDate, Language } from "@rubrica/clinical/common";
import { sql, type Expression } from "kysely";
import type pg from "pg";
import type { Clock } from "../common/clock";
import { createSignedOutError } from "../common/errors";
import { getZonedDate } from "../common/timeZones";
import { createConnectionDb } from "./connectionDb";
import type { Db } from "./database";
import { runPreparedStatement } from "./preparedStatements";
import { TENANT_ROLE } from "./tenantRole";

/** One transaction in which row-level security exposes a single professional's rows. */
export type Tenant = {
  db: Db;
  professionalId: string;
  /** Null in a job or on a public page. */
  sessionId: string | null;
  /** The reader's, from `Accept-Language`. In a job or on a public page, the document language. */
  language: Language;
  timeZone: string;
  now: Date;
  today: CalendarDate;
};

export type TenantWork<Result> = (tenant: Tenant) => Promise<Result>;

/** The part of a `Tenant` that a read without locks needs. */
export type TenantReader = { db: Db; professionalId: string | Expression<string> };

/** For a read that words its result. */
export type LocalizedReader = TenantReader & Pick<Tenant, "language">;

export type TenantRead<Result> = (reader: LocalizedReader) => Promise<Result>;

/**
 * The professional of the current scope. Null outside one, so a comparison matches no row.
 * The subquery hides the value from the planner, which can run before the scope is set.
 */
export const SCOPE_PROFESSIONAL_ID = sql<string>`(SELECT nullif(current_setting('rubrica.professional_id', true), '')::uuid)`;

export type ScopeContext = { pool: pg.Pool; clock: Clock };

/** `readPool` must come from `createReadPool`. */
type ReadContext = { readPool: pg.Pool; clock: Clock };

type ScopeRow = {
  professional_id: string;
  session_id: string | null;
  time_zone: string;
  document_language: Language;
};

export type SessionCaller = { tokenHash: Buffer; language: Language };

const SCOPE_COLUMNS = `
  professional_id, time_zone, document_language,
  set_config('rubrica.professional_id', professional_id::text, true),
  set_config('role', '${TENANT_ROLE}', true)`;

const SESSION_SCOPE_SQL = `SELECT session_id, ${SCOPE_COLUMNS} FROM find_live_session($1, $2)`;

const SESSION_OWNER_SQL = "SELECT professional_id AS id FROM find_live_session($1, $2)";

const PROFESSIONAL_SCOPE_SQL = `
  SELECT NULL AS session_id, ${SCOPE_COLUMNS}
  FROM (SELECT id AS professional_id, * FROM professionals WHERE id = $1) AS professional`;

/**
 * Runs the SELECT `text` once for the live session of the two parameters after its own, or not at
 * all. The reference to `scope` makes PostgreSQL set the professional first, and `OFFSET 0` keeps
 * it from merging the two sides. In any other order, row-level security would hide every row.
 */
function buildScopedReadSql(text: string, valueCount: number): string {
  return `
    SELECT result.* FROM (
      SELECT set_config('rubrica.professional_id', professional_id::text, true) AS scope_id
      FROM find_live_session($${valueCount + 1}, $${valueCount + 2})
    ) AS scope,
    LATERAL (SELECT * FROM (${text}) AS query WHERE scope.scope_id IS NOT NULL OFFSET 0) AS result`;
}

/** `transact` begins and commits a transaction. A throw rolls it back. */
async function withConnection<Result>(
  pool: pg.Pool,
  transact: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    return await transact(client);
  } catch (error) {
    await client.query("ROLLBACK").catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

function runInScope<Result>(
  { pool, clock }: ScopeContext,
  scopeQuery: { text: string; values: unknown[] },
  work: TenantWork<Result>,
  language?: Language,
): Promise<Result> {
  return withConnection(pool, async (client) => {
    const [, scope] = await Promise.all([
      client.query("BEGIN"),
      runPreparedStatement<ScopeRow>(client, scopeQuery.text, scopeQuery.values),
    ]);
    const row = scope.rows[0];
    if (!row) throw createSignedOutError();

    const now = clock.now();
    let isScopeOpen = true;
    const db = createConnectionDb((text, values) => {
      // One branch of a rejected `Promise.all` can outlive the transaction and its connection.
      if (!isScopeOpen) throw new Error("Query was sent after its tenant scope ended");
      return runPreparedStatement(client, text, values);
    });
    const tenant: Tenant = {
      db,
      professionalId: row.professional_id,
      sessionId: row.session_id,
      language: language ?? row.document_language,
      timeZone: row.time_zone,
      now,
      get today() {
        return getZonedDate(now, row.time_zone);
      },
    };
    const result = await work(tenant).finally(() => (isScopeOpen = false));
    // COMMIT of an aborted transaction succeeds and reports ROLLBACK.
    const { command } = await client.query("COMMIT");
    if (command !== "COMMIT") throw new Error("Tenant transaction was aborted before COMMIT");
    return result;
  });
}

/** Throws a 401 unless `tokenHash` belongs to a live session of an unlocked account. */
export function runAsSession<Result>(
  context: ScopeContext,
  { tokenHash, language }: SessionCaller,
  work: TenantWork<Result>,
): Promise<Result> {
  const values = [tokenHash, context.clock.now()];
  return runInScope(context, { text: SESSION_SCOPE_SQL, values }, work, language);
}

/** As `runAsSession`, for a caller that needs only to know whose session it is. */
export async function getSessionProfessionalId(
  { pool, clock }: ScopeContext,
  tokenHash: Buffer,
): Promise<string> {
  const values = [tokenHash, clock.now()];
  const { rows } = await runPreparedStatement<{ id: string }>(pool, SESSION_OWNER_SQL, values);
  if (!rows[0]) throw createSignedOutError();
  return rows[0].id;
}

/** For jobs and public pages, which authorise by other means. Locked accounts are included. */
export function runAsProfessional<Result>(
  context: ScopeContext,
  professionalId: string,
  work: TenantWork<Result>,
): Promise<Result> {
  return runInScope(context, { text: PROFESSIONAL_SCOPE_SQL, values: [professionalId] }, work);
}

/**
 * As `runAsSession`, but each query of `read` is a SELECT, which becomes one statement together with
 * the token lookup. Without a live session, the query rejects with a 401.
 */
export function readAsSession<Result>(
  { readPool, clock }: ReadContext,
  { tokenHash, language }: SessionCaller,
  read: TenantRead<Result>,
): Promise<Result> {
  const db = createConnectionDb(async (text, values) => {
    const scopedText = buildScopedReadSql(text, values.length);
    const scopedValues = [...values, tokenHash, clock.now().toISOString()];
    const result = await runPreparedStatement(readPool, scopedText, scopedValues);
    // Any row proves that the session is live, so only an empty result needs the lookup.
    if (result.rows.length === 0)
      await getSessionProfessionalId({ pool: readPool, clock }, tokenHash);
    return result;
  });
  return read({ db, language, professionalId: SCOPE_PROFESSIONAL_ID });
}
