import { randomUUID } from "expo-crypto";
import { createTaskQueue } from "../../utils/taskQueue";
import type { EncryptedStorage } from "./encryptedStorage";

// AsyncStorage on Android holds 6 MB in all and 2 MB a record. Half stays free for the outbox.
export const MAX_CACHE_BYTES = 3_000_000;
const MAX_RESPONSE_LENGTH = 400_000;
const MAX_RESPONSE_COUNT = 500;

const RECORD_PREFIX = "cache/";
const INDEX_RECORD_NAME = "cacheIndex";

type IndexEntry = { recordName: string; byteCount: number };

/** Least-recently-written cache of API responses. A storage failure counts as a cache miss. */
export type ResponseCache = {
  readResponse(key: string): Promise<unknown>;
  writeResponse(key: string, response: unknown): void;
  /** Finishes the pending writes and ignores later ones. */
  close(): Promise<void>;
};

async function loadIndex(storage: EncryptedStorage): Promise<Map<string, IndexEntry>> {
  const index = new Map(
    (await storage.readRecord(INDEX_RECORD_NAME)) as [string, IndexEntry][] | undefined,
  );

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

  async function storeResponse(key: string, json: string): Promise<void> {
    // Keys may hold search text, so record names are random and the index is encrypted.
    const recordName = index.get(key)?.recordName ?? RECORD_PREFIX + randomUUID();
    index.delete(key);
    if (json.length > MAX_RESPONSE_LENGTH) await storage.deleteRecords([recordName]);
    else index.set(key, { recordName, byteCount: await storage.writeRecord(recordName, json) });

    await evictOldestResponses();
    await storage.writeRecord(INDEX_RECORD_NAME, JSON.stringify([...index]));
  }

  return {
    readResponse: (key) =>
      enqueueTask(async () => {
        const entry = index.get(key);
        return entry && storage.readRecord(entry.recordName);
      }).catch(() => undefined),
    writeResponse(key, response) {
      if (!isClosed)
        enqueueTask(() => storeResponse(key, JSON.stringify(response))).catch(() => {});
    },
    close() {
      isClosed = true;
      return enqueueTask(async () => index.clear());
    },
  };
}
