import {
  deriveToothStates,
  getToothEffect,
  type DentalChart,
  type ToothReference,
} from "@rubrica/clinical/dentistry";
import { sql } from "kysely";
import type { Tenant } from "../db/tenantScope";
import { getPatient } from "../patients/queries";
import { IS_VALID_DOCUMENT, IS_VALID_EVENT } from "./entryConditions";
import { listTreatmentPlans } from "./treatmentPlans";

/** Documents come first, because none says whether a tooth is present. */
async function listToothReferences(tenant: Tenant, patientId: string): Promise<ToothReference[]> {
  const [documents, events] = await Promise.all([
    tenant.db
      .selectFrom("documents")
      .select(["id", "type", sql<string[]>`facts -> 'teeth'`.as("teeth")])
      .where("professional_id", "=", tenant.professionalId)
      .where("patient_id", "=", patientId)
      .where("type", "in", ["other", "exam"])
      .where(IS_VALID_DOCUMENT)
      .where(sql<boolean>`facts -> 'teeth' IS NOT NULL`)
      .orderBy("sort_at")
      .orderBy("id")
      .execute(),
    tenant.db
      .selectFrom("history_events")
      .select([
        "id",
        "type",
        sql<string[]>`details -> 'teeth'`.as("teeth"),
        sql<string | null>`details ->> 'category'`.as("category"),
        sql<boolean | null>`details -> 'isExtraction'`.as("isExtraction"),
        sql<boolean | null>`details -> 'isMissing'`.as("isMissing"),
      ])
      .where("professional_id", "=", tenant.professionalId)
      .where("patient_id", "=", patientId)
      .where(IS_VALID_EVENT)
      .where(sql<boolean>`details -> 'teeth' <> '[]'`)
      .orderBy("created_at")
      .orderBy("id")
      .execute(),
  ]);
  return [...documents, ...events].map(({ id, teeth, ...facts }) => ({
    id,
    teeth,
    effect: getToothEffect(facts),
  }));
}

/** Throws a 404 for an unknown patient. */
export async function getDentalChart(tenant: Tenant, patientId: string): Promise<DentalChart> {
  const [references, plans] = await Promise.all([
    listToothReferences(tenant, patientId),
    listTreatmentPlans(tenant, patientId),
    getPatient(tenant, patientId),
  ]);
  return { teeth: deriveToothStates(references, plans), references };
}
