import type { Dosage, MedicationRequest, MedicationStatement } from "@medplum/fhirtypes";
import { joinParts } from "@rubrica/clinical/common";
import type { PrescriptionItem } from "@rubrica/clinical/documents";
import {
  formatCourseOutcome,
  formatMedicineName,
  formatRegimen,
  formatStopReason,
  type Course,
  type CourseStatus,
  type TreatmentPeriod,
} from "@rubrica/clinical/medicines";
import type { IssuedDocumentRow } from "../queries";
import { createReference, type IdentifiedResource, type RecordParties } from "./elements";

type SharedStatus = MedicationRequest["status"] & MedicationStatement["status"];

export type RequestStatus = Pick<MedicationRequest, "status" | "statusReason">;

const FHIR_STATUSES: Record<CourseStatus, SharedStatus> = {
  current: "active",
  unstated: "unknown",
  ended: "completed",
  finished: "completed",
  renewed: "completed",
  changed: "stopped",
  stopped: "stopped",
};

const DAYS_UNIT = { unit: "days", system: "http://unitsofmeasure.org", code: "d" };

function formatProduct(item: PrescriptionItem): string {
  return joinParts([formatMedicineName(item), item.form], ", ");
}

function toDosage(item: PrescriptionItem): Dosage {
  return {
    text: joinParts([formatRegimen(item, ", "), item.continuousUse && "continuous use"], ", "),
    patientInstruction: item.instructions,
    timing: { code: { text: item.frequency } },
    route: { text: item.route },
  };
}

export function toRequestStatus(course: Course): RequestStatus {
  return { status: FHIR_STATUSES[course.status], statusReason: { text: formatStopReason(course) } };
}

function getRequestStatus(
  document: IssuedDocumentRow,
  courseStatus: RequestStatus | undefined,
): RequestStatus {
  if (document.status === "cancelled") {
    return { status: "cancelled", statusReason: { text: document.cancel_reason ?? "" } };
  }
  // A prescription issued while the export runs has no course yet.
  return courseStatus ?? { status: "unknown" };
}

/** What was prescribed: one resource for each item, as it was signed. */
export function toMedicationRequests(
  document: IssuedDocumentRow,
  statusesByCourseId: Map<string, RequestStatus>,
  parties: RecordParties,
): IdentifiedResource[] {
  return document.body.prescriptionItems.map((item) => ({
    resourceType: "MedicationRequest",
    id: item.id,
    ...getRequestStatus(document, statusesByCourseId.get(item.id)),
    intent: "order",
    medicationCodeableConcept: { text: formatProduct(item) },
    subject: parties.patient,
    supportingInformation: [createReference("DocumentReference", document.id)],
    authoredOn: document.sort_at.toISOString(),
    requester: parties.practitioner,
    groupIdentifier: { value: document.verification_code ?? "" },
    // The quantity is free text, which a FHIR Quantity cannot hold.
    note: [{ text: item.quantity && `Quantity: ${item.quantity}` }],
    dosageInstruction: [toDosage(item)],
    dispenseRequest: item.durationDays
      ? { expectedSupplyDuration: { value: item.durationDays, ...DAYS_UNIT } }
      : undefined,
  }));
}

/** What was taken, whoever prescribed it. */
export function toMedicationStatement(
  period: TreatmentPeriod,
  parties: RecordParties,
): IdentifiedResource {
  // A course marked as finished ended on an unknown day.
  const end = period.status === "finished" ? null : period.endDate;
  return {
    resourceType: "MedicationStatement",
    id: `${period.id}-statement`,
    status: FHIR_STATUSES[period.status],
    statusReason: [{ text: formatStopReason(period) }],
    medicationCodeableConcept: { text: formatProduct(period) },
    subject: parties.patient,
    effectivePeriod: { start: period.startDate, end: end ?? undefined },
    informationSource: parties.practitioner,
    derivedFrom: period.documentId ? [createReference("MedicationRequest", period.id)] : [],
    note: [{ text: formatCourseOutcome(period, "en") }],
    dosage: [toDosage(period)],
  };
}
