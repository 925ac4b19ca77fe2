import { foldText, MAX_PROSE_LENGTH, type Localized } from "../common";
import type { DocumentContext } from "../printouts";
import { listDamageMessages } from "./damagedPlaceholders";
import { joinMessages } from "./joinMessages";
import { findMergeField, type MergeContext } from "./mergeFieldValues";

type BlankValues = Record<string, string>;

const MERGE_LIMIT_MESSAGE: Localized = {
  en: "The merge fields here add more than 20,000 characters.",
  "pt-BR": "Os campos automáticos deste texto somam mais de 20.000 caracteres.",
};

/** Matches a `{{merge field}}` or a `[[named blank]]`. */
export const PLACEHOLDER_PATTERN = /\{\{[^{}]{0,200}\}\}|\[\[(?!\s*\])[^[\]\n]{1,200}\]\]/g;

export function formatMergeField(name: string): string {
  return `{{${name}}}`;
}

export function formatBlank(name: string): string {
  return `[[${name}]]`;
}

function isBlank(placeholder: string): boolean {
  return placeholder.startsWith("[[");
}

function getPlaceholderName(placeholder: string): string {
  return placeholder.slice(2, -2).replace(/\s+/g, " ").trim();
}

function listPlaceholders(text: string): string[] {
  return text.match(PLACEHOLDER_PATTERN) ?? [];
}

function listMergePlaceholders(text: string): string[] {
  // The editor asks at each keystroke, and this test is much faster than the pattern.
  if (!text.includes("{{")) return [];
  return listPlaceholders(text).filter((placeholder) => !isBlank(placeholder));
}

/** In lower case, known or not. */
export function listMergeFieldNames(text: string): string[] {
  return listMergePlaceholders(text).map((placeholder) =>
    getPlaceholderName(placeholder).toLowerCase(),
  );
}

/** Names in order of first use. Names that differ only in case or accents are one blank. */
export function listBlankNamesInTexts(texts: readonly string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of texts.flatMap(listPlaceholders).filter(isBlank).map(getPlaceholderName)) {
    if (!namesByKey.has(foldText(name))) namesByKey.set(foldText(name), name);
  }
  return [...namesByKey.values()];
}

export function formatUnfilledBlankMessage(name: string): Localized {
  return { en: `Fill in the blank “${name}”.`, "pt-BR": `Preencha a lacuna “${name}”.` };
}

function formatUnknownFieldMessage(placeholder: string): Localized {
  return {
    en: `${placeholder} is not a merge field.`,
    "pt-BR": `${placeholder} não é um campo automático.`,
  };
}

/** The value of a placeholder, or null when it is unknown, unfilled or not on record. */
type PlaceholderResolver = (placeholder: string) => string | null;

export function createPlaceholderResolver(
  blankValues: BlankValues,
  context: MergeContext | null,
): PlaceholderResolver {
  const filledBlanks = new Map(
    Object.entries(blankValues)
      .filter(([, value]) => value.trim() !== "")
      .map(([name, value]) => [foldText(name), value.trim()]),
  );
  const fieldValues = new Map<string, string | null>();

  return (placeholder) => {
    const name = getPlaceholderName(placeholder).toLowerCase();
    if (isBlank(placeholder)) return filledBlanks.get(foldText(name)) ?? null;
    const field = findMergeField(name);
    if (!field || !context) return null;
    if (!fieldValues.has(name))
      fieldValues.set(name, field.getValue(context, context.professional.documentLanguage));
    return fieldValues.get(name) ?? null;
  };
}

function exceedsMergeLimit(text: string, resolve: PlaceholderResolver): boolean {
  const mergedLength = listPlaceholders(text).reduce(
    (length, placeholder) => length + (resolve(placeholder)?.length ?? 0),
    0,
  );
  return mergedLength > MAX_PROSE_LENGTH;
}

/** Replaces in a single pass, so a merged value is never merged again. */
export function replacePlaceholders(text: string, resolve: PlaceholderResolver): string {
  // Drafts are merged before they are validated, so oversized text stays as typed.
  if (exceedsMergeLimit(text, resolve)) return text;
  return text.replace(PLACEHOLDER_PATTERN, (placeholder) => resolve(placeholder) ?? placeholder);
}

/**
 * Names every merge field of `text` that cannot be filled. Blanks are not checked. A template has a
 * null `context`, which names only misspelt and half-deleted ones.
 */
export function findMergeFieldProblem(
  text: string,
  resolve: PlaceholderResolver,
  context: MergeContext | null,
): Localized | null {
  const messages = listMergePlaceholders(text).map((placeholder) => {
    const field = findMergeField(getPlaceholderName(placeholder));
    if (!field) return formatUnknownFieldMessage(placeholder);
    const isAbsent = context !== null && resolve(placeholder) === null;
    return isAbsent ? field.describeAbsence(placeholder, context) : null;
  });
  messages.push(...listDamageMessages(text.replace(PLACEHOLDER_PATTERN, "…")));

  if (exceedsMergeLimit(text, resolve)) messages.push(MERGE_LIMIT_MESSAGE);
  return joinMessages(messages);
}

export function findUnknownFieldProblem(text: string): Localized | null {
  return findMergeFieldProblem(text, () => null, null);
}

/** A placeholder that has no value stays as typed. */
export function resolveMergeFields(
  text: string,
  blankValues: BlankValues,
  context: DocumentContext | null,
): string {
  return replacePlaceholders(text, createPlaceholderResolver(blankValues, context));
}

/** One message that names every unknown merge field and unfilled blank of `text`. */
export function findMergeProblem(
  text: string,
  blankValues: BlankValues,
  context: DocumentContext,
): Localized | null {
  const resolve = createPlaceholderResolver(blankValues, context);
  const blankMessages = listBlankNamesInTexts([text])
    .filter((name) => resolve(formatBlank(name)) === null)
    .map(formatUnfilledBlankMessage);
  return joinMessages([findMergeFieldProblem(text, resolve, context), ...blankMessages]);
}
