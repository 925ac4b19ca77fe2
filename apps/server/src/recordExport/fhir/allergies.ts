import { createHash } from "node:crypto";
import { foldText } from "@rubrica/clinical/common";
import { formatAllergies, type Patient } from "@rubrica/clinical/patients";
import type { IdentifiedResource, BundleContext } from "./elements";

const NO_KNOWN_ALLERGY = { system: "http://snomed.info/sct", code: "716186003" };
/** Hashed into the resource's id in either language, and never shown. */
const NO_KNOWN_ALLERGY_TAG = "no known allergies";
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
  const tags = patient.noKnownAllergies ? [NO_KNOWN_ALLERGY_TAG] : patient.allergies;
  return tags.map((tag) => ({
    resourceType: "AllergyIntolerance",
    id: createAllergyId(patient.id, tag),
    clinicalStatus: { coding: [ACTIVE_STATUS] },
    code: patient.noKnownAllergies
      ? { coding: [NO_KNOWN_ALLERGY], text: formatAllergies(patient, bundle.language) }
      : { text: tag },
    patient: bundle.patient,
    recorder: bundle.practitioner,
  }));
}
