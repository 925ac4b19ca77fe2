import { compareText, type CalendarDate } from "@rubrica/clinical/common";
import {
  listPlannedRenewals,
  type MedicineHistory,
  type MedicineList,
  type PlannedRenewal,
} from "@rubrica/clinical/medicines";
import { computeThenYield } from "../capacity/computeThenYield";
import type { Tenant } from "../db/tenantScope";
import { loadMedicineHistory } from "./queries";
import { replayAndStoreList } from "./storedLists";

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

async function deriveRenewals(
  tenant: Tenant,
  patientId: string,
  history: MedicineHistory,
): Promise<void> {
  const dismissedDueDates = await loadDismissedDueDates(tenant, patientId);
  const plannedRenewals = await computeThenYield(() => listPlannedRenewals(history));
  const renewals = plannedRenewals.filter(
    ({ originId, dueDate }) => dismissedDueDates.get(originId) !== dueDate,
  );
  await storeRenewals(tenant, patientId, renewals);
}

/** For a change that leaves the medicine history as it is. The patient is locked. */
export async function refreshRenewals(tenant: Tenant, patientId: string): Promise<void> {
  await deriveRenewals(tenant, patientId, await loadMedicineHistory(tenant, patientId));
}

/**
 * Rebuilds the rows that are derived from the patient's medicine history. Every transaction that
 * changes the history calls it after its last change, with the patient locked. Returns the complete
 * list, with no allergy flags.
 */
export async function refreshDerivedMedicineRows(
  tenant: Tenant,
  patientId: string,
): Promise<MedicineList> {
  const { history, list } = await replayAndStoreList(tenant, patientId);
  await deriveRenewals(tenant, patientId, history);
  return list;
}
