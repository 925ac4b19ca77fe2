import { sql } from "kysely";
import { z } from "zod";
import type { Tenant } from "../db/tenantScope";
import { cacheLatestValues } from "../measurements/latestValues";
import { listStoredEntries } from "../measurements/queries";
import { refreshDerivedMedicineRows } from "../medicines/renewals";
import { getPatient } from "../patients/queries";

/** Each table whose rows a merge moves, with the column that identifies a row. */
export const MOVED_TABLE_KEYS = {
  documents: "id",
  history_events: "id",
  attachments: "id",
  conditions: "id",
  outside_medicines: "id",
  medicine_actions: "id",
  answer_requests: "document_id",
  renewal_dismissals: "course_origin_id",
  // Last, because the triggers of the tables above read it.
  patient_merges: "id",
} as const;
export type MovedTable = keyof typeof MOVED_TABLE_KEYS;

/** The other tables with a `patient_id`. The duplicate's rows in them are deleted with it. */
export const UNMOVED_TABLES = [
  "latest_values",
  "medicine_lists",
  "patient_renewals",
  "stale_patients",
];

const MOVED_TABLES = Object.keys(MOVED_TABLE_KEYS) as MovedTable[];

/** A table that a later release adds is missing from the ids of an earlier merge. */
export const rowIdsSchema = z.partialRecord(z.enum(MOVED_TABLES), z.array(z.string()));
export type RowIds = z.output<typeof rowIdsSchema>;

export async function listRowIds(tenant: Tenant, patientId: string): Promise<RowIds> {
  const entries = await Promise.all(
    MOVED_TABLES.map(async (table): Promise<[MovedTable, string[]]> => {
      const { rows } = await sql<{ id: string }>`
        SELECT ${sql.ref(MOVED_TABLE_KEYS[table])} AS id FROM ${sql.table(table)}
        WHERE professional_id = ${tenant.professionalId} AND patient_id = ${patientId}`.execute(
        tenant.db,
      );
      return [table, rows.map(({ id }) => id)];
    }),
  );
  return Object.fromEntries(entries);
}

/** Both patients are locked, and a row of `patient_merges` joins them. */
export async function moveRows(
  tenant: Tenant,
  rowIds: RowIds,
  { fromId, toId }: { fromId: string; toId: string },
): Promise<void> {
  for (const table of MOVED_TABLES) {
    await sql`
      UPDATE ${sql.table(table)} SET patient_id = ${toId}
      WHERE professional_id = ${tenant.professionalId} AND patient_id = ${fromId}
        AND ${sql.ref(MOVED_TABLE_KEYS[table])} = ANY (${rowIds[table] ?? []})`.execute(tenant.db);
  }
}

/** Rebuilds the patient's rows in `latest_values`, `medicine_lists` and `patient_renewals`. */
export async function refreshDerivedRows(tenant: Tenant, patientId: string): Promise<void> {
  const [patient, entries] = await Promise.all([
    getPatient(tenant, patientId),
    listStoredEntries(tenant, patientId),
  ]);
  await cacheLatestValues(tenant, patient, entries);
  await refreshDerivedMedicineRows(tenant, patientId);
}
