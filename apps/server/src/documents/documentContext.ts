import type { ClinicalDocument, DocumentBody } from "@rubrica/clinical/documents";
import { usesMedicines } from "@rubrica/clinical/generalDocuments";
import { listLetterMedicines } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { DocumentContext } from "@rubrica/clinical/printouts";
import { getIssuer } from "../account/issuer";
import { getZonedTime } from "../common/timeZones";
import type { Tenant } from "../db/tenantScope";
import { getPatientMedicines } from "../medicines/patientMedicines";

export type StoredDocumentContext = DocumentContext & {
  patient: Patient;
  professional: Awaited<ReturnType<typeof getIssuer>>;
};

/** With `bodies`, the context serves only those, and omits the medicines unless one uses them. */
export async function loadDocumentContext(
  tenant: Tenant,
  patient: Patient,
  bodies?: DocumentBody[],
  drafts: ClinicalDocument[] = [],
): Promise<StoredDocumentContext> {
  const needsMedicines = bodies?.some(usesMedicines) ?? true;
  const [professional, medicines] = await Promise.all([
    getIssuer(tenant),
    needsMedicines ? getPatientMedicines(tenant, patient, { drafts }) : null,
  ]);
  const language = professional.documentLanguage;
  return {
    patient,
    professional,
    today: tenant.today,
    getCurrentDateTime: () => `${tenant.today}T${getZonedTime(tenant.now, tenant.timeZone)}`,
    medicines: medicines ? listLetterMedicines(medicines, language) : [],
  };
}

/** The context of `drafts`, with the medicines as they will stand once all of them are issued. */
export function loadBatchContext(
  tenant: Tenant,
  patient: Patient,
  drafts: ClinicalDocument[],
): Promise<StoredDocumentContext> {
  return loadDocumentContext(tenant, patient, drafts, drafts);
}
