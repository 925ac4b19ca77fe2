import type { ClinicalDocument } from "@rubrica/clinical/documents";
import {
  addAllergyFlags,
  deriveMedicines,
  type MedicineHistory,
  type MedicineList,
} from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import { computeThenYield } from "../capacity/computeThenYield";
import type { Tenant } from "../db/tenantScope";
import { loadMedicineHistory } from "./queries";

/** In order of creation, which is how prescriptions that were signed together are replayed. */
export function listPrescriptionDrafts(documents: ClinicalDocument[]): ClinicalDocument[] {
  return documents
    .filter(({ type, status }) => type === "prescription" && status === "draft")
    .sort((first, second) => (first.createdAt + first.id < second.createdAt + second.id ? -1 : 1));
}

export function replayMedicineHistory(
  { today }: Tenant,
  history: MedicineHistory,
): Promise<MedicineList> {
  return computeThenYield(() => deriveMedicines(history, { today }));
}

/** The complete list, with its allergy flags in the reader's language. */
export async function getPatientMedicines(
  tenant: Tenant,
  patient: Pick<Patient, "id" | "allergies">,
): Promise<MedicineList> {
  const list = await replayMedicineHistory(tenant, await loadMedicineHistory(tenant, patient.id));
  return addAllergyFlags(list, patient.allergies, tenant.language);
}
