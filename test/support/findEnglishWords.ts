import { ENGLISH_WORDS } from "./englishWords";

/** URLs, e-mail addresses, UUIDs, verification codes, mmHg and the loanword “on-line”. */
const IDENTIFIER_PATTERN =
  /\b[a-z]+:\/\/\S+|\S+@\S+|\b[\da-f]{8}(?:-[\da-f]{4,12}){4}\b|\b[A-Z\d]{4}(?:-[A-Z\d]{4})+\b|mmHg|on-line/g;

/** An unfilled placeholder, a stringified value, or a catalogue key such as `deleteSheet.title`. */
const RAW_VALUE_PATTERN =
  /\{\{.*?\}\}|\[object Object\]|(?<!\p{L})(?:undefined|null|NaN|[a-z]{2,}(?:[A-Z][a-z]+|[.:_][a-z]{2,})+)(?!\p{L})/gu;

const WORD_PATTERN = /[\p{L}\d]+(?:['’](?:s|t|ll|re|ve)(?!\p{L}))?/gu;

function isEnglishWord(word: string): boolean {
  return /['’]/.test(word) || ENGLISH_WORDS.has(word.toLowerCase());
}

/** Lists each English word and raw value in a `text` that should be Portuguese, once. */
export function findEnglishWords(text: string): string[] {
  const prose = text.replace(IDENTIFIER_PATTERN, " ");
  const rawValues = prose.match(RAW_VALUE_PATTERN) ?? [];
  const words = prose.replace(RAW_VALUE_PATTERN, " ").match(WORD_PATTERN) ?? [];
  return [...new Set([...rawValues, ...words.filter(isEnglishWord)])];
}
