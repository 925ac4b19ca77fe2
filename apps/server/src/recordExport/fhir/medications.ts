import type {
  AdverseEvent,
  Dosage,
  MedicationRequest,
  MedicationStatement,
} from "@medplum/fhirtypes";
import { joinParts, type CalendarDate } from "@rubrica/clinical/common";
import { isAsNeeded, type PrescriptionItem } from "@rubrica/clinical/documents";
import {
  formatCourseOutcome,
  formatMedicineName,
  formatRegimen,
  formatStopReason,
  REACTION_GRADE_LABELS,
  type Course,
  type CourseStatus,
  type Reaction,
  type TreatmentPeriod,
} from "@rubrica/clinical/medicines";
import type { IssuedDocumentRow } from "../queries";
import { createReference, type IdentifiedResource, type RecordParties } from "./elements";

type SharedStatus = MedicationRequest["status"] & MedicationStatement["status"];

type RequestStatus = Pick<MedicationRequest, "status" | "statusReason">;

/** What the replay adds to a signed item. */
export type ItemOutcome = { requestStatus: RequestStatus; startDate: CalendarDate };

const FHIR_STATUSES: Record<CourseStatus, SharedStatus> = {
  upcoming: "active",
  current: "active",
  unstated: "unknown",
  ended: "completed",
  finished: "completed",
  renewed: "completed",
  changed: "stopped",
  stopped: "stopped",
  "not-started": "stopped",
};

const STATEMENT_STATUSES: Record<CourseStatus, MedicationStatement["status"]> = {
  ...FHIR_STATUSES,
  upcoming: "intended",
  "not-started": "not-taken",
};

const DAYS_UNIT = { unit: "days", system: "http://unitsofmeasure.org", code: "d" };

function formatProduct(item: PrescriptionItem): string {
  return joinParts([formatMedicineName(item), item.form], ", ");
}

function toDosage(item: PrescriptionItem, startDate?: CalendarDate): Dosage {
  return {
    text: joinParts(
      [formatRegimen(item, "en", ", "), item.continuousUse && "continuous use"],
      ", ",
    ),
    patientInstruction: item.instructions,
    timing: { code: { text: item.frequency }, repeat: { boundsPeriod: { start: startDate } } },
    asNeededBoolean: isAsNeeded(item) || undefined,
    route: { text: item.route },
  };
}

export function toItemOutcome(course: Course): ItemOutcome {
  const statusReason = { text: formatStopReason(course, "en") };
  return {
    requestStatus: { status: FHIR_STATUSES[course.status], statusReason },
    startDate: course.startDate,
  };
}

function getRequestStatus(
  document: IssuedDocumentRow,
  courseStatus: RequestStatus | undefined,
): RequestStatus {
  if (document.status === "cancelled") {
    // R4's "cancelled" would claim that nothing was taken.
    const status = document.replaced_by_id ? "entered-in-error" : "stopped";
    return { status, statusReason: { text: document.cancel_reason ?? "" } };
  }
  // A prescription issued while the export runs has no course yet.
  return courseStatus ?? { status: "unknown" };
}

/** A cancelled prescription may be another patient's, whom its free text may name. */
function listExportedItems({
  status,
  body,
}: IssuedDocumentRow): IssuedDocumentRow["body"]["prescriptionItems"] {
  if (status !== "cancelled") return body.prescriptionItems;
  return body.prescriptionItems.map((item) => ({ ...item, quantity: "", instructions: "" }));
}

/** What was prescribed: one resource for each item, as it was signed. */
export function toMedicationRequests(
  document: IssuedDocumentRow,
  outcomesByItemId: Map<string, ItemOutcome>,
  parties: RecordParties,
): IdentifiedResource[] {
  return listExportedItems(document).map((item) => ({
    resourceType: "MedicationRequest",
    id: item.id,
    ...getRequestStatus(document, outcomesByItemId.get(item.id)?.requestStatus),
    intent: "order",
    medicationCodeableConcept: { text: formatProduct(item) },
    subject: parties.patient,
    supportingInformation: [createReference("DocumentReference", document.id)],
    authoredOn: document.sort_at.toISOString(),
    requester: parties.practitioner,
    groupIdentifier: { value: document.verification_code ?? "" },
    // The quantity is free text, which a FHIR Quantity cannot hold.
    note: [{ text: item.quantity && `Quantity: ${item.quantity}` }],
    dosageInstruction: [toDosage(item, outcomesByItemId.get(item.id)?.startDate)],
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
    status: STATEMENT_STATUSES[period.status],
    statusReason: [{ text: formatStopReason(period, "en") }],
    medicationCodeableConcept: { text: formatProduct(period) },
    subject: parties.patient,
    effectivePeriod: { start: period.startDate, end: end ?? undefined },
    informationSource: parties.practitioner,
    derivedFrom: period.documentId ? [createReference("MedicationRequest", period.id)] : [],
    note: [{ text: formatCourseOutcome(period, "en") }],
    dosage: [toDosage(period)],
  };
}

export function toAdverseEvent(
  reaction: Reaction,
  parties: RecordParties,
): AdverseEvent & IdentifiedResource {
  return {
    resourceType: "AdverseEvent",
    id: reaction.id,
    actuality: "actual",
    event: { text: reaction.note ?? "" },
    subject: parties.patient,
    date: reaction.date,
    seriousness: { text: reaction.grade ? REACTION_GRADE_LABELS.en[reaction.grade] : "" },
    recorder: parties.practitioner,
    // No reference, because the medicine's own record may have been removed.
    suspectEntity: [{ instance: { display: formatMedicineName(reaction) } }],
  };
}
