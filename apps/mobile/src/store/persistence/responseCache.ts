import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { createTaskQueue } from "../../utils/taskQueue";
import type { EncryptedStorage } from "./encryptedStorage";

// AsyncStorage on Android holds 6 MB in all and 2 MB a record. Half stays free for the outbox.
export const MAX_CACHE_BYTES = 3_000_000;
export const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const MAX_RESPONSE_LENGTH = 400_000;
const MAX_RESPONSE_COUNT = 500;

const RECORD_PREFIX = "cache/";
const INDEX_RECORD_NAME = "cacheIndex";

const indexEntrySchema = z.object({
  recordName: z.string(),
  byteCount: z.number(),
  /** The first release stored no time. */
  loadedAt: z.number().default(0),
});
const indexSchema = z.array(z.tuple([z.string(), indexEntrySchema]));
type IndexEntry = z.output<typeof indexEntrySchema>;

/** `loadedAt` is when the request was sent, in epoch milliseconds. */
export type CachedResponse = { data: unknown; loadedAt: number };

/** Least-recently-written cache of API responses. A storage failure counts as a cache miss. */
export type ResponseCache = {
  readResponse(key: string): Promise<CachedResponse | undefined>;
  writeResponse(key: string, data: unknown, loadedAt?: number): void;
  /** Deletes every response whose key or data mentions one of `ids`. */
  deleteResponses(ids: string[]): Promise<void>;
  /** Finishes the pending writes and ignores later ones. */
  close(): Promise<void>;
};

async function loadIndex(storage: EncryptedStorage): Promise<Map<string, IndexEntry>> {
  const index = new Map(indexSchema.safeParse(await storage.readRecord(INDEX_RECORD_NAME)).data);

  // A crash between writing a response and its index entry leaves an unindexed record.
  const indexedNames = new Set([...index.values()].map((entry) => entry.recordName));
  const storedNames = await storage.listRecordNames(RECORD_PREFIX);
  await storage.deleteRecords(storedNames.filter((name) => !indexedNames.has(name)));
  return index;
}

export async function openResponseCache(storage: EncryptedStorage): Promise<ResponseCache> {
  const index = await loadIndex(storage);
  const enqueueTask = createTaskQueue();
  let isClosed = false;

  async function evictOldestResponses(): Promise<void> {
    let totalBytes = [...index.values()].reduce((sum, entry) => sum + entry.byteCount, 0);
    for (const [key, { recordName, byteCount }] of index) {
      if (totalBytes <= MAX_CACHE_BYTES && index.size <= MAX_RESPONSE_COUNT) return;
      index.delete(key);
      totalBytes -= byteCount;
      await storage.deleteRecords([recordName]);
    }
  }

  async function writeIndex(): Promise<void> {
    await storage.writeRecord(INDEX_RECORD_NAME, JSON.stringify([...index]));
  }

  async function storeResponse(key: string, json: string, loadedAt: number): Promise<void> {
    // Keys may hold search text, so record names are random and the index is encrypted.
    const recordName = index.get(key)?.recordName ?? RECORD_PREFIX + randomUUID();
    index.delete(key);
    if (json.length > MAX_RESPONSE_LENGTH) {
      await storage.deleteRecords([recordName]);
    } else {
      const byteCount = await storage.writeRecord(recordName, json);
      index.set(key, { recordName, byteCount, loadedAt });
    }

    await evictOldestResponses();
    await writeIndex();
  }

  async function deleteResponses(ids: Set<string>): Promise<void> {
    for (const [key, { recordName }] of index) {
      const text = JSON.stringify([key, await storage.readRecord(recordName)]);
      if (!text.match(UUID_PATTERN)?.some((id) => ids.has(id))) continue;
      index.delete(key);
      await storage.deleteRecords([recordName]);
    }
    await writeIndex();
  }

  return {
    readResponse: (key) =>
      enqueueTask(async () => {
        const entry = index.get(key);
        const data = entry && (await storage.readRecord(entry.recordName));
        return entry && data !== undefined ? { data, loadedAt: entry.loadedAt } : undefined;
      }).catch(() => undefined),
    writeResponse(key, data, loadedAt = Date.now()) {
      if (!isClosed)
        enqueueTask(() => storeResponse(key, JSON.stringify(data), loadedAt)).catch(() => {});
    },
    async deleteResponses(ids) {
      if (!isClosed) await enqueueTask(() => deleteResponses(new Set(ids)));
    },
    close() {
      isClosed = true;
      return enqueueTask(async () => index.clear());
    },
  };
}
