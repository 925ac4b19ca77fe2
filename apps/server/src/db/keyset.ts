import type { Page } from "@rubrica/clinical/common";
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from "kysely";
import type { z } from "zod";
import { createValidationError } from "../common/errors";
import type { Db } from "./database";

export const MAX_PAGE_BYTES = 1024 * 1024;

/** `remaining_bytes` is what is left of the page's size after this row. */
export type PageRow<Row> = Row & { remaining_bytes: number };

export type PageSelect<Row> = SelectQueryBuilder<
  { sized_rows: PageRow<Row> },
  "sized_rows",
  PageRow<Row>
>;

type ByteLimit = {
  /** The ORDER BY list of the rows, which must be a total order. */
  order: RawBuilder<unknown>;
  /** A row's size. It must not read the row's large values. */
  byteCount: RawBuilder<unknown>;
  maxBytes?: number;
};

/** Ends `rows` with the row that reaches `maxBytes`, so a page always holds at least one. */
export function limitPageBytes<Row>(
  db: Db,
  rows: Expression<Row>,
  { order, byteCount, maxBytes = MAX_PAGE_BYTES }: ByteLimit,
): PageSelect<Row> {
  const sizedRows = sql`(
    SELECT *, ${sql.lit(maxBytes)} - sum(${byteCount}) OVER (ORDER BY ${order} ROWS UNBOUNDED PRECEDING)
      AS remaining_bytes
    FROM ${rows} AS page_rows)`;
  // Kysely cannot infer the columns of a generic `Row`.
  return db
    .selectFrom(sizedRows.as("sized_rows"))
    .selectAll()
    .where(sql<boolean>`remaining_bytes + ${byteCount} > 0`)
    .orderBy(order) as unknown as PageSelect<Row>;
}

/** Returns the sort key that `createPage` encoded, or null for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | null {
  if (!cursor) return null;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw createValidationError({
      cursor: {
        en: "This page is not valid. Reload the list.",
        "pt-BR": "Esta página não é válida. Recarregue a lista.",
      },
    });
  }
}

/** `rows` must come from `limitPageBytes` over a query with `LIMIT limit + 1`. */
export function createPage<Row, Item>(
  rows: PageRow<Row>[],
  limit: number,
  mapping: { toItem(row: Row): Item; getSortKey(row: Row): unknown[] },
): Page<Item> {
  const pageRows = rows.slice(0, limit);
  const lastRow = pageRows.at(-1);
  const isFull = lastRow && (rows.length > limit || lastRow.remaining_bytes <= 0);
  return {
    items: pageRows.map((row) => mapping.toItem(row)),
    nextCursor: isFull
      ? Buffer.from(JSON.stringify(mapping.getSortKey(lastRow))).toString("base64url")
      : null,
  };
}
