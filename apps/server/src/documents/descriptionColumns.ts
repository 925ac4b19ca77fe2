import { foldText, type Language } from "@rubrica/clinical/common";
import {
  buildBodySearchText,
  buildRowSearchText,
  createReplacementReason,
  describeDocumentFacts,
  extractDocumentFacts,
  type DocumentBody,
} from "@rubrica/clinical/documents";
import type { DocumentContext } from "@rubrica/clinical/printouts";
import { sql } from "kysely";
import type { DocumentTables } from "../db/tables/documents";

/** The size of a document's row in a list, which holds its facts and about as much text. */
export const LISTED_DOCUMENT_BYTE_COUNT = sql`2 * octet_length(facts::text)`;

/** Stored beside the body, so that lists and searches never read it. */
export function toDescriptionColumns(
  body: DocumentBody,
  context?: DocumentContext,
): { facts: string; search_text: string } {
  const facts = extractDocumentFacts(body, context);
  const rowText = buildRowSearchText((language) => describeDocumentFacts(facts, language));
  return {
    facts: JSON.stringify(facts),
    search_text: foldText(`${rowText} ${buildBodySearchText(body, context)}`),
  };
}

export function readCancelReason(
  row: Pick<DocumentTables["documents"], "cancel_reason" | "replacement_code">,
  language: Language,
): string | null {
  return row.replacement_code
    ? createReplacementReason(row.replacement_code)[language]
    : row.cancel_reason;
}
