import type { DocumentContext, PrintoutExcerpt } from "../printouts";
import { getKindDefinition, listKindFields } from "./catalog";
import type { GeneralContent } from "./content";
import { createPrintedValues } from "./printedValues";

/** Null for a kind with no `excerptKeys`. It takes the kind's title, since a typed one is free text. */
export function buildGeneralExcerpt(
  content: GeneralContent,
  context: DocumentContext,
): PrintoutExcerpt | null {
  const { title, excerptKeys } = getKindDefinition(content.kind);
  if (!excerptKeys) return null;

  const language = context.professional.documentLanguage;
  const { printed } = createPrintedValues(content, context, language);
  const fields = listKindFields(content.kind)
    .filter(({ key }) => excerptKeys.includes(key))
    .map(({ key, label }) => ({ label: label[language], value: printed[key] ?? "" }))
    .filter(({ value }) => value !== "");
  return { title: title[language], fields };
}
