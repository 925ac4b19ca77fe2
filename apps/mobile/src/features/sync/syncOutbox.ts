import { randomUUID } from "expo-crypto";
import { baseApi } from "../../api/baseApi";
import {
  isApiError,
  isConnectionError,
  isRetryableError,
  isSignedOutError,
} from "../../api/errors";
import { showToast } from "../../components/Toast";
import type { AppDispatch, AppThunk, RootState } from "../../store/createStore";
import { isUnsynced, type OutboxEntry } from "../../store/outboxEntries";
import {
  confirmUpload,
  convertDraftToCopy,
  rejectUpload,
  removeEntry,
  startUpload,
} from "../../store/outboxSlice";
import { FIRST_REVISION, syncEndpoints, UNTRACKED } from "./api";
import { deleteDiscardedDraft, isDraftConflict, uploadDraft } from "./uploadDraft";
import { uploadPatient } from "./uploadPatient";

const AFFECTED_TAGS = {
  patient: ["Patients", "Documents", "History", "Medicines"],
  draft: ["Documents", "History"],
  note: ["History"],
} as const;

export function invalidateAffectedLists(kind: OutboxEntry["kind"]): AppThunk<void> {
  return (dispatch) => void dispatch(baseApi.util.invalidateTags([...AFFECTED_TAGS[kind]]));
}

/** A draft or note waits until its patient exists on the server. */
export function canUpload({ outbox, session }: RootState, id: string): boolean {
  const entry = outbox.entries[id];
  if (session.status !== "signedIn" || !entry || !isUnsynced(entry) || entry.rejection)
    return false;
  return entry.kind === "patient" || outbox.entries[entry.content.patientId]?.baseRevision !== null;
}

async function sendEntry(dispatch: AppDispatch, entry: OutboxEntry): Promise<number> {
  if (entry.kind === "patient") return uploadPatient(dispatch, entry);
  if (entry.kind === "draft") return uploadDraft(dispatch, entry);
  await dispatch(syncEndpoints.uploadNote.initiate(entry.content, UNTRACKED)).unwrap();
  return FIRST_REVISION;
}

/** Makes one upload and resolves to the entry's id, which is new after a conflict. */
function uploadOnce(entry: OutboxEntry): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { persistence }) => {
    const { id } = entry;
    if (entry.kind === "draft" && entry.isDiscarded && !entry.unconfirmedContent) {
      await deleteDiscardedDraft(dispatch, entry);
      dispatch(removeEntry(id));
      return id;
    }

    dispatch(startUpload(id));
    // Stored first, so that the same request is replayed after a crash.
    await persistence.flushWrites();
    try {
      dispatch(confirmUpload({ id, revision: await sendEntry(dispatch, entry) }));
    } catch (error) {
      if (!isApiError(error) || isRetryableError(error) || isSignedOutError(error)) throw error;
      if (entry.kind === "draft" && !entry.isDiscarded && isDraftConflict(entry, error)) {
        const copyId = randomUUID();
        dispatch(convertDraftToCopy({ id, copyId }));
        showToast(
          "This draft was changed on another device. Your version was kept as a copy.",
          "error",
        );
        return copyId;
      }
      dispatch(rejectUpload({ id, rejection: error }));
    }
    return id;
  };
}

/** Uploads one entry until it is synced or rejected. Throws when the outcome is unknown. */
export function syncEntry(entryId: string): AppThunk {
  return (dispatch, getState, { enqueueUpload }) =>
    enqueueUpload(async () => {
      let entry = getState().outbox.entries[entryId];
      while (entry && canUpload(getState(), entry.id)) {
        const { kind } = entry;
        const id: string = await dispatch(uploadOnce(entry));
        entry = getState().outbox.entries[id];
        // An open draft keeps its entry, so autosave does not refetch the lists behind the editor.
        if (!entry) dispatch(invalidateAffectedLists(kind));
      }
    });
}

/** Uploads everything that can be uploaded, patients first. Failed entries stay for the next run. */
export function syncOutbox(): AppThunk {
  return async (dispatch, getState) => {
    const entries = Object.values(getState().outbox.entries);
    const patients = entries.filter((entry) => entry.kind === "patient");
    for (const { id } of new Set([...patients, ...entries])) {
      try {
        await dispatch(syncEntry(id));
      } catch (error) {
        if (isConnectionError(error)) return;
      }
    }
  };
}
