import { foldText } from "../common";
import { createTermMatchers, parseTextSearch } from "./textSearch";

export type ExcerptPart = { text: string; isHit: boolean; isStruck?: boolean };

// More than a row's lines hold. Laying out a whole 20,000-character note would slow scrolling.
const MAX_EXCERPT_LENGTH = 400;
const MAX_EXCERPT_WORD_COUNT = 60;
const LEADING_WORD_COUNT = 5;

/** The start of `text` on one line, or the words around the rarest term of `searchText` in it. */
export function buildExcerpt(text: string, searchText = ""): ExcerptPart[] {
  const matchers = createTermMatchers(parseTextSearch(searchText));
  if (matchers.length === 0) {
    return [{ text: text.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, " ").trim(), isHit: false }];
  }

  const words = text.trim().split(/\s+/);
  const foldedWords = words.map(foldText);
  const [rarestHitIndexes] = matchers
    .map((matches) => foldedWords.flatMap((word, index) => (matches(word) ? [index] : [])))
    .filter((hitIndexes) => hitIndexes.length > 0)
    .sort((first, second) => first.length - second.length);
  const startIndex = Math.max(0, (rarestHitIndexes?.[0] ?? 0) - LEADING_WORD_COUNT);
  const openingMark = startIndex > 0 ? "… " : "";

  return words.slice(startIndex, startIndex + MAX_EXCERPT_WORD_COUNT).flatMap((word, index) => [
    { text: index === 0 ? openingMark : " ", isHit: false },
    {
      text: word.slice(0, MAX_EXCERPT_LENGTH),
      isHit: matchers.some((matches) => matches(foldText(word))),
    },
  ]);
}
