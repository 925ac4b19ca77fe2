import { Readable, type PassThrough } from "node:stream";
import { finished } from "node:stream/promises";
import { ZipFile } from "yazl";

type Chunks = AsyncIterable<string | Uint8Array> | (string | Uint8Array)[];

export type ZipEntry = { path: string; chunks: Chunks; isCompressed?: boolean };

const TEXT_COMPRESSION_LEVEL = 6;
/** Not 0, because Java's `ZipInputStream` refuses a streamed entry that is not deflated. */
const FASTEST_COMPRESSION_LEVEL = 1;

/** `Buffer.from` would fill Node's shared pool, whose slabs yazl keeps through its entries' names. */
async function* encodeChunks(chunks: Chunks): AsyncGenerator<Uint8Array> {
  const encoder = new TextEncoder();
  for await (const chunk of chunks) yield typeof chunk === "string" ? encoder.encode(chunk) : chunk;
}

/**
 * Streams at the reader's pace, and takes the next of `entries` only after reading all of the last.
 * An error destroys the stream before the central directory, without which no ZIP file opens.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>, modifiedAt: Date): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as PassThrough;
  const closing = new AbortController();
  output.once("close", () => closing.abort());

  // yazl keeps each entry's callback until the end, so one callback serves all and holds no stream.
  let input: Readable;
  function provideInput(callback: (error: null, stream: Readable) => void): void {
    callback(null, input);
  }

  async function writeEntries(): Promise<void> {
    for await (const { path, chunks, isCompressed } of entries) {
      input = Readable.from(encodeChunks(chunks), { objectMode: false });
      const compressionLevel = isCompressed ? FASTEST_COMPRESSION_LEVEL : TEXT_COMPRESSION_LEVEL;
      zipFile.addReadStreamLazy(path, { mtime: modifiedAt, compressionLevel }, provideInput);
      await finished(input, { signal: closing.signal }).finally(() => input.destroy());
    }
    zipFile.end();
  }

  writeEntries().catch((error: Error) => output.destroy(error));
  return output;
}
