import { createTaskQueue } from "../../utils/taskQueue";
import type { EncryptedStorage } from "./encryptedStorage";

/** Longer than the pause before an upload, which stores the record itself. */
export const WRITE_DEBOUNCE_MS = 600;
export const MAX_WRITE_DELAY_MS = 1000;

export type Records = Map<string, unknown>;

/** Keeps storage equal to the latest `records`, writing only those whose reference changed. */
export type RecordWriter = {
  /** Writes at once, unless only records of `editedNames` changed: those wait for a pause in typing. */
  setRecords(records: Records, editedNames: ReadonlySet<string>): void;
  /** Resolves when the latest records are stored, or storing them has failed. */
  flushWrites(): Promise<void>;
};

type Timer = ReturnType<typeof setTimeout>;

function listChangedNames(first: Records, second: Records): string[] {
  const names = new Set([...first.keys(), ...second.keys()]);
  return [...names].filter(
    (name) => first.has(name) !== second.has(name) || first.get(name) !== second.get(name),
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
  let debounceTimer: Timer | undefined;
  let maxDelayTimer: Timer | undefined;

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
    clearTimeout(debounceTimer);
    clearTimeout(maxDelayTimer);
    maxDelayTimer = undefined;
    return enqueueTask(() => writeChanges(latestRecords)).then(
      () => reportFailure(false),
      () => reportFailure(true),
    );
  }

  function scheduleWrites(): void {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(() => void flushWrites(), WRITE_DEBOUNCE_MS);
    maxDelayTimer ??= setTimeout(() => void flushWrites(), MAX_WRITE_DELAY_MS);
  }

  return {
    setRecords(records, editedNames) {
      const changedNames = listChangedNames(records, latestRecords);
      if (changedNames.length === 0) return;
      latestRecords = records;
      if (changedNames.every((name) => editedNames.has(name))) scheduleWrites();
      else void flushWrites();
    },
    flushWrites,
  };
}
