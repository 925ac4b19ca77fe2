import { isDeepStrictEqual } from "node:util";
import { foldText, MAX_LIST_LENGTH } from "@rubrica/clinical/common";
import {
  buildNoteFacts,
  findNoteDateError,
  isEnteredInError,
  type NoteAmendment,
  type NoteContent,
  type NoteHistoryEntry,
} from "@rubrica/clinical/history";
import { sql } from "kysely";
import { appendAnswerEvent } from "../answers/appendAnswer";
import { refreshAnsweredRequest } from "../answers/requestTracking";
import { createConflictError, createNotFoundError, createValidationError } from "../common/errors";
import { getWritingTime } from "../common/writingTime";
import type { Tenant } from "../db/tenantScope";
import { IS_VALID_EVENT } from "../dentistry/entryConditions";
import { lockPatient } from "../patients/queries";
import { EVENT_ENTRY_COLUMNS, findEventEntry, toEventEntry } from "./entryRows";
import { createSavedAmendmentMessage, createSavedNoteMessage, NOTE_MESSAGES } from "./noteMessages";

async function findNote(
  tenant: Tenant,
  patientId: string,
  noteId: string,
): Promise<NoteHistoryEntry | null> {
  const entry = await findEventEntry(tenant, patientId, noteId);
  return entry?.type === "note" ? entry : null;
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

/** The note that `findLastVisit` would find in the whole history. */
export async function findLastVisitNote(
  tenant: Tenant,
  patientId: string,
): Promise<NoteHistoryEntry | undefined> {
  const visitNotes = tenant.db
    .selectFrom("history_events")
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where("type", "=", "note")
    .where(sql<boolean>`details->>'category' IN ('visit', 'procedure')`)
    .where(IS_VALID_EVENT);
  // The index finds the last day, so only that day's notes are sorted.
  const lastDate = visitNotes.select("calendar_date").orderBy("calendar_date", "desc").limit(1);
  const row = await visitNotes
    .select(EVENT_ENTRY_COLUMNS)
    .where("calendar_date", "=", lastDate)
    .orderBy(sql`details->'planRow' IS NULL`, "desc")
    .orderBy("created_at", "desc")
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();
  const entry = row && toEventEntry(row, tenant.language);
  return entry?.type === "note" ? entry : undefined;
}

function isSameNote(note: NoteHistoryEntry, request: NoteContent): boolean {
  return isDeepStrictEqual(
    [
      note.category,
      note.date,
      note.summary,
      note.teeth,
      note.planRow,
      note.isExtraction,
      note.answersId,
    ],
    [
      request.category,
      request.date,
      request.text,
      request.teeth,
      request.planRow,
      request.isExtraction,
      request.answersId,
    ],
  );
}

/** A repeated request returns the stored note. A used id with other content is a 409. */
export async function createNote(
  tenant: Tenant,
  patientId: string,
  request: NoteContent,
): Promise<NoteHistoryEntry> {
  const { birthDate } = await lockPatient(tenant, patientId);
  const storedNote = await findNote(tenant, patientId, request.id);
  if (storedNote) {
    if (isSameNote(storedNote, request)) return storedNote;
    throw createConflictError("id_in_use", createSavedNoteMessage(storedNote));
  }

  const dateError = findNoteDateError(request.date, { birthDate, today: tenant.today });
  if (dateError) throw createValidationError({ date: dateError });

  const writtenAt = getWritingTime(request.writtenAt, tenant.now);
  const facts = buildNoteFacts({ ...request, writtenAt: writtenAt.toISOString() }, tenant.today);
  const { id, date, answersId } = request;
  await appendAnswerEvent(tenant, patientId, facts, { id, date, createdAt: writtenAt, answersId });
  const note = await findNote(tenant, patientId, id);
  if (!note) throw createConflictError("id_in_use", NOTE_MESSAGES.otherRecord);
  return note;
}

/** A repeated request adds no second amendment. A used id with other content is a 409. */
export async function amendNote(
  tenant: Tenant,
  patientId: string,
  noteId: string,
  request: Omit<NoteAmendment, "date">,
): Promise<NoteHistoryEntry> {
  await lockPatient(tenant, patientId);
  const note = await getNote(tenant, patientId, noteId);
  const storedAmendment = note.amendments.find(({ id }) => id === request.id);
  if (storedAmendment) {
    if (storedAmendment.kind === request.kind && storedAmendment.text === request.text) return note;
    throw createConflictError("id_in_use", createSavedAmendmentMessage(storedAmendment));
  }
  if (isEnteredInError(note)) {
    throw createConflictError("entered_in_error", NOTE_MESSAGES.enteredInError);
  }
  if (request.kind === "addendum" && note.amendments.length >= MAX_LIST_LENGTH) {
    throw createConflictError("too_many_addenda", NOTE_MESSAGES.tooManyAddenda);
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
  await refreshAnsweredRequest(tenant, patientId, note.answersId);
  return { ...note, amendments };
}
