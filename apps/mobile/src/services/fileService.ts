import type { PdfSource } from "@rubrica/clinical/printouts";
import { ZIP_TYPE } from "@rubrica/clinical/recordExport";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { isCompleteZip } from "./isCompleteZip";
import { printHtml } from "./printHtml";
import { printWithFooters } from "./printWithFooters";

export type LocalFile = { uri: string; fileName: string; mimeType: string };

type Download = Omit<LocalFile, "uri"> & {
  url: string;
  token: string;
  signal?: AbortSignal;
  onProgress?: (byteCount: number) => void;
};

export type FileService = {
  createPdf(source: PdfSource): Promise<ArrayBuffer>;
  sharePdf(source: PdfSource): Promise<void>;
  /** Streams `url` to a file, so a large export is never held in memory. A failure leaves no file. */
  downloadFile(download: Download): Promise<LocalFile>;
  shareFile(file: LocalFile): Promise<void>;
  deleteLocalFiles(): Promise<void>;
};

/** Where printing, picking and scaling write. A crash or an unfinished form leaves a file there. */
const LIBRARY_DIRECTORY_NAMES = ["Print", "ImagePicker", "ImageManipulator", "DocumentPicker"];
/** A receiving app may read a file after the share sheet closes, so these stay until sign-out. */
const SHARE_DIRECTORY_NAME = "Shared";

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName.replace(/[^\w.-]+/g, "-"));
  deleteIfPresent(file);
  return file;
}

export const expoFileService: FileService = {
  async createPdf(source) {
    return new Uint8Array(await printWithFooters(source, printHtml)).buffer;
  },

  async sharePdf(source) {
    const content = await printWithFooters(source, printHtml);
    const file = prepareSharedFile(source.fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },

  async downloadFile({ url, token, fileName, mimeType, signal, onProgress }) {
    const file = prepareSharedFile(fileName);
    // On Android a task waits 60 s for the next byte, where `downloadFileAsync` waits 10 s.
    const task = File.createDownloadTask(url, file, {
      headers: { Authorization: `Bearer ${token}` },
      // An iOS background session waits for a connection instead of failing.
      sessionType: "foreground",
      signal,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
    });
    // On Android, a task that is cancelled between two reads never settles.
    signal?.addEventListener("abort", () => deleteIfPresent(file));
    try {
      await task.downloadAsync();
      if (mimeType === ZIP_TYPE && !isCompleteZip(file)) throw new Error("ZIP file is truncated");
    } catch (error) {
      if (!signal?.aborted) deleteIfPresent(file);
      throw error;
    }
    return { uri: file.uri, fileName, mimeType };
  },

  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),

  async deleteLocalFiles() {
    for (const name of [...LIBRARY_DIRECTORY_NAMES, SHARE_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
