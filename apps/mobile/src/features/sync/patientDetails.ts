import { formatPhone, formatShortDate, type Language } from "@rubrica/clinical/common";
import { formatAllergies, formatGuardian, type PatientFields } from "@rubrica/clinical/patients";
import { formatTaxId } from "@rubrica/clinical/printouts";
import { getFixedT } from "i18next";

/** In the order of the form. */
const DETAIL_NAMES = [
  "name",
  "socialName",
  "birthDate",
  "sex",
  "taxId",
  "email",
  "phone",
  "guardianName",
  "allergies",
  "notes",
] as const;

export type PatientDetailLine = {
  name: Exclude<keyof PatientFields, "archived" | "noKnownAllergies" | "guardianRelationship">;
  label: string;
  /** Empty when the detail is not recorded. */
  text: string;
};

export function listPatientDetails(
  patient: Partial<PatientFields>,
  language: Language,
): PatientDetailLine[] {
  const t = getFixedT(language, ["sync", "common"]);
  const { birthDate, sex, taxId, phone, allergies = [], noKnownAllergies = false } = patient;
  const hasAllergyRecord = allergies.length > 0 || noKnownAllergies;
  const texts = {
    ...patient,
    birthDate: birthDate && formatShortDate(birthDate, language),
    sex: sex && t(`common:sex.${sex}`),
    taxId: taxId && formatTaxId(taxId, language),
    phone: phone && formatPhone(phone),
    guardianName: formatGuardian(patient),
    allergies: hasAllergyRecord ? formatAllergies({ allergies, noKnownAllergies }, language) : "",
  };
  return DETAIL_NAMES.map((name) => ({
    name,
    label: t(`patientDetail.${name}`),
    text: texts[name] ?? "",
  }));
}
