import { foldText, MAX_LIST_LENGTH } from "@rubrica/clinical/common";
import {
  buildNoteEntry,
  findNoteDateError,
  isEnteredInError,
  type AmendNoteRequest,
  type CreateNoteRequest,
  type NoteHistoryEntry,
} from "@rubrica/clinical/history";
import { sql } from "kysely";
import type { Tenant } from "../db/tenantScope";
import { createConflictError, createNotFoundError, createValidationError } from "../http/errors";
import { lockPatient } from "../patients/queries";
import { insertHistoryEntry } from "./events";

export async function getNote(
  tenant: Tenant,
  patientId: string,
  noteId: string,
): Promise<NoteHistoryEntry> {
  const { details, ...columns } = await tenant.db
    .selectFrom("history_events")
    .select(["id", "type", "calendar_date as date", "label", "summary", "details", "amendments"])
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", noteId)
    .where("patient_id", "=", patientId)
    .where("type", "=", "note")
    .executeTakeFirstOrThrow(() => createNotFoundError("note"));
  return { ...columns, ...details } as NoteHistoryEntry;
}

/** A repeated `request.id` returns the stored note unchanged. */
export async function createNote(
  tenant: Tenant,
  patientId: string,
  request: CreateNoteRequest,
): Promise<NoteHistoryEntry> {
  const { birthDate } = await lockPatient(tenant, patientId);
  const dateError = findNoteDateError(request.date, { birthDate, today: tenant.today });
  if (dateError) throw createValidationError({ date: dateError });

  const { amendments, ...entry } = buildNoteEntry(request, tenant.today);
  await insertHistoryEntry(tenant, patientId, entry);
  return getNote(tenant, patientId, request.id);
}

/** A repeated `request.id` returns the note without a second amendment. */
export async function amendNote(
  tenant: Tenant,
  patientId: string,
  noteId: string,
  request: AmendNoteRequest,
): Promise<NoteHistoryEntry> {
  await lockPatient(tenant, patientId);
  const note = await getNote(tenant, patientId, noteId);
  if (note.amendments.some(({ id }) => id === request.id)) return note;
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
