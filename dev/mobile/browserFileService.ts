import type { PdfSource } from "@rubrica/clinical/printouts";
import type { FileService } from "../../apps/mobile/src/services/fileService";
import { API_URL } from "./apiUrl";

const objectUrls: string[] = [];

/** Throws a RequestError for a refusal, so the app shows its message, such as a missing Chromium. */
async function fetchBlob(url: string, request: RequestInit): Promise<Blob> {
  const response = await fetch(url, request);
  if (!response.ok) throw { ...(await response.json()), status: response.status };
  return response.blob();
}

function printToBlob(source: PdfSource): Promise<Blob> {
  return fetchBlob(`${API_URL}/dev/pdf`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(source),
  });
}

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  objectUrls.push(link.href);
}

/** Prints through the dev server's Chromium, and downloads in place of the share sheet. */
export const browserFileService: FileService = {
  createPdf: async (source) => (await printToBlob(source)).arrayBuffer(),
  sharePdf: async (source) => downloadBlob(await printToBlob(source), source.fileName),
  async shareDownload({ url, token, fileName }) {
    downloadBlob(await fetchBlob(url, { headers: { authorization: `Bearer ${token}` } }), fileName);
  },
  async deleteLocalFiles() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
