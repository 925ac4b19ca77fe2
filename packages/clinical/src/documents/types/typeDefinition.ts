import type { Language, LocalizedFieldErrors } from "../../common";
import type { ThirdPartyLabel } from "../../deliveries";
import type { GeneralContent } from "../../generalDocuments";
import type { DocumentContext, PrintoutBlock } from "../../printouts";
import type { DocumentBody } from "../body";
import type { ClinicalDocument } from "../document";
import type { DocumentFacts, RowText } from "../facts";

/** The issued document that a draft corrects and replaces. */
export type OriginalDocument = GeneralContent &
  Pick<ClinicalDocument, "certificateStart" | "prescriptionItems" | "verificationCode" | "date">;

export type TypeDefinition<Facts = DocumentFacts> = {
  /** The body fields that this type uses. All others stay empty. */
  fieldNames: (keyof DocumentBody)[];
  /** The rules that a template must meet too. */
  validateTemplate(body: DocumentBody): LocalizedFieldErrors;
  /** The further rules for issue. */
  validateIssue(
    body: DocumentBody,
    context: DocumentContext,
    original: OriginalDocument | null,
  ): LocalizedFieldErrors;
  build(body: DocumentBody, context: DocumentContext): { title: string; blocks: PrintoutBlock[] };
  extractFacts(body: DocumentBody, context?: DocumentContext): Facts;
  describe(facts: Facts, language: Language): RowText;
  /** Gives the document a link of its own in a message that holds several. */
  getThirdPartyLabel?(body: DocumentBody): ThirdPartyLabel | null;
  /** What a search finds, besides the label and summary. */
  buildSearchText(body: DocumentBody, context?: DocumentContext): string;
};
