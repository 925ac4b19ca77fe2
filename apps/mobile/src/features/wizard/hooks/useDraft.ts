import type { DocumentBody } from "@rubrica/clinical/documents";
import { useEffect, useId, useRef } from "react";
import { shallowEqual, useStore } from "react-redux";
import type { RootState } from "../../../store/createStore";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { isUnsynced, type DraftItem, type LocalDraftContent } from "../../../store/outboxItems";
import { usesOverview } from "../../editors/hooks/usePatientContext";
import {
  closeDraft,
  discardDraft,
  flushDraft,
  keepDraft,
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
  /** Stores the draft even if it was never edited. */
  keepDraft(): void;
  /** Resolves to the draft's id once the server has its latest content. */
  flushDraft(): Promise<string>;
  discardDraft(): void;
  /** For handlers. A render reads the body with `useDraftBody`. */
  readBody(): DocumentBody;
  /** For handlers. A render reads the status with `useDraftSaveStatus`. */
  readSaveStatus(): DraftSaveStatus;
};

/** What typing in a draft's body leaves unchanged. */
export type DraftSummary = Pick<DraftItem, "id" | "rejection"> &
  Pick<LocalDraftContent, "patientId" | "replacesId"> &
  Pick<DocumentBody, "type" | "kind" | "templateName"> & {
    editorKey: string;
    usesOverview: boolean;
  };

type DraftEditor = {
  summary: DraftSummary | undefined;
  actions: DraftActions;
};

function selectSummary(state: RootState, editorKey: string): DraftSummary | undefined {
  const draft = selectOpenDraft(state, editorKey);
  if (!draft) return undefined;
  const { id, rejection } = draft;
  const { patientId, replacesId, body } = draft.content;
  return {
    editorKey,
    id,
    rejection,
    patientId,
    replacesId,
    type: body.type,
    kind: body.kind,
    templateName: body.templateName,
    usesOverview: usesOverview(body),
  };
}

function selectBody(state: RootState, editorKey: string): DocumentBody {
  const draft = selectOpenDraft(state, editorKey);
  if (!draft) throw new Error(`No draft is open for editorKey ${editorKey}`);
  return draft.content.body;
}

function selectSaveStatus(state: RootState, editorKey: string): DraftSaveStatus {
  const draft = selectOpenDraft(state, editorKey);
  if (!draft || !isUnsynced(draft)) return draft?.baseRevision ? "saved" : "untouched";
  if (draft.rejection) return "failed";
  const isBlocked =
    state.connectivity.isOffline || state.outbox.items[draft.content.patientId]?.rejection;
  if (!isBlocked) return "saving";
  return state.outbox.hasStorageFailure ? "failed" : "savedOnPhone";
}

/** One editor's draft. Its edits are stored on the phone and uploaded in the background. */
export function useDraft(): DraftEditor {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const editorKey = useId();
  const pendingLoad = useRef<AbortController>(null);

  useEffect(
    () => () => {
      pendingLoad.current?.abort();
      dispatch(closeDraft(editorKey));
    },
    [dispatch, editorKey],
  );

  const actions: DraftActions = {
    startDraft: (content) => dispatch(startDraft(editorKey, content)),
    openDraft(id) {
      pendingLoad.current?.abort();
      pendingLoad.current = new AbortController();
      return dispatch(openDraft(editorKey, id, pendingLoad.current.signal));
    },
    updateDraft: (getChanges) => dispatch(updateDraft(editorKey, getChanges)),
    keepDraft: () => dispatch(keepDraft(editorKey)),
    flushDraft: () => dispatch(flushDraft(editorKey)),
    discardDraft: () => dispatch(discardDraft(editorKey)),
    readBody: () => selectBody(store.getState(), editorKey),
    readSaveStatus: () => selectSaveStatus(store.getState(), editorKey),
  };

  const summary = useAppSelector((state) => selectSummary(state, editorKey), shallowEqual);

  return { summary, actions };
}

/** Its caller renders at each save, and at the first keystroke after it. */
export function useDraftSaveStatus({ editorKey }: DraftSummary): DraftSaveStatus {
  return useAppSelector((state) => selectSaveStatus(state, editorKey));
}

/** Its caller renders at each keystroke. */
export function useDraftBody({ editorKey }: DraftSummary): DocumentBody {
  return useAppSelector((state) => selectBody(state, editorKey));
}
