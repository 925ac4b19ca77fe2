import { z } from "zod";
import { calendarDateSchema, type CalendarDate, type Localized } from "../common";

export const recordDeathSchema = z.object({ date: calendarDateSchema });
export type RecordDeathRequest = z.output<typeof recordDeathSchema>;

/** Absent from a patient's editable fields, such as those of a form. */
export type OptionalDeathDate = { deathDate?: CalendarDate | null };

/** The day on which the patient's age is counted: `today`, or an earlier date of death. */
export function getAgeDate({ deathDate }: OptionalDeathDate, today: CalendarDate): CalendarDate {
  return deathDate && deathDate < today ? deathDate : today;
}

export function findAfterDeathError(
  date: CalendarDate,
  { deathDate }: OptionalDeathDate,
): Localized | null {
  if (!deathDate || date <= deathDate) return null;
  return {
    en: "This date is after the patient's death.",
    "pt-BR": "Esta data é posterior ao óbito.",
  };
}
