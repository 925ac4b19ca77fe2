import type { ClinicalDocument, DocumentBody } from "@rubrica/clinical/documents";
import {
  usesConditions,
  usesLatestValues,
  usesMedicines,
} from "@rubrica/clinical/generalDocuments";
import { listLetterMedicines, type MedicineSummary } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { DocumentContext } from "@rubrica/clinical/printouts";
import { getIssuer } from "../account/issuer";
import { getZonedTime } from "../common/timeZones";
import { listConditions } from "../conditions/queries";
import type { Tenant } from "../db/tenantScope";
import { getLatestValues } from "../measurements/latestValues";
import {
  getMedicineSummary,
  summarizeAfterIssuing,
  type AffectedMedicines,
} from "../medicines/affectedMedicines";
import { listPrescriptionDrafts } from "../medicines/patientMedicines";

export type StoredDocumentContext = DocumentContext & {
  patient: Patient;
  professional: Awaited<ReturnType<typeof getIssuer>>;
};

async function buildContext(
  tenant: Tenant,
  patient: Patient,
  bodies: DocumentBody[],
  medicines: MedicineSummary | null,
): Promise<StoredDocumentContext> {
  const [professional, conditions, latestValues] = await Promise.all([
    getIssuer(tenant),
    bodies.some(usesConditions) ? listConditions(tenant, patient.id) : undefined,
    bodies.some(usesLatestValues) ? getLatestValues(tenant, patient.id) : undefined,
  ]);
  return {
    patient,
    professional,
    today: tenant.today,
    getCurrentDateTime: () => `${tenant.today}T${getZonedTime(tenant.now, tenant.timeZone)}`,
    medicines: medicines ? listLetterMedicines(medicines, professional.documentLanguage) : [],
    conditions,
    latestValues,
  };
}

/** It holds the medicines, the conditions and the values only where one of `bodies` uses them. */
export async function loadDocumentContext(
  tenant: Tenant,
  patient: Patient,
  bodies: DocumentBody[],
): Promise<StoredDocumentContext> {
  const medicines = bodies.some(usesMedicines)
    ? await getMedicineSummary(tenant, patient.id)
    : null;
  return buildContext(tenant, patient, bodies, medicines);
}

/** The context of `drafts`, with the medicines as they will stand once all of them are issued. */
export async function loadBatchContext(
  tenant: Tenant,
  patient: Patient,
  medicines: AffectedMedicines | null,
  drafts: ClinicalDocument[],
): Promise<StoredDocumentContext> {
  if (!medicines || !drafts.some(usesMedicines)) return buildContext(tenant, patient, drafts, null);
  const summary = await summarizeAfterIssuing(medicines, listPrescriptionDrafts(drafts));
  return buildContext(tenant, patient, drafts, summary);
}
