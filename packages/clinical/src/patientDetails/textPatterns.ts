import { foldText } from "../common";

// A pattern is the source of a regular expression for text from `foldCharacters`.

/** Bounded, so that a lookbehind stays linear on a long run of spaces. */
export const SPACE = "[^\\S\\n]{1,3}";
export const OPTIONAL_SPACE = "[^\\S\\n]{0,3}";

const MIN_IDENTIFIER_LENGTH = 5;

/** Lower case without accents. Unlike `foldText` it keeps every character's index. */
export function foldCharacters(text: string): string {
  return text.replace(/[^\s\da-z]/g, (character) => foldText(character).charAt(0) || character);
}

/** Matches any pattern of the whitespace-separated `words`. */
export function createWordPattern(words: string): string {
  return `(?:${words.trim().split(/\s+/).join("|")})`;
}

/** Matches any of `texts`, longest first. Spaces and hyphens match each other. */
export function createLiteralPattern(texts: readonly string[]): string {
  return [...new Set(texts.map((text) => foldCharacters(text.trim())))]
    .filter(Boolean)
    .sort((first, second) => second.length - first.length)
    .map((text) => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&").replace(/[\s-]+/g, "[\\s-]{1,9}"))
    .join("|");
}

/** Matches the letters and digits of `identifier` with any punctuation between them. */
export function createIdentifierPattern(identifier: string): string {
  const characters = foldCharacters(identifier).match(/[a-z\d]/g) ?? [];
  return characters.length < MIN_IDENTIFIER_LENGTH ? "" : characters.join("[\\s()./-]{0,3}");
}

/** Matches an E.164 number with or without its country code, trunk prefix and area code. */
export function createPhonePattern(phone: string): string {
  const digits = phone.replace(/\D/g, "");
  return [0, 1, 2, 3, 4]
    .map((startIndex) => createIdentifierPattern(digits.slice(startIndex)))
    .filter(Boolean)
    .map((suffix) => `(?:\\+|\\((?=\\d{2,5}\\)))?0?${suffix}`)
    .join("|");
}
