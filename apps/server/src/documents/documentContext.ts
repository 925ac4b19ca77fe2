import { listCurrentMedicineLines, listUnstatedMedicineLines } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { DocumentContext } from "@rubrica/clinical/printouts";
import { getIssuer } from "../account/issuer";
import type { Tenant } from "../db/tenantScope";
import { getPatientMedicines } from "../medicines/patientMedicines";

export type StoredDocumentContext = DocumentContext & {
  patient: Patient;
  professional: Awaited<ReturnType<typeof getIssuer>>;
};

export async function loadDocumentContext(
  tenant: Tenant,
  patient: Patient,
): Promise<StoredDocumentContext> {
  const [professional, medicines] = await Promise.all([
    getIssuer(tenant),
    getPatientMedicines(tenant, patient),
  ]);
  return {
    patient,
    professional,
    today: tenant.today,
    currentMedicines: listCurrentMedicineLines(medicines, professional.documentLanguage),
    unstatedMedicines: listUnstatedMedicineLines(medicines, professional.documentLanguage),
  };
}
