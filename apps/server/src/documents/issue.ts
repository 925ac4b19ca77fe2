import { foldText } from "@rubrica/clinical/common";
import {
  extractIssuedPrescriptionFacts,
  normalizeBody,
  type ClinicalDocument,
  type IssueBatchRequest,
} from "@rubrica/clinical/documents";
import { pinHistoryTicks } from "@rubrica/clinical/generalDocuments";
import { createIssuance } from "@rubrica/clinical/printouts";
import { isReplyKind } from "@rubrica/clinical/replies";
import { trackIssuedDocument } from "../answers/requestTracking";
import { ApiError, createConflictError, createValidationError } from "../common/errors";
import { getZonedTime } from "../common/timeZones";
import type { Tenant } from "../db/tenantScope";
import { refreshDerivedMedicineRows } from "../medicines/renewals";
import { lockPatient } from "../patients/queries";
import { markReplaced } from "./cancel";
import { toDescriptionColumns } from "./descriptionColumns";
import { getLeave } from "./leaveNotices";
import {
  findSignedPreview,
  getSharedPatientId,
  previewBatch,
  type PreviewedDraft,
} from "./preview";
import { DOCUMENT_COLUMNS, getDocument, lockDocument, toDocument } from "./queries";
import { findReplacementConflict } from "./replacement";
import { assertDraft, assertIssuable } from "./stateChecks";
import { generateVerificationKey, storeUniqueCode } from "./verificationCode";
import { insertVerificationKey } from "./verificationKeys";

type Review = IssueBatchRequest["documents"][number];
type ReviewedDocument = { document: ClinicalDocument; review: Review };
type VerifiedDraft = PreviewedDraft & { review: Review };

function createStalePreviewError(): ApiError {
  return createConflictError("stale_preview", {
    en: "The document or its alerts changed after the preview. Review it again before signing.",
    "pt-BR":
      "O documento ou seus alertas mudaram depois da prévia. Revise de novo antes de assinar.",
  });
}

/** True when an earlier request issued every document with the same fingerprint. */
async function isRetry(tenant: Tenant, batch: ReviewedDocument[]): Promise<boolean> {
  for (const { document, review } of batch) {
    const signedPreview = await findSignedPreview(tenant, document);
    if (document.status === "cancelled" || signedPreview?.fingerprint !== review.fingerprint) {
      return false;
    }
  }
  return true;
}

async function lockOriginal(
  tenant: Tenant,
  draft: ClinicalDocument,
  drafts: ClinicalDocument[],
): Promise<void> {
  if (!draft.replacesId) return;
  const original = await lockDocument(tenant, draft.replacesId);
  const conflict = findReplacementConflict(original, drafts);
  if (conflict) throw createConflictError("already_replaced", conflict);
}

function verifyDraft(previewedDraft: PreviewedDraft, reviews: Review[]): VerifiedDraft {
  const { draft, fieldErrors, report, preview } = previewedDraft;
  if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);

  const review = reviews.find(({ id }) => id === draft.id);
  if (review?.fingerprint !== preview.fingerprint) throw createStalePreviewError();

  const unreviewedAlert = report.alerts.find(
    (alert) => alert.severity === "major" && !review.reviewedAlertIds.includes(alert.id),
  );
  if (unreviewedAlert) {
    const message = {
      en: `Review this alert before issuing: ${unreviewedAlert.message.en}`,
      "pt-BR": `Revise este alerta antes de emitir: ${unreviewedAlert.message["pt-BR"]}`,
    };
    throw new ApiError(422, { code: "unreviewed_alerts", message });
  }
  return { ...previewedDraft, review };
}

function freezeDraft(
  tenant: Tenant,
  { draft, context, report, medicineChanges, preview, review }: VerifiedDraft,
  { publicUrl, batchIndex }: { publicUrl: string; batchIndex: number },
): Promise<ClinicalDocument> {
  const { printout, fingerprint } = preview;
  const description = toDescriptionColumns(draft, context);
  if (draft.type === "prescription") {
    const facts = extractIssuedPrescriptionFacts(draft.prescriptionItems, medicineChanges);
    description.facts = JSON.stringify(facts);
  }
  const pinnedBody =
    draft.type === "other" && normalizeBody({ ...draft, fields: pinHistoryTicks(draft, context) });
  const time = getZonedTime(tenant.now, tenant.timeZone);

  return storeUniqueCode(tenant.db, async (code) => {
    const key = generateVerificationKey();
    const issuance = createIssuance({
      code,
      key,
      offersReply: isReplyKind(draft.kind),
      date: tenant.today,
      time,
      publicUrl,
      language: printout.language,
    });
    const row = await tenant.db
      .updateTable("documents")
      .set({
        ...description,
        ...(pinnedBody && { body: JSON.stringify(pinnedBody) }),
        search_text: `${description.search_text} ${foldText(code)}`,
        status: "issued",
        revision: draft.revision + 1,
        verification_code: code,
        printout: JSON.stringify({ ...printout, issuance }),
        logo_image_id: context.professional.logoImageId,
        signature_image_id: context.professional.signatureImageId,
        fingerprint,
        alert_report: JSON.stringify(report),
        medicine_changes: JSON.stringify(medicineChanges),
        reviewed_alert_ids: report.alerts
          .map(({ id }) => id)
          .filter((id) => review.reviewedAlertIds.includes(id)),
        issued_at: tenant.now,
        conflict_copy_at: null,
        leave_last_day: getLeave(draft)?.lastDay ?? null,
        // Lists break a tie by the random `id`, so a batch is spaced a millisecond apart.
        sort_at: new Date(tenant.now.getTime() + batchIndex),
        calendar_date: tenant.today,
      })
      .where("professional_id", "=", tenant.professionalId)
      .where("id", "=", draft.id)
      .returning(DOCUMENT_COLUMNS)
      .executeTakeFirstOrThrow();
    await insertVerificationKey(tenant, { document: draft, context, key });
    return toDocument(row, tenant.language);
  });
}

/**
 * Issues one patient's drafts, all or none, and returns them in the order of `reviews`.
 * The caller verifies the signing credential first.
 */
export async function issueDocuments(
  tenant: Tenant,
  reviews: Review[],
  publicUrl: string,
): Promise<ClinicalDocument[]> {
  const unlockedDocuments = await Promise.all(reviews.map(({ id }) => getDocument(tenant, id)));
  // The patient lock serialises batches, and holds back allergy edits until the alerts are checked.
  const patient = await lockPatient(tenant, getSharedPatientId(unlockedDocuments));
  const batch: ReviewedDocument[] = [];
  for (const review of reviews)
    batch.push({ review, document: await lockDocument(tenant, review.id) });

  const documents = batch.map(({ document }) => document);
  if (await isRetry(tenant, batch)) return documents;
  documents.forEach(assertDraft);
  for (const { type } of documents) assertIssuable(patient, type);

  // A draft may have moved to another patient before it was locked.
  if (documents.some(({ patientId }) => patientId !== patient.id)) throw createStalePreviewError();
  for (const draft of documents) await lockOriginal(tenant, draft, documents);

  // Issuing a prescription changes the history that the other previews read, so verify all first.
  const previewedDrafts = await previewBatch(tenant, patient, documents);
  const verifiedDrafts = previewedDrafts.map((draft) => verifyDraft(draft, reviews));

  const issuedDocuments: ClinicalDocument[] = [];
  for (const [batchIndex, draft] of verifiedDrafts.entries()) {
    const issuedDocument = await freezeDraft(tenant, draft, { publicUrl, batchIndex });
    await trackIssuedDocument(tenant, issuedDocument);
    if (draft.original) await markReplaced(tenant, draft.original, issuedDocument);
    issuedDocuments.push(issuedDocument);
  }
  if (documents.some(({ type }) => type === "prescription")) {
    await refreshDerivedMedicineRows(tenant, patient.id);
  }
  return issuedDocuments;
}
