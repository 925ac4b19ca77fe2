import { createHash } from "node:crypto";
import type { CodeableConcept } from "@medplum/fhirtypes";
import { foldText } from "@rubrica/clinical/common";
import { formatAllergies, type Patient } from "@rubrica/clinical/patients";
import type { IdentifiedResource, BundleContext } from "./elements";

const NO_KNOWN_ALLERGY = { system: "http://snomed.info/sct", code: "716186003" };
const ACTIVE_STATUS = {
  system: "http://terminology.hl7.org/CodeSystem/allergyintolerance-clinical",
  code: "active",
};

/** The same in every export, and within FHIR's limit of 64 characters. */
function createAllergyId(patientId: string, tag: string): string {
  return `${patientId}-${createHash("sha256").update(foldText(tag)).digest("hex").slice(0, 16)}`;
}

/** One resource for each tag, one that says "none known", or none when nothing was recorded. */
export function toAllergyResources(patient: Patient, bundle: BundleContext): IdentifiedResource[] {
  const codes: (CodeableConcept & { text: string })[] = patient.noKnownAllergies
    ? [{ coding: [NO_KNOWN_ALLERGY], text: formatAllergies(patient, bundle.language) }]
    : patient.allergies.map((text) => ({ text }));

  return codes.map((code) => ({
    resourceType: "AllergyIntolerance",
    id: createAllergyId(patient.id, code.text),
    clinicalStatus: { coding: [ACTIVE_STATUS] },
    code,
    patient: bundle.patient,
    recorder: bundle.practitioner,
  }));
}
