import { foldText } from "../common";
import { indexBlankValues } from "./blankValues";
import { TYPED_LIST_MARKER } from "./blocks";
import type { GeneralContent } from "./content";
import { hasValue, readRows } from "./fieldValues";
import { listBlankNamesInTexts } from "./mergeFields";
import { listTypedTexts, mapTypedTexts } from "./typedTexts";

/** Of a trimmed line: a bullet, a label with its colon, the blank and a full stop. Only the blank is required. */
const OWN_LINE = /^(?:[-*•–] )?([^[\]{}:]{1,100}:)?\s*(\[\[[^[\]]+\]\])\.?$/;

/**
 * A label that holds the end of a sentence would take that sentence out with it. A first word with
 * a full stop and no capital after it is an abbreviation, as in "No. of meals:".
 */
const SENTENCE_END = /[.!?]\s+\p{Lu}|\s\S+[.!?;]\s/u;

/** Removing such a line would leave a gap in the numbering. */
const NUMBERED_LABEL = /^\d+[.)]\s/;

/** Of a trimmed line: only a label and its colon, which head the lines below. */
const HEADING_LINE = /^[^[\]{}:]{1,100}:$/;

/** The folded name of the blank that has `line` to itself, or null. */
function findOwnLineKey(line: string): string | null {
  const [, label = "", placeholder = ""] = OWN_LINE.exec(line.trim()) ?? [];
  const [name] = listBlankNamesInTexts([placeholder]);
  return name && !SENTENCE_END.test(label) && !NUMBERED_LABEL.test(label) ? foldText(name) : null;
}

/** The names of the blanks that share a line of `text` with more than a label. */
export function listInlineBlankNames(text: string): string[] {
  const lines = text.split("\n").filter((line) => line.includes("[[") && !findOwnLineKey(line));
  return listBlankNamesInTexts(lines);
}

/** For each text, the names of the blanks that it keeps from being optional. */
export function listInlineBlanks(content: GeneralContent): { path: string; names: string[] }[] {
  return listTypedTexts(content).map(({ path, text }) => {
    // A plan's procedure shares its line with teeth and a fee, and is tracked by its index.
    const isPlanRow = path.startsWith("fields.rows.");
    return { path, names: isPlanRow ? listBlankNamesInTexts([text]) : listInlineBlankNames(text) };
  });
}

/** False when any use of the blank is inside a sentence. */
export function canBeOptional(content: GeneralContent, name: string): boolean {
  return !listInlineBlanks(content)
    .flatMap(({ names }) => names)
    .map(foldText)
    .includes(foldText(name));
}

function isHeadingLine(line: string): boolean {
  return HEADING_LINE.test(line.trim()) && !SENTENCE_END.test(line.trim());
}

/** A list after a gap may still belong to the heading above, such as "Avoid:". */
function isEndOfHeadedLines(lines: string[], index: number): boolean {
  const line = lines[index] ?? "";
  return hasValue(line) ? isHeadingLine(line) : !TYPED_LIST_MARKER.test(lines[index + 1] ?? "");
}

/** The indexes of the empty optional lines, and of each heading that has no other line. */
function findRemovedIndexes(lines: string[], emptyKeys: Set<string>): Set<number> {
  const removedIndexes = new Set<number>();
  lines.forEach((line, index) => {
    const key = findOwnLineKey(line);
    if (key !== null && emptyKeys.has(key)) removedIndexes.add(index);
  });
  lines.forEach((line, index) => {
    if (!removedIndexes.has(index + 1) || !isHeadingLine(line)) return;
    let nextIndex = index + 1;
    while (removedIndexes.has(nextIndex)) nextIndex += 1;
    if (isEndOfHeadedLines(lines, nextIndex)) removedIndexes.add(index);
  });
  return removedIndexes;
}

function removeLines(text: string, emptyKeys: Set<string>): string {
  const lines = text.split("\n");
  const removedIndexes = findRemovedIndexes(lines, emptyKeys);
  const keptLines: string[] = [];
  lines.forEach((line, index) => {
    // A removed paragraph takes one of the two gaps around it.
    const isExtraGap =
      removedIndexes.has(index - 1) && !hasValue(line) && !hasValue(keptLines.at(-1));
    if (!removedIndexes.has(index) && !isExtraGap) keptLines.push(line);
  });
  return keptLines.join("\n");
}

/** Removes the line of each empty optional blank, and a heading that had no other line. */
export function removeEmptyOptionalLines(content: GeneralContent): GeneralContent {
  const values = indexBlankValues(content.blankValues);
  const emptyKeys = new Set(
    (content.blanks ?? [])
      .filter(({ isOptional }) => isOptional)
      .map(({ name }) => foldText(name))
      .filter((key) => !values.has(key)),
  );
  if (emptyKeys.size === 0) return content;

  const reducedContent = mapTypedTexts(content, (text) => removeLines(text, emptyKeys));
  const typedSections = readRows(content.fields.sections);
  if (typedSections.length === 0) return reducedContent;
  // An emptied section keeps its index, which the paths of errors name.
  const sections = readRows(reducedContent.fields.sections).map((section, index) => {
    const isEmptied = hasValue(typedSections[index]?.text) && !hasValue(section.text);
    return isEmptied ? { ...section, heading: "" } : section;
  });
  return { ...reducedContent, fields: { ...reducedContent.fields, sections } };
}
