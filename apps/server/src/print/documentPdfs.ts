import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { createPdfFileName, type Printout } from "@rubrica/clinical/printouts";
import type { Tenant } from "../db/tenantScope";
import { getDocument, lockDocument } from "../documents/queries";
import { createConflictError, createNotFoundError, createValidationError } from "../http/errors";

/** PDF readers look for the end-of-file marker in this many trailing bytes. */
const TRAILER_BYTE_COUNT = 1024;

export type PdfFile = { fileName: string; content: Buffer };

export function getIssuedPrintout({ printout }: ClinicalDocument): Printout {
  if (!printout) throw createConflictError("not_issued", "Issue this document before sharing it.");
  return printout;
}

function isCompletePdf(content: unknown): content is Buffer {
  return (
    Buffer.isBuffer(content) &&
    content.toString("latin1", 0, 5) === "%PDF-" &&
    content.subarray(-TRAILER_BYTE_COUNT).includes("%%EOF")
  );
}

/** The first upload is kept. A later one succeeds and changes nothing, so a retry is safe. */
export async function storeDocumentPdf(
  tenant: Tenant,
  documentId: string,
  content: unknown,
): Promise<ClinicalDocument> {
  const document = await lockDocument(tenant, documentId);
  if (document.status === "draft" || document.status === "cancelled") {
    throw createConflictError("not_in_force", "A draft or a cancelled document cannot have a PDF.");
  }
  if (!isCompletePdf(content))
    throw createValidationError({ body: "This file is not a complete PDF." });
  if (document.pdfUrl) return document;

  await Promise.all([
    tenant.db
      .insertInto("document_pdfs")
      .values({ professional_id: tenant.professionalId, document_id: documentId, content })
      .execute(),
    tenant.db
      .updateTable("documents")
      .set({ has_pdf: true })
      .where("professional_id", "=", tenant.professionalId)
      .where("id", "=", documentId)
      .execute(),
  ]);
  return getDocument(tenant, documentId);
}

/** Throws a 404 before the upload and after a cancellation. */
export async function getDocumentPdf(tenant: Tenant, document: ClinicalDocument): Promise<PdfFile> {
  if (!document.pdfUrl) throw createNotFoundError("PDF");
  const { content } = await tenant.db
    .selectFrom("document_pdfs")
    .select("content")
    .where("professional_id", "=", tenant.professionalId)
    .where("document_id", "=", document.id)
    .executeTakeFirstOrThrow();
  return { fileName: createPdfFileName(getIssuedPrintout(document)), content };
}
