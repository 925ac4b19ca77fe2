import type { Localized } from "@rubrica/clinical/common";
import {
  describeStoredFacts,
  type CancellationPreview,
  type ClinicalDocument,
  type MedicineChange,
} from "@rubrica/clinical/documents";
import {
  addDrafts,
  cancelRecords,
  listMedicineChanges,
  type MedicineHistory,
} from "@rubrica/clinical/medicines";
import { computeThenYield } from "../capacity/computeThenYield";
import type { Tenant } from "../db/tenantScope";
import { loadAffectedMedicines } from "./affectedMedicines";
import { listPrescriptionDrafts } from "./patientMedicines";

/** What each prescription among `drafts` changes, after the ones before it. Keyed by draft id. */
export async function previewMedicineChanges(
  tenant: Tenant,
  storedHistory: MedicineHistory,
  drafts: ClinicalDocument[],
): Promise<Map<string, Localized<MedicineChange[]>>> {
  const changesByDraftId = new Map<string, Localized<MedicineChange[]>>();
  const prescriptions = listPrescriptionDrafts(drafts);
  if (prescriptions.length === 0) return changesByDraftId;

  let history = storedHistory;
  for (const draft of prescriptions) {
    const updatedHistory = addDrafts(history, [draft], tenant.today);
    const changes = await computeThenYield(() =>
      listMedicineChanges(history, updatedHistory, tenant.today),
    );
    changesByDraftId.set(draft.id, changes);
    history = updatedHistory;
  }
  return changesByDraftId;
}

/** Empty unless `document` is a valid, issued prescription. */
export async function previewCancellation(
  tenant: Tenant,
  { id, type, status, patientId, issuedAt }: ClinicalDocument,
): Promise<CancellationPreview> {
  if (type !== "prescription" || !issuedAt || status === "cancelled") {
    return { medicineChanges: [], letters: [] };
  }
  const [{ history }, letterRows] = await Promise.all([
    loadAffectedMedicines(tenant, patientId, { items: [], cancelledIds: [id] }),
    tenant.db
      .selectFrom("documents")
      .select(["id", "facts"])
      .where("professional_id", "=", tenant.professionalId)
      .where("patient_id", "=", patientId)
      // Documents that are signed together share their time of issue.
      .where("issued_at", "=", new Date(issuedAt))
      .where("type", "=", "other")
      .where("status", "!=", "cancelled")
      .orderBy("created_at")
      .execute(),
  ]);
  const letters = letterRows.map((row) => ({
    id: row.id,
    label: describeStoredFacts(row.facts, tenant.language).label,
  }));
  const medicineChanges = await computeThenYield(() =>
    listMedicineChanges(history, cancelRecords(history, [id]), tenant.today),
  );
  return { medicineChanges: medicineChanges[tenant.language], letters };
}
