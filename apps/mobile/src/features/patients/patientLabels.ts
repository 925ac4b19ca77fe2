import {
  formatAge,
  formatShortDate,
  joinParts,
  type CalendarDate,
  type Language,
} from "@rubrica/clinical/common";
import {
  getAgeDate,
  getSecondaryName,
  type OptionalDeathDate,
  type PatientFields,
} from "@rubrica/clinical/patients";
import { getFixedT } from "i18next";

/** A short date with no-break spaces, so that it wraps as a whole. */
export function formatBirthDate(birthDate: CalendarDate, language: Language): string {
  return formatShortDate(birthDate, language).replace(/ /g, "\u00A0");
}

/** "37 years · Female". */
export function formatAgeAndSex(
  patient: PatientFields & OptionalDeathDate,
  today: CalendarDate,
  language: Language,
): string {
  const t = getFixedT(language, "common");
  return joinParts([
    formatAge(patient.birthDate, getAgeDate(patient, today), language),
    t(`sex.${patient.sex}`),
  ]);
}

/** "Civil name: João Lima". Null unless the patient goes by a social name. */
export function formatCivilName(patient: PatientFields, language: Language): string | null {
  const name = getSecondaryName(patient);
  return name && getFixedT(language, "patients")("list.civilName", { name });
}
