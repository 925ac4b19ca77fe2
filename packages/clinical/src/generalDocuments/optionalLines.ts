import { foldText } from "../common";
import { indexBlankValues } from "./blankValues";
import type { GeneralContent } from "./content";
import { hasValue, readRows } from "./fieldValues";
import { listBlankNamesInTexts } from "./mergeFields";
import { listTypedTexts, mapTypedTexts } from "./typedTexts";

/** Of a trimmed line: a bullet, a label with its colon, the blank and a full stop. Only the blank is required. */
const OWN_LINE = /^(?:[-*•–] )?([^[\]{}:]{1,100}:)?\s*(\[\[[^[\]]+\]\])\.?$/;

/** A label that holds the end of a sentence would take that sentence out with it. */
const SENTENCE_END = /[.!?]\s+\p{Lu}/u;

/** The folded name of the blank that has `line` to itself, or null. */
function findOwnLineKey(line: string): string | null {
  const [, label = "", placeholder = ""] = OWN_LINE.exec(line.trim()) ?? [];
  const [name] = listBlankNamesInTexts([placeholder]);
  return name && !SENTENCE_END.test(label) ? foldText(name) : null;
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

function removeLines(text: string, emptyKeys: Set<string>): string {
  const keptLines: string[] = [];
  let followsRemovedLine = false;
  for (const line of text.split("\n")) {
    const key = findOwnLineKey(line);
    if (key !== null && emptyKeys.has(key)) {
      followsRemovedLine = true;
      continue;
    }
    // A removed paragraph takes one of the two gaps around it.
    const isExtraGap = followsRemovedLine && !hasValue(line) && !hasValue(keptLines.at(-1));
    if (!isExtraGap) keptLines.push(line);
    followsRemovedLine = false;
  }
  return keptLines.join("\n");
}

/** Removes the line of each empty optional blank, and the heading of a section that had no other. */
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
