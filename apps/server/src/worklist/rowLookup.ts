import { sql, type AliasableExpression, type Selectable } from "kysely";
import type { Database } from "../db/database";
import type { TenantReader } from "../db/tenantScope";

/**
 * The row of `table` whose id is in the outer query's `idColumn`, for a lateral join. The LIMIT keeps
 * it a lookup by key. As a plain join, a cached plan may read all of a large account's rows.
 */
export function lookUpRow<Table extends "documents" | "deliveries">(
  { professionalId }: TenantReader,
  table: Table,
  idColumn: string,
): AliasableExpression<Selectable<Database[Table]>> {
  return sql`(
    SELECT * FROM ${sql.table(table)}
    WHERE professional_id = ${professionalId} AND id = ${sql.ref(idColumn)} LIMIT 1)`;
}
