import {
  calendarDateSchema,
  idSchema,
  timestampSchema,
  type Language,
  type Page,
} from "@rubrica/clinical/common";
import {
  describeStoredFacts,
  type DocumentListItem,
  type DocumentListQuery,
} from "@rubrica/clinical/documents";
import { parseTextSearch } from "@rubrica/clinical/history";
import { foldName } from "@rubrica/clinical/patients";
import { sql, type RawBuilder, type Selection } from "kysely";
import { z } from "zod";
import type { Database } from "../db/database";
import { createPage, decodeCursor, limitPageBytes } from "../db/keyset";
import { toContainsPattern } from "../db/likePattern";
import type { LocalizedReader } from "../db/tenantScope";
import { SEND_PROBLEM_COLUMN } from "../delivery/sendProblems";
import { getPatient } from "../patients/queries";
import { LISTED_DOCUMENT_BYTE_COUNT } from "./descriptionColumns";
import { PATIENT_NAME_COLUMN } from "./queries";

const sortKeySchema = z.tuple([
  calendarDateSchema,
  timestampSchema.transform((text) => new Date(text)),
  idSchema,
]);

/** The selection that `toDocumentListItem` reads. */
export const DOCUMENT_LIST_COLUMNS = [
  "documents.id",
  "documents.patient_id",
  "documents.type",
  "documents.kind",
  "documents.status",
  "documents.facts",
  "documents.calendar_date",
  "documents.sort_at",
  "documents.conflict_copy_at",
  PATIENT_NAME_COLUMN,
  SEND_PROBLEM_COLUMN,
] as const;

type DocumentListRow = Selection<Database, "documents", (typeof DOCUMENT_LIST_COLUMNS)[number]>;

export function toDocumentListItem(row: DocumentListRow, language: Language): DocumentListItem {
  return {
    id: row.id,
    patientId: row.patient_id,
    patientName: row.patient_name,
    type: row.type,
    kind: row.kind,
    status: row.status,
    date: row.calendar_date,
    conflictCopyAt: row.conflict_copy_at?.toISOString(),
    sendProblem: row.send_problem ?? undefined,
    ...describeStoredFacts(row.facts, language),
  };
}

/** Each word of `searchText` must be in the document's text or in its patient's name. */
function buildSearchCondition(searchText: string): RawBuilder<boolean> {
  const { words, numberPatterns } = parseTextSearch(searchText);
  const textPatterns = words.map(toContainsPattern);
  const namePatterns = words.map((word) => toContainsPattern(foldName(word)));
  // A join here would make PostgreSQL test and sort every document before it returns the first page.
  const foldedName = sql`(SELECT folded_name FROM patients
    WHERE professional_id = documents.professional_id AND id = documents.patient_id)`;
  return sql<boolean>`search_text ~ ALL (${numberPatterns}) AND true = ALL (
    SELECT search_text LIKE text_pattern OR ${foldedName} LIKE name_pattern
    FROM unnest(${textPatterns}::text[], ${namePatterns}::text[]) AS words (text_pattern, name_pattern)
  )`;
}

/** Newest first. A `patientId` filter that names no patient of the tenant is a 404. */
export async function listDocuments(
  tenant: LocalizedReader,
  { q, status, type, patientId, from, to, cursor, limit }: DocumentListQuery,
  condition?: RawBuilder<boolean>,
): Promise<Page<DocumentListItem>> {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const order = sql`calendar_date DESC, sort_at DESC, id DESC`;
  let query = tenant.db
    .selectFrom("documents")
    .select(DOCUMENT_LIST_COLUMNS)
    .where("professional_id", "=", tenant.professionalId)
    .orderBy(order)
    .limit(limit + 1);

  if (condition) query = query.where(condition);
  if (q) query = query.where(buildSearchCondition(q));
  if (status) query = query.where("status", "=", status);
  if (type) query = query.where("type", "=", type);
  if (patientId) query = query.where("patient_id", "=", patientId);
  if (from) query = query.where("calendar_date", ">=", from);
  if (to) query = query.where("calendar_date", "<=", to);
  if (sortKey)
    query = query.where(sql<boolean>`(calendar_date, sort_at, id) < (${sql.join(sortKey)})`);

  const byteCount = LISTED_DOCUMENT_BYTE_COUNT;
  const rows = await limitPageBytes(tenant.db, query, { order, byteCount }).execute();
  if (patientId && rows.length === 0) await getPatient(tenant, patientId);
  return createPage(rows, limit, {
    getSortKey: (row) => [row.calendar_date, row.sort_at, row.id],
    toItem: (row) => toDocumentListItem(row, tenant.language),
  });
}
