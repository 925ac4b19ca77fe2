import type { DrugCheckInput, LocalizedAlertReport } from "@rubrica/clinical/alerts";
import { listCourses, type MedicineList } from "@rubrica/clinical/medicines";
import { ApiError } from "../common/errors";
import type { Db } from "../db/database";
import { checkDrugs } from "../decisionSupport/checkPrescription";
import { listRunningDrugs } from "../decisionSupport/earlierDrugs";

/** Leaves out the alerts that `input.items` raise among themselves. */
async function checkAcrossRecords(db: Db, input: DrugCheckInput): Promise<LocalizedAlertReport> {
  const report = await checkDrugs(db, input);
  const ownReport = await checkDrugs(db, { ...input, earlierDrugs: [] });
  const ownAlertIds = new Set(ownReport.alerts.map(({ id }) => id));
  const alerts = report.alerts
    .filter(({ id }) => !ownAlertIds.has(id))
    .map((alert) => ({ ...alert, itemIndexes: [] }));
  return { alerts, unchecked: report.unchecked };
}

/** Checks the running courses that `combined` takes from `kept` against its other ones. */
export async function checkMergeInteractions(
  db: Db,
  { kept, combined }: Record<"kept" | "combined", MedicineList>,
): Promise<LocalizedAlertReport> {
  const keptCourseIds = new Set(listCourses(kept).map(({ id }) => id));
  const drugs = listRunningDrugs(combined);
  const earlierDrugs = drugs.filter(({ id }) => keptCourseIds.has(id));
  const items = drugs.filter(({ id }) => !keptCourseIds.has(id));
  if (items.length === 0 || earlierDrugs.length === 0) return { alerts: [], unchecked: [] };

  try {
    return await checkAcrossRecords(db, { items, earlierDrugs, allergyTags: [] });
  } catch (error) {
    // The limit on the size of a drug check must not prevent a merge.
    if (!(error instanceof ApiError)) throw error;
    return { alerts: [], unchecked: [...new Set(drugs.map(({ drugName }) => drugName))] };
  }
}
