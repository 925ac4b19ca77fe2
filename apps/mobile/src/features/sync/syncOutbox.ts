import { randomUUID } from "expo-crypto";
import { baseApi } from "../../api/baseApi";
import { getErrorMessage, isApiError, isConnectionError, isRefusal } from "../../api/errors";
import type { AppThunk, RootState } from "../../store/createStore";
import {
  getEntryPatient,
  isUnsynced,
  sortByWritingTime,
  type OutboxEntry,
  type OutboxKind,
} from "../../store/outboxEntries";
import {
  clearRejection,
  confirmUpload,
  convertToCopy,
  failUpload,
  rejectUpload,
  removeEntry,
  startUpload,
} from "../../store/outboxSlice";
import { getKindDefinition } from "./kinds";
import type { UploadOutcome } from "./kinds/kindDefinition";

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

export function invalidateEntryTags(entry: OutboxEntry): AppThunk<void> {
  const tags = getKindDefinition(entry.kind).listTags?.(entry) ?? [];
  return (dispatch) => void dispatch(baseApi.util.invalidateTags(tags));
}

/** A patient's other records wait until the patient exists on the server. */
export function isWaitingForPatient({ outbox }: RootState, entry: OutboxEntry): boolean {
  const { patientId } = getEntryPatient(entry);
  return patientId !== entry.id && outbox.entries[patientId]?.baseRevision === null;
}

export function canUpload(state: RootState, entry: OutboxEntry): boolean {
  const isPaused = entry.isHeld || entry.rejection !== null || isWaitingForPatient(state, entry);
  return state.session.status === "signedIn" && isUnsynced(entry) && !isPaused;
}

function sendEntry<Kind extends OutboxKind>(
  entry: OutboxEntry<Kind>,
): AppThunk<Promise<UploadOutcome<Kind>>> {
  return async (dispatch) => {
    const { uploadEntry, resolveConflict } = getKindDefinition<Kind>(entry.kind);
    if (!uploadEntry) throw new Error(`An entry of kind ${entry.kind} must stay held`);
    const sentEntry = { ...entry, content: entry.unconfirmedContent ?? entry.content };
    try {
      return { type: "stored", revision: await dispatch(uploadEntry(sentEntry)) };
    } catch (error) {
      if (!resolveConflict || !isRefusal(error)) throw error;
      return dispatch(resolveConflict(sentEntry, error));
    }
  };
}

/** Makes one upload and resolves to the entry's id, which is new when it became a copy. */
function uploadOnce(entry: OutboxEntry): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { persistence }) => {
    const { id } = entry;
    const { deleteRecord, keepsBaseContent = false } = getKindDefinition(entry.kind);
    if (deleteRecord && entry.isDiscarded && !entry.unconfirmedContent) {
      await dispatch(deleteRecord(entry));
      dispatch(removeEntry(id));
      return id;
    }

    dispatch(startUpload(id));
    // Stored first, so that the same request is replayed after a crash.
    await persistence.flushWrites();
    try {
      const outcome = await dispatch(sendEntry(entry));
      if (outcome.type === "copy") {
        const copyId = randomUUID();
        dispatch(convertToCopy({ id, copyId, changes: outcome.changes }));
        return copyId;
      }
      dispatch(confirmUpload({ id, revision: outcome.revision, keepsBaseContent }));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      dispatch(rejectUpload({ id, rejection: error }));
    }
    return id;
  };
}

/** Doubles the delay before each background retry, and waits at least as long as Retry-After. */
function recordFailure(entry: OutboxEntry, error: unknown): AppThunk<void> {
  return (dispatch, getState) => {
    // Reconnecting retries a record at once. A file may itself be the cause of the timeout.
    if (isConnectionError(error) && !getKindDefinition(entry.kind).isFile) return;
    const earlierCount = getState().outbox.failures[entry.id]?.attemptCount ?? 0;
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** earlierCount, MAX_RETRY_DELAY_MS);
    const retryAfterMs = isApiError(error) ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
    const failure = {
      message: getErrorMessage(error),
      attemptCount: earlierCount + 1,
      retryAt: Date.now() + Math.max(backoffMs, retryAfterMs),
    };
    dispatch(failUpload({ id: entry.id, failure }));
  };
}

function uploadUntilSettled(entryId: string): AppThunk {
  return async (dispatch, getState) => {
    let entry = getState().outbox.entries[entryId];
    while (entry && canUpload(getState(), entry)) {
      try {
        const nextId: string = await dispatch(uploadOnce(entry));
        // An open draft keeps its entry, so autosave does not refetch the lists behind the editor.
        if (!getState().outbox.entries[entry.id]) dispatch(invalidateEntryTags(entry));
        entry = getState().outbox.entries[nextId];
      } catch (error) {
        if (entry) dispatch(recordFailure(entry, error));
        throw error;
      }
    }
  };
}

/** Uploads one entry until it is synced or rejected. Throws when the outcome is unknown. */
export function syncEntry(id: string, { waitsForBackoff = false } = {}): AppThunk {
  return (dispatch, getState, { enqueueUpload, enqueueFileUpload }) => {
    const kind = getState().outbox.entries[id]?.kind;
    const enqueueTask = kind && getKindDefinition(kind).isFile ? enqueueFileUpload : enqueueUpload;
    return enqueueTask(async () => {
      const retryAt = getState().outbox.failures[id]?.retryAt ?? 0;
      if (!waitsForBackoff || retryAt <= Date.now()) await dispatch(uploadUntilSettled(id));
    });
  };
}

function syncEntries(entries: OutboxEntry[]): AppThunk {
  return async (dispatch) => {
    for (const { id } of entries) {
      try {
        await dispatch(syncEntry(id, { waitsForBackoff: true }));
      } catch (error) {
        // Any other failure is recorded with its entry, and does not hold up the rest.
        if (isConnectionError(error)) return;
      }
    }
  };
}

/** Uploads everything that is due: patients first, then the rest in the order written. */
export function syncOutbox(): AppThunk {
  return async (dispatch, getState) => {
    const entries = sortByWritingTime(Object.values(getState().outbox.entries));
    const patients = entries.filter(({ kind }) => kind === "patient");
    const files = entries.filter(({ kind }) => getKindDefinition(kind).isFile);
    const records = entries.filter((entry) => !patients.includes(entry) && !files.includes(entry));
    await dispatch(syncEntries([...patients, ...records, ...files]));
  };
}

/** Tries a refused or failed entry again. A new failure shows on the entry. */
export function retryEntry(id: string): AppThunk {
  return async (dispatch) => {
    dispatch(clearRejection(id));
    await dispatch(syncEntry(id));
  };
}
