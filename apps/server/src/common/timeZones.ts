import { tzOffset } from "@date-fns/tz";
import type { CalendarDate } from "@rubrica/clinical/common";

function toZonedIsoString(instant: Date, timeZone: string): string {
  return new Date(instant.getTime() + tzOffset(timeZone, instant) * 60_000).toISOString();
}

export function getZonedDate(instant: Date, timeZone: string): CalendarDate {
  return toZonedIsoString(instant, timeZone).slice(0, 10);
}

/** `HH:mm` in `timeZone`. */
export function getZonedTime(instant: Date, timeZone: string): string {
  return toZonedIsoString(instant, timeZone).slice(11, 16);
}
