import { NUMBER_SEPARATORS, type Language, type Localized } from "../common";

/** Kept as digits, so that it prints with every decimal that was typed. */
type TypedNumber = { sign: string; wholeDigits: string; decimalDigits: string; isGrouped: boolean };

type ParsedNumber = { number: TypedNumber; error?: never } | { number?: never; error: Localized };

const SIGNED_TEXT = /^([-−–+]?) ?(.*)$/;

/** One separator before exactly three digits may mark thousands or decimals. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Each pattern captures the whole part and the optional decimals. */
const NUMBER_PATTERNS = [
  /^(\d+)(?:[.,](\d+))?$/,
  /^()[.,](\d+)$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d+))?$/,
];

const MESSAGES = {
  formatAmbiguous: (text: string): Localized => ({
    en: `“${text}” can be read in two ways. Write ${text.replace(/[.,]/, "")}, or ${text}0 for decimals.`,
    "pt-BR": `“${text}” pode ser lido de duas formas. Escreva ${text.replace(/[.,]/, "")} ou, para decimais, ${text}0.`,
  }),
  formatInvalid: (text: string): Localized => ({
    en: `“${text}” is not a number. Write one like 12 or 1.5, with no unit.`,
    "pt-BR": `“${text}” não é um número. Escreva como 12 ou 1,5, sem unidade.`,
  }),
};

/** Parses a single-line `text` in Brazilian or English notation. */
export function parseTypedNumber(text: string): ParsedNumber {
  const [, typedSign = "", digits = ""] = SIGNED_TEXT.exec(text) ?? [];
  if (AMBIGUOUS_NUMBER.test(digits)) return { error: MESSAGES.formatAmbiguous(text) };
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(digits)).find(Boolean);
  if (!match) return { error: MESSAGES.formatInvalid(text) };

  const [, wholePart = "", decimalDigits = ""] = match;
  return {
    number: {
      sign: typedSign.replace(/[−–]/, "-"),
      wholeDigits: wholePart.replace(/\D/g, "").replace(/^0+/, "") || "0",
      decimalDigits,
      isGrouped: /\D/.test(wholePart),
    },
  };
}

/** Thousands are separated only if they were typed so, because the number may be a year. */
export function formatTypedNumber(number: TypedNumber, language: Language): string {
  const { sign, wholeDigits, decimalDigits, isGrouped } = number;
  const { group, decimal } = NUMBER_SEPARATORS[language];
  const wholePart = isGrouped ? wholeDigits.replace(/\B(?=(\d{3})+$)/g, group) : wholeDigits;
  return decimalDigits ? `${sign}${wholePart}${decimal}${decimalDigits}` : `${sign}${wholePart}`;
}
