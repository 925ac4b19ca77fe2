import { formatAge, languageSchema, type CalendarDate } from "../common";
import { createLiteralPattern, createWordPattern, OPTIONAL_SPACE, SPACE } from "./textPatterns";

const MONTHS = [
  "january janeiro jan",
  "february fevereiro feb fev",
  "march marco mar",
  "april abril apr abr",
  "may maio mai",
  "june junho jun",
  "july julho jul",
  "august agosto aug ago",
  "september setembro sept? set",
  "october outubro oct out",
  "november novembro nov",
  "december dezembro dec dez",
].map(createWordPattern);

const DAY = "(?:[12]\\d|3[01]|0?[1-9])";
const MONTH_NUMBER = "(?:1[0-2]|0?[1-9])";
// "7 out of 10" and "1 set of" are not in October and September.
const MONTH_NAME = `(?!(?:out|set)${SPACE}of)(?:${MONTHS.join("|")})`;
const YEAR = "(?:19|20)\\d\\d";
const ORDINAL = "(?:st|nd|rd|th|o|°)?";
/** Between a month's name and the day or year. */
const GAP = `(?:[./-]|\\.?,?${SPACE}(?:(?:de|of)${SPACE})?)`;

const DATE_PREPOSITION = createWordPattern("on in since until from em dia desde ate");
const DURATION_WORD = createWordPattern(`
  for in every after within over under than last past next ha por em cada apos durante ate faz
  ultimos proximos (?:mais|menos|menores|maiores|cerca|acima|abaixo)${SPACE}de`);

/** Rejects a number that is an amount, as in "12/12 horas", "24 to 48 hours" or "38 °C". */
export const NO_UNIT_AFTER = `(?![.,:/]\\d|(?:${OPTIONAL_SPACE}(?:[-–]|to|or|ou|a|em)${OPTIONAL_SPACE}\\d+)?[\\s-]?(?:[%°]|${createWordPattern(`
  h hs hrs? hours? horas? min minut[eo]s? seconds? segundos? days? dias? weeks? semanas? months? meses
  years? anos? times vezes x mg mcg g kg ml ui iu units? unidades? mm cm mmhg o?c graus degrees reais
  tablets? comprimidos? capsul[ae]s? drops? gotas? sessions? sessoes`)}\\b))`;

type DateParts = { day: string; monthNumber: string; monthName: string; year: string };

function createFullDatePattern({ day, monthNumber, monthName, year }: DateParts): string {
  return [
    `${day}[./-]${monthNumber}[./-]${year}`,
    `${monthNumber}/${day}/${year}`,
    `(?=\\d{4})${year}[/-]${monthNumber}[/-]${day}`,
    `${day}${ORDINAL}${GAP}${monthName}${GAP}${year}`,
    `${monthName}${GAP}${day}${ORDINAL}${GAP}${year}`,
  ].join("|");
}

export function createBirthDatePattern(birthDate: CalendarDate): string {
  const monthNumber = Number(birthDate.slice(5, 7));
  return createFullDatePattern({
    day: `0?${Number(birthDate.slice(8))}`,
    monthNumber: `0?${monthNumber}`,
    monthName: MONTHS[monthNumber - 1] ?? MONTH_NAME,
    year: `(?:${birthDate.slice(0, 2)})?${birthDate.slice(2, 4)}`,
  });
}

/** A whole or partial date, in digits or with an English or Portuguese month. */
const SINGLE_DATE = [
  createFullDatePattern({
    day: DAY,
    monthNumber: MONTH_NUMBER,
    monthName: MONTH_NAME,
    year: `(?:${YEAR}|(?<=[./-])\\d\\d)`,
  }),
  `${DAY}${ORDINAL}${GAP}${MONTH_NAME}`,
  `${MONTH_NAME}(?:${GAP}(?:${YEAR}|${DAY}${ORDINAL})|(?:/|${SPACE}')\\d\\d)${NO_UNIT_AFTER}`,
  `${MONTH_NUMBER}/${YEAR}`,
  `(?=\\d\\d/\\d\\d)${DAY}/${MONTH_NUMBER}${NO_UNIT_AFTER}`,
  `(?<=\\b${DATE_PREPOSITION}${SPACE})(?:${DAY}/${MONTH_NUMBER}|${MONTH_NAME})${NO_UNIT_AFTER}`,
  `(?<![$£€]${OPTIONAL_SPACE}|\\d[.,:/-])${YEAR}(?:[-–]${YEAR})?(?!-\\d{3})${NO_UNIT_AFTER}`,
].join("|");

/** A date, with the first day of a range such as "2 a 8/11/2026". */
export const DATE_PATTERN = `(?:${DAY}${ORDINAL}${SPACE}(?:a|to)${SPACE}(?=\\d))?(?:${SINGLE_DATE})`;

/** Matches the number alone, so that the words around it stay. It covers the age on any past day. */
export function createAgePattern(birthDate: CalendarDate, today: CalendarDate): string {
  const ageNumber = parseInt(formatAge(birthDate, today, "en"), 10);
  const currentAges = languageSchema.options.map((language) =>
    formatAge(birthDate, today, language).split(" ").slice(0, 2).join(" "),
  );
  return [
    `\\d{1,3}(?=[\\s-](?:year|yr|month|week|day)s?[\\s-](?:old|of${SPACE}age))`,
    `\\d{1,3}(?=${SPACE}(?:anos?|mes|meses|semanas?|dias?)${SPACE}de${SPACE}(?:idade|vida))`,
    `\\d{1,3}(?=${OPTIONAL_SPACE}y[./]?o\\b)`,
    `(?<=\\b(?:aged?|age${SPACE}of|idade|idade${SPACE}de):?${SPACE})\\d{1,3}\\b`,
    `(?<!\\b${DURATION_WORD}${SPACE})\\d{1,3}(?=${OPTIONAL_SPACE}(?:years|yrs|anos)\\b(?!${SPACE}(?:ago|atras)))`,
    `(?=(?:${createLiteralPattern(currentAges)})\\b)\\d+`,
    `(?<=\\d${SPACE}(?:anos?${SPACE}e|years?(?:${SPACE}and)?)${SPACE})\\d\\d?(?=${SPACE}(?:mes|month))`,
    `${ageNumber}(?=[afmy]\\b)|(?<=[^\\d],${SPACE})${ageNumber}(?=,${SPACE}[a-z])`,
  ].join("|");
}
