import { documentBodySchema, type ClinicalDocument } from "@rubrica/clinical/documents";
import { randomUUID } from "expo-crypto";
import { t } from "i18next";
import type { RequestError } from "../../api/errors";
import { getLanguage } from "../../i18n/language";
import { UNTRACKED } from "../../store/baseApi";
import type { AppThunk, RootState } from "../../store/createStore";
import {
  createItem,
  isUnsynced,
  type DraftItem,
  type LocalDraftContent,
} from "../../store/outboxItems";
import { closeEditor, markDiscarded, putItem } from "../../store/outboxSlice";
import { writeItem } from "../../store/writeItem";
import { syncEndpoints } from "./api";
import { refreshDraftPatient } from "./draftPatient";
import { invalidateItemTags, syncItem } from "./syncOutbox";
import { localizeRejection } from "./uploadErrors";
import { uploadPatientWork } from "./uploadItems";

export function selectOpenDraft(state: RootState, editorKey: string): DraftItem | undefined {
  return Object.values(state.outbox.items).find(
    (item): item is DraftItem => item.kind === "draft" && item.editorKeys.includes(editorKey),
  );
}

function createDraftItem(
  id: string,
  content: LocalDraftContent,
  baseRevision: number | null,
): DraftItem {
  return { ...createItem("draft", id, content), baseRevision, isDirty: false };
}

function toDraftItem(document: ClinicalDocument): DraftItem {
  if (document.status !== "draft") {
    throw {
      status: 409,
      code: "not_a_draft",
      message: t("errors.alreadyIssued", { ns: "sync" }),
    } satisfies RequestError;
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
  return createDraftItem(
    id,
    { body, patientId, patientName, templateId, protocolId, replacesId, conflictCopyAt },
    revision,
  );
}

function attachEditor(editorKey: string, item: DraftItem): AppThunk<void> {
  return (dispatch) => {
    dispatch(closeEditor(editorKey));
    dispatch(putItem({ ...item, editorKeys: [...new Set([...item.editorKeys, editorKey])] }));
  };
}

/** The new draft is stored nowhere until its first edit. */
export function startDraft(editorKey: string, content: LocalDraftContent): AppThunk<void> {
  return attachEditor(editorKey, createDraftItem(randomUUID(), content, null));
}

/** Unsynced content on this phone takes precedence over the server's. */
export function openDraft(editorKey: string, id: string, signal?: AbortSignal): AppThunk {
  return async (dispatch, getState) => {
    const localItem = getState().outbox.items[id];
    const item =
      localItem?.kind === "draft"
        ? { ...localItem, isDiscarded: false }
        : toDraftItem(await dispatch(syncEndpoints.loadDraft.initiate(id, UNTRACKED)).unwrap());
    if (!signal?.aborted) dispatch(attachEditor(editorKey, item));
  };
}

export function updateDraft(
  editorKey: string,
  getChanges: (content: LocalDraftContent) => Partial<LocalDraftContent>,
): AppThunk<void> {
  return (dispatch, getState) => {
    const draft = selectOpenDraft(getState(), editorKey);
    if (!draft) return;
    dispatch(writeItem({ ...draft, content: { ...draft.content, ...getChanges(draft.content) } }));
  };
}

/** Stores a new draft even if it was never edited, such as a renewal. */
export function keepDraft(editorKey: string): AppThunk<void> {
  return (dispatch, getState) => {
    const draft = selectOpenDraft(getState(), editorKey);
    if (draft?.baseRevision === null) dispatch(writeItem(draft));
  };
}

/** Uploads the draft and its patient now. Resolves to the draft's id, or throws the RequestError. */
export function flushDraft(editorKey: string): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    function getDraft(): DraftItem {
      const draft = selectOpenDraft(getState(), editorKey);
      if (!draft) throw new Error(`No draft is open for editorKey ${editorKey}`);
      return draft;
    }

    const { content } = getDraft();
    dispatch(keepDraft(editorKey));
    // No upload will reveal a merge or an undo that has moved a saved draft since.
    if (!isUnsynced(getDraft()) && !getState().connectivity.isOffline)
      await dispatch(refreshDraftPatient(getDraft().id));
    await dispatch(syncItem(content.patientId));
    // A background upload may turn the draft into a copy with a new id while this one waits.
    let syncedId: string;
    do {
      syncedId = getDraft().id;
      await dispatch(syncItem(syncedId));
    } while (getDraft().id !== syncedId);
    // The edits of merged records too. The draft's upload may just have revealed the merge.
    await dispatch(uploadPatientWork(getDraft().content.patientId, "patient"));

    // A rejected patient edit may hold an allergy that the server's alerts would miss.
    const rejection = getState().outbox.items[content.patientId]?.rejection ?? getDraft().rejection;
    if (rejection) throw localizeRejection(rejection, getLanguage());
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

/** Discards a draft from a list. Throws the RequestError when it cannot be loaded. */
export function discardClosedDraft(id: string): AppThunk {
  return async (dispatch) => {
    const editorKey = randomUUID();
    await dispatch(openDraft(editorKey, id));
    dispatch(discardDraft(editorKey));
    dispatch(closeDraft(editorKey));
  };
}

export function closeDraft(editorKey: string): AppThunk<void> {
  return (dispatch, getState) => {
    const draft = selectOpenDraft(getState(), editorKey);
    dispatch(closeEditor(editorKey));
    const isSignedIn = getState().session.status === "signedIn";
    if (isSignedIn && draft?.baseRevision && !isUnsynced(draft))
      dispatch(invalidateItemTags(draft));
  };
}
