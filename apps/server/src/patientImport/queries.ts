import type { Page } from "@rubrica/clinical/common";
import { IMPORT_UNDO_DAYS, type PatientImport } from "@rubrica/clinical/patientImport";
import { subDays } from "date-fns/subDays";
import { sql, type RawBuilder, type Selectable } from "kysely";
import type { Database } from "../db/database";
import type { Tenant } from "../db/tenantScope";

const MAX_LISTED_IMPORT_COUNT = 10;

/**
 * The tables that refer to a patient and that an import leaves empty. It writes to `conditions` and
 * `history_events`, where each later change of a condition is one more event.
 */
export const LATER_ENTRY_TABLES = [
  "documents",
  "answer_requests",
  "attachments",
  "latest_values",
  "medicine_actions",
  "outside_medicines",
  "patient_renewals",
  "renewal_dismissals",
  "patient_merges",
] as const satisfies (keyof Database)[];

export type PatientImportRow = Selectable<Database["patient_imports"]>;

/** An import before this time can no longer be undone. */
export function getUndoCutoff(tenant: Tenant): Date {
  return subDays(tenant.now, IMPORT_UNDO_DAYS);
}

export function findImportRow(
  tenant: Tenant,
  key: Pick<PatientImportRow, "id"> | Pick<PatientImportRow, "request_hash">,
): Promise<PatientImportRow | undefined> {
  return tenant.db
    .selectFrom("patient_imports")
    .selectAll()
    .where("professional_id", "=", tenant.professionalId)
    .where((expression) => expression.and(key))
    .executeTakeFirst();
}

export async function deleteExpiredImports(tenant: Tenant): Promise<void> {
  await tenant.db
    .deleteFrom("patient_imports")
    .where("professional_id", "=", tenant.professionalId)
    .where("created_at", "<", getUndoCutoff(tenant))
    .execute();
}

/**
 * Selects the `id` of each patient who is as the import left them. Set operations take linear time,
 * whereas a join can become a nested loop while the statistics predate the import.
 */
function selectUntouchedIds(tenant: Tenant, importId: string): RawBuilder<{ id: string }> {
  const isOfTenant = sql`professional_id = ${tenant.professionalId}`;
  const laterEntries = LATER_ENTRY_TABLES.map(
    (table) => sql`EXCEPT SELECT patient_id FROM ${sql.table(table)} WHERE ${isOfTenant}`,
  );
  return sql`
    WITH imported AS (
      SELECT unnest(patient_ids) AS id, unnest(event_counts) AS event_count
      FROM patient_imports WHERE ${isOfTenant} AND id = ${importId}
    ), other_event_counts AS (
      SELECT patient_id, count(*) FROM history_events WHERE ${isOfTenant} GROUP BY patient_id
      EXCEPT SELECT id, event_count FROM imported
    )
    SELECT id FROM imported
    INTERSECT SELECT id FROM patients WHERE ${isOfTenant} AND revision = 1
    EXCEPT SELECT patient_id FROM other_event_counts
    ${sql.join(laterEntries, sql` `)}`;
}

export async function listUntouchedIds(tenant: Tenant, importId: string): Promise<string[]> {
  const { rows } = await selectUntouchedIds(tenant, importId).execute(tenant.db);
  return rows.map(({ id }) => id);
}

async function countUntouchedPatients(tenant: Tenant, importId: string): Promise<number> {
  const { count } = await tenant.db
    .selectFrom(sql`(${selectUntouchedIds(tenant, importId)})`.as("untouched"))
    .select(sql<number>`count(*)`.as("count"))
    .executeTakeFirstOrThrow();
  return count;
}

/** Newest first, and only those whose undo would remove somebody. */
export async function listUndoableImports(tenant: Tenant): Promise<Page<PatientImport>> {
  const patientCount = sql<number>`cardinality(patient_ids)`;
  const rows = await tenant.db
    .selectFrom("patient_imports")
    .select(["id", "created_at", patientCount.as("patientCount")])
    .where("professional_id", "=", tenant.professionalId)
    .where("created_at", ">=", getUndoCutoff(tenant))
    .where("undone_at", "is", null)
    .where(patientCount, ">", 0)
    .orderBy("created_at", "desc")
    .limit(MAX_LISTED_IMPORT_COUNT)
    .execute();

  const items: PatientImport[] = [];
  for (const { created_at: createdAt, ...row } of rows) {
    const untouchedCount = await countUntouchedPatients(tenant, row.id);
    items.push({ ...row, createdAt: createdAt.toISOString(), untouchedCount });
  }
  return { items: items.filter(({ untouchedCount }) => untouchedCount > 0), nextCursor: null };
}
