import { hash } from "node:crypto";
import type { AlertReport } from "@rubrica/clinical/alerts";
import {
  buildDocumentPrintout,
  type ClinicalDocument,
  type DocumentPreview,
} from "@rubrica/clinical/documents";
import type { Patient } from "@rubrica/clinical/patients";
import type { Tenant } from "../db/tenantScope";
import { checkPrescription } from "../decisionSupport/checkPrescription";
import { createValidationError } from "../http/errors";
import { getPatient } from "../patients/queries";
import { loadDocumentContext, type StoredDocumentContext } from "./documentContext";
import { toDraftContent } from "./draftContent";
import { getDocument } from "./queries";

type PreviewInput = {
  draft: ClinicalDocument;
  /** The documents that are issued together with `draft`. May include it. */
  batch: ClinicalDocument[];
  original: ClinicalDocument | null;
  context: StoredDocumentContext;
};

/** Throws a 422 unless all `documents` have one patient. */
export function getSharedPatientId(documents: ClinicalDocument[]): string {
  const [patientId, otherPatientId] = new Set(documents.map((document) => document.patientId));
  if (!patientId || otherPatientId) {
    throw createValidationError({
      documents: "Only one patient's documents can be signed together.",
    });
  }
  return patientId;
}

// The other drafts of the batch are not in the patient's history yet, so their items are checked too.
async function checkAlerts(
  tenant: Tenant,
  patient: Patient,
  draft: ClinicalDocument,
  batch: ClinicalDocument[],
): Promise<AlertReport> {
  const ownItems = draft.prescriptionItems;
  if (ownItems.length === 0) return { alerts: [], unchecked: [] };

  const otherItems = batch
    .filter(({ id, status }) => id !== draft.id && status === "draft")
    .sort((first, second) => first.id.localeCompare(second.id))
    .flatMap((document) => document.prescriptionItems);
  const report = await checkPrescription(tenant, {
    patient,
    items: [...ownItems, ...otherItems],
    replacesId: draft.replacesId,
  });

  const foreignDrugNames = new Set(otherItems.map((item) => item.drugName));
  for (const item of ownItems) foreignDrugNames.delete(item.drugName);
  return {
    alerts: report.alerts
      .map((alert) => ({
        ...alert,
        itemIndexes: alert.itemIndexes.filter((index) => index < ownItems.length),
      }))
      .filter((alert) => alert.itemIndexes.length > 0),
    unchecked: report.unchecked.filter((name) => !foreignDrugNames.has(name)),
  };
}

export async function buildPreview(
  tenant: Tenant,
  { draft, batch, original, context }: PreviewInput,
): Promise<DocumentPreview> {
  const content = toDraftContent(draft);
  const printout = buildDocumentPrintout(content.body, context, original);
  const report = await checkAlerts(tenant, context.patient, draft, batch);
  // `content` adds what is signed but not printed, such as the patient's id.
  const fingerprint = hash("sha256", JSON.stringify([content, printout, report]), "hex");
  return { ...report, printout, fingerprint };
}

/** The preview that an issued document was signed with, or null for a draft. */
export async function findSignedPreview(
  tenant: Tenant,
  { id, printout }: ClinicalDocument,
): Promise<DocumentPreview | null> {
  if (!printout) return null;
  const { fingerprint, alert_report } = await tenant.db
    .selectFrom("documents")
    .select(["fingerprint", "alert_report"])
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .$narrowType<{ fingerprint: string; alert_report: AlertReport }>()
    .executeTakeFirstOrThrow();
  return { ...alert_report, printout, fingerprint };
}

export async function previewDocument(
  tenant: Tenant,
  id: string,
  signedWithIds: string[] = [],
): Promise<DocumentPreview> {
  const [draft, batch] = await Promise.all([
    getDocument(tenant, id),
    Promise.all([...new Set(signedWithIds)].map((otherId) => getDocument(tenant, otherId))),
  ]);
  const patientId = getSharedPatientId([draft, ...batch]);
  const signedPreview = await findSignedPreview(tenant, draft);
  if (signedPreview) return signedPreview;

  const [patient, original] = await Promise.all([
    getPatient(tenant, patientId),
    draft.replacesId ? getDocument(tenant, draft.replacesId) : null,
  ]);
  const context = await loadDocumentContext(tenant, patient, [draft]);
  return buildPreview(tenant, { draft, batch, original, context });
}
