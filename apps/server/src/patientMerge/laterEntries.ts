import type { LaterEntry } from "@rubrica/clinical/patientMerge";
import { sql } from "kysely";
import type { Tenant } from "../db/tenantScope";
import {
  DOCUMENT_ENTRY_COLUMNS,
  EVENT_ENTRY_COLUMNS,
  toDocumentEntry,
  toEventEntry,
} from "../history/entryRows";
import type { UndoResult } from "./queries";
import type { RowSplit } from "./returningRows";

const MAX_LISTED_ENTRY_COUNT = 200;
const MAX_SUMMARY_LENGTH = 300;

/** The latest ones in the timeline's order, each with the record that holds it after the undo. */
export async function listLaterEntrySides(
  { db, professionalId }: Tenant,
  { laterEntryIds, returningIds }: RowSplit,
): Promise<UndoResult["laterEntries"]> {
  const isLater = sql`professional_id = ${professionalId} AND id = ANY (${laterEntryIds})`;
  const { rows } = await sql<{ id: string }>`
    SELECT id, calendar_date, sort_at FROM documents WHERE ${isLater}
    UNION ALL
    SELECT id, calendar_date, created_at FROM history_events WHERE ${isLater}
    ORDER BY calendar_date DESC, sort_at DESC, id DESC LIMIT ${MAX_LISTED_ENTRY_COUNT}`.execute(db);
  const returningEntryIds = new Set([returningIds.documents, returningIds.history_events].flat());
  return rows.map(({ id }) => ({ id, side: returningEntryIds.has(id) ? "duplicate" : "kept" }));
}

function shortenSummary(summary: string): string {
  const characters = [...summary];
  if (characters.length <= MAX_SUMMARY_LENGTH) return summary;
  return `${characters.slice(0, MAX_SUMMARY_LENGTH).join("")}…`;
}

/** Leaves out a draft or a file that has been deleted since. */
export async function describeLaterEntries(
  { db, professionalId, language }: Tenant,
  entrySides: UndoResult["laterEntries"],
): Promise<LaterEntry[]> {
  const ids = entrySides.map(({ id }) => id);
  const isListed = sql<boolean>`professional_id = ${professionalId} AND id = ANY (${ids})`;
  const [documentRows, eventRows] = await Promise.all([
    db.selectFrom("documents").select(DOCUMENT_ENTRY_COLUMNS).where(isListed).execute(),
    db.selectFrom("history_events").select(EVENT_ENTRY_COLUMNS).where(isListed).execute(),
  ]);
  const entries = [
    ...documentRows.map((row) => toDocumentEntry(row, language)),
    ...eventRows.map((row) => toEventEntry(row, language)),
  ];
  return entrySides.flatMap(({ id, side }) => {
    const entry = entries.find((candidate) => candidate.id === id);
    if (!entry) return [];
    const { type, date, label, summary } = entry;
    return { id, side, type, date, label, summary: shortenSummary(summary) };
  });
}
