import { professionalSchema, type Professional } from "@rubrica/clinical/accounts";
import type { SecretStore } from "../../services/secretStore";
import { isUnsynced, type OutboxItem } from "../outboxItems";
import { preferencesSchema, type Preferences } from "../preferencesSlice";
import { recentWritesSchema, type RecentWrites } from "../recentWritesSlice";
import { openEncryptedStorage, type EncryptedStorage } from "./encryptedStorage";
import { createRecordWriter, type Records, type RecordWriter } from "./recordWriter";
import { openResponseCache, type ResponseCache } from "./responseCache";

const PROFILE_RECORD_NAME = "profile";
const PREFERENCES_RECORD_NAME = "preferences";
const RECENT_WRITES_RECORD_NAME = "recentWrites";
const OUTBOX_PREFIX = "outbox/";

/** `value` is undefined when the record cannot be read or decrypted. */
export type StoredRecord = { name: string; value: unknown };

type AccountState = {
  professional: Professional;
  preferences: Preferences;
  recentWrites: RecentWrites;
  items: Record<string, OutboxItem>;
  unreadableRecords: StoredRecord[];
};

export type StoredAccountState = {
  professional?: Professional;
  preferences?: Preferences;
  recentWrites: RecentWrites;
  /** Unparsed: each kind of item has its own schema. */
  outboxRecords: StoredRecord[];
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
  for (const name of [PROFILE_RECORD_NAME, PREFERENCES_RECORD_NAME, RECENT_WRITES_RECORD_NAME])
    records.set(name, await storage.readRecord(name));
  for (const name of await storage.listRecordNames(OUTBOX_PREFIX)) {
    // A failed read is reported as an unreadable record, and does not block the others.
    records.set(name, await storage.readRecord(name).catch(() => undefined));
  }
  return records;
}

function toStoredState(records: Records): StoredAccountState {
  return {
    professional: professionalSchema.safeParse(records.get(PROFILE_RECORD_NAME)).data,
    preferences: preferencesSchema.safeParse(records.get(PREFERENCES_RECORD_NAME)).data,
    recentWrites: recentWritesSchema.safeParse(records.get(RECENT_WRITES_RECORD_NAME)).data ?? [],
    outboxRecords: [...records]
      .filter(([name]) => name.startsWith(OUTBOX_PREFIX))
      .map(([name, value]) => ({ name, value })),
  };
}

function toRecords(state: AccountState): Records {
  const records: Records = new Map<string, unknown>([
    ...Object.values(state.items)
      .filter(isUnsynced)
      .map((item) => [OUTBOX_PREFIX + item.id, item] as const),
    [PROFILE_RECORD_NAME, state.professional],
    [PREFERENCES_RECORD_NAME, state.preferences],
    [RECENT_WRITES_RECORD_NAME, state.recentWrites],
  ]);
  for (const { name, value } of state.unreadableRecords) {
    if (!records.has(name)) records.set(name, value);
    // A new edit of the same draft or patient has taken the name.
    else if (value !== undefined) records.set(`${name}/unreadable`, value);
  }
  return records;
}

/** The records of the unsynced items that are open in an editor. */
function listEditedNames({ items }: AccountState): Set<string> {
  const editedItems = Object.values(items).filter(
    (item) => isUnsynced(item) && item.editorKeys.length > 0 && !item.isDiscarded,
  );
  return new Set(editedItems.map(({ id }) => OUTBOX_PREFIX + id));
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
    saveState: (state) => account?.writer.setRecords(toRecords(state), listEditedNames(state)),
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
