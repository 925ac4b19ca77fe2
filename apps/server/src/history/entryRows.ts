import type { Language } from "@rubrica/clinical/common";
import type { SendProblem } from "@rubrica/clinical/deliveries";
import { describeStoredFacts } from "@rubrica/clinical/documents";
import {
  buildEventEntry,
  buildUnknownEntry,
  EVENT_DEFINITIONS,
  type DocumentHistoryEntry,
  type EventHistoryEntry,
} from "@rubrica/clinical/history";
import type { Selectable } from "kysely";
import type { Database } from "../db/database";
import { toTimestamp, type WithJsonTimestamps } from "../db/jsonRows";
import type { Tenant } from "../db/tenantScope";
import { readCancelReason } from "../documents/descriptionColumns";

export const DOCUMENT_ENTRY_COLUMNS = [
  "id",
  "calendar_date",
  "type",
  "kind",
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

export type DocumentEntryRow = WithJsonTimestamps<
  Pick<Selectable<Database["documents"]>, (typeof DOCUMENT_ENTRY_COLUMNS)[number]>
> & { send_problem?: SendProblem | null };

export type EventEntryRow = Pick<
  Selectable<Database["history_events"]>,
  (typeof EVENT_ENTRY_COLUMNS)[number]
>;

export function toDocumentEntry(row: DocumentEntryRow, language: Language): DocumentHistoryEntry {
  const { label, summary, facts } = describeStoredFacts(row.facts, language);
  return {
    id: row.id,
    date: row.calendar_date,
    type: row.type,
    kind: row.kind,
    label,
    summary,
    facts,
    status: row.status,
    cancelReason: readCancelReason(row, language),
    conflictCopyAt: toTimestamp(row.conflict_copy_at) ?? undefined,
    sendProblem: row.send_problem ?? undefined,
  };
}

export function toEventEntry(row: EventEntryRow, language: Language): EventHistoryEntry {
  const { id, calendar_date: date, type, details, amendments } = row;
  // During an upgrade, a server of a later release can store a type that has no definition here.
  const facts = EVENT_DEFINITIONS[type]?.factsSchema.safeParse({
    type,
    amendments,
    ...details,
  }).data;
  return facts ? buildEventEntry(id, date, facts, language) : buildUnknownEntry(id, date, language);
}

export async function findEventEntry(
  tenant: Tenant,
  patientId: string,
  id: string,
): Promise<EventHistoryEntry | undefined> {
  const row = await tenant.db
    .selectFrom("history_events")
    .select(EVENT_ENTRY_COLUMNS)
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .where("patient_id", "=", patientId)
    .executeTakeFirst();
  return row && toEventEntry(row, tenant.language);
}
