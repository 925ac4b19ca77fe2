import { idSchema, type Page, type PageQuery } from "@rubrica/clinical/common";
import type { Condition } from "@rubrica/clinical/conditions";
import { sql, type Selectable, type SelectQueryBuilder } from "kysely";
import { z } from "zod";
import type { Database } from "../db/database";
import { createPage, decodeCursor, limitPageBytes } from "../db/keyset";
import type { Tenant, TenantReader } from "../db/tenantScope";
import { getPatient } from "../patients/queries";

export type ConditionRow = Selectable<Database["conditions"]>;

const sortKeySchema = z.tuple([z.int().min(0).max(Date.parse("9999-12-31")), idSchema]);

export function toCondition(row: ConditionRow): Condition {
  return {
    id: row.id,
    patientId: row.patient_id,
    revision: row.revision,
    name: row.name,
    kind: row.kind,
    icdCode: row.icd_code,
    since: row.since,
    status: row.status,
    isPrivate: row.is_private,
  };
}

function selectConditions(
  { db, professionalId }: TenantReader,
  patientId: string,
): SelectQueryBuilder<Database, "conditions", ConditionRow> {
  return db
    .selectFrom("conditions")
    .selectAll()
    .where("professional_id", "=", professionalId)
    .where("patient_id", "=", patientId)
    .where("removed_at", "is", null)
    .orderBy("created_at")
    .orderBy("id");
}

/** In order of entry, without the removed ones. */
export function listConditionRows(
  tenant: TenantReader,
  patientId: string,
): Promise<ConditionRow[]> {
  return selectConditions(tenant, patientId).execute();
}

/** In order of entry, with the resolved and the private ones. */
export async function listConditions(
  tenant: TenantReader,
  patientId: string,
): Promise<Condition[]> {
  return (await listConditionRows(tenant, patientId)).map(toCondition);
}

/** Throws a 404 for an unknown patient. */
export async function getConditionPage(
  tenant: Tenant,
  patientId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Condition>> {
  const cursorKey = decodeCursor(cursor, sortKeySchema);
  const isAfterCursor = cursorKey
    ? sql<boolean>`(created_at, id) > (${new Date(cursorKey[0])}, ${cursorKey[1]})`
    : sql.lit(true);
  const select = selectConditions(tenant, patientId)
    .where(isAfterCursor)
    .limit(limit + 1);
  const byteLimit = { order: sql`created_at, id`, byteCount: sql`octet_length(name)` };
  const [rows] = await Promise.all([
    limitPageBytes(tenant.db, select, byteLimit).execute(),
    getPatient(tenant, patientId),
  ]);
  return createPage(rows, limit, {
    toItem: toCondition,
    getSortKey: (row) => [row.created_at.getTime(), row.id],
  });
}

/** Finds a removed condition too. */
export function findConditionRow(tenant: Tenant, id: string): Promise<ConditionRow | undefined> {
  return tenant.db
    .selectFrom("conditions")
    .selectAll()
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .executeTakeFirst();
}
