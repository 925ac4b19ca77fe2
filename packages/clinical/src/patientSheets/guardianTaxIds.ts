import { ADULT_AGE, isYoungerThan, type CalendarDate, type Localized } from "../common";
import { getTaxIdKey } from "../patients";
import { getCellText, type Cell } from "./cells";
import { listHeadingWords } from "./headings";
import type { Reading } from "./readings";

const GUARDIAN_WORD = /^(?:respons|resp$|mae$|pais?$|tutor|titular|guardian|parent|mother|father)/;
// "012.345.678-90", alone or beside a name.
const NUMBER_IN_TEXT = /\d[\d.-]*/g;

const GUARDIAN_TAX_ID_CAUSE: Localized = {
  en: "This row also has it as a parent's or guardian's.",
  "pt-BR": "Nesta linha ele também consta como o de um responsável.",
};

type GuardianRow = { cells: Cell[]; guardianIndexes: number[]; birthDate: CalendarDate };

/** Such as "CPF do responsável" and "Mother", whether or not they have a field. */
export function listGuardianIndexes(headings: string[]): number[] {
  return headings.flatMap((heading, index) =>
    listHeadingWords(heading).some((word) => GUARDIAN_WORD.test(word)) ? [index] : [],
  );
}

/** A number cell has lost its leading zeros. */
function toComparisonKey(text: string): string | undefined {
  return getTaxIdKey(text)?.replace(/^0+/, "");
}

/** Refuses a minor's tax ID that a guardian's column repeats. An adult may be their own payer. */
export function refuseGuardianTaxId(
  reading: Reading<string>,
  { cells, guardianIndexes, birthDate }: GuardianRow,
  today: CalendarDate,
): Reading<string> {
  if (reading.cause || guardianIndexes.length === 0) return reading;
  const guardianKeys = guardianIndexes
    .flatMap((index) => getCellText(cells[index]).match(NUMBER_IN_TEXT) ?? [])
    .map(toComparisonKey);
  if (!guardianKeys.includes(toComparisonKey(reading.value))) return reading;
  return isYoungerThan(ADULT_AGE, birthDate, today) ? { cause: GUARDIAN_TAX_ID_CAUSE } : reading;
}
