import {
  buildDocumentPrintout,
  documentBodySchema,
  type ClinicalDocument,
  type DocumentBody,
} from "@rubrica/clinical/documents";
import type { DocumentContext, Printout } from "@rubrica/clinical/printouts";

/** Cleans `body` as the server does on a save, so that both build the same printout. */
export function buildLocalPrintout(
  body: DocumentBody,
  context: DocumentContext,
  original?: ClinicalDocument,
): Printout {
  return buildDocumentPrintout(documentBodySchema.safeParse(body).data ?? body, context, original);
}
