import { deriveMedicines, type MedicineList } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { Tenant } from "../db/tenantScope";
import { loadMedicineHistory } from "./queries";

/** The complete list. The prescription `excludeDocumentId` counts as cancelled. */
export async function getPatientMedicines(
  tenant: Tenant,
  patient: Pick<Patient, "id" | "allergies">,
  { excludeDocumentId }: { excludeDocumentId?: string | null } = {},
): Promise<MedicineList> {
  const { records, actions } = await loadMedicineHistory(tenant, patient.id);
  const effectiveRecords = records.map((record) =>
    record.id === excludeDocumentId ? { ...record, isCancelled: true } : record,
  );
  return deriveMedicines(
    { records: effectiveRecords, actions },
    { today: tenant.today, allergyTags: patient.allergies },
  );
}
