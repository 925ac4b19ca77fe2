import {
  calendarDateSchema,
  foldText,
  formatLongDate,
  formatShortDate,
  hasVisibleText,
  LINE_LENGTH_MESSAGE,
  MAX_FIELD_LENGTH,
  parseDayCount,
  removeDirectionIsolates,
  type CalendarDate,
  type Language,
  type Localized,
} from "../common";
import { isToothBlank, type BlankDefinition } from "./blankDefinition";
import { INVALID_LEAVE_DAYS_MESSAGE, isValidLeaveDayCount } from "./leave";
import { findInvalidTooth, parseBareToothList } from "./toothLists";
import { formatTypedNumber, parseTypedNumber } from "./typedNumbers";

type ParsedValue = { text: string; error?: never } | { text?: never; error: Localized };

const DAY_FIRST_DATE = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4})$/;

const MESSAGES = {
  formatInvalidDate: (text: string): Localized => ({
    en: `“${text}” is not a date. Choose one, or write it like 31/01/2027.`,
    "pt-BR": `“${text}” não é uma data. Escolha uma ou escreva como 31/01/2027.`,
  }),
  formatUnknownOption: (text: string, options: string[]): Localized => ({
    en: `“${text}” is not an option. Choose one of: ${options.join("; ")}.`,
    "pt-BR": `“${text}” não é uma opção. Escolha entre: ${options.join("; ")}.`,
  }),
  formatInvalidTooth: (number: string): Localized => ({
    en: `There is no tooth ${number} in FDI numbering. Correct it, or describe the tooth in words.`,
    "pt-BR": `Não existe dente ${number} na numeração FDI. Corrija ou descreva o dente com palavras.`,
  }),
  formatInvalidTeeth: (text: string): Localized => ({
    en: `“${text}” is not a list of FDI teeth, such as 36, 37.`,
    "pt-BR": `“${text}” não é uma lista de dentes na numeração FDI, como 36, 37.`,
  }),
};

/** The filled values, keyed by folded name. */
export function indexBlankValues(blankValues: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(blankValues)
      .filter(([, value]) => hasVisibleText(value))
      .map(([name, value]) => [foldText(name), value]),
  );
}

/** Empty for an unfilled blank. */
export function getBlankValue(blankValues: Record<string, string>, name: string): string {
  return indexBlankValues(blankValues).get(foldText(name)) ?? "";
}

/** Reads `YYYY-MM-DD`, or a date with the day first, such as "3/1/2027". */
export function parseBlankDate(value: string): CalendarDate | null {
  const [, day, month, year] = DAY_FIRST_DATE.exec(value.trim()) ?? [];
  const date = day && month ? `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}` : value;
  return calendarDateSchema.safeParse(date).data ?? null;
}

function parseDate(text: string, language: Language | null): ParsedValue {
  const date = parseBlankDate(text);
  if (!date) return { error: MESSAGES.formatInvalidDate(text) };
  // The Portuguese short form has only digits, so it suits either language.
  return { text: language ? formatLongDate(date, language) : formatShortDate(date, "pt-BR") };
}

function parseNumber(text: string, language: Language | null): ParsedValue {
  const { number, error } = parseTypedNumber(text);
  if (error) return { error };
  return { text: language ? formatTypedNumber(number, language) : text };
}

function parseLeaveDays(text: string): ParsedValue {
  const dayCount = parseDayCount(text);
  return isValidLeaveDayCount(dayCount)
    ? { text: String(dayCount) }
    : { error: INVALID_LEAVE_DAYS_MESSAGE };
}

/** Accents are ignored unless they tell two options apart, as in "Avó" and "Avô". */
export function findBlankOption(options: string[], value: string): string | undefined {
  const text = removeDirectionIsolates(value);
  const matches = options.filter(
    (option) => foldText(removeDirectionIsolates(option)) === foldText(text),
  );
  return matches.length > 1
    ? matches.find((option) => removeDirectionIsolates(option).toLowerCase() === text.toLowerCase())
    : matches[0];
}

function parseChoice(text: string, options: string[]): ParsedValue {
  const option = findBlankOption(options, text);
  return option === undefined
    ? { error: MESSAGES.formatUnknownOption(text, options) }
    : { text: option };
}

function parseTeeth(text: string): ParsedValue {
  const teeth = [...new Set(parseBareToothList(text))].sort();
  return teeth.length > 0
    ? { text: teeth.join(", ") }
    : { error: MESSAGES.formatInvalidTeeth(text) };
}

/** Words may describe any tooth, such as a supernumerary one. Bare numbers must be real teeth. */
function parseToothText(text: string): ParsedValue {
  const invalidTooth = findInvalidTooth(text);
  return invalidTooth ? { error: MESSAGES.formatInvalidTooth(invalidTooth) } : { text };
}

function parseValue(blank: BlankDefinition, value: string, language: Language | null): ParsedValue {
  if (blank.type === "paragraph") return { text: value.trim() };
  const text = value.replace(/\s+/g, " ").trim();
  if (removeDirectionIsolates(text).length > MAX_FIELD_LENGTH)
    return { error: LINE_LENGTH_MESSAGE };
  switch (blank.type) {
    case "text":
      return isToothBlank(blank) ? parseToothText(text) : { text };
    case "number":
      return blank.role === "leaveDays" ? parseLeaveDays(text) : parseNumber(text, language);
    case "date":
      return parseDate(text, language);
    case "choice":
      return parseChoice(text, blank.options ?? []);
    case "teeth":
      return parseTeeth(text);
  }
}

/** Null for an empty `value` too. */
export function findBlankValueProblem(blank: BlankDefinition, value: string): Localized | null {
  return hasVisibleText(value) ? (parseValue(blank, value, null).error ?? null) : null;
}

/** A value that is not valid stays as typed. A null `language` gives a form with no words. */
export function formatBlankValue(
  blank: BlankDefinition,
  value: string,
  language: Language | null,
): string {
  return parseValue(blank, value, language).text ?? value;
}
