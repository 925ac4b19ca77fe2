import type {
  AdverseEvent,
  Dosage,
  MedicationRequest,
  MedicationStatement,
  Period,
} from "@medplum/fhirtypes";
import { joinParts, type CalendarDate, type Language } from "@rubrica/clinical/common";
import { isAsNeeded, type PrescriptionItem } from "@rubrica/clinical/documents";
import {
  COURSE_WORDING,
  formatCourseOutcome,
  formatMedicineName,
  formatRegimen,
  formatStopReason,
  getReactionDate,
  REACTION_GRADE_LABELS,
  type Course,
  type CourseStatus,
  type Reaction,
  type TreatmentPeriod,
} from "@rubrica/clinical/medicines";
import { readCancelReason } from "../../documents/descriptionColumns";
import type { IssuedDocumentRow } from "../queries";
import { createReference, type IdentifiedResource, type BundleContext } from "./elements";
import { FHIR_WORDING } from "./wording";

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

const DAYS_UNIT = { system: "http://unitsofmeasure.org", code: "d" };

/** R4's "completed" would claim that a course that a death ended ran in full. */
function getExportedStatus({ status, endedByDeath }: Course): CourseStatus {
  return endedByDeath && status === "ended" ? "stopped" : status;
}

function formatStatusReason(course: Course, language: Language): string {
  const deathReason = course.endedByDeath && COURSE_WORDING[language].endedByDeath;
  return joinParts([deathReason, formatStopReason(course, language)], "; ");
}

function formatProduct(item: PrescriptionItem): string {
  return joinParts([formatMedicineName(item), item.form], ", ");
}

function toDosage(item: PrescriptionItem, language: Language, startDate?: CalendarDate): Dosage {
  const continuousUse = item.continuousUse && FHIR_WORDING[language].continuousUse;
  return {
    text: joinParts([formatRegimen(item, language, ", "), continuousUse], ", "),
    patientInstruction: item.instructions,
    timing: { code: { text: item.frequency }, repeat: { boundsPeriod: { start: startDate } } },
    asNeededBoolean: isAsNeeded(item) || undefined,
    route: { text: item.route },
  };
}

export function toItemOutcome(course: Course, language: Language): ItemOutcome {
  const statusReason = { text: formatStatusReason(course, language) };
  return {
    requestStatus: { status: FHIR_STATUSES[getExportedStatus(course)], statusReason },
    startDate: course.startDate,
  };
}

function getRequestStatus(
  document: IssuedDocumentRow,
  courseStatus: RequestStatus | undefined,
  language: Language,
): RequestStatus {
  if (document.status === "cancelled") {
    // R4's "cancelled" would claim that nothing was taken.
    const status = document.replaced_by_id ? "entered-in-error" : "stopped";
    return { status, statusReason: { text: readCancelReason(document, language) ?? "" } };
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
  bundle: BundleContext,
): IdentifiedResource[] {
  const { language } = bundle;
  const wording = FHIR_WORDING[language];
  return listExportedItems(document).map((item) => ({
    resourceType: "MedicationRequest",
    id: item.id,
    ...getRequestStatus(document, outcomesByItemId.get(item.id)?.requestStatus, language),
    intent: "order",
    medicationCodeableConcept: { text: formatProduct(item) },
    subject: bundle.patient,
    supportingInformation: [createReference("DocumentReference", document.id)],
    authoredOn: document.sort_at.toISOString(),
    requester: bundle.practitioner,
    groupIdentifier: { value: document.verification_code ?? "" },
    // The quantity is free text, which a FHIR Quantity cannot hold.
    note: [{ text: item.quantity && `${wording.quantity}: ${item.quantity}` }],
    dosageInstruction: [toDosage(item, language, outcomesByItemId.get(item.id)?.startDate)],
    dispenseRequest: item.durationDays
      ? { expectedSupplyDuration: { value: item.durationDays, unit: wording.days, ...DAYS_UNIT } }
      : undefined,
  }));
}

function toEffectivePeriod({ status, startDate, endDate, recalledPeriod }: Course): Period {
  // A FHIR dateTime may be a year or a month.
  if (recalledPeriod) return { start: recalledPeriod.start ?? undefined, end: recalledPeriod.end };
  // A course marked as finished ended on an unknown day.
  return { start: startDate, end: status === "finished" ? undefined : (endDate ?? undefined) };
}

/** What was taken, whoever prescribed it. */
export function toMedicationStatement(
  period: TreatmentPeriod,
  bundle: BundleContext,
): IdentifiedResource {
  return {
    resourceType: "MedicationStatement",
    id: `${period.id}-statement`,
    status: STATEMENT_STATUSES[getExportedStatus(period)],
    statusReason: [{ text: formatStatusReason(period, bundle.language) }],
    medicationCodeableConcept: { text: formatProduct(period) },
    subject: bundle.patient,
    effectivePeriod: toEffectivePeriod(period),
    informationSource: bundle.practitioner,
    derivedFrom: period.documentId ? [createReference("MedicationRequest", period.id)] : [],
    note: [{ text: formatCourseOutcome(period, bundle.language) }],
    dosage: [toDosage(period, bundle.language)],
  };
}

export function toAdverseEvent(
  reaction: Reaction,
  bundle: BundleContext,
): AdverseEvent & IdentifiedResource {
  return {
    resourceType: "AdverseEvent",
    id: reaction.id,
    actuality: "actual",
    event: { text: reaction.note ?? "" },
    subject: bundle.patient,
    date: getReactionDate(reaction),
    seriousness: {
      text: reaction.grade ? REACTION_GRADE_LABELS[bundle.language][reaction.grade] : "",
    },
    recorder: bundle.practitioner,
    // No reference, because the medicine's own record may have been removed.
    suspectEntity: [{ instance: { display: formatMedicineName(reaction) } }],
  };
}
