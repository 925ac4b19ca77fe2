import { randomUUID } from "node:crypto";
import { foldText, type CalendarDate } from "@rubrica/clinical/common";
import { buildEntrySearchText, type EventFacts } from "@rubrica/clinical/history";
import type { Selectable } from "kysely";
import { getZonedDate } from "../common/timeZones";
import { getWritingTime } from "../common/writingTime";
import type { Database } from "../db/database";
import type { Tenant } from "../db/tenantScope";

export type EventOptions = {
  id?: string;
  date?: CalendarDate;
  /** Orders the events of one day. */
  createdAt?: Date;
};

/** For an event that belongs to the day on which a client wrote it. */
export function getEventTime(
  tenant: Tenant,
  writtenAt: string | undefined,
): { date: CalendarDate; createdAt: Date } {
  const createdAt = getWritingTime(writtenAt, tenant.now);
  return { date: getZonedDate(createdAt, tenant.timeZone), createdAt };
}

export function buildHistoryEventRow(
  tenant: Tenant,
  patientId: string,
  facts: EventFacts,
  { id = randomUUID(), date = tenant.today, createdAt = tenant.now }: EventOptions = {},
): Omit<Selectable<Database["history_events"]>, "amendments"> {
  const { type, ...details } = facts;
  return {
    professional_id: tenant.professionalId,
    id,
    patient_id: patientId,
    type,
    calendar_date: date,
    created_at: createdAt,
    // Amendments have their own column, and a new event has none.
    details: { ...details, amendments: undefined },
    search_text: foldText(buildEntrySearchText(facts)),
  };
}

/** Does nothing when an event with `options.id` exists. The caller holds the patient's lock. */
export async function appendHistoryEvent(
  tenant: Tenant,
  patientId: string,
  facts: EventFacts,
  options?: EventOptions,
): Promise<void> {
  const row = buildHistoryEventRow(tenant, patientId, facts, options);
  await tenant.db
    .insertInto("history_events")
    .values({ ...row, details: JSON.stringify(row.details) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
