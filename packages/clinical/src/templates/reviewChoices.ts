import { foldText, type Localized, type LocalizedFieldErrors } from "../common";
import type { DocumentBody } from "../documents";
import {
  canBeOptional,
  formatBlank,
  formatMergeField,
  listBlankNames,
  mapTypedTexts,
  type BlankDefinition,
} from "../generalDocuments";
import { replaceRanges, type PatientDetail } from "../patientDetails";
import type { ReviewedValue, TemplateReview } from "./templateReview";

/** "change" replaces a detail, clears a narrative section, or edits an item's field. */
export type ReviewChoice = "keep" | "change";

export type ReviewAnswers = {
  /** Keyed by a value's path, or by `getDetailId`. */
  choices: Record<string, ReviewChoice>;
  /** The rewritten texts of items' fields, keyed by path. */
  editedTexts: Record<string, string>;
};

const MESSAGES = {
  openSection: { en: "Choose Keep or Clear.", "pt-BR": "Escolha Manter ou Limpar." },
  openItemText: { en: "Choose Keep or Edit.", "pt-BR": "Escolha Manter ou Editar." },
  uneditedItemText: {
    en: "Change this text, or choose Keep.",
    "pt-BR": "Altere este texto ou escolha Manter.",
  },
  openDetail: {
    en: "Choose Keep or Ask each time.",
    "pt-BR": "Escolha Manter ou Perguntar sempre.",
  },
};

export function getDetailId({ path }: ReviewedValue, { startIndex }: PatientDetail): string {
  return `${path}@${startIndex}`;
}

export function needsReview({ isNarrative, details }: ReviewedValue): boolean {
  return isNarrative || details.length > 0;
}

/** The details that have a choice of their own: none in an item, or in a section that is not kept. */
export function listOpenDetails(value: ReviewedValue, { choices }: ReviewAnswers): PatientDetail[] {
  const isKept = !value.isNarrative || choices[value.path] === "keep";
  return value.type === "text" && isKept ? value.details : [];
}

/** Preselects the merge fields. Every other choice is the professional's. */
export function createInitialAnswers({ values }: TemplateReview): ReviewAnswers {
  const entries = values
    .filter((value) => value.type === "text")
    .flatMap((value) =>
      value.details
        .filter((detail) => "mergeFieldName" in detail)
        .map((detail) => [getDetailId(value, detail), "change"] as const),
    );
  return { choices: Object.fromEntries(entries), editedTexts: {} };
}

function findValueProblem(value: ReviewedValue, answers: ReviewAnswers): Localized | null {
  const choice = answers.choices[value.path];
  if (value.isNarrative) return choice ? null : MESSAGES.openSection;
  if (value.type !== "itemText") return null;
  if (!choice) return MESSAGES.openItemText;
  const isUnedited = (answers.editedTexts[value.path] ?? value.text).trim() === value.text.trim();
  return choice === "change" && isUnedited ? MESSAGES.uneditedItemText : null;
}

/** One error for each choice that is still to be made, under the key of that choice. */
export function validateReviewAnswers(
  review: TemplateReview,
  answers: ReviewAnswers,
): LocalizedFieldErrors {
  const errors: LocalizedFieldErrors = {};
  for (const value of review.values.filter(needsReview)) {
    const problem = findValueProblem(value, answers);
    if (problem) errors[value.path] = problem;
    for (const detail of listOpenDetails(value, answers)) {
      const id = getDetailId(value, detail);
      if (!answers.choices[id]) errors[id] = MESSAGES.openDetail;
    }
  }
  return errors;
}

/** Returns a function that gives equal texts one blank, and any other text a name that is not in use. */
function createBlankNamer(body: DocumentBody): (baseName: string, text: string) => string {
  const usedNames = new Set(listBlankNames(body).map(foldText));
  const namesByText = new Map<string, string>();
  const lastNumbers = new Map<string, number>();

  function takeUnusedName(baseName: string): string {
    let number = lastNumbers.get(baseName) ?? 1;
    let name = baseName;
    while (usedNames.has(foldText(name))) {
      number += 1;
      name = `${baseName} ${number}`;
    }
    lastNumbers.set(baseName, number);
    usedNames.add(foldText(name));
    return name;
  }

  return (baseName, text) => {
    const key = `${baseName}:${foldText(text)}`;
    const name = namesByText.get(key) ?? takeUnusedName(baseName);
    namesByText.set(key, name);
    return name;
  };
}

/** The merge field or blank of each detail that is replaced, keyed by `getDetailId`. */
export function getPlaceholders(
  review: TemplateReview,
  answers: ReviewAnswers,
): Map<string, string> {
  const getBlankName = createBlankNamer(review.body);
  const placeholders = new Map<string, string>();
  for (const value of review.values) {
    for (const detail of listOpenDetails(value, answers)) {
      const id = getDetailId(value, detail);
      if (answers.choices[id] !== "change") continue;
      placeholders.set(
        id,
        "mergeFieldName" in detail
          ? formatMergeField(detail.mergeFieldName)
          : formatBlank(getBlankName(detail.blankName[review.documentLanguage], detail.text)),
      );
    }
  }
  return placeholders;
}

/** The template's body. Whatever has no answer yet stays as it was written. */
export function applyReviewAnswers(review: TemplateReview, answers: ReviewAnswers): DocumentBody {
  const placeholders = getPlaceholders(review, answers);
  const valuesByPath = new Map(review.values.map((value) => [value.path, value]));

  function isChanged(path: string): boolean {
    return answers.choices[path] === "change";
  }

  function replaceDetails(text: string, path: string): string {
    const value = valuesByPath.get(path);
    if (!value) return text;
    return replaceRanges(
      text,
      value.details,
      (detail) => placeholders.get(getDetailId(value, detail)) ?? detail.text,
    );
  }

  function editItems<Item extends object>(listName: string, items: Item[]): Item[] {
    return items.map((item, index) => {
      const edits = Object.keys(item).flatMap((key) => {
        const path = `${listName}.${index}.${key}`;
        const text = answers.editedTexts[path];
        return isChanged(path) && text !== undefined ? [[key, text] as const] : [];
      });
      return { ...item, ...Object.fromEntries(edits) };
    });
  }

  const { body } = review;
  const content = mapTypedTexts(body, replaceDetails);

  /** A label that gained a placeholder makes its line a sentence. */
  function requireInlineBlank(blank: BlankDefinition): BlankDefinition {
    const isInline = blank.isOptional && !canBeOptional(content, blank.name);
    return isInline ? { ...blank, isOptional: false } : blank;
  }

  const keptFields = Object.entries(content.fields).filter(([key]) => !isChanged(`fields.${key}`));
  return {
    ...body,
    ...content,
    ...(body.blanks && { blanks: body.blanks.map(requireInlineBlank) }),
    fields: Object.fromEntries(keptFields),
    icdCode: isChanged("icdCode") ? "" : body.icdCode,
    prescriptionItems: editItems("prescriptionItems", body.prescriptionItems),
    examItems: editItems("examItems", body.examItems),
  };
}
