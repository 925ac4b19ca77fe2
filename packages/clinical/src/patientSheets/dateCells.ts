import {
  addCalendarDays,
  calendarDateSchema,
  foldText,
  type CalendarDate,
  type Localized,
} from "../common";
import { findMonthNumber } from "../conditions";
import type { DateOrder } from "../patientImport";
import { getCellText, type Cell } from "./cells";
import type { Reading } from "./readings";

/** What a cell is in each order. Both are the same when the cell's form settles it. */
export type DateReadings = Record<DateOrder, Reading<CalendarDate>>;

const MAX_DATE_TEXT_LENGTH = 60;
/** A year of two digits is ambiguous when its earlier century gives at most this age. */
const MAX_PLAUSIBLE_AGE = 110;
const SERIAL_EPOCH = "1899-12-30";
/** An earlier date is a filler such as 01/01/1900, or the year 1985 shown as 7 June 1905. */
const MIN_YEAR = 1910;

const SERIAL_NUMBER = /^(\d{1,5})(?:[.,]0+)?$|^(\d{5})[.,]\d+$/;
const TIME_OF_DAY = /(?:t|,? (?:as |at )?)\d{1,2}:\d\d.*$/;
// Midnight east of Greenwich is the day before in UTC.
const LATE_UTC_TIME = /[T ](?:1[3-9]|2[0-3]):[03]0(?::00)?(?:\.0+)? ?(?:Z|UTC|\+00(?::?00)?)$/;
const AGE_SUFFIX = / ?\(\d+ ?(?:a|anos?|y|yrs?|years?)\)$/;
const GROUPED_YEAR = /(?<=[/-][12])\.(?=\d{3}$)/;
const WEEKDAY =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?:seg|ter|qua|qui|sex|sab|dom)[a-z]*(?:-feira)?)[.,]* /;
const ORDINAL_SUFFIX = /(?<=\d)(?:st|nd|rd|th|o|°)(?![a-z])/;
const YEAR_FIRST_DIGITS = /^((?:19|20)\d\d)(0[1-9]|1[0-2])(\d\d)$/;
// A number cell has lost the zero of "05031985".
const YEAR_LAST_DIGITS = /^(\d\d?)(\d\d)((?:19|20)\d\d)$/;

export const NOT_A_DATE: Reading<CalendarDate> = {
  cause: {
    en: "Write a date that exists, with its day, month and year.",
    "pt-BR": "Escreva uma data que exista, com dia, mês e ano.",
  },
};

const TOO_EARLY_CAUSE: Localized = {
  en: `A date before ${MIN_YEAR} stands for a missing one. Write the real date.`,
  "pt-BR": `Uma data anterior a ${MIN_YEAR} indica que a data falta. Escreva a data real.`,
};
const TIME_ZONE_CAUSE: Localized = {
  en: "The day depends on the time zone. Write the date without a time.",
  "pt-BR": "O dia depende do fuso horário. Escreva a data sem a hora.",
};

function createCenturyCause(laterYear: number): Localized {
  return {
    en: `The year could be ${laterYear - 100} or ${laterYear}. Write it with four digits.`,
    "pt-BR": `O ano pode ser ${laterYear - 100} ou ${laterYear}. Escreva-o com quatro dígitos.`,
  };
}

function readDateParts(
  [year = "", month = "", day = ""]: (string | undefined)[],
  today: CalendarDate,
): Reading<CalendarDate> {
  const monthAndDay = `${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  const hasShortYear = year.length === 2;
  const century = `20${year}-${monthAndDay}` > today ? "19" : "20";
  const date = `${hasShortYear ? century : ""}${year}-${monthAndDay}`;
  if (!calendarDateSchema.safeParse(date).success) return NOT_A_DATE;

  const fullYear = Number(date.slice(0, 4));
  if (fullYear < MIN_YEAR) return { cause: TOO_EARLY_CAUSE };
  const earlierAge = Number(today.slice(0, 4)) - (fullYear - 100);
  if (hasShortYear && earlierAge <= MAX_PLAUSIBLE_AGE)
    return { cause: createCenturyCause(fullYear) };
  return { value: date };
}

function readSerialDate(date: CalendarDate, today: CalendarDate): Reading<CalendarDate> {
  const parts = date.split("-");
  // A small serial number is an age or a year.
  return Number(parts[0]) < MIN_YEAR ? NOT_A_DATE : readDateParts(parts, today);
}

/** The numbers and month name of `text`, in their written order. */
function splitDateText(text: string): string[] {
  if (text.length > MAX_DATE_TEXT_LENGTH) return [];
  const dateText = foldText(text)
    .replace(AGE_SUFFIX, "")
    .replace(TIME_OF_DAY, "")
    .replace(GROUPED_YEAR, "")
    .replace(WEEKDAY, "")
    .replace(ORDINAL_SUFFIX, "");
  const digitGroups = YEAR_FIRST_DIGITS.exec(dateText) ?? YEAR_LAST_DIGITS.exec(dateText);
  if (digitGroups) return digitGroups.slice(1);
  return (dateText.match(/\d+|[a-z]+/g) ?? []).filter((part) => part !== "de" && part !== "of");
}

export function inBothOrders(reading: Reading<CalendarDate>): DateReadings {
  return { dmy: reading, mdy: reading };
}

/** `today` places a year of two digits. A later date is still returned. */
export function readDateCell(cell: Cell, today: CalendarDate): DateReadings {
  const text = getCellText(cell);
  if (cell instanceof Date) return inBothOrders(readSerialDate(text, today));
  if (SERIAL_NUMBER.test(text)) {
    const date = addCalendarDays(SERIAL_EPOCH, Number.parseInt(text, 10));
    return inBothOrders(readSerialDate(date, today));
  }

  const parts = splitDateText(text);
  if (parts.length !== 3) return inBothOrders(NOT_A_DATE);
  if (LATE_UTC_TIME.test(text)) return inBothOrders({ cause: TIME_ZONE_CAUSE });
  const [first = "", second = "", third = ""] = parts;
  const [firstMonth, secondMonth] = [first, second].map((part) =>
    /\d/.test(part) ? undefined : findMonthNumber(part),
  );
  if (firstMonth) return inBothOrders(readDateParts([third, firstMonth, second], today));
  if (first.length === 4) {
    return inBothOrders(readDateParts([first, secondMonth ?? second, third], today));
  }
  if (secondMonth) return inBothOrders(readDateParts([third, secondMonth, first], today));
  return {
    dmy: readDateParts([third, second, first], today),
    mdy: readDateParts([third, first, second], today),
  };
}

/** A quick test of form alone, which tells a patient's row from a header. */
export function looksLikeDate(cell: Cell): boolean {
  if (cell instanceof Date) return true;
  const parts = splitDateText(getCellText(cell));
  return parts.length === 3 && parts.filter((part) => /\d/.test(part)).length >= 2;
}
