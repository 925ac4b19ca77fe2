import type { Reference, ServiceRequest } from "@medplum/fhirtypes";
import { describeRowForOthers, describeStoredFacts } from "@rubrica/clinical/documents";
import { getBodyTypeLabel } from "@rubrica/clinical/templates";
import type { IssuedDocumentRow } from "../queries";
import { createReference, type BundleContext, type IdentifiedResource } from "./elements";

/** The ServiceRequest that the entry answers, if any. */
export function listAnsweredRequests(
  entryId: string,
  { requestIdsByEntryId }: BundleContext,
): Reference<ServiceRequest>[] {
  const requestId = requestIdsByEntryId.get(entryId);
  return requestId ? [createReference("ServiceRequest", requestId)] : [];
}

/** A DocumentReference has no `basedOn`, so an answer names its request in `context.related`. */
export function linkToAnsweredRequest(
  resource: IdentifiedResource,
  bundle: BundleContext,
): IdentifiedResource {
  if (resource.resourceType !== "DocumentReference") return resource;
  const related = [
    ...listAnsweredRequests(resource.id, bundle),
    ...(resource.context?.related ?? []),
  ];
  return { ...resource, context: { ...resource.context, related } };
}

/**
 * The whole request, for its answers to refer to: an answer does not say which exam it is for.
 * It shares `requisition` with the ServiceRequest of each exam.
 */
export function toAnsweredServiceRequest(
  document: IssuedDocumentRow,
  { patient, practitioner, language }: BundleContext,
): IdentifiedResource {
  const isCancelled = document.status === "cancelled";
  // As in `toDocumentReference`, a cancelled document's own label is withheld.
  const text = isCancelled
    ? getBodyTypeLabel(document.body, language)
    : describeRowForOthers(describeStoredFacts(document.facts, language), language).label;
  return {
    resourceType: "ServiceRequest",
    id: document.id,
    requisition: { value: document.verification_code ?? "" },
    status: isCancelled ? "revoked" : "completed",
    intent: "order",
    code: { text },
    subject: patient,
    authoredOn: document.sort_at.toISOString(),
    requester: practitioner,
    supportingInfo: [createReference("DocumentReference", document.id)],
  };
}
