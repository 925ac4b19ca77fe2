import { foldText } from "../common";
import type { BlankDefinition, BlankType } from "./blankDefinition";
import { listBlanks } from "./blanks";
import { formatBlankValue, getBlankValue } from "./blankValues";
import type { GeneralContent } from "./content";
import { formatBlank, listBlankNamesInTexts, PLACEHOLDER_PATTERN } from "./mergeFields";
import { listInlineBlankNames, removeEmptyOptionalLines } from "./optionalLines";
import { mapTypedTexts } from "./typedTexts";

/** Has no signature or consent key, so that applying it clears them as any other edit does. */
type BlankChanges = Pick<
  GeneralContent,
  "title" | "bodyText" | "fields" | "blanks" | "blankValues"
>;

/** The text on each side of the caret or selection. */
export type TextAround = { before: string; after: string };

/** A placeholder with the space before it. */
const SPACED_PLACEHOLDER_PATTERN = new RegExp(` ?(?:${PLACEHOLDER_PATTERN.source})`, "g");

const TRAILING_LABEL_PATTERN = /^(?:[-*•–] )?([^[\]{}:]{1,60}):$/;

/** A word, or a colon that is not part of a time such as "14:". */
const UNSPACED_END_PATTERN = /(\p{L}|\D:)$/u;

function isSameName(name: string, otherName: string): boolean {
  return foldText(name) === foldText(otherName);
}

function hasBlank(text: string, name: string): boolean {
  return listBlankNamesInTexts([text]).some((otherName) => isSameName(otherName, name));
}

function removeDefinition(blanks: GeneralContent["blanks"], name: string): BlankDefinition[] {
  return (blanks ?? []).filter((blank) => !isSameName(blank.name, name));
}

function removeValue(blankValues: Record<string, string>, name: string): Record<string, string> {
  return Object.fromEntries(Object.entries(blankValues).filter(([key]) => !isSameName(key, name)));
}

/** Replaces a value that is stored under another spelling of `name` too. */
export function setBlankValue(
  blankValues: Record<string, string>,
  name: string,
  value: string,
): Record<string, string> {
  return { ...removeValue(blankValues, name), [name]: value };
}

/** Replaces any definition of the same name. */
export function setBlankDefinition(
  blanks: GeneralContent["blanks"],
  blank: BlankDefinition,
): BlankDefinition[] {
  return [...removeDefinition(blanks, blank.name), blank];
}

/** A date is stored as `YYYY-MM-DD`, which another type would print as it is. */
function convertValue(content: GeneralContent, previousName: string, type: BlankType): string {
  const value = getBlankValue(content.blankValues, previousName);
  const previousBlank = listBlanks(content).find(({ name }) => isSameName(name, previousName));
  return previousBlank?.type === "date" && type !== "date"
    ? formatBlankValue(previousBlank, value, null)
    : value;
}

/** Puts `blank` in the place of `previousName`, in every text. Its value follows it. */
export function replaceBlank(
  content: GeneralContent,
  previousName: string,
  blank: BlankDefinition,
): BlankChanges {
  const { title, bodyText, fields } = mapTypedTexts(content, (text) =>
    text.replace(PLACEHOLDER_PATTERN, (placeholder) =>
      hasBlank(placeholder, previousName) ? formatBlank(blank.name) : placeholder,
    ),
  );
  const value = convertValue(content, previousName, blank.type);
  const otherValues = removeValue(removeValue(content.blankValues, previousName), blank.name);
  return {
    title,
    bodyText,
    fields,
    blanks: setBlankDefinition(removeDefinition(content.blanks, previousName), blank),
    blankValues: value ? { ...otherValues, [blank.name]: value } : otherValues,
  };
}

/** Takes the blank out of every text. A line of its own goes too, with its label. */
export function removeBlank(content: GeneralContent, name: string): BlankChanges {
  const withoutOwnLines = removeEmptyOptionalLines({
    ...content,
    blanks: [{ name, type: "text", isOptional: true }],
    blankValues: {},
  });
  const { title, bodyText, fields } = mapTypedTexts(withoutOwnLines, (text) =>
    text.replace(SPACED_PLACEHOLDER_PATTERN, (match) => (hasBlank(match, name) ? "" : match)),
  );
  return {
    title,
    bodyText,
    fields,
    blanks: removeDefinition(content.blanks, name),
    blankValues: removeValue(content.blankValues, name),
  };
}

/** Starts with a space where the value would otherwise print joined to the word or label before it. */
export function formatInsertedBlank(name: string, { before }: TextAround): string {
  return `${UNSPACED_END_PATTERN.test(before) ? " " : ""}${formatBlank(name)}`;
}

function getLastLine(text: string): string {
  return text.slice(text.lastIndexOf("\n") + 1);
}

/** True when a blank inserted there would have a line of its own. */
export function canInsertOptionalBlank({ before, after }: TextAround): boolean {
  const [lineEnd] = after.split("\n");
  const line = `${getLastLine(before)}${formatBlank("name")}${lineEnd}`;
  return listInlineBlankNames(line).length === 0;
}

/** The label of a line such as "Weight: ", for a blank inserted at its end. Otherwise empty. */
export function suggestBlankName(textAround: TextAround): string {
  const [, label = ""] = TRAILING_LABEL_PATTERN.exec(getLastLine(textAround.before).trim()) ?? [];
  return canInsertOptionalBlank(textAround) ? label.trim() : "";
}
