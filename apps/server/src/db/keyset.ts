import type { Page } from "@rubrica/clinical/common";
import type { z } from "zod";
import { createValidationError } from "../http/errors";

/** Returns the sort key that `createPage` encoded, or null for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | null {
  if (!cursor) return null;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw createValidationError({ cursor: "This page is not valid. Reload the list." });
  }
}

/** `rows` must come from a query with `LIMIT limit + 1`; the extra row signals a next page. */
export function createPage<Row, Item>(
  rows: Row[],
  limit: number,
  mapping: { toItem(row: Row): Item; getSortKey(row: Row): unknown[] },
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => mapping.toItem(row)),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(mapping.getSortKey(lastRow))).toString("base64url")
      : null,
  };
}
