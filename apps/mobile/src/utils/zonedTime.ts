import { formatShortDate, type CalendarDate, type Language } from "@rubrica/clinical/common";

// Hermes has gaps in its time zone support, so the server supplies the offset.
function shiftTimestamp(timestamp: string, utcOffsetMinutes: number): string {
  return new Date(Date.parse(timestamp) + utcOffsetMinutes * 60_000).toISOString();
}

export function getZonedDate(timestamp: string, utcOffsetMinutes: number): CalendarDate {
  return shiftTimestamp(timestamp, utcOffsetMinutes).slice(0, 10);
}

/** `YYYY-MM-DDTHH:mm`. */
export function getZonedDateTime(timestamp: string, utcOffsetMinutes: number): string {
  return shiftTimestamp(timestamp, utcOffsetMinutes).slice(0, 16);
}

/** "31 Jan 2027, 22:30" or "31/01/2027, 22:30". */
export function formatTimestamp(
  timestamp: string,
  utcOffsetMinutes: number,
  language: Language,
): string {
  const zonedTimestamp = shiftTimestamp(timestamp, utcOffsetMinutes);
  return `${formatShortDate(zonedTimestamp.slice(0, 10), language)}, ${zonedTimestamp.slice(11, 16)}`;
}
