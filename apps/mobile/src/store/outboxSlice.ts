import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ErrorBody } from "@rubrica/clinical/common";
import { isUnsynced, type DraftContent, type OutboxEntry } from "./outboxEntries";
import { clearSession } from "./sessionSlice";

export type OutboxState = {
  /** Unsynced work and the drafts that are open in an editor, by id. */
  entries: Record<string, OutboxEntry>;
  hasStorageFailure: boolean;
};

const initialState: OutboxState = { entries: {}, hasStorageFailure: false };

function removeIfSettled(state: OutboxState, entry: OutboxEntry): void {
  const isOpen = entry.kind === "draft" && entry.editorKeys.length > 0;
  if (!isOpen && !isUnsynced(entry)) delete state.entries[entry.id];
}

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    putEntry(state, { payload: entry }: PayloadAction<OutboxEntry>) {
      state.entries[entry.id] = entry;
    },
    removeEntry(state, { payload: id }: PayloadAction<string>) {
      delete state.entries[id];
    },
    editDraft(state, { payload }: PayloadAction<{ id: string; changes: Partial<DraftContent> }>) {
      const entry = state.entries[payload.id];
      if (entry?.kind !== "draft") return;
      entry.content = { ...entry.content, ...payload.changes };
      entry.isDirty = true;
      entry.rejection = null;
    },
    closeDraftEditor(state, { payload: editorKey }: PayloadAction<string>) {
      for (const entry of Object.values(state.entries)) {
        if (entry.kind !== "draft" || !entry.editorKeys.includes(editorKey)) continue;
        entry.editorKeys = entry.editorKeys.filter((key) => key !== editorKey);
        removeIfSettled(state, entry);
      }
    },
    markDraftDiscarded(state, { payload: id }: PayloadAction<string>) {
      const entry = state.entries[id];
      if (entry?.kind !== "draft") return;
      const mayExistOnServer = entry.baseRevision !== null || entry.unconfirmedContent !== null;
      if (mayExistOnServer)
        Object.assign(entry, { isDiscarded: true, isDirty: true, rejection: null });
      else delete state.entries[id];
    },
    convertDraftToCopy(state, { payload }: PayloadAction<{ id: string; copyId: string }>) {
      const entry = state.entries[payload.id];
      if (entry?.kind !== "draft") return;
      delete state.entries[payload.id];
      state.entries[payload.copyId] = {
        ...entry,
        id: payload.copyId,
        isDirty: true,
        unconfirmedContent: null,
        baseRevision: null,
      };
    },
    startUpload(state, { payload: id }: PayloadAction<string>) {
      const entry = state.entries[id];
      if (!entry || entry.unconfirmedContent) return;
      entry.unconfirmedContent = entry.content;
      entry.isDirty = false;
    },
    confirmUpload(state, { payload }: PayloadAction<{ id: string; revision: number }>) {
      const entry = state.entries[payload.id];
      if (!entry?.unconfirmedContent) return;
      if (entry.kind === "patient") entry.baseFields = entry.unconfirmedContent;
      entry.baseRevision = payload.revision;
      entry.unconfirmedContent = null;
      removeIfSettled(state, entry);
    },
    rejectUpload(state, { payload }: PayloadAction<{ id: string; rejection: ErrorBody }>) {
      const entry = state.entries[payload.id];
      if (!entry) return;
      // A newer edit may have corrected the cause, so it gets its own upload.
      if (!entry.isDirty) entry.rejection = payload.rejection;
      entry.isDirty = true;
      entry.unconfirmedContent = null;
    },
    setStorageFailure(state, { payload }: PayloadAction<boolean>) {
      state.hasStorageFailure = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => initialState),
});

export const {
  putEntry,
  removeEntry,
  editDraft,
  closeDraftEditor,
  markDraftDiscarded,
  convertDraftToCopy,
  startUpload,
  confirmUpload,
  rejectUpload,
  setStorageFailure,
} = outboxSlice.actions;
