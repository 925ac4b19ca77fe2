import type { ClinicalDocument } from "@rubrica/clinical/documents";
import {
  addDrafts,
  cancelRecords,
  deriveMedicines,
  type MedicineList,
} from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import { computeThenYield } from "../capacity/computeThenYield";
import type { Tenant } from "../db/tenantScope";
import { loadMedicineHistory } from "./queries";

type ListOptions = {
  /** These prescriptions count as cancelled. */
  excludedDocumentIds?: string[];
  /** The prescription drafts among these count as issued now. */
  drafts?: ClinicalDocument[];
};

/** In order of creation, which is how prescriptions that were signed together are replayed. */
export function listPrescriptionDrafts(documents: ClinicalDocument[]): ClinicalDocument[] {
  return documents
    .filter(({ type, status }) => type === "prescription" && status === "draft")
    .sort((first, second) => (first.createdAt + first.id < second.createdAt + second.id ? -1 : 1));
}

/** The complete list. */
export async function getPatientMedicines(
  tenant: Tenant,
  patient: Pick<Patient, "id" | "allergies">,
  { excludedDocumentIds = [], drafts = [] }: ListOptions = {},
): Promise<MedicineList> {
  const history = cancelRecords(await loadMedicineHistory(tenant, patient.id), excludedDocumentIds);
  return computeThenYield(() =>
    deriveMedicines(addDrafts(history, listPrescriptionDrafts(drafts), tenant.today), {
      today: tenant.today,
      allergyTags: patient.allergies,
    }),
  );
}
