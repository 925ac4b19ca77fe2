import { randomUUID } from "node:crypto";
import { foldText, type CalendarDate } from "@rubrica/clinical/common";
import {
  buildEventEntry,
  type AllergyHistoryEntry,
  type HistoryEvent,
  type MedicineHistoryEntry,
  type NoteHistoryEntry,
} from "@rubrica/clinical/history";
import type { Tenant } from "../db/tenantScope";

type NewEntry = Omit<NoteHistoryEntry, "amendments"> | AllergyHistoryEntry | MedicineHistoryEntry;

/** Does nothing when an event with the id of `entry` exists. `createdAt` orders a day's events. */
export async function insertHistoryEntry(
  tenant: Tenant,
  patientId: string,
  entry: NewEntry,
  createdAt = tenant.now,
): Promise<void> {
  const { id, type, date, label, summary, ...details } = entry;
  await tenant.db
    .insertInto("history_events")
    .values({
      professional_id: tenant.professionalId,
      id,
      patient_id: patientId,
      type,
      calendar_date: date,
      created_at: createdAt,
      label,
      summary,
      details: JSON.stringify(details),
      search_text: foldText(`${label} ${summary}`),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** `date` defaults to today. The caller holds the patient's lock. */
export function appendHistoryEvent(
  tenant: Tenant,
  { patientId, date, ...event }: HistoryEvent & { patientId: string; date?: CalendarDate },
): Promise<void> {
  const entry = buildEventEntry(randomUUID(), date ?? tenant.today, event);
  return insertHistoryEntry(tenant, patientId, entry);
}
