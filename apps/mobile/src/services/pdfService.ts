import type { PdfSource } from "@rubrica/clinical/printouts";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { printToFile } from "./printToFile";

type Download = { url: string; token: string; fileName: string; mimeType: string };

export type PdfService = {
  createPdf(source: PdfSource): Promise<ArrayBuffer>;
  sharePdf(source: PdfSource): Promise<void>;
  /** Streams `url` to a file, so a large export is never held in memory. */
  shareDownload(download: Download): Promise<void>;
  deleteLocalFiles(): Promise<void>;
};

/** expo-print writes to this subdirectory of the cache on both platforms. */
const PRINT_DIRECTORY_NAME = "Print";
/** A receiving app may read a file after the share sheet closes, so these stay until sign-out. */
const SHARE_DIRECTORY_NAME = "Shared";

function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName.replace(/[^\w.-]+/g, "-"));
  if (file.exists) file.delete();
  return file;
}

export const expoPdfService: PdfService = {
  async createPdf(source) {
    const file = await printToFile(source);
    const content = await file.arrayBuffer();
    file.delete();
    return content;
  },

  async sharePdf(source) {
    const printedFile = await printToFile(source);
    const sharedFile = prepareSharedFile(source.fileName);
    await printedFile.move(sharedFile);
    await shareAsync(sharedFile.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },

  async shareDownload({ url, token, fileName, mimeType }) {
    const headers = { Authorization: `Bearer ${token}` };
    const file = await File.downloadFileAsync(url, prepareSharedFile(fileName), { headers });
    await shareAsync(file.uri, { mimeType });
  },

  async deleteLocalFiles() {
    for (const name of [PRINT_DIRECTORY_NAME, SHARE_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
