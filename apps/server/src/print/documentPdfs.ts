import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { createPdfFileName, type Printout } from "@rubrica/clinical/printouts";
import { createConflictError, createNotFoundError, createValidationError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { getDocument, lockDocument } from "../documents/queries";
import type { Download } from "../files/downloads";
import { isCompletePdf, keepUpload, type Upload } from "../files/uploads";

export function getIssuedPrintout({ printout }: ClinicalDocument): Printout {
  if (!printout)
    throw createConflictError("not_issued", {
      en: "Issue this document before sharing it.",
      "pt-BR": "Emita este documento antes de compartilhá-lo.",
    });
  return printout;
}

export function assertAcceptsPdf({ status }: ClinicalDocument): void {
  if (status === "draft" || status === "cancelled") {
    throw createConflictError("not_in_force", {
      en: "A draft or a cancelled document cannot have a PDF.",
      "pt-BR": "Um rascunho ou um documento cancelado não pode ter PDF.",
    });
  }
}

/** The first upload is kept. A later one succeeds and changes nothing, so a retry is safe. */
export async function storeDocumentPdf(
  tenant: Tenant,
  documentId: string,
  upload: Upload,
): Promise<ClinicalDocument> {
  const document = await lockDocument(tenant, documentId);
  assertAcceptsPdf(document);
  if (!isCompletePdf(upload))
    throw createValidationError({
      body: {
        en: "This file is not a complete PDF.",
        "pt-BR": "Este arquivo não é um PDF completo.",
      },
    });
  if (document.pdfUrl) return document;

  await Promise.all([
    keepUpload(tenant, upload, "application/pdf"),
    tenant.db
      .insertInto("document_pdfs")
      .values({
        professional_id: tenant.professionalId,
        document_id: documentId,
        file_id: upload.id,
      })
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
export async function getDocumentPdf(
  tenant: Tenant,
  document: ClinicalDocument,
): Promise<Download> {
  if (!document.pdfUrl) throw createNotFoundError("PDF");
  const { professionalId } = tenant;
  const file = await tenant.db
    .selectFrom("document_pdfs")
    .innerJoin("files", "id", "file_id")
    .select(["id", "media_type as mediaType", "byte_count as byteCount"])
    .where("document_pdfs.professional_id", "=", professionalId)
    .where("files.professional_id", "=", professionalId)
    .where("document_id", "=", document.id)
    .executeTakeFirstOrThrow();
  return { ...file, professionalId, fileName: createPdfFileName(getIssuedPrintout(document)) };
}
