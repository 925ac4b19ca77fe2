import { sql, type Expression, type RawBuilder } from "kysely";

/** A row that was read as JSON has its timestamps as strings, with the database's UTC offset. */
export type WithJsonTimestamps<Row> = {
  [Column in keyof Row]: Date extends Row[Column] ? Row[Column] | string : Row[Column];
};

/** In the API's format. */
export function toTimestamp(value: Date | string): string;
export function toTimestamp(value: Date | string | null): string | null;
export function toTimestamp(value: Date | string | null): string | null {
  return value && new Date(value).toISOString();
}

/**
 * The rows of the subquery `rows` in its order, as one JSON value with an array for each row.
 * This takes less CPU time than a field for each column, and than JSON objects, which repeat the keys.
 */
export function aggregateTuples(
  rows: Expression<unknown>,
  columns: readonly string[],
): RawBuilder<unknown[][]> {
  const values = sql.join(columns.map((column) => sql.ref(column)));
  return sql`(SELECT coalesce(json_agg(json_build_array(${values})), '[]') FROM ${rows} AS aggregated_rows)`;
}

/** `columns` must be those that `aggregateTuples` took. */
export function convertTupleToRow<Row>(tuple: unknown[], columns: readonly string[]): Row {
  const row: Record<string, unknown> = {};
  columns.forEach((column, index) => (row[column] = tuple[index]));
  return row as Row;
}
