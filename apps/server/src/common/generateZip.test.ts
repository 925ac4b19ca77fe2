import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { fromBufferPromise } from "yauzl";
import { unzip } from "../../../../test/support/archives";
import { generateZip, type ZipEntry } from "./generateZip";

const NOW = new Date(2027, 0, 11, 15, 42, 10);

function createZip(entries: AsyncIterable<ZipEntry> | ZipEntry[]): Promise<Buffer> {
  return buffer(generateZip(entries, NOW));
}

/** Reads up to the first content of an entry that never ends. */
async function startEndlessEntry() {
  const state = { chunkCount: 0, isClosed: false };
  async function* generateChunks(): AsyncGenerator<Buffer> {
    try {
      for (; ; state.chunkCount += 1) yield randomBytes(128 * 1024);
    } finally {
      state.isClosed = true;
    }
  }
  const zip = generateZip([{ path: "endless", chunks: generateChunks() }], NOW);
  await zip.next();
  await zip.next();
  return { state, zip };
}

test("any entries unzip to their content", async () => {
  const chunkArbitrary = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.nat(100_000).map((byteCount) => randomBytes(byteCount)),
  );
  const entryArbitrary = fc.record({
    chunks: fc.array(chunkArbitrary, { maxLength: 3 }),
    isCompressed: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(entryArbitrary, { maxLength: 4 }), async (contents) => {
      const entries = contents.map((content, index) => ({ ...content, path: `ação/${index}` }));

      const archive = await unzip(await createZip(entries));

      expect([...archive.keys()]).toEqual(entries.map(({ path }) => path));
      for (const { path, chunks } of entries) {
        const expectedContent = Buffer.concat(chunks.map((chunk) => Buffer.from(chunk)));
        expect(archive.get(path)!.equals(expectedContent)).toBe(true);
      }
    }),
    { numRuns: 40 },
  );
});

test("a central directory of several blocks lists every entry", async () => {
  const paths = Array.from({ length: 1100 }, (_value, index) => `${index}.txt`);

  const archive = await unzip(await createZip(paths.map((path) => ({ path, chunks: [path] }))));

  expect([...archive.values()].map(String)).toEqual(paths);
});

test("more than 65,535 entries are all counted", async () => {
  const entries = Array.from({ length: 65_540 }, (_value, index) => ({
    path: String(index),
    chunks: [],
    isCompressed: true,
  }));

  const zipFile = await fromBufferPromise(await createZip(entries));

  expect(zipFile.entryCount).toBe(entries.length);
});

test("an entry has the time of the archive", async () => {
  const zipFile = await fromBufferPromise(await createZip([{ path: "a", chunks: [] }]));

  const { value: entry } = await zipFile.eachEntry().next();

  expect(entry.getLastModDate()).toEqual(NOW);
});

test("a stalled reader stops the reading of content", async () => {
  const { state } = await startEndlessEntry();

  await sleep(200);

  expect(state.chunkCount).toBeLessThan(4);
});

test("a reader that leaves closes the content", async () => {
  const { state, zip } = await startEndlessEntry();

  await zip.return(undefined);

  await vi.waitFor(() => expect(state.isClosed).toBe(true));
});

test("an error within an entry fails the whole file", async () => {
  async function* generateChunks(): AsyncGenerator<string> {
    yield "start";
    throw new Error("Read failed");
  }

  await expect(createZip([{ path: "a", chunks: generateChunks() }])).rejects.toThrow("Read failed");
});
