import { deriveMedicines, type MedicineList } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { Tenant } from "../db/tenantScope";
import { loadMedicineHistory } from "./queries";

/** The complete list. The prescriptions of `excludedDocumentIds` count as cancelled. */
export async function getPatientMedicines(
  tenant: Tenant,
  patient: Pick<Patient, "id" | "allergies">,
  { excludedDocumentIds = [] }: { excludedDocumentIds?: string[] } = {},
): Promise<MedicineList> {
  const { records, actions } = await loadMedicineHistory(tenant, patient.id);
  const effectiveRecords = records.map((record) =>
    excludedDocumentIds.includes(record.id) ? { ...record, isCancelled: true } : record,
  );
  return deriveMedicines(
    { records: effectiveRecords, actions },
    { today: tenant.today, allergyTags: patient.allergies },
  );
}
