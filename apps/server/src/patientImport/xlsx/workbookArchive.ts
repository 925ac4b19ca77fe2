import {
  createTooMuchContentError,
  createUnsupportedFileError,
} from "@rubrica/clinical/patientSheets";
import yauzl from "yauzl";
import type { Pacer } from "../pacer";
import { parseXml, type XmlHandlers } from "./parseXml";

const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2000;

export const WORKBOOK_PATH = "xl/workbook.xml";

export type WorkbookArchive = {
  /** Unpacked, or undefined for a part that the archive lacks. */
  getByteCount(path: string): number | undefined;
  /** Only the parts that are parsed count against the limit, so images and pivot caches do not. */
  parsePart(path: string, handlers: XmlHandlers): Promise<void>;
};

export async function openWorkbookArchive(bytes: Buffer, pacer: Pacer): Promise<WorkbookArchive> {
  const zipFile = await yauzl.fromBufferPromise(bytes);
  if (zipFile.entryCount > MAX_ENTRY_COUNT) throw createTooMuchContentError();
  const entriesByPath = new Map<string, yauzl.Entry>();
  for await (const entry of zipFile.eachEntry()) entriesByPath.set(entry.fileName, entry);
  if (!entriesByPath.has(WORKBOOK_PATH)) throw createUnsupportedFileError();

  let unpackedBytes = 0;
  return {
    getByteCount: (path) => entriesByPath.get(path)?.uncompressedSize,
    async parsePart(path, handlers) {
      const entry = entriesByPath.get(path);
      if (!entry) throw new Error(`Workbook has no part at path ${path}`);
      // yauzl fails an entry that is larger than it declares.
      unpackedBytes += entry.uncompressedSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) throw createTooMuchContentError();
      await parseXml(await zipFile.openReadStreamPromise(entry), handlers, pacer);
    },
  };
}
