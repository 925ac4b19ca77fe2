import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Language } from "@rubrica/clinical/common";
import { isUnsynced, mayExistOnServer, type OutboxItem, type Rejection } from "./outboxItems";
import type { StoredRecord } from "./persistence/accountPersistence";
import { clearSession } from "./sessionSlice";

/** An upload that failed without being refused. `retryAt` is in epoch milliseconds. */
export type UploadFailure = {
  message: string;
  language: Language;
  attemptCount: number;
  retryAt: number;
};

export type OutboxState = {
  /** Unsynced work and the items that are open in an editor, by id. */
  items: Record<string, OutboxItem>;
  /** By item id. They are not stored, so a restart retries at once. */
  failures: Record<string, UploadFailure>;
  /** Stored items that cannot be decrypted or parsed. They stay until the user discards them. */
  unreadableRecords: StoredRecord[];
  hasStorageFailure: boolean;
};

type Confirmation = { id: string; revision: number; keepsBaseContent: boolean };

const initialState: OutboxState = {
  items: {},
  failures: {},
  unreadableRecords: [],
  hasStorageFailure: false,
};

function deleteItem(state: OutboxState, id: string): void {
  delete state.items[id];
  delete state.failures[id];
}

function removeIfSettled(state: OutboxState, item: OutboxItem): void {
  if (item.editorKeys.length === 0 && !isUnsynced(item)) deleteItem(state, item.id);
}

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    restoreOutbox(
      state,
      { payload }: PayloadAction<{ items: OutboxItem[]; unreadableRecords: StoredRecord[] }>,
    ) {
      state.items = Object.fromEntries(payload.items.map((item) => [item.id, item]));
      state.unreadableRecords = payload.unreadableRecords;
    },
    putItem(state, { payload: item }: PayloadAction<OutboxItem>) {
      state.items[item.id] = item;
    },
    removeItem(state, { payload: id }: PayloadAction<string>) {
      deleteItem(state, id);
    },
    removeUnreadableRecord(state, { payload: name }: PayloadAction<string>) {
      state.unreadableRecords = state.unreadableRecords.filter((record) => record.name !== name);
    },
    closeEditor(state, { payload: editorKey }: PayloadAction<string>) {
      for (const item of Object.values(state.items)) {
        if (!item.editorKeys.includes(editorKey)) continue;
        item.editorKeys = item.editorKeys.filter((key) => key !== editorKey);
        removeIfSettled(state, item);
      }
    },
    markDiscarded(state, { payload: id }: PayloadAction<string>) {
      const item = state.items[id];
      if (item && mayExistOnServer(item))
        Object.assign(item, { isDiscarded: true, isDirty: true, rejection: null });
      else deleteItem(state, id);
    },
    /** Makes the item a new record with the id `copyId`, and applies `changes` to its content. */
    convertToCopy(
      state,
      { payload }: PayloadAction<{ id: string; copyId: string; changes: object }>,
    ) {
      const item = state.items[payload.id];
      if (!item) return;
      Object.assign(item.content, payload.changes);
      deleteItem(state, payload.id);
      state.items[payload.copyId] = {
        ...item,
        id: payload.copyId,
        isDirty: true,
        unconfirmedContent: null,
        baseRevision: null,
        baseContent: null,
        rejection: null,
      };
    },
    startUpload(state, { payload: id }: PayloadAction<string>) {
      const item = state.items[id];
      if (!item || item.unconfirmedContent) return;
      item.unconfirmedContent = item.content;
      item.isDirty = false;
    },
    confirmUpload(state, { payload }: PayloadAction<Confirmation>) {
      const item = state.items[payload.id];
      if (!item?.unconfirmedContent) return;
      if (payload.keepsBaseContent) item.baseContent = item.unconfirmedContent;
      item.baseRevision = payload.revision;
      item.unconfirmedContent = null;
      delete state.failures[payload.id];
      removeIfSettled(state, item);
    },
    rejectUpload(state, { payload }: PayloadAction<{ id: string; rejection: Rejection }>) {
      const item = state.items[payload.id];
      if (!item) return;
      // A newer edit may have corrected the cause, so it gets its own upload.
      if (!item.isDirty) item.rejection = payload.rejection;
      item.isDirty = true;
      item.unconfirmedContent = null;
      delete state.failures[payload.id];
    },
    failUpload(state, { payload }: PayloadAction<{ id: string; failure: UploadFailure }>) {
      if (state.items[payload.id]) state.failures[payload.id] = payload.failure;
    },
    clearRejection(state, { payload: id }: PayloadAction<string>) {
      const item = state.items[id];
      if (item) item.rejection = null;
    },
    setStorageFailure(state, { payload }: PayloadAction<boolean>) {
      state.hasStorageFailure = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => initialState),
});

export const {
  restoreOutbox,
  putItem,
  removeItem,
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
