import { useDeferredValue, useEffect, useId, useMemo, useRef } from "react";
import type { RootState } from "../../../store/createStore";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { isUnsynced, type DraftItem, type LocalDraftContent } from "../../../store/outboxItems";
import {
  closeDraft,
  discardDraft,
  flushDraft,
  openDraft,
  selectOpenDraft,
  startDraft,
  updateDraft,
} from "../../sync/draftThunks";

export type DraftSaveStatus = "untouched" | "saving" | "saved" | "savedOnPhone" | "failed";

export type DraftActions = {
  /** Starts a draft that is saved only once it is edited or flushed. */
  startDraft(content: LocalDraftContent): void;
  /** Rejects with a RequestError; its code is "not_a_draft" for an issued document. */
  openDraft(id: string): Promise<void>;
  updateDraft(getChanges: (content: LocalDraftContent) => Partial<LocalDraftContent>): void;
  /** Resolves to the draft's id once the server has its latest content. */
  flushDraft(): Promise<string>;
  discardDraft(): void;
};

type DraftEditor = {
  draft: DraftItem | undefined;
  saveStatus: DraftSaveStatus;
  actions: DraftActions;
};

function selectSaveStatus(state: RootState, editorKey: string): DraftSaveStatus {
  const draft = selectOpenDraft(state, editorKey);
  if (!draft || !isUnsynced(draft)) return draft?.baseRevision ? "saved" : "untouched";
  if (draft.rejection) return "failed";
  const isBlocked =
    state.connectivity.isOffline || state.outbox.items[draft.content.patientId]?.rejection;
  if (!isBlocked) return "saving";
  return state.outbox.hasStorageFailure ? "failed" : "savedOnPhone";
}

/** One editor's draft. Each edit is stored on the phone at once and uploaded in the background. */
export function useDraft(): DraftEditor {
  const dispatch = useAppDispatch();
  const editorKey = useId();
  const pendingLoad = useRef<AbortController>(null);

  useEffect(
    () => () => {
      pendingLoad.current?.abort();
      dispatch(closeDraft(editorKey));
    },
    [dispatch, editorKey],
  );

  const actions = useMemo<DraftActions>(
    () => ({
      startDraft: (content) => dispatch(startDraft(editorKey, content)),
      openDraft(id) {
        pendingLoad.current?.abort();
        pendingLoad.current = new AbortController();
        return dispatch(openDraft(editorKey, id, pendingLoad.current.signal));
      },
      updateDraft: (getChanges) => dispatch(updateDraft(editorKey, getChanges)),
      flushDraft: () => dispatch(flushDraft(editorKey)),
      discardDraft: () => dispatch(discardDraft(editorKey)),
    }),
    [dispatch, editorKey],
  );

  // Deferred, so that the first key after a save is painted before the new status renders.
  const saveStatus = useDeferredValue(
    useAppSelector((state) => selectSaveStatus(state, editorKey)),
  );

  return {
    draft: useAppSelector((state) => selectOpenDraft(state, editorKey)),
    saveStatus,
    actions,
  };
}
