import type { Patient } from "@rubrica/clinical/patients";
import { sql } from "kysely";
import type { Tenant } from "../db/tenantScope";
import { withdrawPatientDeliveries } from "../delivery/queries";
import { appendHistoryEvent } from "../historyEvents/events";
import type { Snapshot } from "./queries";

type DeathEntry = Snapshot["duplicateDeathEntry"];

/** The entry that is not marked as an error. */
export async function findDeathEntry(tenant: Tenant, patientId: string): Promise<DeathEntry> {
  const row = await tenant.db
    .selectFrom("history_events")
    .select(["id", "created_at"])
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where("type", "=", "death")
    .where(sql<boolean>`amendments = '[]'`)
    .executeTakeFirst();
  return row ? { id: row.id, createdAt: row.created_at.toISOString() } : null;
}

/** Gives a duplicate back the `entry` that its merge left out. */
export async function restoreDeathEntry(
  tenant: Tenant,
  { id, deathDate }: Patient,
  entry: DeathEntry,
): Promise<void> {
  if (!deathDate || (await findDeathEntry(tenant, id))) return;
  const options = {
    date: deathDate,
    ...(entry && { id: entry.id, createdAt: new Date(entry.createdAt) }),
  };
  await appendHistoryEvent(tenant, id, { type: "death", amendments: [] }, options);
  // The merged record's death may have been undone, and a message queued since.
  await withdrawPatientDeliveries(tenant, id);
}
