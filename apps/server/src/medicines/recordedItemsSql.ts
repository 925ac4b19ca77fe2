import type { RecordedItem } from "@rubrica/clinical/medicines";
import { sql } from "kysely";
import { EXCERPT_MARKS } from "./excerpts";

/** Body and printout together. Twenty items with ordinary instructions take half of this. */
const LONG_PRESCRIPTION_BYTES = sql.lit(32 * 1024);
const MAX_LONG_PRESCRIPTIONS_BYTES = sql.lit(4 * 1024 * 1024);
const EXCERPT_LENGTH = sql.lit(200);

const EXCERPT_MARK_SQL = sql`(
  SELECT ${sql.lit(JSON.stringify(EXCERPT_MARKS))}::jsonb ->> document_language
  FROM professionals WHERE professionals.id = documents.professional_id)`;

const EXCERPTED_ITEMS_SQL = sql`(
  SELECT jsonb_agg(
    CASE WHEN length(item ->> 'instructions') <= ${EXCERPT_LENGTH} THEN item
    ELSE item || jsonb_build_object('instructions', format('%s… [[%s %s]]',
      left(item ->> 'instructions', ${EXCERPT_LENGTH}), ${EXCERPT_MARK_SQL}, verification_code))
    END ORDER BY item_index)
  FROM jsonb_array_elements(body -> 'prescriptionItems') WITH ORDINALITY AS items (item, item_index))`;

/**
 * The items of each selected prescription. The medicine list is derived from all of a patient's at
 * once, so past a total size, the older of the very long ones give only excerpts of instructions.
 */
export const RECORDED_ITEMS_SQL = sql<RecordedItem[]>`
  CASE WHEN byte_count > ${LONG_PRESCRIPTION_BYTES}
    AND sum(byte_count) FILTER (WHERE byte_count > ${LONG_PRESCRIPTION_BYTES})
      OVER (ORDER BY issued_at DESC, created_at DESC, id DESC ROWS UNBOUNDED PRECEDING) > ${MAX_LONG_PRESCRIPTIONS_BYTES}
  THEN ${EXCERPTED_ITEMS_SQL} ELSE body -> 'prescriptionItems' END`;
