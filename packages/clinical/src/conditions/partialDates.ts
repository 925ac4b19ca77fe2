import {
  addCalendarDays,
  calendarDateSchema,
  foldText,
  formatLongDate,
  formatMonth,
  formatShortDate,
  languageSchema,
  type CalendarDate,
  type Language,
} from "../common";

/** `2012`, `2012-03` or `2012-03-31`. It is never completed with a month or a day. */
export type PartialDate = string;

const YEAR_LENGTH = "2012".length;
const MONTH_LENGTH = "2012-03".length;
const MIN_MONTH_NAME_LENGTH = 3;
const FILLER_WORDS = ["de", "of", "em", "in", "desde", "since"];
const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, "0"));

/** The number of the month whose name, in either language, starts with `word`. */
export function findMonthNumber(word: string): string | undefined {
  if (word.length < MIN_MONTH_NAME_LENGTH) return undefined;
  return MONTH_NUMBERS.find((month) =>
    languageSchema.options.some((language) =>
      foldText(formatMonth(`2000-${month}`, language)).startsWith(word),
    ),
  );
}

export function getFirstDay(date: PartialDate): CalendarDate {
  return `${date}-01-01`.slice(0, "2012-03-31".length);
}

export function getLastDay(date: PartialDate): CalendarDate {
  if (date.length === YEAR_LENGTH) return `${date}-12-31`;
  if (date.length > MONTH_LENGTH) return date;
  const nextMonth = addCalendarDays(getFirstDay(date), 31).slice(0, MONTH_LENGTH);
  return addCalendarDays(getFirstDay(nextMonth), -1);
}

/**
 * Reads `2012`, `03/2012`, `2012-03`, `mar 2012`, `3/12/2012` (day first) or `2012-12-03`.
 * Returns null for anything else, including a year of two digits.
 */
export function parsePartialDate(text: string): PartialDate | null {
  const words = foldText(text)
    .split(/[\s/.,-]+/)
    .filter((word) => word !== "" && !FILLER_WORDS.includes(word));
  const isYearFirst = /^\d{4}$/.test(words[0] ?? "");
  const [year = "", month, ...days] = isYearFirst ? words : words.reverse();
  const smallerParts = month === undefined ? [] : [findMonthNumber(month) ?? month, ...days];
  const date = [year, ...smallerParts.map((part) => part.padStart(2, "0"))].join("-");

  const isValid =
    /^\d{4}(-\d\d){0,2}$/.test(date) && calendarDateSchema.safeParse(getFirstDay(date)).success;
  return isValid ? date : null;
}

/** Printed form: "2012", "March 2012" or "31 de março de 2012". */
export function formatLongPartialDate(date: PartialDate, language: Language): string {
  if (date.length === YEAR_LENGTH) return date;
  return date.length === MONTH_LENGTH
    ? formatMonth(date, language)
    : formatLongDate(date, language);
}

/** List form: "2012", "Mar 2012" or "31/03/2012". `parsePartialDate` reads it back. */
export function formatShortPartialDate(date: PartialDate, language: Language): string {
  if (date.length === YEAR_LENGTH) return date;
  if (date.length > MONTH_LENGTH) return formatShortDate(date, language);
  return formatShortDate(`${date}-01`, language).replace(/^\d+\W/, "");
}

/** "in 2012", "in Mar 2012" or "on 31 Mar 2012". */
export function formatPartialDatePhrase(date: PartialDate, language: Language): string {
  const prepositions = { en: date.length > MONTH_LENGTH ? "on" : "in", "pt-BR": "em" };
  return `${prepositions[language]} ${formatShortPartialDate(date, language)}`;
}
