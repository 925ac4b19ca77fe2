import { createTaskQueue } from "../../utils/taskQueue";
import type { EncryptedStorage } from "./encryptedStorage";

export type Records = Map<string, unknown>;

/** Keeps storage equal to the latest `records`, writing only those whose reference changed. */
export type RecordWriter = {
  setRecords(records: Records): void;
  /** Resolves when the latest records are stored, or storing them has failed. */
  flushWrites(): Promise<void>;
};

function haveSameRecords(first: Records, second: Records): boolean {
  return (
    first.size === second.size && [...first].every(([name, value]) => second.get(name) === value)
  );
}

export function createRecordWriter(
  storage: EncryptedStorage,
  initialRecords: Records,
  reportFailure: (hasFailed: boolean) => void,
): RecordWriter {
  const enqueueTask = createTaskQueue();
  const storedRecords = new Map(initialRecords);
  let latestRecords = initialRecords;

  async function writeChanges(records: Records): Promise<void> {
    for (const [name, value] of records) {
      if (storedRecords.get(name) === value) continue;
      await storage.writeRecord(name, JSON.stringify(value));
      storedRecords.set(name, value);
    }
    // Deletions come last, so a crash cannot lose a draft that moved to a new id.
    const removedNames = [...storedRecords.keys()].filter((name) => !records.has(name));
    await storage.deleteRecords(removedNames);
    for (const name of removedNames) storedRecords.delete(name);
  }

  function flushWrites(): Promise<void> {
    return enqueueTask(() => writeChanges(latestRecords)).then(
      () => reportFailure(false),
      () => reportFailure(true),
    );
  }

  return {
    setRecords(records) {
      if (haveSameRecords(records, latestRecords)) return;
      latestRecords = records;
      void flushWrites();
    },
    flushWrites,
  };
}
