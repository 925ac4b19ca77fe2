import type { PdfSource } from "@rubrica/clinical/printouts";
import { baseApi } from "../../api/baseApi";

export const { endpoints: pdfEndpoints } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, so that a page loaded before a cancellation is never reused.
    loadDocumentPdfSource: build.mutation<PdfSource, string>({
      query: (documentId) => ({ url: `/documents/${documentId}/html`, skipOfflineCache: true }),
    }),
    uploadDocumentPdf: build.mutation<unknown, { documentId: string; content: ArrayBuffer }>({
      query: ({ documentId, content }) => ({
        url: `/documents/${documentId}/pdf`,
        method: "PUT",
        body: content,
        contentType: "application/pdf",
      }),
    }),
  }),
});
