import type { Language } from "@rubrica/clinical/common";
import {
  buildEventEntry,
  EVENT_DEFINITIONS,
  type DocumentHistoryEntry,
  type EventHistoryEntry,
} from "@rubrica/clinical/history";
import type { Selectable } from "kysely";
import type { Database } from "../db/database";
import { readCancelReason, readDescription } from "../documents/descriptionColumns";

export const DOCUMENT_ENTRY_COLUMNS = [
  "id",
  "calendar_date",
  "facts",
  "status",
  "cancel_reason",
  "replacement_code",
  "conflict_copy_at",
] as const;

export const EVENT_ENTRY_COLUMNS = [
  "id",
  "calendar_date",
  "type",
  "details",
  "amendments",
] as const;

export type DocumentEntryRow = Pick<
  Selectable<Database["documents"]>,
  (typeof DOCUMENT_ENTRY_COLUMNS)[number]
>;

export type EventEntryRow = Pick<
  Selectable<Database["history_events"]>,
  (typeof EVENT_ENTRY_COLUMNS)[number]
>;

export function toDocumentEntry(row: DocumentEntryRow, language: Language): DocumentHistoryEntry {
  const { label, summary, facts } = readDescription(row, language);
  return {
    id: row.id,
    date: row.calendar_date,
    type: facts.type,
    kind: facts.type === "other" ? facts.kind : null,
    label,
    summary,
    facts,
    status: row.status,
    cancelReason: readCancelReason(row, language),
    conflictCopyAt: row.conflict_copy_at?.toISOString(),
  };
}

export function toEventEntry(row: EventEntryRow, language: Language): EventHistoryEntry {
  const { id, calendar_date: date, type, details, amendments } = row;
  const facts = EVENT_DEFINITIONS[type].factsSchema.parse({ type, amendments, ...details });
  return buildEventEntry(id, date, facts, language);
}
