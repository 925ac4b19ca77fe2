import { lineSchema, type Localized } from "../common";
import { getTaxIdKey } from "../patients";
import { hasCpfCheckDigits } from "../printouts";
import { isRoundedNumber, removeZeroDecimals } from "./cells";
import { readText, ROUNDED_NUMBER_CAUSE, type Reading } from "./readings";
import { mapInSteps, type Steps } from "./steps";

const CPF_LENGTH = 11;
/** Check digits match by chance once in a hundred, so at most three zeros are restored. */
const MIN_SHORTENED_CPF_LENGTH = 8;
const FILLER_NUMBER = /^(?:0+|(\d)\1{7,})$/;
// Digits alone, or with the separators that a number format adds.
const NUMBER_CELL = /^(?:\d+|\d{1,3}(?:[.,\s']\d{3})+(?:-\d\d)?)$/;
// A whole CPF that is formatted as a number: "11.144.477.735".
const GROUPED_NUMBER = /^\d\d(?:[.,\s']\d{3}){3}$/;

const NOT_A_TAX_ID_CAUSE: Localized = {
  en: "This is not a tax ID.",
  "pt-BR": "Isto não é um CPF.",
};
const INCOMPLETE_CPF_CAUSE: Localized = {
  en: "A CPF has 11 digits, and leading zeros do not complete this one.",
  "pt-BR": "Um CPF tem 11 dígitos, e zeros à esquerda não completam este.",
};

function isCpf(digits: string): boolean {
  return (
    digits.length >= MIN_SHORTENED_CPF_LENGTH &&
    digits.length <= CPF_LENGTH &&
    hasCpfCheckDigits(digits.padStart(CPF_LENGTH, "0"))
  );
}

function replaceFullWidthDigits(text: string): string {
  return text.replace(/[０-９]/g, (digit) => digit.normalize("NFKC"));
}

function getDigits(text: string): string {
  return removeZeroDecimals(replaceFullWidthDigits(text)).replace(/\D/g, "");
}

/** Another country's tax ID must not gain zeros, so the heading or most values must show a CPF. */
export function* isCpfColumn(heading: string, columnTexts: string[]): Steps<boolean> {
  if (/cpf/i.test(heading)) return true;
  const numbers = (yield* mapInSteps(columnTexts, getDigits)).filter(Boolean);
  return (yield* mapInSteps(numbers, isCpf)).filter(Boolean).length > numbers.length / 2;
}

/** As typed, like the form's, except that a CPF gets its leading zeros back. */
export function readTaxId(cellText: string, isCpfExpected: boolean): Reading<string> {
  const text = removeZeroDecimals(replaceFullWidthDigits(cellText));
  const key = getTaxIdKey(text);
  if (key === null || FILLER_NUMBER.test(key)) return { cause: NOT_A_TAX_ID_CAUSE };
  if (isRoundedNumber(text) && !(/^\d{11}$/.test(text) && isCpf(text))) {
    return { cause: ROUNDED_NUMBER_CAUSE };
  }
  if (isCpfExpected && NUMBER_CELL.test(text) && key.length < CPF_LENGTH) {
    return isCpf(key) ? { value: key.padStart(CPF_LENGTH, "0") } : { cause: INCOMPLETE_CPF_CAUSE };
  }
  return readText(isCpfExpected && GROUPED_NUMBER.test(text) ? key : text, lineSchema);
}
