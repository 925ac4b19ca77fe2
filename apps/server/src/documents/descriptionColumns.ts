import { foldText } from "@rubrica/clinical/common";
import { describeDocument, type DocumentBody } from "@rubrica/clinical/documents";
import type { DocumentContext } from "@rubrica/clinical/printouts";

type DescriptionColumns = { label: string; summary: string; search_text: string };

/** Stored beside the body, so that lists and searches never read it. */
export function toDescriptionColumns(
  body: DocumentBody,
  context?: DocumentContext,
): DescriptionColumns {
  const { label, summary, searchText } = describeDocument(body, context);
  return { label, summary, search_text: foldText(`${label} ${summary} ${searchText}`) };
}
