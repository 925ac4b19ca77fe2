// Sources of regular expressions, without capture groups, for text from `foldCharacters`.

const LIST_SEPARATOR = "(?:[,;]\\s*|,?\\s+(?:and|e)\\s+|\\n)";
const MIN_IDENTIFIER_LENGTH = 5;

const MONTH =
  "(?:jan(?:uary|eiro)?|feb(?:ruary)?|fevereiro|mar(?:ch|co)?|apr(?:il)?|abril|may|maio|jun(?:e|ho)?|jul(?:y|ho)?|aug(?:ust)?|agosto|sep(?:tember)?|setembro|oct(?:ober)?|outubro|nov(?:ember|embro)?|dec(?:ember)?|dezembro)";

/** A day, month and year, in digits or with an English or Portuguese month. */
export const DATE_PATTERN = [
  "\\d{4}-\\d\\d-\\d\\d",
  "[0-3]?\\d[./-][01]?\\d[./-](?:19|20)\\d\\d",
  "[0-3]\\d/[01]\\d/\\d\\d",
  `[0-3]?\\d (?:de )?${MONTH} (?:de )?\\d{4}`,
  `${MONTH} [0-3]?\\d, \\d{4}`,
].join("|");

/** Lower case without accents. Unlike `foldText` it keeps every character's index. */
export function foldCharacters(text: string): string {
  return text
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[^\s\da-z]/g, (character) => character.normalize("NFD").toLowerCase().charAt(0));
}

export function createLiteralPattern(texts: readonly string[]): string {
  return texts
    .filter(Boolean)
    .sort((first, second) => second.length - first.length)
    .map((text) =>
      foldCharacters(text)
        .replace(/[.*+?^${}()|[\]\\]/g, "\\$&")
        .replace(/\s+/g, "\\s+"),
    )
    .join("|");
}

export function createListPattern(itemPattern: string): string {
  return itemPattern && `(?:${itemPattern})(?:${LIST_SEPARATOR}(?:${itemPattern}))*`;
}

/** Matches the letters and digits of `identifier` with any punctuation between them. */
export function createIdentifierPattern(identifier: string): string {
  const characters = foldCharacters(identifier).match(/[a-z\d]/g) ?? [];
  return characters.length < MIN_IDENTIFIER_LENGTH ? "" : characters.join("[ ()./-]{0,2}");
}

/** Matches an E.164 number with or without its country and area codes. */
export function createPhonePattern(phone: string): string {
  const digits = phone.replace(/\D/g, "");
  const suffixes = [0, 1, 2, 3, 4].map((start) => createIdentifierPattern(digits.slice(start)));
  return suffixes
    .filter(Boolean)
    .map((suffix) => `[+(]?${suffix}`)
    .join("|");
}
