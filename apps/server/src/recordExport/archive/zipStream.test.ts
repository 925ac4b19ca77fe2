import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { unzip } from "../../../../../test/support/archives";
import { createZipStream, type ZipEntry } from "./zipStream";

const NOW = new Date("2027-01-11T12:00:00Z");

/** Never ends, and reports how far it was read. */
function createEndlessEntries(byteCount: number) {
  const state = { entryCount: 0, isClosed: false };
  async function* generateEntries(): AsyncGenerator<ZipEntry> {
    try {
      for (;;) yield { path: `${(state.entryCount += 1)}.bin`, chunks: [randomBytes(byteCount)] };
    } finally {
      state.isClosed = true;
    }
  }
  return { state, entries: generateEntries() };
}

async function* toAsyncIterable<Item>(items: Item[]): AsyncGenerator<Item> {
  yield* items;
}

test("text, bytes and an empty entry are stored whole", async () => {
  const photo = randomBytes(300_000);
  const entries = toAsyncIterable([
    { path: "a/text.txt", chunks: ["Conceição", "", " 李"] },
    { path: "empty.txt", chunks: [] },
    { path: "photo.jpg", chunks: [photo], isCompressed: true },
  ]);

  const archive = await unzip(await buffer(createZipStream(entries, NOW)));

  expect(archive.get("a/text.txt")?.toString()).toBe("Conceição 李");
  expect(archive.get("empty.txt")).toHaveLength(0);
  expect(archive.get("photo.jpg")?.equals(photo)).toBe(true);
});

test.each([100, 1_000_000])("a stalled reader stops entries of %i bytes", async (byteCount) => {
  const { state, entries } = createEndlessEntries(byteCount);

  const stream = createZipStream(entries, NOW);
  await sleep(500);
  stream.destroy();

  expect((state.entryCount - 2) * byteCount).toBeLessThan(200_000);
});

test("destroying the stream closes the entries", async () => {
  const { state, entries } = createEndlessEntries(1_000_000);

  createZipStream(entries, NOW).destroy();

  await vi.waitFor(() => expect(state.isClosed).toBe(true));
});

test("an error within an entry fails the stream", async () => {
  async function* generateChunks(): AsyncGenerator<string> {
    yield "start";
    throw new Error("Read failed");
  }

  const stream = createZipStream(toAsyncIterable([{ path: "a", chunks: generateChunks() }]), NOW);

  await expect(buffer(stream)).rejects.toThrow("Read failed");
});

test("an error between entries fails the stream", async () => {
  async function* generateEntries(): AsyncGenerator<ZipEntry> {
    yield { path: "a", chunks: ["whole"] };
    throw new Error("Query failed");
  }

  await expect(buffer(createZipStream(generateEntries(), NOW))).rejects.toThrow("Query failed");
});
