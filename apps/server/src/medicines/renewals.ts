import { compareText } from "@rubrica/clinical/common";
import { listPlannedRenewals, type PlannedRenewal } from "@rubrica/clinical/medicines";
import { computeThenYield } from "../capacity/computeThenYield";
import type { Tenant } from "../db/tenantScope";
import { loadMedicineHistory } from "./queries";

async function listDismissedOriginIds(tenant: Tenant, patientId: string): Promise<Set<string>> {
  const rows = await tenant.db
    .selectFrom("renewal_dismissals")
    .select("course_origin_id")
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .execute();
  return new Set(rows.map((row) => row.course_origin_id));
}

export function sortByDueDate(renewals: PlannedRenewal[]): PlannedRenewal[] {
  return renewals.toSorted((first, second) => compareText(first.dueDate, second.dueDate));
}

async function storeRenewals(
  { db, professionalId }: Tenant,
  patientId: string,
  renewals: PlannedRenewal[],
): Promise<void> {
  const key = { professional_id: professionalId, patient_id: patientId };
  const [firstNoticed] = renewals;
  const [firstDue] = sortByDueDate(renewals);
  if (!firstNoticed || !firstDue) {
    await db
      .deleteFrom("patient_renewals")
      .where((expression) => expression.and(key))
      .execute();
    return;
  }

  const columns = {
    id: firstNoticed.originId,
    notice_date: firstNoticed.noticeDate,
    due_date: firstDue.dueDate,
    renewals: JSON.stringify(renewals),
  };
  await db
    .insertInto("patient_renewals")
    .values({ ...key, ...columns })
    .onConflict((conflict) =>
      conflict.columns(["professional_id", "patient_id"]).doUpdateSet(columns),
    )
    .execute();
}

/**
 * Rebuilds the rows that are derived from the patient's medicine history. Every transaction that
 * changes the history calls it after its last change, with the patient locked.
 */
export async function refreshDerivedMedicineRows(tenant: Tenant, patientId: string): Promise<void> {
  const [history, dismissedOriginIds] = await Promise.all([
    loadMedicineHistory(tenant, patientId),
    listDismissedOriginIds(tenant, patientId),
  ]);
  const plannedRenewals = await computeThenYield(() => listPlannedRenewals(history));
  const renewals = plannedRenewals.filter(({ originId }) => !dismissedOriginIds.has(originId));
  await storeRenewals(tenant, patientId, renewals);
}
