import { getIngredientKey, type PrescriptionItem } from "@rubrica/clinical/documents";
import {
  addDrafts,
  cancelRecords,
  rederiveMedicines,
  type MedicineHistory,
  type MedicineSummary,
  type PrescriptionDraft,
} from "@rubrica/clinical/medicines";
import { computeThenYield } from "../capacity/computeThenYield";
import type { Tenant } from "../db/tenantScope";
import { listPrescriptions, loadMedicineHistory } from "./queries";
import { findStoredSummary, replayAndStoreList } from "./storedLists";

/** What is about to be prescribed, and the prescriptions that are about to be cancelled. */
type PlannedChange = { items: PrescriptionItem[]; cancelledIds: string[] };

/** A patient's medicines, with enough of the history to replay those that a change affects. */
export type AffectedMedicines = {
  summary: MedicineSummary;
  /** Gives the right rows only for `ingredientKeys`. */
  history: MedicineHistory;
  ingredientKeys: Set<string>;
  cancelledIds: string[];
};

/** False when an item replaces a course of another medicine, or one that does not exist. */
function hasReplacedCourses({ records }: MedicineHistory, items: PrescriptionItem[]): boolean {
  return items.every(
    ({ replacedCourseId }) =>
      !replacedCourseId ||
      records.some((record) => record.items.some(({ id }) => id === replacedCourseId)),
  );
}

export async function loadAffectedMedicines(
  tenant: Tenant,
  patientId: string,
  { items, cancelledIds }: PlannedChange,
): Promise<AffectedMedicines> {
  const cancelledRecords =
    cancelledIds.length > 0 ? await listPrescriptions(tenant, patientId, cancelledIds) : [];
  const changedItems = [...items, ...cancelledRecords.flatMap((record) => record.items)];
  const change = { ingredientKeys: new Set(changedItems.map(getIngredientKey)), cancelledIds };

  const stored = await findStoredSummary(tenant, patientId, [...change.ingredientKeys]);
  if (!stored) {
    const { history, list } = await replayAndStoreList(tenant, patientId);
    return { summary: list, history, ...change };
  }
  const { summary, entryIds } = stored;
  if (changedItems.length === 0) {
    return { summary, history: { records: [], actions: [] }, ...change };
  }
  const history = await loadMedicineHistory(tenant, patientId, entryIds);
  if (hasReplacedCourses(history, items)) return { summary, history, ...change };
  return { summary, history: await loadMedicineHistory(tenant, patientId), ...change };
}

export async function getMedicineSummary(
  tenant: Tenant,
  patientId: string,
): Promise<MedicineSummary> {
  return (await loadAffectedMedicines(tenant, patientId, { items: [], cancelledIds: [] })).summary;
}

function rederiveAffected(
  { summary, ingredientKeys }: AffectedMedicines,
  history: MedicineHistory,
): Promise<MedicineSummary> {
  return computeThenYield(() => rederiveMedicines(summary, history, ingredientKeys));
}

/** The medicines without the courses of `cancelledIds`. */
export async function summarizeAfterCancelling(
  medicines: AffectedMedicines,
): Promise<MedicineSummary> {
  const { summary, history, cancelledIds } = medicines;
  if (cancelledIds.length === 0) return summary;
  return rederiveAffected(medicines, cancelRecords(history, cancelledIds));
}

/** The medicines once `drafts`, for which `medicines` were loaded, are issued. */
export async function summarizeAfterIssuing(
  medicines: AffectedMedicines,
  drafts: PrescriptionDraft[],
): Promise<MedicineSummary> {
  const { summary, history } = medicines;
  if (drafts.length === 0) return summary;
  return rederiveAffected(medicines, addDrafts(history, drafts, summary.today));
}
