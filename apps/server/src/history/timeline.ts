import {
  calendarDateSchema,
  idSchema,
  type CalendarDate,
  type Page,
} from "@rubrica/clinical/common";
import { parseTextSearch, type HistoryEntry, type HistoryQuery } from "@rubrica/clinical/history";
import { sql, type RawBuilder } from "kysely";
import { z } from "zod";
import {
  createPage,
  decodeCursor,
  limitPageBytes,
  MAX_PAGE_BYTES,
  type PageRow,
} from "../db/keyset";
import { toContainsPattern } from "../db/likePattern";
import { precompileQuery, type BindValue } from "../db/precompiledQuery";
import type { TenantReader } from "../db/tenantScope";
import { getPatient } from "../patients/queries";

const MAX_UUID = "ffffffff-ffff-ffff-ffff-ffffffffffff";
const MIN_DATE = "0001-01-01";
const MAX_DATE = "9999-12-31";
const MAX_EPOCH_MS = Date.parse(MAX_DATE);

// The date leads, so that a backdated note sorts under its own day.
const sortKeySchema = z.tuple([calendarDateSchema, z.int().min(0).max(MAX_EPOCH_MS), idSchema]);
type SortKey = z.output<typeof sortKeySchema>;

/** A stalled download holds its page in memory, so an export's pages are smaller. */
export const MAX_EXPORT_PAGE_BYTES = MAX_PAGE_BYTES / 4;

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

/** Omits `sort_at`, because parsing a timestamp for each row is slow. */
const SELECTED_COLUMNS = [
  "id",
  "type",
  "calendar_date",
  "sort_epoch_ms",
  "label",
  "summary",
  "kind",
  "status",
  "cancel_reason",
  "conflict_copy_at",
  "details",
  "amendments",
  "remaining_bytes",
] as const;

type TimelineValues = {
  patientId: string;
  boundDate: CalendarDate;
  boundTime: string;
  boundId: string;
  from: CalendarDate;
  type: string | null;
  status: string | null;
  wordPatterns: string[];
  numberPatterns: string[];
  rowCount: number;
};

type TimelineQuery = (
  tenant: TenantReader,
  values: TimelineValues,
) => Promise<PageRow<TimelineRow>[]>;

// Each branch reads one index range backwards from the cursor, so every page costs the same.
function createTimelineQuery(documentBytes: RawBuilder<unknown>, maxBytes: number): TimelineQuery {
  return precompileQuery(({ db, professionalId }, bind: BindValue<TimelineValues>) => {
    const bound = sql`(${bind("boundDate")}, ${bind("boundTime")}, ${bind("boundId")})`;
    const isMatch = sql`professional_id = ${professionalId} AND patient_id = ${bind("patientId")}
      AND calendar_date >= ${bind("from")} AND (${bind("type")}::text IS NULL OR type = ${bind("type")})
      AND search_text LIKE ALL (${bind("wordPatterns")})
      AND search_text ~ ALL (${bind("numberPatterns")})`;
    const order = sql`calendar_date DESC, sort_at DESC, id DESC`;
    const firstRows = sql`ORDER BY ${order} LIMIT ${bind("rowCount")}`;
    const rows = sql<TimelineRow>`(
      SELECT *, (date_part('epoch', sort_at) * 1000)::bigint AS sort_epoch_ms FROM (
        (SELECT id, type, calendar_date, sort_at, label, summary, kind, status, cancel_reason,
           NULL::jsonb AS details, NULL::jsonb AS amendments, conflict_copy_at,
           ${documentBytes} AS byte_count
         FROM documents
         WHERE ${isMatch} AND (calendar_date, sort_at, id) < ${bound}
           AND (${bind("status")}::text IS NULL OR status = ${bind("status")})
         ${firstRows})
        UNION ALL
        (SELECT id, type, calendar_date, created_at AS sort_at, label, summary, NULL, NULL, NULL,
           details, amendments, NULL, byte_count
         FROM history_events
         WHERE ${isMatch} AND (calendar_date, created_at, id) < ${bound}
           AND ${bind("status")}::text IS NULL
         ${firstRows})
      ) AS entries ${firstRows})`;
    return limitPageBytes(db, rows, { order, byteCount: sql`byte_count`, maxBytes })
      .clearSelect()
      .select(SELECTED_COLUMNS);
  });
}

const queryTimelinePage = createTimelineQuery(sql`octet_length(summary)`, MAX_PAGE_BYTES);
const queryExportPage = createTimelineQuery(sql`byte_count`, MAX_EXPORT_PAGE_BYTES);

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

async function listEntries(
  queryPage: TimelineQuery,
  tenant: TenantReader,
  patientId: string,
  query: HistoryQuery,
): Promise<Page<HistoryEntry>> {
  const [boundDate, boundEpochMs, boundId] = getUpperBound(query);
  const { words, numberPatterns } = parseTextSearch(query.q ?? "");
  const rows = await queryPage(tenant, {
    patientId,
    boundDate,
    boundTime: new Date(boundEpochMs).toISOString(),
    boundId,
    from: query.from ?? MIN_DATE,
    type: query.type ?? null,
    status: query.status ?? null,
    wordPatterns: words.map(toContainsPattern),
    numberPatterns,
    rowCount: query.limit + 1,
  });
  // Any row proves that the patient exists, so only an empty page needs the lookup.
  if (rows.length === 0) await getPatient(tenant, patientId);

  return createPage(rows, query.limit, {
    toItem: toHistoryEntry,
    getSortKey: (row): SortKey => [row.calendar_date, row.sort_epoch_ms, row.id],
  });
}

/** Documents and events of one patient, newest first. Throws a 404 for an unknown patient. */
export function listHistory(
  tenant: TenantReader,
  patientId: string,
  query: HistoryQuery,
): Promise<Page<HistoryEntry>> {
  return listEntries(queryTimelinePage, tenant, patientId, query);
}

/** As `listHistory`, for a caller that goes on to read the whole of each document on the page. */
export function listHistoryForExport(
  tenant: TenantReader,
  patientId: string,
  query: HistoryQuery,
): Promise<Page<HistoryEntry>> {
  return listEntries(queryExportPage, tenant, patientId, query);
}
