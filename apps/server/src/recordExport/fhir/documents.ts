import type { DocumentReference } from "@medplum/fhirtypes";
import { formatExportedCancellation } from "@rubrica/clinical/documents";
import { isEnteredInError, type HistoryEntry } from "@rubrica/clinical/history";
import { describeHistoryEntry } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import { formatPrintoutText } from "@rubrica/clinical/recordExport";
import { getBodyTypeLabel } from "@rubrica/clinical/templates";
import type { IssuedDocumentRow } from "../queries";
import {
  createReference,
  createTextAttachment,
  type IdentifiedResource,
  type RecordParties,
} from "./elements";

function createTextDocument(
  { id, title, text }: { id: string; title: string; text: string },
  parties: RecordParties,
): DocumentReference & { id: string } {
  return {
    resourceType: "DocumentReference",
    id,
    status: "current",
    type: { text: title },
    subject: parties.patient,
    author: [parties.practitioner],
    content: [{ attachment: createTextAttachment(title, text) }],
  };
}

function getDocumentStatus(document: IssuedDocumentRow): DocumentReference["status"] {
  if (document.status !== "cancelled") return "current";
  return document.replaced_by_id ? "superseded" : "entered-in-error";
}

type DocumentText = { title: string; text: string; summary: string };

/** A cancelled document may be another patient's, so its own title, summary and text are withheld. */
function buildDocumentText(document: IssuedDocumentRow): DocumentText {
  const { body, label, summary, printout, cancelled_date, cancel_reason } = document;
  if (cancelled_date) {
    const text = formatExportedCancellation(cancelled_date, cancel_reason, "en");
    return { title: getBodyTypeLabel(body, "en"), text, summary: text };
  }
  if (!printout) throw new Error("Expected an issued document to have a printout");
  return { title: label, text: formatPrintoutText(printout), summary };
}

export function toDocumentReference(
  document: IssuedDocumentRow,
  parties: RecordParties,
): IdentifiedResource {
  const { id, replaces_id: replacesId } = document;
  const { title, text, summary } = buildDocumentText(document);
  return {
    ...createTextDocument({ id, title, text }, parties),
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
  parties: RecordParties,
): IdentifiedResource[] {
  const isCancelled = document.status === "cancelled";
  return document.body.examItems.map((item) => ({
    resourceType: "ServiceRequest",
    id: item.id,
    requisition: { value: document.verification_code ?? "" },
    status: isCancelled ? "revoked" : "active",
    intent: "order",
    code: { text: item.examName },
    subject: parties.patient,
    authoredOn: document.sort_at.toISOString(),
    requester: parties.practitioner,
    reasonCode: isCancelled ? [] : [{ text: item.indication }],
    supportingInfo: [createReference("DocumentReference", document.id)],
  }));
}

/** A timeline entry that is not a document: a note with its addenda, or a recorded change. */
export function toEventReference(entry: HistoryEntry, parties: RecordParties): IdentifiedResource {
  const { title, details } = describeHistoryEntry(entry, "en");
  const text = [title, ...details].join("\n\n");
  return {
    ...createTextDocument({ id: entry.id, title, text }, parties),
    status: entry.type === "note" && isEnteredInError(entry) ? "entered-in-error" : "current",
    context: { period: { start: entry.date, end: entry.date } },
  };
}

/** The free-text notes of the patient form, if there are any. */
export function toPatientNotesReferences(
  { id: patientId, notes }: Patient,
  parties: RecordParties,
): IdentifiedResource[] {
  if (!notes) return [];
  const id = `${patientId}-notes`;
  return [createTextDocument({ id, title: "Patient notes", text: notes }, parties)];
}
