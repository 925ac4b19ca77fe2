import type { SessionSummary } from "@rubrica/clinical/accounts";
import { idSchema, timestampSchema, type Page, type PageQuery } from "@rubrica/clinical/common";
import { sql } from "kysely";
import { z } from "zod";
import { createPage, decodeCursor, limitPageBytes } from "../db/keyset";
import type { Tenant } from "../db/tenantScope";

const NEWEST_FIRST = sql`created_at DESC, id DESC`;
const sortKeySchema = z.tuple([timestampSchema, idSchema]);

export async function listSessions(
  tenant: Tenant,
  { cursor, limit }: PageQuery,
): Promise<Page<SessionSummary>> {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const isAfterCursor = sortKey
    ? sql<boolean>`(created_at, id) < (${new Date(sortKey[0])}, ${sortKey[1]})`
    : sql<boolean>`true`;
  const sessions = tenant.db
    .selectFrom("sessions")
    .select(["id", "device_name", "created_at", "last_opened_at"])
    .where("professional_id", "=", tenant.professionalId)
    .where("expires_at", ">", tenant.now)
    .where(isAfterCursor)
    .orderBy(NEWEST_FIRST)
    .limit(limit + 1);
  const rows = await limitPageBytes(tenant.db, sessions, {
    order: NEWEST_FIRST,
    byteCount: sql`coalesce(octet_length(device_name), 0)`,
  }).execute();
  return createPage(rows, limit, {
    toItem: (row) => ({
      id: row.id,
      isCurrent: row.id === tenant.sessionId,
      deviceName: row.device_name,
      createdAt: row.created_at.toISOString(),
      lastOpenedAt: row.last_opened_at?.toISOString() ?? null,
    }),
    getSortKey: (row) => [row.created_at, row.id],
  });
}
