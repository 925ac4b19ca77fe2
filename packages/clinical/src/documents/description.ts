import {
  languageSchema,
  mapNestedTexts,
  removeDirectionIsolates,
  type Language,
  type Localized,
} from "../common";
import type { DocumentContext } from "../printouts";
import type { DocumentBody } from "./body";
import { documentFactsSchema, type DocumentFacts, type RowText } from "./facts";
import { TYPE_DEFINITIONS } from "./types";

const FALLBACK_LABEL: Localized = { en: "Document", "pt-BR": "Documento" };

// Merge fields are resolved only when a `context` is given. A line that was inserted from the
// history has direction isolates, which would split a searched phrase.

export function extractDocumentFacts(body: DocumentBody, context?: DocumentContext): DocumentFacts {
  const facts = TYPE_DEFINITIONS[body.type].extractFacts(body, context);
  return mapNestedTexts(facts, removeDirectionIsolates);
}

export function buildBodySearchText(body: DocumentBody, context?: DocumentContext): string {
  return removeDirectionIsolates(TYPE_DEFINITIONS[body.type].buildSearchText(body, context));
}

export function describeDocumentFacts(facts: DocumentFacts, language: Language): RowText {
  return TYPE_DEFINITIONS[facts.type].describe(facts, language);
}

export function describeDocument(
  body: DocumentBody,
  language: Language,
  context?: DocumentContext,
): RowText {
  return describeDocumentFacts(extractDocumentFacts(body, context), language);
}

/** A document whose facts cannot be parsed keeps a row, from which its body and printout open. */
export function describeStoredFacts(
  storedFacts: unknown,
  language: Language,
): RowText & { facts?: DocumentFacts } {
  const facts = documentFactsSchema.safeParse(storedFacts).data;
  if (!facts) return { label: FALLBACK_LABEL[language], summary: "" };
  const { label, summary } = describeDocumentFacts(facts, language);
  return { label, summary, facts };
}

/** A row that the first release cached, or that a later server sent, may keep its own text. */
export function describeDocumentRow(
  { label, summary, facts }: RowText & { facts?: DocumentFacts },
  language: Language,
): RowText {
  const knownFacts = facts && documentFactsSchema.safeParse(facts).data;
  return knownFacts ? describeDocumentFacts(knownFacts, language) : { label, summary };
}

/** For what others read, such as letters and exports. A template's name is the professional's own. */
export function describeRowForOthers(
  row: RowText & { facts?: DocumentFacts },
  language: Language,
): RowText {
  const facts = row.facts?.type === "other" ? { ...row.facts, templateName: undefined } : row.facts;
  return describeDocumentRow({ ...row, facts }, language);
}

/** A row's label and summary in both languages. */
export function buildRowSearchText(describeRow: (language: Language) => RowText): string {
  const texts = languageSchema.options
    .map((language) => describeRow(language))
    .flatMap(({ label, summary }) => [label, summary]);
  return [...new Set(texts)].join(" ");
}
