import { StringDecoder } from "node:string_decoder";
import { createInflateRaw } from "node:zlib";
import {
  createTooMuchContentError,
  createUnsupportedFileError,
} from "@rubrica/clinical/patientSheets";
import yauzl from "yauzl";
import type { Pacer } from "../pacer";
import { parseXml, type XmlHandlers } from "./parseXml";

const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2000;
/** Each chunk waits for a turn of the event loop, so yauzl's 16 KB would starve on a busy server. */
const INFLATED_CHUNK_BYTES = 256 * 1024;
const PIECE_BYTES = 32 * 1024;

export const WORKBOOK_PATH = "xl/workbook.xml";

export type WorkbookArchive = {
  /** Unpacked, or undefined for a part that the archive lacks. */
  getByteCount(path: string): number | undefined;
  /** Only the parts that are parsed count against the limit, so images and pivot caches do not. */
  parsePart(path: string, handlers: XmlHandlers): Promise<void>;
};

/** Throws unless the entry has the size that it declares. */
async function* generateText(zipFile: yauzl.ZipFile, entry: yauzl.Entry): AsyncGenerator<string> {
  if (!entry.canDecodeFileData()) throw new Error(`Cannot decode part ${entry.fileName}`);
  const rawStream = await zipFile.openReadStreamPromise(entry, { decodeFileData: false });
  const stream =
    entry.compressionMethod === 0
      ? rawStream
      : rawStream.pipe(createInflateRaw({ chunkSize: INFLATED_CHUNK_BYTES }));
  const decoder = new StringDecoder("utf8");
  let byteCount = 0;
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount > entry.uncompressedSize) break;
    for (let offset = 0; offset < chunk.length; offset += PIECE_BYTES) {
      yield decoder.write(chunk.subarray(offset, offset + PIECE_BYTES));
    }
  }
  if (byteCount !== entry.uncompressedSize) {
    throw new Error(
      `Part ${entry.fileName} declares ${entry.uncompressedSize} bytes, read ${byteCount}`,
    );
  }
}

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
      unpackedBytes += entry.uncompressedSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) throw createTooMuchContentError();
      await parseXml(generateText(zipFile, entry), handlers, pacer);
    },
  };
}
