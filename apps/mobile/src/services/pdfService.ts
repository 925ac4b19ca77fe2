export type PdfService = { deleteLocalFiles(): Promise<void> };

export const expoPdfService: PdfService = { deleteLocalFiles: async () => {} };
