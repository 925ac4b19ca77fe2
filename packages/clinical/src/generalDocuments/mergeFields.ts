import {
  foldText,
  formatAge,
  formatLongDate,
  formatPhone,
  isolateDirection,
  MAX_PROSE_LENGTH,
  removeDirectionIsolates,
  type Language,
  type Localized,
} from "../common";
import { formatAllergies } from "../patients";
import { formatRegistration, formatTaxId, type DocumentContext } from "../printouts";
import { listDamageMessages } from "./damagedPlaceholders";
import { joinMessages } from "./joinMessages";
import { MERGE_FIELD_LABELS, type MergeFieldName } from "./mergeFieldLabels";

type BlankValues = Record<string, string>;

/** The flags say that the professional unticked that part of the history. */
export type MergeContext = DocumentContext & {
  areAllergiesOmitted?: boolean;
  areMedicinesOmitted?: boolean;
};

type MergeField = {
  name: MergeFieldName;
  /** Null when the record does not have the value. */
  getValue: (context: MergeContext, language: Language) => string | null;
};

const NO_MEDICINES: Localized = { en: "none listed", "pt-BR": "nenhum listado" };
const NOT_INCLUDED: Localized = {
  en: "not included in this letter",
  "pt-BR": "informação não incluída neste documento",
};
const MERGE_LIMIT_MESSAGE: Localized = {
  en: "The merge fields here add more than 20,000 characters.",
  "pt-BR": "Os campos automáticos deste texto somam mais de 20.000 caracteres.",
};

const MERGE_FIELDS: readonly MergeField[] = [
  { name: "patient.name", getValue: ({ patient }) => patient.name },
  {
    name: "patient.age",
    getValue: ({ patient, today }, language) => formatAge(patient.birthDate, today, language),
  },
  {
    name: "patient.firstName",
    getValue: ({ patient }) =>
      isolateDirection(removeDirectionIsolates(patient.name).split(" ")[0] ?? ""),
  },
  {
    name: "patient.birthDate",
    getValue: ({ patient }, language) => formatLongDate(patient.birthDate, language),
  },
  {
    name: "patient.taxId",
    getValue: ({ patient }, language) => patient.taxId && formatTaxId(patient.taxId, language),
  },
  {
    name: "patient.allergies",
    getValue: ({ patient, areAllergiesOmitted }, language) =>
      areAllergiesOmitted ? NOT_INCLUDED[language] : formatAllergies(patient, language),
  },
  {
    name: "patient.medicines",
    getValue: ({ medicines, areMedicinesOmitted }, language) => {
      if (areMedicinesOmitted) return NOT_INCLUDED[language];
      return medicines.map(({ line }) => line).join("; ") || NO_MEDICINES[language];
    },
  },
  { name: "patient.phone", getValue: ({ patient }) => patient.phone && formatPhone(patient.phone) },
  { name: "patient.email", getValue: ({ patient }) => patient.email },
  { name: "today", getValue: ({ today }, language) => formatLongDate(today, language) },
  { name: "professional.name", getValue: ({ professional }) => professional.name },
  {
    name: "professional.registration",
    getValue: ({ professional }) => formatRegistration(professional),
  },
  {
    name: "professional.phone",
    getValue: ({ professional }) => professional.phone && formatPhone(professional.phone),
  },
];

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

function findMergeField(placeholder: string): MergeField | undefined {
  const name = getPlaceholderName(placeholder).toLowerCase();
  return MERGE_FIELDS.find((field) => field.name.toLowerCase() === name);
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

function formatUnresolvedFieldMessage(placeholder: string): Localized {
  const field = findMergeField(placeholder);
  if (!field) {
    return {
      en: `${placeholder} is not a merge field.`,
      "pt-BR": `${placeholder} não é um campo automático.`,
    };
  }
  // The stored name is English, so the Portuguese adds the field's label.
  return {
    en: `Nothing is on record for ${placeholder}.`,
    "pt-BR": `Não há dado cadastrado para ${placeholder} (${MERGE_FIELD_LABELS[field.name]["pt-BR"]}).`,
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
  const fieldValues = new Map<MergeField, string | null>();

  return (placeholder) => {
    if (isBlank(placeholder))
      return filledBlanks.get(foldText(getPlaceholderName(placeholder))) ?? null;
    const field = findMergeField(placeholder);
    if (!field || !context) return null;
    if (!fieldValues.has(field))
      fieldValues.set(field, field.getValue(context, context.professional.documentLanguage));
    return fieldValues.get(field) ?? null;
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

/** Names every merge field of `text` that cannot be filled. Blanks are not checked. */
export function findMergeFieldProblem(
  text: string,
  resolve: PlaceholderResolver,
): Localized | null {
  const messages = listPlaceholders(text)
    .filter((placeholder) => !isBlank(placeholder) && resolve(placeholder) === null)
    .map(formatUnresolvedFieldMessage);
  messages.push(...listDamageMessages(text.replace(PLACEHOLDER_PATTERN, "…")));

  if (exceedsMergeLimit(text, resolve)) messages.push(MERGE_LIMIT_MESSAGE);
  return joinMessages(messages);
}

/** For a template, which has no patient: names only misspelt and half-deleted merge fields. */
export function findUnknownFieldProblem(text: string): Localized | null {
  return findMergeFieldProblem(text, (placeholder) => (findMergeField(placeholder) ? "" : null));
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
  return joinMessages([findMergeFieldProblem(text, resolve), ...blankMessages]);
}
