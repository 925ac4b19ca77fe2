import type { PdfSource } from "@rubrica/clinical/printouts";
import type { AppThunk } from "../../store/createStore";
import { UNTRACKED } from "../sync/api";
import { pdfEndpoints } from "./api";

const uploadingDocumentIds = new Set<string>();

export function loadDocumentPdfSource(documentId: string): AppThunk<Promise<PdfSource>> {
  return (dispatch) =>
    dispatch(pdfEndpoints.loadDocumentPdfSource.initiate(documentId, UNTRACKED)).unwrap();
}

/** Makes and uploads the PDFs one at a time, because each one opens a native web view. */
export function uploadDocumentPdfs(documentIds: string[]): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const pendingIds = documentIds.filter((id) => !uploadingDocumentIds.has(id));
    for (const id of pendingIds) uploadingDocumentIds.add(id);

    for (const documentId of pendingIds) {
      try {
        const source = await dispatch(loadDocumentPdfSource(documentId));
        const content = await services.pdf.createPdf(source);
        await dispatch(pdfEndpoints.uploadDocumentPdf.initiate({ documentId, content }, UNTRACKED));
      } catch {
        // `pdfUrl` stays null, so the upload runs again when the document is next opened.
      } finally {
        uploadingDocumentIds.delete(documentId);
      }
    }
  };
}
