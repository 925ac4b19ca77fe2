import { createNotFoundError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { getDocument } from "../documents/queries";
import type { Download } from "../files/downloads";
import { getDocumentPdf } from "../print/documentPdfs";
import type { PublicPage } from "./cardPage";
import type { Link } from "./linkAccess";
import { buildDocumentListPage, buildDocumentPage } from "./linkDocumentPages";
import { buildLinkPage } from "./linkPages";

type ContentsRequest = { answer: string; format: "html" | "pdf"; documentIndex?: number };

export type LinkResponse = { page: PublicPage } | { pdf: Download };

/** For a visitor who gave a correct answer. `documentIndex` counts within the link's own documents. */
export async function getLinkContents(
  tenant: Tenant,
  link: Link,
  { answer, format, documentIndex }: ContentsRequest,
): Promise<LinkResponse> {
  const hasOtherDocuments = link.documents.length > 1;
  if (format === "html" && documentIndex === undefined && hasOtherDocuments)
    return { page: await buildDocumentListPage(tenant, link, answer) };

  const linkedDocument = link.documents[documentIndex ?? 0];
  if (!linkedDocument) throw createNotFoundError("link");
  if (linkedDocument.cancelledDate)
    return { page: buildLinkPage({ ...link, documents: [linkedDocument] }, null) };

  const document = await getDocument(tenant, linkedDocument.documentId);
  if (format === "pdf") return { pdf: await getDocumentPdf(tenant, document) };
  return {
    page: await buildDocumentPage(tenant, document, { answer, documentIndex, hasOtherDocuments }),
  };
}
