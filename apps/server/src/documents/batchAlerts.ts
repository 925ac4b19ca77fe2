import type { LocalizedAlertReport } from "@rubrica/clinical/alerts";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { Patient } from "@rubrica/clinical/patients";
import type { Tenant } from "../db/tenantScope";
import { checkPrescription } from "../decisionSupport/checkPrescription";
import { summarizeAfterCancelling, type AffectedMedicines } from "../medicines/affectedMedicines";

type BatchItem = { draftId: string; itemIndex: number; drugName: string };

/** The `itemIndexes` of `report` refer to `items`. */
type BatchAlerts = { report: LocalizedAlertReport; items: BatchItem[] };

/** Checks the items of all `drafts` as one prescription: none is in the patient's history yet. */
export async function checkBatch(
  tenant: Tenant,
  patient: Patient,
  medicines: AffectedMedicines,
  drafts: ClinicalDocument[],
): Promise<BatchAlerts> {
  // Sorted, so that alert ids and fingerprints do not depend on the order of the request.
  const sortedDrafts = drafts.toSorted((first, second) => first.id.localeCompare(second.id));
  const report = await checkPrescription(tenant, {
    patient,
    medicines: await summarizeAfterCancelling(medicines),
    items: sortedDrafts.flatMap((draft) => draft.prescriptionItems),
  });
  const items = sortedDrafts.flatMap(({ id: draftId, prescriptionItems }) =>
    prescriptionItems.map(({ drugName }, itemIndex) => ({ draftId, itemIndex, drugName })),
  );
  return { report, items };
}

/** The alerts that concern an item of `draft`, with `itemIndexes` into its own items. */
export function selectDraftAlerts(
  { report, items }: BatchAlerts,
  draft: ClinicalDocument,
): LocalizedAlertReport {
  if (draft.prescriptionItems.length === 0) return { alerts: [], unchecked: [] };

  // Filtering first is several times faster, since most alerts of a large batch concern other drafts.
  const alerts = report.alerts
    .filter((alert) => alert.itemIndexes.some((index) => items[index]?.draftId === draft.id))
    .map((alert) => {
      const itemIndexes = alert.itemIndexes.flatMap((index) => {
        const item = items[index];
        return item?.draftId === draft.id ? item.itemIndex : [];
      });
      return { ...alert, itemIndexes };
    });

  const foreignDrugNames = new Set(items.map((item) => item.drugName));
  for (const item of draft.prescriptionItems) foreignDrugNames.delete(item.drugName);
  return { alerts, unchecked: report.unchecked.filter((name) => !foreignDrugNames.has(name)) };
}
