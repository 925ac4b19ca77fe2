import { sql, type RawBuilder } from "kysely";

/** For a row of `documents`. */
export const IS_VALID_DOCUMENT = sql<boolean>`status NOT IN ('draft', 'cancelled')`;

/** For a row of `history_events`. */
export const IS_VALID_EVENT = sql<boolean>`NOT amendments @> '[{"kind": "error"}]'`;

/** The SQL equivalents of `listEntryTeeth`. A null `tooth` matches every row. */
export function createToothFilters(
  tooth: RawBuilder<string | null>,
): Record<"document" | "event", RawBuilder<boolean>> {
  return {
    document: sql`(${tooth}::text IS NULL OR (facts -> 'teeth')::jsonb ? ${tooth} AND ${IS_VALID_DOCUMENT})`,
    event: sql`(${tooth}::text IS NULL OR details -> 'teeth' ? ${tooth} AND ${IS_VALID_EVENT})`,
  };
}
