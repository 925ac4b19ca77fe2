import type { DocumentReference } from "@medplum/fhirtypes";
import type { Language } from "@rubrica/clinical/common";
import {
  describeRowForOthers,
  describeStoredFacts,
  formatExportedCancellation,
} from "@rubrica/clinical/documents";
import type { Patient } from "@rubrica/clinical/patients";
import { removeVerificationKey } from "@rubrica/clinical/printouts";
import { formatPrintoutText } from "@rubrica/clinical/recordExport";
import { getBodyTypeLabel } from "@rubrica/clinical/templates";
import type { IssuedDocumentRow } from "../queries";
import {
  createReference,
  createTextAttachment,
  type IdentifiedResource,
  type BundleContext,
} from "./elements";
import { FHIR_WORDING } from "./wording";

export function createTextDocument(
  { id, title, text }: { id: string; title: string; text: string },
  bundle: BundleContext,
): DocumentReference & { id: string } {
  return {
    resourceType: "DocumentReference",
    id,
    status: "current",
    type: { text: title },
    subject: bundle.patient,
    author: [bundle.practitioner],
    content: [{ attachment: createTextAttachment(title, text) }],
  };
}

function getDocumentStatus(document: IssuedDocumentRow): DocumentReference["status"] {
  if (document.status !== "cancelled") return "current";
  return document.replaced_by_id ? "superseded" : "entered-in-error";
}

type DocumentText = { title: string; text: string; summary: string };

/** A cancelled document may be another patient's, so its own title, summary and text are withheld. */
function buildDocumentText(document: IssuedDocumentRow, language: Language): DocumentText {
  const { body, printout, cancelled_date, cancel_reason } = document;
  if (cancelled_date) {
    const text = formatExportedCancellation(cancelled_date, cancel_reason, language);
    return { title: getBodyTypeLabel(body, language), text, summary: text };
  }
  if (!printout) throw new Error("Expected an issued document to have a printout");
  const row = describeStoredFacts(document.facts, language);
  const { label, summary } = describeRowForOthers(row, language);
  return { title: label, text: formatPrintoutText(removeVerificationKey(printout)), summary };
}

export function toDocumentReference(
  document: IssuedDocumentRow,
  bundle: BundleContext,
): IdentifiedResource {
  const { id, replaces_id: replacesId } = document;
  const { title, text, summary } = buildDocumentText(document, bundle.language);
  return {
    ...createTextDocument({ id, title, text }, bundle),
    masterIdentifier: { value: document.verification_code ?? "" },
    status: getDocumentStatus(document),
    date: document.sort_at.toISOString(),
    relatesTo: replacesId
      ? [{ code: "replaces", target: createReference("DocumentReference", replacesId) }]
      : [],
    description: summary,
  };
}

export function toServiceRequests(
  document: IssuedDocumentRow,
  bundle: BundleContext,
): IdentifiedResource[] {
  const isCancelled = document.status === "cancelled";
  return document.body.examItems.map((item) => ({
    resourceType: "ServiceRequest",
    id: item.id,
    requisition: { value: document.verification_code ?? "" },
    status: isCancelled ? "revoked" : "active",
    intent: "order",
    code: { text: item.examName },
    subject: bundle.patient,
    authoredOn: document.sort_at.toISOString(),
    requester: bundle.practitioner,
    reasonCode: isCancelled ? [] : [{ text: item.indication }],
    supportingInfo: [createReference("DocumentReference", document.id)],
  }));
}

/** The free-text notes of the patient form, if there are any. */
export function toPatientNotesReferences(
  { id: patientId, notes }: Patient,
  bundle: BundleContext,
): IdentifiedResource[] {
  if (!notes) return [];
  const id = `${patientId}-notes`;
  const title = FHIR_WORDING[bundle.language].patientNotes;
  return [createTextDocument({ id, title, text: notes }, bundle)];
}
