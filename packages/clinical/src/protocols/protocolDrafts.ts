import { foldText, type Language } from "../common";
import { copyBody, type DocumentBody } from "../documents";
import {
  formatBlankValue,
  listBlankNamesInTexts,
  listBlanks,
  listTypedTexts,
  type BlankDefinition,
} from "../generalDocuments";
import { getSentenceAround, listPlaceholderRanges } from "../patientDetails";
import type { DocumentContext } from "../printouts";
import { applyTemplate, isStarterTemplateId, type TemplateChoice } from "../templates";
import { alignStarterBlanks } from "./alignStarterBlanks";
import { listProtocolBodies, type ProtocolFields } from "./protocol";

type ProtocolDraft = { body: DocumentBody; templateId: string | null };

/** The first type that is not plain text asks the question. It is optional only if both blanks are. */
function mergeBlanks(first: BlankDefinition, second: BlankDefinition): BlankDefinition {
  const blank = first.type === "text" ? second : first;
  return { ...blank, name: first.name, isOptional: first.isOptional && second.isOptional };
}

function indexSharedBlanks(templates: TemplateChoice[]): Map<string, BlankDefinition> {
  const blanksByKey = new Map<string, BlankDefinition>();
  for (const blank of templates.flatMap(({ body }) => listBlanks(body))) {
    const earlierBlank = blanksByKey.get(foldText(blank.name));
    blanksByKey.set(foldText(blank.name), earlierBlank ? mergeBlanks(earlierBlank, blank) : blank);
  }
  return blanksByKey;
}

/** Each blank once, however its name is capitalised or accented in each template. */
export function listSharedBlanks(templates: TemplateChoice[]): BlankDefinition[] {
  return [...indexSharedBlanks(alignStarterBlanks(templates)).values()];
}

export function listSharedBlankNames(templates: TemplateChoice[]): string[] {
  return listSharedBlanks(templates).map(({ name }) => name);
}

/** The first sentence of `body` that has each blank, keyed by the blank's folded name. */
function getBlankSentences(body: DocumentBody): Map<string, string> {
  const sentences = new Map<string, string>();
  for (const { text } of listTypedTexts(body)) {
    for (const range of listPlaceholderRanges(text)) {
      const [name] = listBlankNamesInTexts([text.slice(range.startIndex, range.endIndex)]);
      if (!name || sentences.has(foldText(name))) continue;
      const { before, after } = getSentenceAround(text, range);
      sentences.set(foldText(name), `${before}___${after}`);
    }
  }
  return sentences;
}

/**
 * One line for each template that has a blank, keyed by the blank's folded name. Two templates may
 * mean different things by one name, as in "Stop [[Medicine]]" and "Start [[Medicine]]".
 */
export function getBlankUses(templates: TemplateChoice[]): Map<string, string[]> {
  const uses = new Map<string, string[]>();
  for (const { name, body } of alignStarterBlanks(templates)) {
    for (const [key, sentence] of getBlankSentences(body))
      uses.set(key, [...(uses.get(key) ?? []), `${name}: ${sentence}`]);
  }
  return uses;
}

function fillBlanks(
  body: DocumentBody,
  blankValues: Record<string, string>,
  sharedBlanks: Map<string, BlankDefinition>,
  language: Language,
): DocumentBody {
  const values = new Map(
    Object.entries(blankValues).map(([name, value]) => [foldText(name), value]),
  );
  const entries = listBlanks(body).map((blank) => {
    const value = values.get(foldText(blank.name)) ?? "";
    const sharedBlank = sharedBlanks.get(foldText(blank.name)) ?? blank;
    // Text prints as it is stored, so an answer that was asked as a date is worded first.
    const isText = blank.type === "text" || blank.type === "paragraph";
    return [blank.name, isText ? formatBlankValue(sharedBlank, value, language) : value] as const;
  });
  return { ...body, blankValues: Object.fromEntries(entries) };
}

/** One draft for each non-empty part: the prescription, the exam request, then each template. */
export function buildProtocolDrafts(
  protocol: ProtocolFields,
  templates: TemplateChoice[],
  blankValues: Record<string, string>,
  context: DocumentContext,
): ProtocolDraft[] {
  const alignedTemplates = alignStarterBlanks(templates, Object.keys(blankValues));
  const sharedBlanks = indexSharedBlanks(alignedTemplates);
  const language = context.professional.documentLanguage;
  return [
    ...listProtocolBodies(protocol).map((body) => ({
      body: copyBody(body, context),
      templateId: null,
    })),
    ...alignedTemplates.map((template) => ({
      body: fillBlanks(applyTemplate(template, context), blankValues, sharedBlanks, language),
      templateId: isStarterTemplateId(template.id) ? null : template.id,
    })),
  ];
}
