import type { ContactPoint, HumanName, PatientContact } from "@medplum/fhirtypes";
import type { Language } from "@rubrica/clinical/common";
import type { Patient } from "@rubrica/clinical/patients";
import { formatRegistration, type Issuer } from "@rubrica/clinical/printouts";
import type { IdentifiedResource, BundleContext } from "./elements";
import { FHIR_WORDING } from "./wording";

function toContactPoints(system: "phone" | "email", value: string | null): ContactPoint[] {
  return value ? [{ system, value }] : [];
}

function toHumanNames({ name, socialName }: Patient): HumanName[] {
  if (!socialName) return [{ text: name }];
  return [
    { use: "usual", text: socialName },
    { use: "official", text: name },
  ];
}

/** The relationship is text, because its R4 value set has no code for a guardian. */
function toGuardianContacts(patient: Patient, language: Language): PatientContact[] {
  if (!patient.guardianName) return [];
  const texts = [FHIR_WORDING[language].guardian, patient.guardianRelationship ?? ""];
  return [{ relationship: texts.map((text) => ({ text })), name: { text: patient.guardianName } }];
}

export function toPatientResource(patient: Patient, bundle: BundleContext): IdentifiedResource {
  const taxIdType = {
    coding: [{ system: "http://terminology.hl7.org/CodeSystem/v2-0203", code: "TAX" }],
  };
  return {
    resourceType: "Patient",
    id: patient.id,
    identifier: patient.taxId ? [{ type: taxIdType, value: patient.taxId }] : [],
    active: !patient.archived,
    name: toHumanNames(patient),
    telecom: [
      ...toContactPoints("phone", patient.phone),
      ...toContactPoints("email", patient.email),
    ],
    gender: patient.sex,
    birthDate: patient.birthDate,
    deceasedDateTime: patient.deathDate ?? undefined,
    contact: toGuardianContacts(patient, bundle.language),
    generalPractitioner: [bundle.practitioner],
  };
}

export function toPractitionerResource(
  id: string,
  issuer: Issuer,
  language: Language,
): IdentifiedResource {
  const profession = FHIR_WORDING[language].professions[issuer.profession];
  return {
    resourceType: "Practitioner",
    id,
    identifier: [{ value: formatRegistration(issuer) }],
    name: [{ text: issuer.name }],
    telecom: toContactPoints("phone", issuer.phone),
    qualification: [profession, issuer.specialty ?? ""].map((text) => ({ code: { text } })),
  };
}
