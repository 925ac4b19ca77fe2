import type { DocumentContext, PrintoutBlock } from "../printouts";
import { getKindDefinition } from "./catalog";
import type { GeneralContent } from "./content";
import { addAgreementLine } from "./disclosures";
import { AGREEMENT_LINE } from "./kinds/sharedBlocks";
import { createPrintedValues } from "./printedValues";

export function buildGeneralDocument(
  content: GeneralContent,
  context: DocumentContext,
): { title: string; blocks: PrintoutBlock[] } {
  const definition = getKindDefinition(content.kind);
  const language = context.professional.documentLanguage;
  const values = createPrintedValues(content, context, language);
  const blocks = definition.buildBlocks(values, context).filter((block) => block !== null);
  return {
    title: values.printed.title || definition.title[language],
    blocks: addAgreementLine(blocks, AGREEMENT_LINE[language], content, context),
  };
}
