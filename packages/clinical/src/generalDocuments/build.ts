import { joinParts } from "../common";
import type { DocumentContext, PrintoutBlock } from "../printouts";
import { getKindDefinition } from "./catalog";
import type { GeneralContent } from "./content";
import { createPrintedValues } from "./printedValues";
import { readPlanRows, readSections } from "./rows";

const MAX_EXCERPT_LENGTH = 140;

function createExcerpt(text: string): string {
  // Split by code point, because half of a surrogate pair cannot be stored.
  const characters = [...text.replace(/\s+/g, " ").trim()];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join("");
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
}

export function buildGeneralDocument(
  content: GeneralContent,
  context: DocumentContext,
): { title: string; blocks: PrintoutBlock[] } {
  const definition = getKindDefinition(content.kind);
  const language = context.professional.documentLanguage;
  const values = createPrintedValues(content, context, language);
  return {
    title: values.printed.title || definition.title[language],
    blocks: definition.buildBlocks(values, context).filter((block) => block !== null),
  };
}

/** What the app's lists show and search, in English. */
export function describeGeneralDocument(
  content: GeneralContent,
  context: DocumentContext | null = null,
): { label: string; summary: string; searchText: string } {
  const definition = getKindDefinition(content.kind);
  const values = createPrintedValues(content, context, "en");
  const { subject = "", summary } = definition.describe(values);
  const letterTitle = (content.kind ?? "letter") === "letter" && values.printed.title;
  const label = letterTitle || joinParts([definition.label.en, createExcerpt(subject)], ": ");
  const rowTexts = [
    ...readSections(content.fields.sections).flatMap(({ heading, text }) => [heading, text]),
    ...readPlanRows(content.fields.rows).flatMap(({ teeth, procedure }) => [teeth, procedure]),
  ].map(values.mergeText);
  return {
    label,
    summary: createExcerpt(summary),
    searchText: joinParts([label, ...Object.values(values.printed), ...rowTexts], "\n"),
  };
}
