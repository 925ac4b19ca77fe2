import { hash } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import {
  localizeAlertReport,
  storedAlertReportSchema,
  type LocalizedAlertReport,
} from "@rubrica/clinical/alerts";
import {
  createLocalized,
  localizeFieldErrors,
  type Localized,
  type LocalizedFieldErrors,
} from "@rubrica/clinical/common";
import {
  buildDocumentPrintout,
  DECEASED_PATIENT_MESSAGE,
  findIssueRestriction,
  MAX_BATCH_ITEM_COUNT,
  storedMedicineChangesSchema,
  validateDocumentBody,
  type ClinicalDocument,
  type DocumentPreview,
  type MedicineChange,
} from "@rubrica/clinical/documents";
import { usesMedicines } from "@rubrica/clinical/generalDocuments";
import type { Patient } from "@rubrica/clinical/patients";
import { createValidationError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { loadAffectedMedicines, type AffectedMedicines } from "../medicines/affectedMedicines";
import { findExcerptErrors } from "../medicines/excerpts";
import { previewMedicineChanges } from "../medicines/medicineChanges";
import { getPatient } from "../patients/queries";
import { checkBatch, selectDraftAlerts } from "./batchAlerts";
import { loadBatchContext, type StoredDocumentContext } from "./documentContext";
import { toDraftContent } from "./draftContent";
import { listLeaveNotices } from "./leaveNotices";
import { getDocument } from "./queries";
import { findReplacementConflict } from "./replacement";
import { listWaitingPrescriptionNotices } from "./waitingPrescriptionNotices";

const MAX_BATCH_PRINTOUT_LENGTH = 2_000_000;

/** A draft's preview, with the inputs that it was built from. */
export type PreviewedDraft = {
  draft: ClinicalDocument;
  /** The document that `draft` corrects. */
  original: ClinicalDocument | null;
  context: StoredDocumentContext;
  fieldErrors: LocalizedFieldErrors;
  report: LocalizedAlertReport;
  medicineChanges: Localized<MedicineChange[]>;
  preview: DocumentPreview;
};

/** Throws a 422 unless all `documents` have one patient. */
export function getSharedPatientId(documents: ClinicalDocument[]): string {
  const [patientId, otherPatientId] = new Set(documents.map((document) => document.patientId));
  if (!patientId || otherPatientId) {
    throw createValidationError({
      documents: {
        en: "Only one patient's documents can be signed together.",
        "pt-BR": "Só documentos do mesmo paciente podem ser assinados juntos.",
      },
    });
  }
  return patientId;
}

/** Runs before the alerts, whose cost is quadratic in the number of items. */
function assertBatchItemCount(drafts: ClinicalDocument[]): void {
  const itemCount = drafts.flatMap((draft) => draft.prescriptionItems).length;
  // One draft always has a preview, whose `issueErrors` name its own limit.
  if (drafts.length > 1 && itemCount > MAX_BATCH_ITEM_COUNT) {
    throw createValidationError({
      documents: {
        en: `These prescriptions hold ${itemCount} medicines. At most ${MAX_BATCH_ITEM_COUNT} can be signed together.`,
        "pt-BR": `Estas receitas somam ${itemCount} medicamentos. É possível assinar até ${MAX_BATCH_ITEM_COUNT} de uma vez.`,
      },
    });
  }
}

function assertBatchPrintoutLength(printoutLength: number): void {
  if (printoutLength > MAX_BATCH_PRINTOUT_LENGTH) {
    throw createValidationError({
      documents: {
        en: "This is too much text to sign at once. The limit is 2 million characters.",
        "pt-BR": "É texto demais para assinar de uma vez. O limite é de 2 milhões de caracteres.",
      },
    });
  }
}

/** Null when no draft prescribes or lists medicines, since nothing then reads them. */
async function loadBatchMedicines(
  tenant: Tenant,
  patientId: string,
  drafts: ClinicalDocument[],
): Promise<AffectedMedicines | null> {
  if (!drafts.some((draft) => draft.type === "prescription" || usesMedicines(draft))) return null;
  return loadAffectedMedicines(tenant, patientId, {
    items: drafts.flatMap((draft) => draft.prescriptionItems),
    cancelledIds: drafts.flatMap((draft) => draft.replacesId ?? []),
  });
}

/** Previews `drafts` as signed together, in their order. Issue calls this under its locks. */
export async function previewBatch(
  tenant: Tenant,
  patient: Patient,
  drafts: ClinicalDocument[],
): Promise<PreviewedDraft[]> {
  assertBatchItemCount(drafts);
  const medicines = await loadBatchMedicines(tenant, patient.id, drafts);
  // Each can replay medicines. Run together, they would block the event loop as one step.
  const context = await loadBatchContext(tenant, patient, medicines, drafts);
  const batchAlerts = medicines && (await checkBatch(tenant, patient, medicines, drafts));
  const changesByDraftId =
    medicines && (await previewMedicineChanges(tenant, medicines.history, drafts));

  const previewedDrafts: PreviewedDraft[] = [];
  let printoutLength = 0;
  for (const draft of drafts) {
    // Lets other requests run between the drafts of a large batch.
    await setImmediate();
    const original = draft.replacesId ? await getDocument(tenant, draft.replacesId) : null;
    const content = toDraftContent(draft);
    const printout = buildDocumentPrintout(content.body, context, original);
    const printoutJson = JSON.stringify(printout);
    printoutLength += printoutJson.length;
    assertBatchPrintoutLength(printoutLength);
    const report = batchAlerts
      ? selectDraftAlerts(batchAlerts, draft)
      : { alerts: [], unchecked: [] };
    const medicineChanges = changesByDraftId?.get(draft.id) ?? createLocalized(() => []);
    // `content` adds what is signed but not printed, such as the patient's id. Wording is hashed in
    // one fixed language, so that a preview in one language can be signed in the other.
    const fingerprint = hash(
      "sha256",
      JSON.stringify([content, printout, localizeAlertReport(report, "en"), medicineChanges.en]),
      "hex",
    );
    const notices = [
      ...(await listLeaveNotices(tenant, draft, drafts)),
      // After a death, no draft prescription can be signed with the letter.
      ...(patient.deathDate ? [] : await listWaitingPrescriptionNotices(tenant, draft, drafts)),
    ];
    const conflict =
      findIssueRestriction(patient, draft.type) === "deceased"
        ? DECEASED_PATIENT_MESSAGE
        : original && findReplacementConflict(original, drafts);
    const fieldErrors = {
      ...findExcerptErrors(draft, printoutJson),
      ...validateDocumentBody(content.body, context, original),
    };
    const issueErrors = conflict
      ? [conflict[tenant.language]]
      : [...new Set(Object.values(localizeFieldErrors(fieldErrors, tenant.language)))];
    const preview = {
      id: draft.id,
      ...localizeAlertReport(report, tenant.language),
      medicineChanges: medicineChanges[tenant.language],
      notices,
      issueErrors,
      printout,
      fingerprint,
    };
    previewedDrafts.push({
      draft,
      original,
      context,
      fieldErrors,
      report,
      medicineChanges,
      preview,
    });
  }
  return previewedDrafts;
}

/** The preview that an issued document was signed with, or null for a draft. */
export async function findSignedPreview(
  tenant: Tenant,
  { id, printout }: ClinicalDocument,
): Promise<DocumentPreview | null> {
  if (!printout) return null;
  const { fingerprint, alert_report, medicine_changes } = await tenant.db
    .selectFrom("documents")
    .select(["fingerprint", "alert_report", "medicine_changes"])
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .$narrowType<{ fingerprint: string }>()
    .executeTakeFirstOrThrow();
  return {
    id,
    ...localizeAlertReport(storedAlertReportSchema.parse(alert_report), tenant.language),
    medicineChanges: storedMedicineChangesSchema.parse(medicine_changes)[tenant.language],
    notices: [],
    issueErrors: [],
    printout,
    fingerprint,
  };
}

/** One preview for each distinct id, in order. The drafts among them form one batch. */
export async function previewDocuments(tenant: Tenant, ids: string[]): Promise<DocumentPreview[]> {
  const documents = await Promise.all([...new Set(ids)].map((id) => getDocument(tenant, id)));
  const patient = await getPatient(tenant, getSharedPatientId(documents));
  const drafts = documents.filter(({ status }) => status === "draft");
  const [previewedDrafts, signedPreviews] = await Promise.all([
    previewBatch(tenant, patient, drafts),
    Promise.all(documents.map((document) => findSignedPreview(tenant, document))),
  ]);
  const previews = [...previewedDrafts.map(({ preview }) => preview), ...signedPreviews];
  return documents.flatMap(({ id }) => previews.find((preview) => preview?.id === id) ?? []);
}
