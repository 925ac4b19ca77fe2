import type { PdfSource } from "@rubrica/clinical/printouts";
import type { FileService } from "../../apps/mobile/src/services/fileService";
import { API_URL } from "./apiUrl";

const objectUrls: string[] = [];

/** Throws a RequestError for a refusal, so the app shows its message, such as a missing Chromium. */
async function fetchResponse(url: string, request: RequestInit): Promise<Response> {
  const response = await fetch(url, request);
  if (!response.ok) throw { ...(await response.json()), status: response.status };
  return response;
}

async function printToBlob(source: PdfSource): Promise<Blob> {
  const response = await fetchResponse(`${API_URL}/dev/pdf`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(source),
  });
  return response.blob();
}

function createObjectUrl(blob: Blob): string {
  const url = URL.createObjectURL(blob);
  objectUrls.push(url);
  return url;
}

function saveFile(url: string, fileName: string): void {
  const link = document.createElement("a");
  link.href = url;
  link.download = fileName;
  link.click();
}

/** Prints through the dev server's Chromium, and downloads in place of the share sheet. */
export const browserFileService: FileService = {
  createPdf: async (source) => (await printToBlob(source)).arrayBuffer(),
  sharePdf: async (source) => saveFile(createObjectUrl(await printToBlob(source)), source.fileName),
  async downloadFile({ url, token, fileName, mimeType, signal, onProgress }) {
    const headers = { authorization: `Bearer ${token}` };
    const { body } = await fetchResponse(url, { headers, signal });
    let byteCount = 0;
    const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        byteCount += chunk.length;
        onProgress?.(byteCount);
        controller.enqueue(chunk);
      },
    });
    const blob = await new Response(body?.pipeThrough(byteCounter), {
      headers: { "content-type": mimeType },
    }).blob();
    return { uri: createObjectUrl(blob), fileName, mimeType };
  },
  shareFile: async ({ uri, fileName }) => saveFile(uri, fileName),
  async deleteLocalFiles() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
