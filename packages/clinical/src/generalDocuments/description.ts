import { foldText, joinParts, languageSchema, type Language } from "../common";
import type { DocumentContext } from "../printouts";
import { getBlankLeave } from "./blanks";
import { getKindDefinition, listKindFields } from "./catalog";
import { formatFieldCode, readFieldCode } from "./codedFields";
import { documentKindSchema, type DocumentKind, type GeneralContent } from "./content";
import type { FieldDefinition } from "./definition";
import { listDocumentTeeth } from "./documentTeeth";
import type { GeneralFacts } from "./facts";
import { createPrintedValues } from "./printedValues";
import { readPlanRows, readSections } from "./rows";

const MAX_EXCERPT_LENGTH = 140;

/** A line break between an unpunctuated line and one such as "Shade: A2". */
const BREAK_BEFORE_LABEL = /([^\s.,;:!?]) *\n\s*(?=[^\s:][^\n:]{0,39}: )/g;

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
  // With a space alone, a form's value would run into the next label, as in "46, 47 Length: 21".
  const separatedText = text.replace(BREAK_BEFORE_LABEL, "$1 · ");
  return truncateText(separatedText.replace(/\s+/g, " ").trim());
}

export function extractGeneralFacts(
  content: GeneralContent,
  context: DocumentContext | null = null,
): GeneralFacts {
  const kind = content.kind ?? "letter";
  // Without a context, typed text prints the same in either language.
  const language = context?.professional.documentLanguage ?? "en";
  const values = createPrintedValues(content, context, language);
  const { subject = "", text = "", ...kindFacts } = getKindDefinition(kind).extractFacts(values);
  const codes = listSummaryFields(kind)
    .map((field) => [field.key, readFieldCode(field, content.fields[field.key])] as const)
    .filter(([, code]) => code.length > 0);
  const teeth = listDocumentTeeth(content);
  const leave = getBlankLeave(content);
  return {
    type: "other",
    kind,
    subject: kind === "letter" ? subject : createExcerpt(subject),
    ...(content.templateName && { templateName: content.templateName }),
    text: createExcerpt(text),
    codes: Object.fromEntries(codes),
    ...(teeth.length > 0 && { teeth }),
    ...(leave && { leaveStart: leave.firstDay }),
    ...kindFacts,
  };
}

export function describeGeneralFacts(
  facts: GeneralFacts,
  language: Language,
): { label: string; summary: string } {
  const { kind, subject, templateName, text, codes } = facts;
  const definition = getKindDefinition(kind);
  const printed: Record<string, string> = {};
  for (const field of listSummaryFields(kind))
    printed[field.key] = formatFieldCode(field, codes[field.key] ?? "", language);
  const summary = definition.formatSummary?.({ facts, printed, language }) ?? text;
  if (templateName) {
    // The subject tells two documents of one template apart, so it moves to the summary.
    const isSubjectNamed = foldText(templateName).includes(foldText(subject));
    return {
      label: templateName,
      summary: truncateText(joinParts([!isSubjectNamed && subject, summary])),
    };
  }
  return {
    label: (kind === "letter" && subject) || joinParts([definition.label[language], subject], ": "),
    summary: truncateText(summary),
  };
}

function listRowTexts({ fields }: GeneralContent): string[] {
  return [
    ...readSections(fields.sections).flatMap(({ heading, text }) => [heading, text]),
    ...readPlanRows(fields.rows).flatMap(({ teeth, procedure }) => [teeth, procedure]),
  ];
}

/** Every printed value, in both languages. */
export function buildGeneralSearchText(
  content: GeneralContent,
  context: DocumentContext | null = null,
): string {
  const texts = languageSchema.options.flatMap((language) => {
    const {
      printed,
      content: printedContent,
      mergeText,
    } = createPrintedValues(content, context, language);
    // A template's name replaces the label, through which a search finds the kind.
    const kindLabel = content.templateName && getKindDefinition(content.kind).label[language];
    return [kindLabel, ...Object.values(printed), ...listRowTexts(printedContent).map(mergeText)];
  });
  return joinParts([...new Set(texts)], "\n");
}
