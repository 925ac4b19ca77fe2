import type { CreateDocumentRequest } from "@rubrica/clinical/documents";
import { isApiError, isRetryableError, isSignedOutError } from "../../api/errors";
import type { AppDispatch } from "../../store/createStore";
import type { DraftEntry } from "../../store/outboxEntries";
import { FIRST_REVISION, syncEndpoints, UNTRACKED } from "./api";

const { uploadDraftDeletion, uploadDraftEdit, uploadNewDraft } = syncEndpoints;

async function sendDraft(
  dispatch: AppDispatch,
  request: CreateDocumentRequest,
  revision: number | null,
): Promise<number> {
  if (revision === null) {
    await dispatch(uploadNewDraft.initiate(request, UNTRACKED)).unwrap();
    return FIRST_REVISION;
  }
  return (await dispatch(uploadDraftEdit.initiate({ ...request, revision }, UNTRACKED)).unwrap())
    .revision;
}

/** Resolves to the base revision for the next edit. */
export async function uploadDraft(dispatch: AppDispatch, entry: DraftEntry): Promise<number> {
  const { body, patientId, templateId, protocolId, replacesId } =
    entry.unconfirmedContent ?? entry.content;
  const request = { ...body, id: entry.id, patientId, replacesId };
  try {
    return await sendDraft(dispatch, { ...request, templateId, protocolId }, entry.baseRevision);
  } catch (error) {
    // A draft outlives the template or protocol that it started from.
    const maySourceBeDeleted =
      isApiError(error) && error.status === 404 && (templateId || protocolId);
    if (!maySourceBeDeleted) throw error;
    return sendDraft(dispatch, request, entry.baseRevision);
  }
}

/** A draft that was changed or issued on another device stays on the server. */
export async function deleteDiscardedDraft(
  dispatch: AppDispatch,
  entry: DraftEntry,
): Promise<void> {
  const request = { id: entry.id, revision: entry.baseRevision };
  const { error } = await dispatch(uploadDraftDeletion.initiate(request, UNTRACKED));
  if (isRetryableError(error) || isSignedOutError(error)) throw error;
}

/** True when an existing draft was changed, issued or deleted on another device. */
export function isDraftConflict(entry: DraftEntry, error: unknown): boolean {
  return (
    entry.baseRevision !== null &&
    isApiError(error) &&
    (error.status === 404 || error.status === 409)
  );
}
