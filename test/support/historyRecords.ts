import { randomUUID } from "node:crypto";
import { createEmptyBody } from "@rubrica/clinical/documents";
import type { NoteHistoryEntry } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import type pg from "pg";
import type { TestAccount } from "./apiClient";

export function buildNoteRequest(fields: object = {}): object {
  return {
    id: randomUUID(),
    category: "visit",
    date: "2025-03-10",
    text: "Sore throat.",
    ...fields,
  };
}

export function createNote(
  account: TestAccount,
  patientId: string,
  fields: object = {},
): Promise<NoteHistoryEntry> {
  return account.post(`/patients/${patientId}/notes`, buildNoteRequest(fields));
}

const BULK_INSERT_SQL = `
  WITH entries AS (
    SELECT gen_random_uuid() AS id, position, entered_at, 'Entry ' || position AS summary,
      (entered_at AT TIME ZONE 'America/Sao_Paulo')::date AS calendar_date
    FROM unnest($3::timestamptz[]) WITH ORDINALITY AS input (entered_at, position)
  ), letters AS (
    INSERT INTO documents (professional_id, patient_id, id, type, kind, status, body, printout,
      verification_code, facts, search_text, calendar_date, sort_at, issued_at, created_at)
    SELECT $1::uuid, $2::uuid, id, 'other', 'letter', 'issued', $4::jsonb, '{}',
      left(encode(uuid_send(id), 'base64'), 8),
      json_build_object('type', 'other', 'kind', 'letter', 'subject', '', 'text', summary, 'codes', '{}'::json),
      lower(summary), calendar_date, entered_at, entered_at, entered_at
    FROM entries WHERE position % 2 = 1
  )
  INSERT INTO history_events (professional_id, patient_id, id, type, details,
    search_text, calendar_date, created_at)
  SELECT $1::uuid, $2::uuid, id, 'note',
    jsonb_build_object('category', 'visit', 'summary', summary, 'teeth', '[]'::jsonb, 'recordedDate', calendar_date),
    lower(summary), calendar_date, entered_at
  FROM entries WHERE position % 2 = 0`;

/** Inserts "Entry 1", "Entry 2" and so on, one for each timestamp, alternating letters and notes. */
export async function insertTimelineEntries(
  pool: pg.Pool,
  patient: Patient,
  timestamps: Date[],
): Promise<void> {
  const body = JSON.stringify(createEmptyBody("other"));
  await pool.query(BULK_INSERT_SQL, [patient.professionalId, patient.id, timestamps, body]);
}
