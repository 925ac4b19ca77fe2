import {
  deriveTreatmentPlan,
  listLastFees,
  toSignedRows,
  type PlanRowReference,
  type PlanTick,
  type ProcedureFee,
  type SignedPlan,
  type TreatmentPlan,
} from "@rubrica/clinical/dentistry";
import type { FieldValue } from "@rubrica/clinical/generalDocuments";
import { sql, type RawBuilder } from "kysely";
import { createNotFoundError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { IS_VALID_DOCUMENT, IS_VALID_EVENT } from "./entryConditions";

const MAX_PATIENT_PLAN_COUNT = 20;
const FEE_PLAN_COUNT = 200;

const FIRST_PLAN_ID = sql<string>`(
  WITH RECURSIVE chain AS (
    SELECT plan.id, plan.replaces_id
    UNION ALL
    SELECT original.id, original.replaces_id FROM chain JOIN documents original
      ON original.professional_id = plan.professional_id AND original.id = chain.replaces_id)
  SELECT id FROM chain WHERE replaces_id IS NULL)`;

const IS_ARCHIVED = sql<boolean>`coalesce((
  SELECT (mark.details -> 'isArchived')::boolean FROM history_events mark
  WHERE mark.professional_id = plan.professional_id AND mark.patient_id = plan.patient_id
    AND mark.type = 'plan' AND mark.details ->> 'planId' = plan.id::text
  ORDER BY mark.created_at DESC, mark.id DESC LIMIT 1), false)`;

/** The printed table has each procedure with its blanks and merge fields as they were signed. */
const PRINTED_PROCEDURES = sql<string[]>`
  jsonb_path_query_array(printout, '$.blocks[*] ? (@.type == "table").rows[*][1]')`;

/** Newest first. */
async function listSignedPlans(
  tenant: Tenant,
  condition: RawBuilder<boolean>,
  maxCount: number,
): Promise<SignedPlan[]> {
  const documents = await tenant.db
    .selectFrom("documents as plan")
    .select([
      "id",
      "calendar_date as date",
      FIRST_PLAN_ID.as("firstPlanId"),
      IS_ARCHIVED.as("isArchived"),
      sql<FieldValue>`body #> '{fields,rows}'`.as("typedRows"),
      PRINTED_PROCEDURES.as("printedProcedures"),
    ])
    .where("professional_id", "=", tenant.professionalId)
    // A literal, because a parameter cannot match a partial index.
    .where("kind", "=", sql.lit("dental-plan"))
    .where(condition)
    .orderBy("sort_at", "desc")
    .limit(maxCount)
    .execute();
  return documents.map(({ typedRows, printedProcedures, ...plan }) => ({
    ...plan,
    rows: toSignedRows(typedRows, printedProcedures),
  }));
}

function listPlanTicks(tenant: Tenant, patientId: string): Promise<PlanTick[]> {
  return tenant.db
    .selectFrom("history_events")
    .select([
      "id as noteId",
      "calendar_date as date",
      sql<string>`details ->> 'summary'`.as("procedure"),
      sql<string[]>`details -> 'teeth'`.as("teeth"),
      sql<PlanRowReference>`details -> 'planRow'`.as("planRow"),
    ])
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where(sql<boolean>`details ? 'planRow'`)
    .where(IS_VALID_EVENT)
    .orderBy("created_at")
    .orderBy("id")
    .execute();
}

async function listPlansWithProgress(
  tenant: Tenant,
  patientId: string,
  condition: RawBuilder<boolean>,
): Promise<TreatmentPlan[]> {
  const [plans, ticks] = await Promise.all([
    listSignedPlans(
      tenant,
      sql`patient_id = ${patientId} AND ${condition}`,
      MAX_PATIENT_PLAN_COUNT,
    ),
    listPlanTicks(tenant, patientId),
  ]);
  return plans.map((plan) => deriveTreatmentPlan(plan, ticks));
}

/** The patient's latest valid plans, active or not, newest first. */
export function listTreatmentPlans(tenant: Tenant, patientId: string): Promise<TreatmentPlan[]> {
  return listPlansWithProgress(tenant, patientId, IS_VALID_DOCUMENT);
}

/** Finds a corrected or cancelled plan too. Throws a 404 for any other document. */
export async function getIssuedPlan(
  tenant: Tenant,
  patientId: string,
  planId: string,
): Promise<TreatmentPlan> {
  const condition = sql<boolean>`id = ${planId} AND issued_at IS NOT NULL`;
  const [plan] = await listPlansWithProgress(tenant, patientId, condition);
  if (!plan) throw createNotFoundError("document");
  return plan;
}

export async function listProcedureFees(tenant: Tenant): Promise<ProcedureFee[]> {
  const plans = await listSignedPlans(tenant, IS_VALID_DOCUMENT, FEE_PLAN_COUNT);
  return listLastFees(plans.flatMap(({ rows }) => rows));
}
