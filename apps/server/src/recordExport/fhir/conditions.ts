import type { ConditionRow } from "../../conditions/queries";
import { RESTRICTED_META, type BundleContext, type IdentifiedResource } from "./elements";

const ICD_10_SYSTEM = "http://hl7.org/fhir/sid/icd-10";
const CLINICAL_STATUS_SYSTEM = "http://terminology.hl7.org/CodeSystem/condition-clinical";
const PROBLEM_LIST_CATEGORY = {
  system: "http://terminology.hl7.org/CodeSystem/condition-category",
  code: "problem-list-item",
};

/** A Condition or a Procedure. FHIR's dateTime takes a year or a month, so `since` goes as it is. */
export function toConditionResource(row: ConditionRow, bundle: BundleContext): IdentifiedResource {
  const since = row.since ?? undefined;
  const sharedElements = {
    id: row.id,
    meta: row.is_private ? RESTRICTED_META : undefined,
    code: {
      coding: row.icd_code ? [{ system: ICD_10_SYSTEM, code: row.icd_code }] : [],
      text: row.name,
    },
    subject: bundle.patient,
    recorder: bundle.practitioner,
  };
  if (row.kind === "procedure") {
    return {
      resourceType: "Procedure",
      ...sharedElements,
      status: "completed",
      performedDateTime: since,
    };
  }
  return {
    resourceType: "Condition",
    ...sharedElements,
    clinicalStatus: { coding: [{ system: CLINICAL_STATUS_SYSTEM, code: row.status }] },
    category: [{ coding: [PROBLEM_LIST_CATEGORY] }],
    onsetDateTime: since,
    recordedDate: row.recorded_date,
  };
}
