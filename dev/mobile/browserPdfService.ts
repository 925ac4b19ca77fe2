import type { PdfService } from "../../apps/mobile/src/services/pdfService";

export const browserPdfService: PdfService = { deleteLocalFiles: async () => {} };
