import { randomUUID } from "expo-crypto";
import { getErrorMessage, isConnectionError, isRefusal, isRequestError } from "../../api/errors";
import { getLanguage } from "../../i18n/language";
import { baseApi } from "../../store/baseApi";
import type { AppThunk, RootState } from "../../store/createStore";
import { selectCurrentPatientId } from "../../store/mergedPatients";
import {
  getItemPatient,
  isUnsynced,
  sortByWritingTime,
  type OutboxItem,
  type OutboxKind,
} from "../../store/outboxItems";
import {
  clearRejection,
  confirmUpload,
  convertToCopy,
  failUpload,
  rejectUpload,
  removeItem,
  startUpload,
} from "../../store/outboxSlice";
import { getOutboxKindDefinition } from "./kinds";
import type { UploadOutcome } from "./kinds/kindDefinition";

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

export function invalidateItemTags(item: OutboxItem): AppThunk<void> {
  const tags = getOutboxKindDefinition(item.kind).listTags?.(item) ?? [];
  return (dispatch, getState) => {
    // The server stores a merged duplicate's work in the kept record.
    const keptTags = tags.map((tag) => ({
      ...tag,
      id: selectCurrentPatientId(getState(), tag.id),
    }));
    dispatch(baseApi.util.invalidateTags([...tags, ...keptTags]));
  };
}

/** A patient's other records wait until the patient exists on the server. */
export function isWaitingForPatient({ outbox }: RootState, item: OutboxItem): boolean {
  const { patientId } = getItemPatient(item);
  return patientId !== item.id && outbox.items[patientId]?.baseRevision === null;
}

export function canUpload(state: RootState, item: OutboxItem): boolean {
  const isPaused = item.isHeld || item.rejection !== null || isWaitingForPatient(state, item);
  return state.session.status === "signedIn" && isUnsynced(item) && !isPaused;
}

function sendItem<Kind extends OutboxKind>(
  item: OutboxItem<Kind>,
): AppThunk<Promise<UploadOutcome<Kind>>> {
  return async (dispatch) => {
    const { uploadItem, resolveConflict } = getOutboxKindDefinition<Kind>(item.kind);
    if (!uploadItem) throw new Error(`An item of kind ${item.kind} must stay held`);
    const sentItem = { ...item, content: item.unconfirmedContent ?? item.content };
    try {
      return { type: "stored", revision: await dispatch(uploadItem(sentItem)) };
    } catch (error) {
      if (!resolveConflict || !isRefusal(error)) throw error;
      return dispatch(resolveConflict(sentItem, error));
    }
  };
}

/** Makes one upload and resolves to the item's id, which is new when it became a copy. */
function uploadOnce(item: OutboxItem): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { persistence }) => {
    const { id } = item;
    const { deleteRecord, keepsBaseContent = false } = getOutboxKindDefinition(item.kind);
    if (deleteRecord && item.isDiscarded && !item.unconfirmedContent) {
      await dispatch(deleteRecord(item));
      dispatch(removeItem(id));
      return id;
    }

    dispatch(startUpload(id));
    // Stored first, so that the same request is replayed after a crash.
    await persistence.flushWrites();
    const language = getLanguage();
    try {
      const outcome = await dispatch(sendItem(item));
      if (outcome.type === "copy") {
        const copyId = randomUUID();
        dispatch(convertToCopy({ id, copyId, changes: outcome.changes }));
        return copyId;
      }
      dispatch(confirmUpload({ id, revision: outcome.revision, keepsBaseContent }));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      dispatch(rejectUpload({ id, rejection: { ...error, language } }));
    }
    return id;
  };
}

/** Doubles the delay before each background retry, and waits at least as long as Retry-After. */
function recordFailure(item: OutboxItem, error: unknown): AppThunk<void> {
  return (dispatch, getState) => {
    // Reconnecting retries a record at once. A file may itself be the cause of the timeout.
    if (isConnectionError(error) && !getOutboxKindDefinition(item.kind).isFile) return;
    const earlierCount = getState().outbox.failures[item.id]?.attemptCount ?? 0;
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** earlierCount, MAX_RETRY_DELAY_MS);
    const retryAfterMs = isRequestError(error) ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
    const failure = {
      message: getErrorMessage(error),
      language: getLanguage(),
      attemptCount: earlierCount + 1,
      retryAt: Date.now() + Math.max(backoffMs, retryAfterMs),
    };
    dispatch(failUpload({ id: item.id, failure }));
  };
}

function uploadUntilSettled(itemId: string): AppThunk {
  return async (dispatch, getState) => {
    let item = getState().outbox.items[itemId];
    while (item && canUpload(getState(), item)) {
      try {
        const nextId: string = await dispatch(uploadOnce(item));
        // An open draft keeps its item, so autosave does not refetch the lists behind the editor.
        if (!getState().outbox.items[item.id]) dispatch(invalidateItemTags(item));
        item = getState().outbox.items[nextId];
      } catch (error) {
        if (item) dispatch(recordFailure(item, error));
        throw error;
      }
    }
  };
}

/** Uploads one item until it is synced or rejected. Throws when the outcome is unknown. */
export function syncItem(id: string, { waitsForBackoff = false } = {}): AppThunk {
  return (dispatch, getState, { enqueueUpload, enqueueFileUpload }) => {
    const kind = getState().outbox.items[id]?.kind;
    const enqueueTask =
      kind && getOutboxKindDefinition(kind).isFile ? enqueueFileUpload : enqueueUpload;
    return enqueueTask(async () => {
      const retryAt = getState().outbox.failures[id]?.retryAt ?? 0;
      if (!waitsForBackoff || retryAt <= Date.now()) await dispatch(uploadUntilSettled(id));
    });
  };
}

function syncItems(items: OutboxItem[]): AppThunk {
  return async (dispatch) => {
    for (const { id } of items) {
      try {
        await dispatch(syncItem(id, { waitsForBackoff: true }));
      } catch (error) {
        // Any other failure is recorded with its item, and does not hold up the rest.
        if (isConnectionError(error)) return;
      }
    }
  };
}

/** Uploads everything that is due: patients first, then the rest in the order written. */
export function syncOutbox(): AppThunk {
  return async (dispatch, getState) => {
    const items = sortByWritingTime(Object.values(getState().outbox.items));
    const patients = items.filter(({ kind }) => kind === "patient");
    const files = items.filter(({ kind }) => getOutboxKindDefinition(kind).isFile);
    const records = items.filter((item) => !patients.includes(item) && !files.includes(item));
    await dispatch(syncItems([...patients, ...records, ...files]));
  };
}

/** Tries a refused or failed item again. A new failure shows on the item. */
export function retryItem(id: string): AppThunk {
  return async (dispatch) => {
    dispatch(clearRejection(id));
    await dispatch(syncItem(id));
  };
}
