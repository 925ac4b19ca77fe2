import type { TextRange } from "./findDetails";

const MAX_SIDE_LENGTH = 120;

/** A line break, or a full stop that neither ends a title nor comes before a lower-case word or number. */
const SENTENCE_BREAK =
  /\n|(?<=[.!?])(?<!\b(?:Dra?|Mrs?|Ms|Sra?|Profa?|St[ao]?|Av|[A-Z])\.) (?![a-z\d])/;

/** The rest of the sentence on each side of `range`. A very long side is cut at a word. */
export function getSentenceAround(
  text: string,
  range: TextRange,
): { before: string; after: string } {
  const windowStart = Math.max(0, range.startIndex - MAX_SIDE_LENGTH);
  // The detail's first character decides whether a full stop just before it ends a sentence.
  const leadingSentences = text.slice(windowStart, range.startIndex + 1).split(SENTENCE_BREAK);
  const before = (leadingSentences.at(-1) ?? "").slice(0, -1);
  const [after = ""] = text
    .slice(range.endIndex, range.endIndex + MAX_SIDE_LENGTH)
    .split(SENTENCE_BREAK);
  return {
    before: before.length < MAX_SIDE_LENGTH ? before.trimStart() : before.replace(/^\S*/, "…"),
    after: after.length < MAX_SIDE_LENGTH ? after.trimEnd() : after.replace(/\S*$/, "…"),
  };
}
