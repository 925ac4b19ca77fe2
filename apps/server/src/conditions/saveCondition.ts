import type { Localized } from "@rubrica/clinical/common";
import {
  DEFAULT_CONDITION_FIELDS,
  listChangedFieldNames,
  type Condition,
  type ConditionFields,
  type CreateConditionRequest,
  type UpdateConditionRequest,
} from "@rubrica/clinical/conditions";
import { buildConditionFacts, type ConditionAmendment } from "@rubrica/clinical/history";
import { findLifetimeDateError, type Patient } from "@rubrica/clinical/patients";
import { sql, type Updateable } from "kysely";
import { assertWithinQuota, createConditionQuota } from "../capacity/quotas";
import {
  createConflictError,
  createNotFoundError,
  createStaleRevisionError,
  createValidationError,
} from "../common/errors";
import type { Database } from "../db/database";
import type { Tenant } from "../db/tenantScope";
import { appendHistoryEvent, getEventTime } from "../historyEvents/events";
import { lockPatient } from "../patients/queries";
import { findConditionRow, toCondition, type ConditionRow } from "./queries";

const MESSAGES = {
  otherPatient: {
    en: "This condition is already saved for another patient.",
    "pt-BR": "Esta condição já foi salva para outro paciente.",
  },
  removed: {
    en: "This condition was removed from the record.",
    "pt-BR": "Esta condição foi removida do prontuário.",
  },
} satisfies Record<string, Localized>;

type FieldColumns = Pick<
  ConditionRow,
  "name" | "kind" | "icd_code" | "since" | "status" | "is_private"
>;

export function toConditionColumns({
  name,
  kind,
  icdCode,
  since,
  status,
  isPrivate,
}: ConditionFields): FieldColumns {
  return { name, kind, icd_code: icdCode, since, status, is_private: isPrivate };
}

function assertWithinLifetime(
  { today }: Tenant,
  { birthDate }: Patient,
  fieldName: "since" | "date",
  date: string | null | undefined,
): void {
  const dateError = date && findLifetimeDateError(date, { birthDate, today });
  if (dateError) throw createValidationError({ [fieldName]: dateError });
}

/** Gives each entry of the condition `amendment`, unless it has it already. */
async function amendEntries(
  tenant: Tenant,
  { id, patientId }: Condition,
  amendment: ConditionAmendment,
): Promise<void> {
  const addition = sql`${JSON.stringify([amendment])}::jsonb`;
  await tenant.db
    .updateTable("history_events")
    .set({ amendments: sql`amendments || ${addition}` })
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where("type", "=", "condition")
    .where(sql<boolean>`details->>'conditionId' = ${id} AND NOT amendments @> ${addition}`)
    .execute();
}

async function writeNextRevision(
  tenant: Tenant,
  { id, revision }: ConditionRow,
  columns: Updateable<Database["conditions"]>,
): Promise<Condition> {
  const row = await tenant.db
    .updateTable("conditions")
    .set({ ...columns, revision: revision + 1 })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toCondition(row);
}

/** A repeated `request.id` returns the stored condition unchanged. */
export async function createCondition(
  tenant: Tenant,
  patientId: string,
  { id, writtenAt, date, ...givenFields }: CreateConditionRequest,
): Promise<Condition> {
  const patient = await lockPatient(tenant, patientId);
  const storedRow = await findConditionRow(tenant, id);
  if (storedRow?.patient_id === patientId) {
    if (storedRow.removed_at) throw createConflictError("entered_in_error", MESSAGES.removed);
    return toCondition(storedRow);
  }

  const fields = { ...DEFAULT_CONDITION_FIELDS, ...givenFields };
  assertWithinLifetime(tenant, patient, "since", fields.since);
  assertWithinLifetime(tenant, patient, "date", date);
  await assertWithinQuota(tenant, createConditionQuota(patientId), id);

  const eventTime = { ...getEventTime(tenant, writtenAt), ...(date && { date }) };
  const row = await tenant.db
    .insertInto("conditions")
    .values({
      ...toConditionColumns(fields),
      professional_id: tenant.professionalId,
      id,
      patient_id: patientId,
      recorded_date: eventTime.date,
      created_at: eventTime.createdAt,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => createConflictError("id_in_use", MESSAGES.otherPatient));
  const condition = toCondition(row);
  await appendHistoryEvent(tenant, patientId, buildConditionFacts(condition, null), eventTime);
  return condition;
}

/** A request that changes nothing makes no revision and no entry. */
export async function updateCondition(
  tenant: Tenant,
  patientId: string,
  id: string,
  { revision, writtenAt, ...changes }: UpdateConditionRequest,
): Promise<Condition> {
  const patient = await lockPatient(tenant, patientId);
  const row = await findConditionRow(tenant, id);
  if (row?.patient_id !== patientId || row.removed_at) throw createNotFoundError("condition");
  if (revision !== row.revision) throw createStaleRevisionError("condition");

  const before = toCondition(row);
  const fields = { ...before, ...changes };
  if (listChangedFieldNames(before, fields).length === 0) return before;
  if (fields.since !== before.since) assertWithinLifetime(tenant, patient, "since", fields.since);

  const after = await writeNextRevision(tenant, row, toConditionColumns(fields));
  if (after.isPrivate && !before.isPrivate) await amendEntries(tenant, after, { kind: "private" });
  const facts = buildConditionFacts(after, before);
  await appendHistoryEvent(tenant, patientId, facts, getEventTime(tenant, writtenAt));
  return after;
}

/** For a condition entered by mistake. It withdraws every entry of it. A retry changes nothing. */
export async function removeCondition(
  tenant: Tenant,
  patientId: string,
  id: string,
): Promise<void> {
  await lockPatient(tenant, patientId);
  const row = await findConditionRow(tenant, id);
  if (row?.patient_id !== patientId) throw createNotFoundError("condition");
  if (row.removed_at) return;

  const condition = await writeNextRevision(tenant, row, { removed_at: tenant.now });
  await amendEntries(tenant, condition, { kind: "removed" });
  await appendHistoryEvent(tenant, patientId, buildConditionFacts(condition, null, "removed"));
}
