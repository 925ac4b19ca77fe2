import type { DocumentBody } from "@rubrica/clinical/documents";
import { listKindFields } from "@rubrica/clinical/generalDocuments";
import { listCurrentMedicineLines, listUnstatedMedicineLines } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { DocumentContext } from "@rubrica/clinical/printouts";
import { getIssuer } from "../account/issuer";
import type { Tenant } from "../db/tenantScope";
import { getPatientMedicines } from "../medicines/patientMedicines";
import { getZonedTime } from "../timeZones";

export type StoredDocumentContext = DocumentContext & {
  patient: Patient;
  professional: Awaited<ReturnType<typeof getIssuer>>;
};

/** True for a kind with a medicines field, and for any text that names the merge field. */
function usesMedicines(body: DocumentBody): boolean {
  return (
    listKindFields(body.kind).some((field) => field.type === "medicines") ||
    /patient\.medicines/i.test(JSON.stringify(body))
  );
}

/** With `bodies`, the context serves only those, and omits the medicines unless one uses them. */
export async function loadDocumentContext(
  tenant: Tenant,
  patient: Patient,
  bodies?: DocumentBody[],
): Promise<StoredDocumentContext> {
  const needsMedicines = bodies?.some(usesMedicines) ?? true;
  const [professional, medicines] = await Promise.all([
    getIssuer(tenant),
    needsMedicines ? getPatientMedicines(tenant, patient) : null,
  ]);
  const language = professional.documentLanguage;
  return {
    patient,
    professional,
    today: tenant.today,
    getCurrentDateTime: () => `${tenant.today}T${getZonedTime(tenant.now, tenant.timeZone)}`,
    currentMedicines: medicines ? listCurrentMedicineLines(medicines, language) : [],
    unstatedMedicines: medicines ? listUnstatedMedicineLines(medicines, language) : [],
  };
}
