import type { CalendarDate } from "@rubrica/clinical/common";
import type pg from "pg";
import type { ServerContext } from "../context";
import { createSignedOutError } from "../http/errors";
import { getZonedDate } from "../timeZones";
import { getConnectionDb } from "./connectionDb";
import type { Db } from "./database";
import { TENANT_ROLE } from "./tenantRole";

/** One transaction in which row-level security exposes a single professional's rows. */
export type Tenant = {
  db: Db;
  professionalId: string;
  /** Null in a job or on a public page. */
  sessionId: string | null;
  timeZone: string;
  now: Date;
  today: CalendarDate;
};

export type TenantWork<Result> = (tenant: Tenant) => Promise<Result>;

type ScopeContext = Pick<ServerContext, "pool" | "clock">;
type ScopeRow = { professional_id: string; session_id: string | null; time_zone: string };

const SCOPE_COLUMNS = `
  professionals.id AS professional_id, professionals.time_zone,
  set_config('rubrica.professional_id', professionals.id::text, true),
  set_config('role', '${TENANT_ROLE}', true)`;

const SESSION_SCOPE_SQL = `
  SELECT sessions.id AS session_id, ${SCOPE_COLUMNS}
  FROM sessions JOIN professionals ON professionals.id = sessions.professional_id
  WHERE token_hash = $1 AND expires_at > $2 AND deletion_requested_at IS NULL`;

const PROFESSIONAL_SCOPE_SQL = `
  SELECT NULL AS session_id, ${SCOPE_COLUMNS} FROM professionals WHERE id = $1`;

async function runInScope<Result>(
  { pool, clock }: ScopeContext,
  scopeQuery: pg.QueryConfig,
  work: TenantWork<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    // The pool pipelines queries, so these two share one round trip.
    const [, scope] = await Promise.all([
      client.query("BEGIN"),
      client.query<ScopeRow>(scopeQuery),
    ]);
    const row = scope.rows[0];
    if (!row) throw createSignedOutError();

    const now = clock.now();
    const result = await work({
      db: getConnectionDb(client),
      professionalId: row.professional_id,
      sessionId: row.session_id,
      timeZone: row.time_zone,
      now,
      get today() {
        return getZonedDate(now, row.time_zone);
      },
    });
    // COMMIT of an aborted transaction succeeds and reports ROLLBACK.
    const { command } = await client.query("COMMIT");
    if (command !== "COMMIT") throw new Error("Tenant transaction was aborted before COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK").catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/** Throws a 401 unless `tokenHash` belongs to a live session of an unlocked account. */
export function runAsSession<Result>(
  context: ScopeContext,
  tokenHash: Buffer,
  work: TenantWork<Result>,
): Promise<Result> {
  const values = [tokenHash, context.clock.now()];
  return runInScope(context, { name: "session_scope", text: SESSION_SCOPE_SQL, values }, work);
}

/** For jobs and public pages, which authorise by other means. Locked accounts are included. */
export function runAsProfessional<Result>(
  context: ScopeContext,
  professionalId: string,
  work: TenantWork<Result>,
): Promise<Result> {
  const query = {
    name: "professional_scope",
    text: PROFESSIONAL_SCOPE_SQL,
    values: [professionalId],
  };
  return runInScope(context, query, work);
}
