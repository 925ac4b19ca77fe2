import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ErrorBody } from "@rubrica/clinical/common";
import { isUnsynced, mayExistOnServer, type OutboxEntry } from "./outboxEntries";
import type { StoredRecord } from "./persistence/accountPersistence";
import { clearSession } from "./sessionSlice";

/** An upload that failed without being refused. `retryAt` is in epoch milliseconds. */
export type UploadFailure = { message: string; attemptCount: number; retryAt: number };

export type OutboxState = {
  /** Unsynced work and the entries that are open in an editor, by id. */
  entries: Record<string, OutboxEntry>;
  /** By entry id. They are not stored, so a restart retries at once. */
  failures: Record<string, UploadFailure>;
  /** Stored entries that cannot be decrypted or parsed. They stay until the user discards them. */
  unreadableRecords: StoredRecord[];
  hasStorageFailure: boolean;
};

type Confirmation = { id: string; revision: number; keepsBaseContent: boolean };

const initialState: OutboxState = {
  entries: {},
  failures: {},
  unreadableRecords: [],
  hasStorageFailure: false,
};

function deleteEntry(state: OutboxState, id: string): void {
  delete state.entries[id];
  delete state.failures[id];
}

function removeIfSettled(state: OutboxState, entry: OutboxEntry): void {
  if (entry.editorKeys.length === 0 && !isUnsynced(entry)) deleteEntry(state, entry.id);
}

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    restoreOutbox(
      state,
      { payload }: PayloadAction<{ entries: OutboxEntry[]; unreadableRecords: StoredRecord[] }>,
    ) {
      state.entries = Object.fromEntries(payload.entries.map((entry) => [entry.id, entry]));
      state.unreadableRecords = payload.unreadableRecords;
    },
    putEntry(state, { payload: entry }: PayloadAction<OutboxEntry>) {
      state.entries[entry.id] = entry;
    },
    removeEntry(state, { payload: id }: PayloadAction<string>) {
      deleteEntry(state, id);
    },
    removeUnreadableRecord(state, { payload: name }: PayloadAction<string>) {
      state.unreadableRecords = state.unreadableRecords.filter((record) => record.name !== name);
    },
    closeEditor(state, { payload: editorKey }: PayloadAction<string>) {
      for (const entry of Object.values(state.entries)) {
        if (!entry.editorKeys.includes(editorKey)) continue;
        entry.editorKeys = entry.editorKeys.filter((key) => key !== editorKey);
        removeIfSettled(state, entry);
      }
    },
    markDiscarded(state, { payload: id }: PayloadAction<string>) {
      const entry = state.entries[id];
      if (entry && mayExistOnServer(entry))
        Object.assign(entry, { isDiscarded: true, isDirty: true, rejection: null });
      else deleteEntry(state, id);
    },
    /** Makes the entry a new record with the id `copyId`, and applies `changes` to its content. */
    convertToCopy(
      state,
      { payload }: PayloadAction<{ id: string; copyId: string; changes: object }>,
    ) {
      const entry = state.entries[payload.id];
      if (!entry) return;
      Object.assign(entry.content, payload.changes);
      deleteEntry(state, payload.id);
      state.entries[payload.copyId] = {
        ...entry,
        id: payload.copyId,
        isDirty: true,
        unconfirmedContent: null,
        baseRevision: null,
        baseContent: null,
        rejection: null,
      };
    },
    startUpload(state, { payload: id }: PayloadAction<string>) {
      const entry = state.entries[id];
      if (!entry || entry.unconfirmedContent) return;
      entry.unconfirmedContent = entry.content;
      entry.isDirty = false;
    },
    confirmUpload(state, { payload }: PayloadAction<Confirmation>) {
      const entry = state.entries[payload.id];
      if (!entry?.unconfirmedContent) return;
      if (payload.keepsBaseContent) entry.baseContent = entry.unconfirmedContent;
      entry.baseRevision = payload.revision;
      entry.unconfirmedContent = null;
      delete state.failures[payload.id];
      removeIfSettled(state, entry);
    },
    rejectUpload(state, { payload }: PayloadAction<{ id: string; rejection: ErrorBody }>) {
      const entry = state.entries[payload.id];
      if (!entry) return;
      // A newer edit may have corrected the cause, so it gets its own upload.
      if (!entry.isDirty) entry.rejection = payload.rejection;
      entry.isDirty = true;
      entry.unconfirmedContent = null;
      delete state.failures[payload.id];
    },
    failUpload(state, { payload }: PayloadAction<{ id: string; failure: UploadFailure }>) {
      if (state.entries[payload.id]) state.failures[payload.id] = payload.failure;
    },
    clearRejection(state, { payload: id }: PayloadAction<string>) {
      const entry = state.entries[id];
      if (entry) entry.rejection = null;
    },
    setStorageFailure(state, { payload }: PayloadAction<boolean>) {
      state.hasStorageFailure = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => initialState),
});

export const {
  restoreOutbox,
  putEntry,
  removeEntry,
  removeUnreadableRecord,
  closeEditor,
  markDiscarded,
  convertToCopy,
  startUpload,
  confirmUpload,
  rejectUpload,
  failUpload,
  clearRejection,
  setStorageFailure,
} = outboxSlice.actions;
