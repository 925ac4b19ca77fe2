import { pipeline } from "node:stream";
import { constants, crc32, createDeflateRaw, deflateRawSync, inflateRawSync } from "node:zlib";
import {
  packCentralHeader,
  packDataDescriptor,
  packEnd,
  packLocalHeader,
  type EntrySizes,
} from "./zipRecords";

const HEADER_BATCH_SIZE = 500;

type Items<Item> = AsyncIterable<Item> | Item[];

export type ZipEntry = { path: string; chunks: Items<string | Buffer>; isCompressed?: boolean };

/** Adds to `sizes` as it goes. */
async function* deflateEntry(
  { chunks, isCompressed }: ZipEntry,
  sizes: EntrySizes,
): AsyncGenerator<Buffer> {
  async function* measureChunks(): AsyncGenerator<Buffer> {
    for await (const chunk of chunks) {
      const bytes = typeof chunk === "string" ? Buffer.from(chunk) : chunk;
      if (bytes.length === 0) continue;
      sizes.checksum = crc32(bytes, sizes.checksum);
      sizes.uncompressedBytes += bytes.length;
      yield bytes;
    }
  }

  const level = isCompressed ? constants.Z_NO_COMPRESSION : constants.Z_DEFAULT_COMPRESSION;
  // An error destroys the last stream, so the loop throws it.
  const deflated: AsyncIterable<Buffer> = pipeline(
    measureChunks,
    createDeflateRaw({ level }),
    () => {},
  );
  for await (const chunk of deflated) {
    sizes.compressedBytes += chunk.length;
    yield chunk;
  }
}

/**
 * Takes the next of `entries` only after yielding all of the last. An error ends it before the
 * central directory, without which no ZIP file opens.
 *
 * yazl keeps 750 bytes for each entry and scans them all at each step, which an account with
 * 200,000 documents cannot afford. This keeps only the central directory, deflated.
 */
export async function* generateZip(
  entries: Items<ZipEntry>,
  modifiedAt: Date,
): AsyncGenerator<Buffer> {
  const directory = { entryCount: 0, byteOffset: 0, byteCount: 0 };
  const deflatedBatches: Buffer[] = [];
  const centralHeaders: Buffer[] = [];

  for await (const entry of entries) {
    const name = { path: entry.path, modifiedAt };
    const sizes = { checksum: 0, compressedBytes: 0, uncompressedBytes: 0 };
    const localHeader = packLocalHeader(name);
    yield localHeader;
    yield* deflateEntry(entry, sizes);
    const dataDescriptor = packDataDescriptor(sizes);
    yield dataDescriptor;

    const centralHeader = packCentralHeader(name, sizes, directory.byteOffset);
    directory.entryCount += 1;
    directory.byteOffset += localHeader.length + sizes.compressedBytes + dataDescriptor.length;
    directory.byteCount += centralHeader.length;
    centralHeaders.push(centralHeader);
    if (centralHeaders.length === HEADER_BATCH_SIZE) {
      deflatedBatches.push(deflateRawSync(Buffer.concat(centralHeaders.splice(0))));
    }
  }

  for (const batch of deflatedBatches) yield inflateRawSync(batch);
  yield Buffer.concat([...centralHeaders, packEnd(directory)]);
}
