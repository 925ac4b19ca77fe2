import { randomUUID } from "node:crypto";
import type { Condition } from "@rubrica/clinical/conditions";
import { buildConditionFacts } from "@rubrica/clinical/history";
import { sql, type Selectable } from "kysely";
import { toConditionColumns } from "../conditions/saveCondition";
import type { Database } from "../db/database";
import type { Tenant } from "../db/tenantScope";
import { buildHistoryEventRow } from "../historyEvents/events";
import { toPatientColumns } from "../patients/savePatient";
import { BATCH_SIZE, splitIntoBatches } from "./batches";
import type { Pacer } from "./pacer";
import type { ImportPlan, NewPatient } from "./planImport";

/** A JSON column takes its value as an object. */
type NewRow<Table extends keyof Database> = Partial<Selectable<Database[Table]>>;

/** What an undo and a retry need, with one item in each list for each patient. */
type InsertedPatients = { ids: string[]; rowNumbers: number[]; eventCounts: number[] };

/** One JSON parameter keeps the statement the same for any number of rows, so it is prepared once. */
async function insertRows<Table extends keyof Database>(
  { db }: Tenant,
  tableName: Table,
  rows: NewRow<Table>[],
): Promise<void> {
  if (!rows[0]) return;
  const table = sql.table(tableName);
  const columns = sql.join(Object.keys(rows[0]).map((name) => sql.id(name)));
  await sql`
    INSERT INTO ${table} (${columns})
    SELECT ${columns} FROM jsonb_populate_recordset(NULL::${table}, ${JSON.stringify(rows)})`.execute(
    db,
  );
}

/** With the statistics of small tables, each foreign key check can scan all of the account's rows. */
async function refreshStatistics({ db }: Tenant): Promise<void> {
  await sql`SELECT analyze_imported_tables()`.execute(db);
}

function buildPatientRow(tenant: Tenant, { id, patient }: NewPatient): NewRow<"patients"> {
  return {
    death_date: patient.deathDate,
    professional_id: tenant.professionalId,
    id,
    created_at: tenant.now,
    updated_at: tenant.now,
    ...toPatientColumns(patient),
  };
}

function listNewConditions({ id: patientId, patient }: NewPatient): Condition[] {
  // Conditions of one instant are listed by id, so sorted ids keep the cell's order.
  const ids = patient.conditions.map(() => randomUUID()).sort();
  return patient.conditions.map((fields, index) => ({
    id: ids[index] as string,
    patientId,
    revision: 1,
    ...fields,
  }));
}

async function insertConditions(tenant: Tenant, conditions: Condition[]): Promise<void> {
  const date = tenant.today;
  const conditionRows = conditions.map((condition) => ({
    professional_id: tenant.professionalId,
    id: condition.id,
    patient_id: condition.patientId,
    recorded_date: date,
    created_at: tenant.now,
    ...toConditionColumns(condition),
  }));
  await insertRows(tenant, "conditions", conditionRows);

  const eventRows = conditions.map((condition) =>
    buildHistoryEventRow(tenant, condition.patientId, buildConditionFacts(condition, null), {
      date,
    }),
  );
  await insertRows(tenant, "history_events", eventRows);
}

async function insertDeathEvents(tenant: Tenant, newPatients: NewPatient[]): Promise<void> {
  const eventRows = newPatients.flatMap(({ id, patient: { deathDate: date } }) =>
    date ? [buildHistoryEventRow(tenant, id, { type: "death", amendments: [] }, { date })] : [],
  );
  await insertRows(tenant, "history_events", eventRows);
}

/** The history events that `insertNewPatients` writes for one patient. */
function countNewEvents({ patient }: NewPatient): number {
  return patient.conditions.length + (patient.deathDate ? 1 : 0);
}

export async function insertNewPatients(
  tenant: Tenant,
  newPatients: Iterable<NewPatient>,
  pacer: Pacer,
): Promise<InsertedPatients> {
  const inserted: InsertedPatients = { ids: [], rowNumbers: [], eventCounts: [] };
  for (const batch of splitIntoBatches(newPatients)) {
    await pacer.pause();
    const rows = batch.map((newPatient) => buildPatientRow(tenant, newPatient));
    await insertRows(tenant, "patients", rows);
    inserted.ids.push(...batch.map(({ id }) => id));
    inserted.rowNumbers.push(...batch.map(({ rowNumber }) => rowNumber));
    inserted.eventCounts.push(...batch.map(countNewEvents));
  }

  const isLarge = inserted.ids.length > BATCH_SIZE;
  if (isLarge) await refreshStatistics(tenant);
  for (const batch of splitIntoBatches(newPatients)) {
    await pacer.pause();
    await insertDeathEvents(tenant, batch);
    for (const conditions of splitIntoBatches(batch.flatMap(listNewConditions))) {
      await pacer.pause();
      await insertConditions(tenant, conditions);
    }
  }
  // Again for the undo, whose cascade looks up each patient's conditions and events.
  if (isLarge) await refreshStatistics(tenant);
  return inserted;
}

/** As an edit of each patient does. The caller holds their locks. */
export async function appendAllergies(
  tenant: Tenant,
  newAllergies: ImportPlan["newAllergies"],
  pacer: Pacer,
): Promise<void> {
  const date = tenant.today;
  for (const batch of splitIntoBatches(newAllergies)) {
    await pacer.pause();
    const allergiesById = JSON.stringify(Object.fromEntries(batch));
    await tenant.db
      .updateTable("patients")
      .set({
        allergies: sql`allergies || ARRAY(SELECT jsonb_array_elements_text(${allergiesById}::jsonb -> id::text))`,
        no_known_allergies: false,
        revision: sql`revision + 1`,
        updated_at: tenant.now,
      })
      .where("professional_id", "=", tenant.professionalId)
      .where(sql<boolean>`id = any(${batch.map(([id]) => id)})`)
      .execute();

    const eventRows = batch.map(([id, added]) => {
      const change = { added, removed: [], noKnownAllergies: false };
      return buildHistoryEventRow(tenant, id, { type: "allergy", ...change }, { date });
    });
    await insertRows(tenant, "history_events", eventRows);
  }
}
