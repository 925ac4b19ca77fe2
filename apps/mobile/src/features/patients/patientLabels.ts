import { formatAge, joinParts, type CalendarDate } from "@rubrica/clinical/common";
import type { PatientFields, Sex } from "@rubrica/clinical/patients";

export const SEX_LABELS: Record<Sex, string> = { female: "Female", male: "Male", other: "Other" };

/** "37 years · Female". */
export function formatAgeAndSex(patient: PatientFields, today: CalendarDate): string {
  return joinParts([formatAge(patient.birthDate, today), SEX_LABELS[patient.sex]]);
}
