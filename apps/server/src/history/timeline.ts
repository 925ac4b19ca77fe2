import {
  calendarDateSchema,
  idSchema,
  type CalendarDate,
  type Page,
} from "@rubrica/clinical/common";
import { parseTextSearch, type HistoryEntry, type HistoryQuery } from "@rubrica/clinical/history";
import { sql, type RawBuilder } from "kysely";
import { z } from "zod";
import { aggregateTuples, convertTupleToRow } from "../db/jsonRows";
import {
  createPage,
  decodeCursor,
  limitPageBytes,
  MAX_PAGE_BYTES,
  type PageRow,
} from "../db/keyset";
import { toContainsPattern } from "../db/likePattern";
import { precompileQuery, type BindValue } from "../db/precompiledQuery";
import type { LocalizedReader } from "../db/tenantScope";
import { SEND_PROBLEM_COLUMN } from "../delivery/sendProblems";
import { createToothFilters } from "../dentistry/entryConditions";
import { LISTED_DOCUMENT_BYTE_COUNT } from "../documents/descriptionColumns";
import { getPatient } from "../patients/queries";
import {
  DOCUMENT_ENTRY_COLUMNS,
  EVENT_ENTRY_COLUMNS,
  toDocumentEntry,
  toEventEntry,
  type DocumentEntryRow,
  type EventEntryRow,
} from "./entryRows";

const MAX_UUID = "ffffffff-ffff-ffff-ffff-ffffffffffff";
const MIN_DATE = "0001-01-01";
const MAX_DATE = "9999-12-31";
const MAX_EPOCH_MS = Date.parse(MAX_DATE);

// The date leads, so that a backdated note sorts under its own day.
const sortKeySchema = z.tuple([calendarDateSchema, z.int().min(0).max(MAX_EPOCH_MS), idSchema]);
type SortKey = z.output<typeof sortKeySchema>;

/** A stalled download holds its page in memory, so an export's pages are smaller. */
export const MAX_EXPORT_PAGE_BYTES = MAX_PAGE_BYTES / 4;

type TimelineRow = ((DocumentEntryRow & { details: null }) | EventEntryRow) & {
  sort_epoch_ms: number;
};

/** Omits `sort_at`, because parsing a timestamp for each row is slow. */
const SELECTED_COLUMNS = [
  ...new Set([...DOCUMENT_ENTRY_COLUMNS, ...EVENT_ENTRY_COLUMNS]),
  "send_problem",
  "sort_epoch_ms",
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
  tooth: string | null;
  wordPatterns: string[];
  numberPatterns: string[];
  rowCount: number;
};

type TimelineQuery = (
  tenant: LocalizedReader,
  values: TimelineValues,
) => Promise<{ tuples: unknown[][] }[]>;

type BranchFilters = Record<"document" | "event", RawBuilder<unknown>>;

const NO_FILTERS: BranchFilters = { document: sql`true`, event: sql`true` };

function createFilters(bind: BindValue<TimelineValues>): BranchFilters {
  const isMatch = sql`calendar_date >= ${bind("from")}
    AND (${bind("type")}::text IS NULL OR type = ${bind("type")})
    AND search_text LIKE ALL (${bind("wordPatterns")})
    AND search_text ~ ALL (${bind("numberPatterns")})`;
  const hasTooth = createToothFilters(bind("tooth"));
  return {
    document: sql`${isMatch} AND ${hasTooth.document}
      AND (${bind("status")}::text IS NULL OR status = ${bind("status")})`,
    event: sql`${isMatch} AND ${hasTooth.event} AND ${bind("status")}::text IS NULL`,
  };
}

// Each branch reads one index range backwards from the cursor, so every page costs the same.
function createTimelineQuery(
  getFilters: (bind: BindValue<TimelineValues>) => BranchFilters,
  documentBytes: RawBuilder<unknown>,
  maxBytes: number,
): TimelineQuery {
  return precompileQuery(({ db, professionalId }, bind: BindValue<TimelineValues>) => {
    const bound = sql`(${bind("boundDate")}, ${bind("boundTime")}, ${bind("boundId")})`;
    const isOfPatient = sql`professional_id = ${professionalId} AND patient_id = ${bind("patientId")}`;
    const filters = getFilters(bind);
    const order = sql`calendar_date DESC, sort_at DESC, id DESC`;
    const firstRows = sql`ORDER BY ${order} LIMIT ${bind("rowCount")}`;
    const rows = sql<Record<(typeof SELECTED_COLUMNS)[number], unknown>>`(
      SELECT *, (date_part('epoch', sort_at) * 1000)::bigint AS sort_epoch_ms FROM (
        (SELECT id, calendar_date, sort_at, type, kind, facts, status, cancel_reason,
           replacement_code, conflict_copy_at, NULL::jsonb AS details, NULL::jsonb AS amendments,
           ${SEND_PROBLEM_COLUMN}, ${documentBytes} AS byte_count
         FROM documents
         WHERE ${isOfPatient} AND (calendar_date, sort_at, id) < ${bound} AND ${filters.document}
         ${firstRows})
        UNION ALL
        (SELECT id, calendar_date, created_at AS sort_at, type, NULL, NULL, NULL, NULL,
           NULL, NULL, details, amendments, NULL, byte_count
         FROM history_events
         WHERE ${isOfPatient} AND (calendar_date, created_at, id) < ${bound} AND ${filters.event}
         ${firstRows})
      ) AS entries ${firstRows})`;
    const page = limitPageBytes(db, rows, { order, byteCount: sql`byte_count`, maxBytes });
    return db.selectNoFrom(aggregateTuples(page, SELECTED_COLUMNS).as("tuples"));
  });
}

const queryUnfilteredPage = createTimelineQuery(
  () => NO_FILTERS,
  LISTED_DOCUMENT_BYTE_COUNT,
  MAX_PAGE_BYTES,
);
const queryFilteredPage = createTimelineQuery(
  createFilters,
  LISTED_DOCUMENT_BYTE_COUNT,
  MAX_PAGE_BYTES,
);
const queryExportPage = createTimelineQuery(createFilters, sql`byte_count`, MAX_EXPORT_PAGE_BYTES);

/** The exclusive upper bound of the page: the cursor, or the end of the day `query.to`. */
function getUpperBound({ cursor, to = MAX_DATE }: HistoryQuery): SortKey {
  const cursorKey = decodeCursor(cursor, sortKeySchema);
  return cursorKey && cursorKey[0] <= to ? cursorKey : [to, MAX_EPOCH_MS, MAX_UUID];
}

async function listEntries(
  queryPage: TimelineQuery,
  tenant: LocalizedReader,
  patientId: string,
  query: HistoryQuery,
): Promise<Page<HistoryEntry>> {
  const [boundDate, boundEpochMs, boundId] = getUpperBound(query);
  const { words, numberPatterns } = parseTextSearch(query.q ?? "");
  const [page] = await queryPage(tenant, {
    patientId,
    boundDate,
    boundTime: new Date(boundEpochMs).toISOString(),
    boundId,
    from: query.from ?? MIN_DATE,
    type: query.type ?? null,
    status: query.status ?? null,
    tooth: query.tooth ?? null,
    wordPatterns: words.map(toContainsPattern),
    numberPatterns,
    rowCount: query.limit + 1,
  });
  const rows = (page?.tuples ?? []).map((tuple) =>
    convertTupleToRow<PageRow<TimelineRow>>(tuple, SELECTED_COLUMNS),
  );
  // Any row proves that the patient exists, so only an empty page needs the lookup.
  if (rows.length === 0) await getPatient(tenant, patientId);

  return createPage(rows, query.limit, {
    toItem: (row) =>
      row.details === null
        ? toDocumentEntry(row, tenant.language)
        : toEventEntry(row, tenant.language),
    getSortKey: (row): SortKey => [row.calendar_date, row.sort_epoch_ms, row.id],
  });
}

/** Documents and events of one patient, newest first. Throws a 404 for an unknown patient. */
export function listHistory(
  tenant: LocalizedReader,
  patientId: string,
  query: HistoryQuery,
): Promise<Page<HistoryEntry>> {
  const isFiltered = [query.q, query.from, query.type, query.status, query.tooth].some(Boolean);
  return listEntries(
    isFiltered ? queryFilteredPage : queryUnfilteredPage,
    tenant,
    patientId,
    query,
  );
}

/** As `listHistory`, for a caller that goes on to read the whole of each document on the page. */
export function listHistoryForExport(
  tenant: LocalizedReader,
  patientId: string,
  query: HistoryQuery,
): Promise<Page<HistoryEntry>> {
  return listEntries(queryExportPage, tenant, patientId, query);
}
