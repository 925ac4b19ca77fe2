import { formatAge, formatShortDate, joinParts, type CalendarDate } from "@rubrica/clinical/common";
import type { PatientFields, Sex } from "@rubrica/clinical/patients";

export const SEX_LABELS: Record<Sex, string> = { female: "Female", male: "Male", other: "Other" };

/** A short date with no-break spaces, so that it wraps as a whole. */
export function formatBirthDate(birthDate: CalendarDate): string {
  return formatShortDate(birthDate).replace(/ /g, "\u00A0");
}

/** "37 years · Female". */
export function formatAgeAndSex(patient: PatientFields, today: CalendarDate): string {
  return joinParts([formatAge(patient.birthDate, today), SEX_LABELS[patient.sex]]);
}
