import { compareText, type CalendarDate } from "@rubrica/clinical/common";
import { listPlannedRenewals, type PlannedRenewal } from "@rubrica/clinical/medicines";
import { computeThenYield } from "../capacity/computeThenYield";
import type { Tenant } from "../db/tenantScope";
import { loadMedicineHistory } from "./queries";

/** Keyed by the `originId` of the course. */
async function loadDismissedDueDates(
  tenant: Tenant,
  patientId: string,
): Promise<Map<string, CalendarDate>> {
  const rows = await tenant.db
    .selectFrom("renewal_dismissals")
    .select(["course_origin_id", "due_date"])
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .execute();
  return new Map(rows.map((row) => [row.course_origin_id, row.due_date]));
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
  const [history, dismissedDueDates] = await Promise.all([
    loadMedicineHistory(tenant, patientId),
    loadDismissedDueDates(tenant, patientId),
  ]);
  const plannedRenewals = await computeThenYield(() => listPlannedRenewals(history));
  const renewals = plannedRenewals.filter(
    ({ originId, dueDate }) => dismissedDueDates.get(originId) !== dueDate,
  );
  await storeRenewals(tenant, patientId, renewals);
}
