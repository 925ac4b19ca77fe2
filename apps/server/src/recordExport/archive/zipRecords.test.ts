import { Readable } from "node:stream";
import { expect, test } from "vitest";
import { fromRandomAccessReaderPromise, RandomAccessReader } from "yauzl";
import { packCentralHeader, packEnd } from "./zipRecords";

const NAME = { path: "a.pdf", modifiedAt: new Date(2027, 0, 11) };
const SIZES = { checksum: 1, compressedBytes: 2, uncompressedBytes: 3 };

/** Opens a file of `byteOffset` zeros, then `tail`. */
function openSparseZip(byteOffset: number, tail: Buffer) {
  class SparseReader extends RandomAccessReader {
    override _readStreamForRange(start: number, end: number): Readable {
      const zeros = Buffer.alloc(Math.max(byteOffset - start, 0));
      const bytes = tail.subarray(Math.max(start - byteOffset, 0), end - byteOffset);
      return Readable.from([Buffer.concat([zeros, bytes])]);
    }
  }
  return fromRandomAccessReaderPromise(new SparseReader(), byteOffset + tail.length);
}

test.each([100, 0xfffffffe, 0xffffffff, 6e9])(
  "an entry is found at offset %i",
  async (entryOffset) => {
    const header = packCentralHeader(NAME, SIZES, entryOffset);
    const directory = { entryCount: 1, byteOffset: entryOffset + 50, byteCount: header.length };
    const zipFile = await openSparseZip(
      directory.byteOffset,
      Buffer.concat([header, packEnd(directory)]),
    );

    const { value: entry } = await zipFile.eachEntry().next();

    expect(entry).toMatchObject({ fileName: NAME.path, relativeOffsetOfLocalHeader: entryOffset });
  },
);

test.each([65_534, 65_535, 200_000])("a count of %i entries is read back", async (entryCount) => {
  const zipFile = await openSparseZip(100, packEnd({ entryCount, byteOffset: 50, byteCount: 50 }));

  expect(zipFile.entryCount).toBe(entryCount);
});

test("one entry of over 4 GB is refused, not wrapped around", () => {
  expect(() => packCentralHeader(NAME, { ...SIZES, uncompressedBytes: 5e9 }, 0)).toThrow(
    RangeError,
  );
});
