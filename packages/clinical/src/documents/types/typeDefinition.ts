import type { LocalizedFieldErrors } from "../../common";
import type { DocumentContext, PrintoutBlock } from "../../printouts";
import type { DocumentBody } from "../body";
import type { ClinicalDocument } from "../document";

/** The issued document that a draft corrects and replaces. */
export type OriginalDocument = Pick<
  ClinicalDocument,
  "certificateStart" | "prescriptionItems" | "verificationCode" | "date"
>;

export type DocumentDescription = { label: string; summary: string; searchText: string };

export type TypeDefinition = {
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
  describe(body: DocumentBody, context?: DocumentContext): DocumentDescription;
};
