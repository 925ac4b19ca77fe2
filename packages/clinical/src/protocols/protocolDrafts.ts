import { foldText } from "../common";
import { copyBody, type DocumentBody } from "../documents";
import { listBlankNames, listBlankNamesInTexts, listTypedTexts } from "../generalDocuments";
import { getSentenceAround, listPlaceholderRanges } from "../patientDetails";
import type { DocumentContext } from "../printouts";
import { isStarterTemplateId, type TemplateChoice } from "../templates";
import { alignStarterBlanks } from "./alignStarterBlanks";
import { listProtocolBodies, type ProtocolFields } from "./protocol";

type ProtocolDraft = { body: DocumentBody; templateId: string | null };

/** Each blank once, however its name is capitalised or accented in each template. */
export function listSharedBlankNames(templates: TemplateChoice[]): string[] {
  const names = alignStarterBlanks(templates).flatMap(({ body }) => listBlankNames(body));
  const foldedNames = names.map(foldText);
  return names.filter((name, index) => foldedNames.indexOf(foldText(name)) === index);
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

function fillBlanks(body: DocumentBody, blankValues: Record<string, string>): DocumentBody {
  const values = new Map(
    Object.entries(blankValues).map(([name, value]) => [foldText(name), value]),
  );
  const entries = listBlankNames(body).map(
    (name) => [name, values.get(foldText(name)) ?? ""] as const,
  );
  return { ...body, blankValues: Object.fromEntries(entries) };
}

/** One draft for each non-empty part: the prescription, the exam request, then each template. */
export function buildProtocolDrafts(
  protocol: ProtocolFields,
  templates: TemplateChoice[],
  blankValues: Record<string, string>,
  context: DocumentContext,
): ProtocolDraft[] {
  const parts: ProtocolDraft[] = [
    ...listProtocolBodies(protocol).map((body) => ({ body, templateId: null })),
    ...alignStarterBlanks(templates, Object.keys(blankValues)).map(({ id, body }) => ({
      body,
      templateId: isStarterTemplateId(id) ? null : id,
    })),
  ];
  return parts.map((part) => ({
    ...part,
    body: fillBlanks(copyBody(part.body, context), blankValues),
  }));
}
