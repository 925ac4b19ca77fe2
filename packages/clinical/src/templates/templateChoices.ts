import type { Profession } from "../accounts";
import type { Language } from "../common";
import { copyBody, DOCUMENT_TYPE_LABELS, normalizeBody, type DocumentBody } from "../documents";
import { getKindDefinition, STARTER_TEMPLATES } from "../generalDocuments";
import type { DocumentContext } from "../printouts";

/** A professional's own template or a starter template. */
export type TemplateChoice = { id: string; name: string; body: DocumentBody };

export function isStarterTemplateId(id: string): boolean {
  return STARTER_TEMPLATES.some((starter) => starter.id === id);
}

/** No account stores a starter, so each one follows a change of `documentLanguage`. */
export function listStarterTemplates(
  documentLanguage: Language,
): (TemplateChoice & { professions: readonly Profession[] })[] {
  return STARTER_TEMPLATES.map(({ id, name, professions, content }) => ({
    id,
    name: name[documentLanguage],
    professions,
    body: normalizeBody({ ...content[documentLanguage], type: "other" }),
  }));
}

/** The body of a new draft. A general document takes the name of an own template. */
export function applyTemplate(
  { id, name, body }: TemplateChoice,
  context: DocumentContext,
): DocumentBody {
  const copy = copyBody(body, context);
  return body.type === "other" && !isStarterTemplateId(id) ? { ...copy, templateName: name } : copy;
}

/** "Prescription", or the name of a general document's kind. */
export function getBodyTypeLabel(
  { type, kind }: Pick<DocumentBody, "type" | "kind">,
  language: Language,
): string {
  const label = kind ? getKindDefinition(kind).label : DOCUMENT_TYPE_LABELS[type];
  return label[language];
}
