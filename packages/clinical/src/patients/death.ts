import { z } from "zod";
import { calendarDateSchema, type CalendarDate } from "../common";

export const recordDeathSchema = z.object({ date: calendarDateSchema });
export type RecordDeathRequest = z.output<typeof recordDeathSchema>;

/** The day on which the patient's age is counted: `today`, or an earlier date of death. */
export function getAgeDate(
  { deathDate }: { deathDate?: CalendarDate | null },
  today: CalendarDate,
): CalendarDate {
  return deathDate && deathDate < today ? deathDate : today;
}
