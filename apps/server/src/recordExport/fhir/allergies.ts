import type { CodeableConcept } from "@medplum/fhirtypes";
import { foldText } from "@rubrica/clinical/common";
import { formatAllergies, type Patient } from "@rubrica/clinical/patients";
import { deriveResourceId } from "./derivedIds";
import type { IdentifiedResource, RecordParties } from "./elements";

const NO_KNOWN_ALLERGY = { system: "http://snomed.info/sct", code: "716186003" };
const ACTIVE_STATUS = {
  system: "http://terminology.hl7.org/CodeSystem/allergyintolerance-clinical",
  code: "active",
};

/** One resource for each tag, one that says "none known", or none when nothing was recorded. */
export function toAllergyResources(patient: Patient, parties: RecordParties): IdentifiedResource[] {
  const codes: (CodeableConcept & { text: string })[] = patient.noKnownAllergies
    ? [{ coding: [NO_KNOWN_ALLERGY], text: formatAllergies(patient) }]
    : patient.allergies.map((text) => ({ text }));

  return codes.map((code) => ({
    resourceType: "AllergyIntolerance",
    id: deriveResourceId(patient.id, `allergy ${foldText(code.text)}`),
    clinicalStatus: { coding: [ACTIVE_STATUS] },
    code,
    patient: parties.patient,
    recorder: parties.practitioner,
  }));
}
