import { PLACEHOLDER_PATTERN } from "../generalDocuments";
import { listDetailRules, type DetailRule, type DetailSource } from "./detailRules";
import type { DetailType } from "./detailTypes";
import { foldCharacters } from "./textPatterns";

/** No stored text holds a NUL, and no rule matches one. */
const MASK = "\0";

export type TextRange = { startIndex: number; endIndex: number };

/** A part of a text that may belong to the patient. */
export type PatientDetail = DetailType & TextRange & { text: string };

/** `ranges` are in order and do not overlap. */
export function replaceRanges<Range extends TextRange>(
  text: string,
  ranges: readonly Range[],
  getReplacement: (range: Range) => string,
): string {
  const parts = ranges.map(
    (range, index) =>
      text.slice(ranges[index - 1]?.endIndex, range.startIndex) + getReplacement(range),
  );
  return parts.join("") + text.slice(ranges.at(-1)?.endIndex);
}

/** Where `text` has merge fields and blanks. */
export function listPlaceholderRanges(text: string): TextRange[] {
  return [...text.matchAll(PLACEHOLDER_PATTERN)].map((match) => ({
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

function maskRanges(text: string, ranges: readonly TextRange[]): string {
  return replaceRanges(text, ranges, ({ startIndex, endIndex }) =>
    MASK.repeat(endIndex - startIndex),
  );
}

function findRanges(
  { expression, narrowMatch }: DetailRule,
  text: string,
  foldedText: string,
): TextRange[] {
  const ranges: TextRange[] = [];
  for (let match = expression.exec(foldedText); match; match = expression.exec(foldedText)) {
    const typedText = text.slice(match.index, expression.lastIndex);
    const { length } = narrowMatch?.(typedText) ?? typedText;
    if (length > 0) ranges.push({ startIndex: match.index, endIndex: match.index + length });
    // The rest of a narrowed match may hold another one.
    expression.lastIndex = match.index + Math.max(length, 1);
  }
  return ranges;
}

type DetailFinder = (text: string, isIgnored?: (type: DetailType) => boolean) => PatientDetail[];

/** Returns a function that lists the details of a text in order, ignoring case and accents. */
export function createDetailFinder(source: DetailSource): DetailFinder {
  const rules = listDetailRules(source);

  return (text, isIgnored) => {
    const details: PatientDetail[] = [];
    // Placeholders and earlier matches are masked, so details never overlap them.
    let foldedText = maskRanges(foldCharacters(text), listPlaceholderRanges(text));
    for (const rule of rules) {
      if (rule.type && isIgnored?.(rule.type)) continue;
      const ranges = findRanges(rule, text, foldedText);
      for (const range of ranges) {
        if (rule.type)
          details.push({
            ...rule.type,
            ...range,
            text: text.slice(range.startIndex, range.endIndex),
          });
      }
      foldedText = maskRanges(foldedText, ranges);
    }
    return details.sort((first, second) => first.startIndex - second.startIndex);
  };
}
