import type { ClinicalDocument, DocumentBody } from "@rubrica/clinical/documents";
import { usesMedicines } from "@rubrica/clinical/generalDocuments";
import {
  addDrafts,
  listLetterMedicines,
  type MedicineHistory,
  type MedicineList,
} from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { DocumentContext } from "@rubrica/clinical/printouts";
import { getIssuer } from "../account/issuer";
import { getZonedTime } from "../common/timeZones";
import type { Tenant } from "../db/tenantScope";
import {
  getPatientMedicines,
  listPrescriptionDrafts,
  replayMedicineHistory,
} from "../medicines/patientMedicines";

export type StoredDocumentContext = DocumentContext & {
  patient: Patient;
  professional: Awaited<ReturnType<typeof getIssuer>>;
};

async function buildContext(
  tenant: Tenant,
  patient: Patient,
  medicines: MedicineList | null,
): Promise<StoredDocumentContext> {
  const professional = await getIssuer(tenant);
  return {
    patient,
    professional,
    today: tenant.today,
    getCurrentDateTime: () => `${tenant.today}T${getZonedTime(tenant.now, tenant.timeZone)}`,
    medicines: medicines ? listLetterMedicines(medicines, professional.documentLanguage) : [],
  };
}

/** With `bodies`, the context serves only those, and omits the medicines unless one uses them. */
export async function loadDocumentContext(
  tenant: Tenant,
  patient: Patient,
  bodies?: DocumentBody[],
): Promise<StoredDocumentContext> {
  if (bodies && !bodies.some(usesMedicines)) return buildContext(tenant, patient, null);
  return buildContext(tenant, patient, await getPatientMedicines(tenant, patient));
}

/** The context of `drafts`, with the medicines as they will stand once all of them are issued. */
export async function loadBatchContext(
  tenant: Tenant,
  patient: Patient,
  history: MedicineHistory,
  drafts: ClinicalDocument[],
): Promise<StoredDocumentContext> {
  if (!drafts.some(usesMedicines)) return buildContext(tenant, patient, null);
  const issuedHistory = addDrafts(history, listPrescriptionDrafts(drafts), tenant.today);
  return buildContext(tenant, patient, await replayMedicineHistory(tenant, issuedHistory));
}
