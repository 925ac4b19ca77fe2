import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { countDaysBetween, type CalendarDate } from "./calendarDates";
import type { Language, Localized } from "./language";

type AgeUnit = "year" | "month" | "day";

const AGE_UNIT_NAMES: Localized<Record<AgeUnit, [singular: string, plural: string]>> = {
  en: { year: ["year", "years"], month: ["month", "months"], day: ["day", "days"] },
  "pt-BR": { year: ["ano", "anos"], month: ["mês", "meses"], day: ["dia", "dias"] },
};
const INFANT_AGE_LIMIT_MONTHS = 24;

const MONTH_NAMES: Localized<string[]> = {
  en: "January February March April May June July August September October November December".split(
    " ",
  ),
  "pt-BR":
    "janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro".split(
      " ",
    ),
};
const DATE_WORD_SEPARATORS: Localized = { en: " ", "pt-BR": " de " };

// Lists word their dates on every read, and date-fns takes five times as long as the rest of a row.
function splitDate(
  date: CalendarDate,
  language: Language,
): Record<"year" | "month" | "monthName" | "day", string> {
  const [year = "", month = "", day = ""] = date.split("-");
  return { year, month, monthName: MONTH_NAMES[language][Number(month) - 1] ?? month, day };
}

/** Printed form: "31 January 2027" or "31 de janeiro de 2027". */
export function formatLongDate(date: CalendarDate, language: Language): string {
  const { year, monthName, day } = splitDate(date, language);
  return [Number(day), monthName, year].join(DATE_WORD_SEPARATORS[language]);
}

/** List form: "31 Jan 2027" or "31/01/2027". */
export function formatShortDate(date: CalendarDate, language: Language): string {
  const { year, month, monthName, day } = splitDate(date, language);
  return language === "en"
    ? `${Number(day)} ${monthName.slice(0, 3)} ${year}`
    : `${day}/${month}/${year}`;
}

/** "January 2027" or "janeiro de 2027". */
export function formatMonth(date: CalendarDate, language: Language): string {
  const { year, monthName } = splitDate(date, language);
  return [monthName, year].join(DATE_WORD_SEPARATORS[language]);
}

/** Calendar date of `date` in the host's time zone. */
export function toCalendarDate(date: Date): CalendarDate {
  return format(date, "yyyy-MM-dd");
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(parseISO(date), monthCount));
}

/** Whole years, or months and days below two years of age. */
export function formatAge(
  birthDate: CalendarDate,
  today: CalendarDate,
  language: Language,
): string {
  function formatCount(count: number, unit: AgeUnit): string {
    const [singular, plural] = AGE_UNIT_NAMES[language][unit];
    return `${count} ${count === 1 ? singular : plural}`;
  }

  if (birthDate >= today) return formatCount(0, "day");

  let monthCount = differenceInCalendarMonths(parseISO(today), parseISO(birthDate));
  if (addCalendarMonths(birthDate, monthCount) > today) monthCount -= 1;
  if (monthCount >= INFANT_AGE_LIMIT_MONTHS)
    return formatCount(Math.floor(monthCount / 12), "year");

  const dayCount = countDaysBetween(addCalendarMonths(birthDate, monthCount), today);
  if (monthCount === 0) return formatCount(dayCount, "day");
  if (dayCount === 0) return formatCount(monthCount, "month");
  return `${formatCount(monthCount, "month")} ${formatCount(dayCount, "day")}`;
}

/** From this age, doses and the eGFR equation are an adult's. */
export const ADULT_AGE = 18;

export function isYoungerThan(
  yearCount: number,
  birthDate: CalendarDate,
  today: CalendarDate,
): boolean {
  return today < addCalendarMonths(birthDate, yearCount * 12);
}
