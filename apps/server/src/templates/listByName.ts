import { idSchema, proseSchema, type Page, type PageQuery } from "@rubrica/clinical/common";
import { sql, type Selectable } from "kysely";
import { z } from "zod";
import { createPage, decodeCursor, limitPageBytes, type PageRow } from "../db/keyset";
import type { TemplateTables } from "../db/tables/templates";
import type { Tenant } from "../db/tenantScope";

const sortKeySchema = z.tuple([proseSchema, idSchema]);

/** One page of templates or protocols, in alphabetical order. */
export async function listByName<TableName extends keyof TemplateTables, Item>(
  tenant: Tenant,
  tableName: TableName,
  { cursor, limit }: PageQuery,
  toItem: (row: Selectable<TemplateTables[TableName]>) => Item,
): Promise<Page<Item>> {
  type Row = Selectable<TemplateTables[TableName]> & { folded_name: string; id: string };

  const sortKey = decodeCursor(cursor, sortKeySchema);
  const isAfterCursor = sortKey
    ? sql`(folded_name, id) > (${sortKey[0]}, ${sortKey[1]})`
    : sql`true`;
  const order = sql`folded_name, id`;
  const firstRows = sql<Row>`(
    SELECT * FROM ${sql.table(tableName)}
    WHERE professional_id = ${tenant.professionalId} AND ${isAfterCursor}
    ORDER BY ${order}
    LIMIT ${limit + 1})`;
  const byteCount = sql`byte_count`;
  const rows = await limitPageBytes(tenant.db, firstRows, { order, byteCount }).execute();
  return createPage<Row, Item>(rows as PageRow<Row>[], limit, {
    toItem,
    getSortKey: (row) => [row.folded_name, row.id],
  });
}
