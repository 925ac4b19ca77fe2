import {
  calendarDateSchema,
  idSchema,
  type CalendarDate,
  type Page,
} from "@rubrica/clinical/common";
import { parseTextSearch, type HistoryEntry, type HistoryQuery } from "@rubrica/clinical/history";
import { CompiledQuery } from "kysely";
import { z } from "zod";
import { createPage, decodeCursor } from "../db/keyset";
import { toContainsPattern } from "../db/likePattern";
import { SCOPE_PROFESSIONAL_ID_SQL, type TenantReader } from "../db/tenantScope";
import { getPatient } from "../patients/queries";

const MAX_UUID = "ffffffff-ffff-ffff-ffff-ffffffffffff";
const MIN_DATE = "0001-01-01";
const MAX_DATE = "9999-12-31";
const MAX_EPOCH_MS = Date.parse(MAX_DATE);

// The date leads, so that a backdated note sorts under its own day.
const sortKeySchema = z.tuple([calendarDateSchema, z.int().min(0).max(MAX_EPOCH_MS), idSchema]);
type SortKey = z.output<typeof sortKeySchema>;

// Each branch reads one index range backwards from the cursor, so every page costs the same.
const TIMELINE_SQL = `
  SELECT id, type, calendar_date, label, summary, kind, status, cancel_reason, details, amendments,
    conflict_copy_at, (date_part('epoch', sort_at) * 1000)::bigint AS sort_epoch_ms
  FROM (
    (SELECT id, type, calendar_date, sort_at, label, summary, kind, status, cancel_reason,
       NULL::jsonb AS details, NULL::jsonb AS amendments, conflict_copy_at
     FROM documents
     WHERE professional_id = ${SCOPE_PROFESSIONAL_ID_SQL} AND patient_id = $1
       AND (calendar_date, sort_at, id) < ($2, $3, $4) AND calendar_date >= $5
       AND ($6::text IS NULL OR type = $6) AND ($7::text IS NULL OR status = $7)
       AND search_text LIKE ALL ($8) AND search_text ~ ALL ($9)
     ORDER BY calendar_date DESC, sort_at DESC, id DESC LIMIT $10)
    UNION ALL
    (SELECT id, type, calendar_date, created_at, label, summary, NULL, NULL, NULL,
       details, amendments, NULL
     FROM history_events
     WHERE professional_id = ${SCOPE_PROFESSIONAL_ID_SQL} AND patient_id = $1
       AND (calendar_date, created_at, id) < ($2, $3, $4) AND calendar_date >= $5
       AND ($6::text IS NULL OR type = $6) AND $7::text IS NULL
       AND search_text LIKE ALL ($8) AND search_text ~ ALL ($9)
     ORDER BY calendar_date DESC, created_at DESC, id DESC LIMIT $10)
  ) AS entries
  ORDER BY calendar_date DESC, sort_at DESC, id DESC LIMIT $10`;

type TimelineRow = Pick<HistoryEntry, "id" | "type" | "label" | "summary"> & {
  calendar_date: CalendarDate;
  sort_epoch_ms: number;
  kind: string | null;
  status: string | null;
  cancel_reason: string | null;
  conflict_copy_at: Date | null;
  /** Null for a document. */
  details: object | null;
  amendments: object[] | null;
};

function toHistoryEntry(row: TimelineRow): HistoryEntry {
  const { id, type, calendar_date: date, label, summary, kind, status, details } = row;
  if (details === null) {
    const cancelReason = row.cancel_reason;
    const conflictCopyAt = row.conflict_copy_at?.toISOString();
    return {
      id,
      type,
      date,
      label,
      summary,
      kind,
      status,
      cancelReason,
      conflictCopyAt,
    } as HistoryEntry;
  }
  const noteFields = type === "note" && { amendments: row.amendments };
  return { id, type, date, label, summary, ...details, ...noteFields } as HistoryEntry;
}

/** The exclusive upper bound of the page: the cursor, or the end of the day `query.to`. */
function getUpperBound({ cursor, to = MAX_DATE }: HistoryQuery): SortKey {
  const cursorKey = decodeCursor(cursor, sortKeySchema);
  return cursorKey && cursorKey[0] <= to ? cursorKey : [to, MAX_EPOCH_MS, MAX_UUID];
}

/** Documents and events of one patient, newest first. Throws a 404 for an unknown patient. */
export async function listHistory(
  tenant: TenantReader,
  patientId: string,
  query: HistoryQuery,
): Promise<Page<HistoryEntry>> {
  const [boundDate, boundEpochMs, boundId] = getUpperBound(query);
  const { words, numberPatterns } = parseTextSearch(query.q ?? "");
  const { rows } = await tenant.db.executeQuery<TimelineRow>(
    CompiledQuery.raw(TIMELINE_SQL, [
      patientId,
      boundDate,
      new Date(boundEpochMs).toISOString(),
      boundId,
      query.from ?? MIN_DATE,
      query.type ?? null,
      query.status ?? null,
      words.map(toContainsPattern),
      numberPatterns,
      query.limit + 1,
    ]),
  );
  // Any row proves that the patient exists, so only an empty page needs the lookup.
  if (rows.length === 0) await getPatient(tenant, patientId);

  return createPage(rows, query.limit, {
    toItem: toHistoryEntry,
    getSortKey: (row): SortKey => [row.calendar_date, row.sort_epoch_ms, row.id],
  });
}
