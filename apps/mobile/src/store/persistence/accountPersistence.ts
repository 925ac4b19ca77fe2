import type { Professional } from "@rubrica/clinical/accounts";
import type { SecretStore } from "../../services/secretStore";
import { isUnsynced, type OutboxEntry } from "../outboxEntries";
import type { Preferences } from "../preferencesSlice";
import { openEncryptedStorage, type EncryptedStorage } from "./encryptedStorage";
import { createRecordWriter, type Records, type RecordWriter } from "./recordWriter";
import { openResponseCache, type ResponseCache } from "./responseCache";

const PROFILE_RECORD_NAME = "profile";
const PREFERENCES_RECORD_NAME = "preferences";
const OUTBOX_PREFIX = "outbox/";

type AccountState = {
  professional: Professional;
  preferences: Preferences;
  entries: Record<string, OutboxEntry>;
};

export type StoredAccountState = {
  professional?: Professional;
  preferences?: Preferences;
  entries: OutboxEntry[];
};

/** What the signed-in account keeps on this phone. */
export type AccountPersistence = {
  openAccount(professionalId: string): Promise<StoredAccountState>;
  saveState(state: AccountState): void;
  flushWrites(): Promise<void>;
  getResponseCache(): ResponseCache | undefined;
  closeAccount(options: { keepUnsyncedWork: boolean }): Promise<void>;
};

async function readRecords(storage: EncryptedStorage): Promise<Records> {
  const records: Records = new Map();
  const outboxNames = await storage.listRecordNames(OUTBOX_PREFIX);
  for (const name of [PROFILE_RECORD_NAME, PREFERENCES_RECORD_NAME, ...outboxNames]) {
    const value = await storage.readRecord(name);
    if (value !== undefined) records.set(name, value);
  }
  return records;
}

function toStoredState(records: Records): StoredAccountState {
  return {
    professional: records.get(PROFILE_RECORD_NAME) as Professional | undefined,
    preferences: records.get(PREFERENCES_RECORD_NAME) as Preferences | undefined,
    entries: [...records]
      .filter(([name]) => name.startsWith(OUTBOX_PREFIX))
      .map(([, value]) => value as OutboxEntry)
      .map((entry) => (entry.kind === "draft" ? { ...entry, editorKeys: [] } : entry)),
  };
}

function toRecords({ professional, preferences, entries }: AccountState): Records {
  return new Map<string, unknown>([
    ...Object.values(entries)
      .filter(isUnsynced)
      .map((entry) => [OUTBOX_PREFIX + entry.id, entry] as const),
    [PROFILE_RECORD_NAME, professional],
    [PREFERENCES_RECORD_NAME, preferences],
  ]);
}

export function createAccountPersistence(
  secretStore: SecretStore,
  reportFailure: (hasFailed: boolean) => void,
): AccountPersistence {
  let account:
    { storage: EncryptedStorage; writer: RecordWriter; cache: ResponseCache } | undefined;

  return {
    async openAccount(professionalId) {
      const storage = await openEncryptedStorage(secretStore, professionalId);
      const records = await readRecords(storage);
      const writer = createRecordWriter(storage, records, reportFailure);
      account = { storage, writer, cache: await openResponseCache(storage) };
      return toStoredState(records);
    },
    saveState: (state) => account?.writer.setRecords(toRecords(state)),
    flushWrites: async () => account?.writer.flushWrites(),
    getResponseCache: () => account?.cache,
    async closeAccount({ keepUnsyncedWork }) {
      if (!account) return;
      const { storage, writer, cache } = account;
      account = undefined;
      await Promise.all([writer.flushWrites(), cache.close()]);

      const names = await storage.listRecordNames("");
      const keptNames = keepUnsyncedWork
        ? names.filter((name) => name.startsWith(OUTBOX_PREFIX))
        : [];
      await storage.deleteRecords(names.filter((name) => !keptNames.includes(name)));
      if (keptNames.length === 0) await storage.deleteEncryptionKey();
    },
  };
}
