import { documentBodySchema, type ClinicalDocument } from "@rubrica/clinical/documents";
import { randomUUID } from "expo-crypto";
import type { ApiError } from "../../api/errors";
import type { AppThunk, RootState } from "../../store/createStore";
import {
  createEntry,
  isUnsynced,
  type DraftContent,
  type DraftEntry,
} from "../../store/outboxEntries";
import { closeEditor, markDiscarded, putEntry } from "../../store/outboxSlice";
import { syncEndpoints, UNTRACKED } from "./api";
import { invalidateEntryTags, syncEntry } from "./syncOutbox";
import { writeEntry } from "./writeEntry";

export function selectOpenDraft(state: RootState, editorKey: string): DraftEntry | undefined {
  return Object.values(state.outbox.entries).find(
    (entry): entry is DraftEntry => entry.kind === "draft" && entry.editorKeys.includes(editorKey),
  );
}

function createDraftEntry(
  id: string,
  content: DraftContent,
  baseRevision: number | null,
): DraftEntry {
  return { ...createEntry("draft", id, content), baseRevision, isDirty: false };
}

function toDraftEntry(document: ClinicalDocument): DraftEntry {
  if (document.status !== "draft") {
    throw {
      status: 409,
      code: "not_a_draft",
      message: "This document has already been issued.",
    } satisfies ApiError;
  }
  const {
    id,
    revision,
    patientId,
    patientName,
    templateId,
    protocolId,
    replacesId,
    conflictCopyAt,
  } = document;
  const body = documentBodySchema.parse(document);
  return createDraftEntry(
    id,
    { body, patientId, patientName, templateId, protocolId, replacesId, conflictCopyAt },
    revision,
  );
}

function attachEditor(editorKey: string, entry: DraftEntry): AppThunk<void> {
  return (dispatch) => {
    dispatch(closeEditor(editorKey));
    dispatch(putEntry({ ...entry, editorKeys: [...new Set([...entry.editorKeys, editorKey])] }));
  };
}

/** The new draft is stored nowhere until its first edit. */
export function startDraft(editorKey: string, content: DraftContent): AppThunk<void> {
  return attachEditor(editorKey, createDraftEntry(randomUUID(), content, null));
}

/** Unsynced content on this phone takes precedence over the server's. */
export function openDraft(editorKey: string, id: string, signal: AbortSignal): AppThunk {
  return async (dispatch, getState) => {
    const localEntry = getState().outbox.entries[id];
    const entry =
      localEntry?.kind === "draft"
        ? { ...localEntry, isDiscarded: false }
        : toDraftEntry(await dispatch(syncEndpoints.loadDraft.initiate(id, UNTRACKED)).unwrap());
    if (!signal.aborted) dispatch(attachEditor(editorKey, entry));
  };
}

export function updateDraft(
  editorKey: string,
  getChanges: (content: DraftContent) => Partial<DraftContent>,
): AppThunk<void> {
  return (dispatch, getState) => {
    const draft = selectOpenDraft(getState(), editorKey);
    if (!draft) return;
    dispatch(writeEntry({ ...draft, content: { ...draft.content, ...getChanges(draft.content) } }));
  };
}

/** Uploads the draft and its patient now. Resolves to the draft's id, or throws the ApiError. */
export function flushDraft(editorKey: string): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    function getDraft(): DraftEntry {
      const draft = selectOpenDraft(getState(), editorKey);
      if (!draft) throw new Error(`No draft is open for editorKey ${editorKey}`);
      return draft;
    }

    const { content, baseRevision } = getDraft();
    if (baseRevision === null) dispatch(writeEntry(getDraft()));
    await dispatch(syncEntry(content.patientId));
    // A background upload may turn the draft into a copy with a new id while this one waits.
    let syncedId: string;
    do {
      syncedId = getDraft().id;
      await dispatch(syncEntry(syncedId));
    } while (getDraft().id !== syncedId);

    // A rejected patient edit may hold an allergy that the server's alerts would miss.
    const rejection =
      getState().outbox.entries[content.patientId]?.rejection ?? getDraft().rejection;
    if (rejection) throw rejection;
    if (isUnsynced(getDraft())) throw new Error(`Draft ${syncedId} is still unsynced after upload`);
    return syncedId;
  };
}

export function discardDraft(editorKey: string): AppThunk<void> {
  return (dispatch, getState) => {
    const draft = selectOpenDraft(getState(), editorKey);
    if (draft) dispatch(markDiscarded(draft.id));
  };
}

export function closeDraft(editorKey: string): AppThunk<void> {
  return (dispatch, getState) => {
    const draft = selectOpenDraft(getState(), editorKey);
    dispatch(closeEditor(editorKey));
    const isSignedIn = getState().session.status === "signedIn";
    if (isSignedIn && draft?.baseRevision && !isUnsynced(draft))
      dispatch(invalidateEntryTags(draft));
  };
}
