import { joinParts, languageSchema, type Language } from "../common";
import type { DocumentContext } from "../printouts";
import { getKindDefinition, listKindFields } from "./catalog";
import { formatFieldCode, readFieldCode } from "./codedFields";
import { documentKindSchema, type DocumentKind, type GeneralContent } from "./content";
import type { FieldDefinition } from "./definition";
import { listDocumentTeeth } from "./documentTeeth";
import type { GeneralFacts } from "./facts";
import { createPrintedValues } from "./printedValues";
import { readPlanRows, readSections } from "./rows";

const MAX_EXCERPT_LENGTH = 140;

const SUMMARY_FIELDS = new Map(
  documentKindSchema.options.map((kind) => {
    const { summaryKeys = [] } = getKindDefinition(kind);
    return [kind, listKindFields(kind).filter(({ key }) => summaryKeys.includes(key))];
  }),
);

function listSummaryFields(kind: DocumentKind): FieldDefinition[] {
  return SUMMARY_FIELDS.get(kind) ?? [];
}

function truncateText(text: string): string {
  if (text.length <= MAX_EXCERPT_LENGTH) return text;
  // Split by code point, because half of a surrogate pair cannot be stored.
  const excerpt = [...text].slice(0, MAX_EXCERPT_LENGTH).join("");
  return excerpt === text ? text : `${excerpt.replace(/[ …]$/, "")}…`;
}

function createExcerpt(text: string): string {
  return truncateText(text.replace(/\s+/g, " ").trim());
}

export function extractGeneralFacts(
  content: GeneralContent,
  context: DocumentContext | null = null,
): GeneralFacts {
  const kind = content.kind ?? "letter";
  // Typed text prints the same in either language.
  const values = createPrintedValues(content, context, "en");
  const { subject = "", text = "", ...kindFacts } = getKindDefinition(kind).extractFacts(values);
  const codes = listSummaryFields(kind)
    .map((field) => [field.key, readFieldCode(field, content.fields[field.key])] as const)
    .filter(([, code]) => code.length > 0);
  const teeth = listDocumentTeeth(content);
  return {
    type: "other",
    kind,
    subject: kind === "letter" ? subject : createExcerpt(subject),
    text: createExcerpt(text),
    codes: Object.fromEntries(codes),
    ...(teeth.length > 0 && { teeth }),
    ...kindFacts,
  };
}

export function describeGeneralFacts(
  facts: GeneralFacts,
  language: Language,
): { label: string; summary: string } {
  const { kind, subject, text, codes } = facts;
  const definition = getKindDefinition(kind);
  const printed: Record<string, string> = {};
  for (const field of listSummaryFields(kind))
    printed[field.key] = formatFieldCode(field, codes[field.key] ?? "", language);
  return {
    label: (kind === "letter" && subject) || joinParts([definition.label[language], subject], ": "),
    summary: truncateText(definition.formatSummary?.({ facts, printed, language }) ?? text),
  };
}

/** Every printed value, in both languages. */
export function buildGeneralSearchText(
  content: GeneralContent,
  context: DocumentContext | null = null,
): string {
  const rowTexts = [
    ...readSections(content.fields.sections).flatMap(({ heading, text }) => [heading, text]),
    ...readPlanRows(content.fields.rows).flatMap(({ teeth, procedure }) => [teeth, procedure]),
  ];
  const texts = languageSchema.options.flatMap((language) => {
    const { printed, mergeText } = createPrintedValues(content, context, language);
    return [...Object.values(printed), ...rowTexts.map(mergeText)];
  });
  return joinParts([...new Set(texts)], "\n");
}
