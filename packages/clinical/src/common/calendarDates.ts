import { z } from "zod";
import { defineSchemaMessage } from "./fieldErrors";

/** A `YYYY-MM-DD` string. Lexicographic order equals chronological order. */
export type CalendarDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;
const DAY_COUNT_PATTERN = /^\s*(\d{1,6})\s*(d|days?|dias?)?\s*$/i;

export const calendarDateSchema = z
  .string({ error: defineSchemaMessage({ en: "Choose a date.", "pt-BR": "Escolha uma data." }) })
  .trim()
  .pipe(
    z.iso.date({
      error: defineSchemaMessage({
        en: "Choose a valid date.",
        "pt-BR": "Escolha uma data válida.",
      }),
      abort: true,
    }),
  )
  .refine(
    (date) => date >= "1900-01-01" && date < "2200-01-01",
    defineSchemaMessage({
      en: "Check the year of this date.",
      "pt-BR": "Confira o ano desta data.",
    }),
  );

export const timestampSchema = z.iso.datetime();

// A date-only ISO string parses as UTC, so the host's time zone cannot shift these results.
export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}

/** Last day of a leave period or a course; `start` counts as day one. */
export function getLastDay(start: CalendarDate, dayCount: number): CalendarDate {
  return addCalendarDays(start, dayCount - 1);
}

/** Reads "3", " 03 ", "3d", "3 days" or "3 dias". Any other text is null. */
export function parseDayCount(text: string): number | null {
  const match = DAY_COUNT_PATTERN.exec(text);
  return match && Number(match[1]);
}
