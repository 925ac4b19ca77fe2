import { isDeepStrictEqual } from "node:util";
import { foldText, formatShortDate, MAX_LIST_LENGTH } from "@rubrica/clinical/common";
import {
  buildNoteEntry,
  findNoteDateError,
  isEnteredInError,
  type AmendNoteRequest,
  type CreateNoteRequest,
  type NoteHistoryEntry,
} from "@rubrica/clinical/history";
import { sql } from "kysely";
import { createConflictError, createNotFoundError, createValidationError } from "../common/errors";
import { getWritingTime } from "../common/writingTime";
import type { Tenant } from "../db/tenantScope";
import { insertHistoryEntry } from "../historyEvents/events";
import { lockPatient } from "../patients/queries";

const MAX_QUOTE_LENGTH = 200;

function quoteText(text: string): string {
  const characters = [...text];
  const ellipsis = characters.length > MAX_QUOTE_LENGTH ? "…" : "";
  return `“${characters.slice(0, MAX_QUOTE_LENGTH).join("")}${ellipsis}”`;
}

async function findNote(
  tenant: Tenant,
  patientId: string,
  noteId: string,
): Promise<NoteHistoryEntry | null> {
  const row = await tenant.db
    .selectFrom("history_events")
    .select(["id", "type", "calendar_date as date", "label", "summary", "details", "amendments"])
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", noteId)
    .where("patient_id", "=", patientId)
    .where("type", "=", "note")
    .executeTakeFirst();
  if (!row) return null;
  const { details, ...columns } = row;
  return { ...columns, ...details } as NoteHistoryEntry;
}

export async function getNote(
  tenant: Tenant,
  patientId: string,
  noteId: string,
): Promise<NoteHistoryEntry> {
  const note = await findNote(tenant, patientId, noteId);
  if (!note) throw createNotFoundError("note");
  return note;
}

function isSameNote(note: NoteHistoryEntry, request: CreateNoteRequest): boolean {
  return isDeepStrictEqual(
    [note.category, note.date, note.summary, note.teeth],
    [request.category, request.date, request.text, request.teeth],
  );
}

/** A repeated request returns the stored note. A used id with other content is a 409. */
export async function createNote(
  tenant: Tenant,
  patientId: string,
  request: CreateNoteRequest,
): Promise<NoteHistoryEntry> {
  const { birthDate } = await lockPatient(tenant, patientId);
  const storedNote = await findNote(tenant, patientId, request.id);
  if (storedNote) {
    if (isSameNote(storedNote, request)) return storedNote;
    const { label, date, summary } = storedNote;
    const message = `Already saved as: ${label}, ${formatShortDate(date)}, ${quoteText(summary)}`;
    throw createConflictError("id_in_use", message);
  }

  const dateError = findNoteDateError(request.date, { birthDate, today: tenant.today });
  if (dateError) throw createValidationError({ date: dateError });

  const writtenAt = getWritingTime(request.writtenAt, tenant.now);
  const { amendments, ...entry } = buildNoteEntry(
    { ...request, writtenAt: writtenAt.toISOString() },
    tenant.today,
  );
  await insertHistoryEntry(tenant, patientId, entry, writtenAt);
  const note = await findNote(tenant, patientId, request.id);
  if (!note) throw createConflictError("id_in_use", "Already saved in another record.");
  return note;
}

/** A repeated request adds no second amendment. A used id with other content is a 409. */
export async function amendNote(
  tenant: Tenant,
  patientId: string,
  noteId: string,
  request: AmendNoteRequest,
): Promise<NoteHistoryEntry> {
  await lockPatient(tenant, patientId);
  const note = await getNote(tenant, patientId, noteId);
  const storedAmendment = note.amendments.find(({ id }) => id === request.id);
  if (storedAmendment) {
    if (storedAmendment.kind === request.kind && storedAmendment.text === request.text) return note;
    throw createConflictError("id_in_use", `Already saved as: ${quoteText(storedAmendment.text)}`);
  }
  if (isEnteredInError(note)) {
    throw createConflictError("entered_in_error", "This note is marked as entered in error.");
  }
  if (request.kind === "addendum" && note.amendments.length >= MAX_LIST_LENGTH) {
    const message = `A note takes at most ${MAX_LIST_LENGTH} addenda. Write a new note.`;
    throw createConflictError("too_many_addenda", message);
  }

  const amendments = [...note.amendments, { ...request, date: tenant.today }];
  await tenant.db
    .updateTable("history_events")
    .set({
      amendments: JSON.stringify(amendments),
      search_text: sql`search_text || ' ' || ${foldText(request.text)}`,
    })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", noteId)
    .execute();
  return { ...note, amendments };
}
