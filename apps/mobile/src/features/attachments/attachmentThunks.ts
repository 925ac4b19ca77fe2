import type { PendingAttachment } from "@rubrica/clinical/attachments";
import { t } from "i18next";
import { DOCUMENT_LIST_TAG, listEntryTags } from "../../api/cacheTags";
import type { RequestError } from "../../api/errors";
import { baseApi, UNTRACKED } from "../../store/baseApi";
import type { AppThunk } from "../../store/createStore";
import { recordEntryWrite } from "../../store/entryWrites";
import { recordWrite } from "../../store/recentWritesSlice";
import { attachmentEndpoints, type AttachmentDetails, type AttachmentKey } from "./api";

type UploadOptions = AttachmentDetails & {
  patientId: string;
  onUploadProgress: (fraction: number) => void;
};

function rejectMissingFile(): never {
  const message = t("picker.missing", { ns: "attachments" });
  throw { status: 410, code: "file_missing", message } satisfies RequestError;
}

/** Deletes the phone's copy once the server has the file. Safe to repeat after a lost response. */
export function uploadAttachment(
  { id, uri, title }: PendingAttachment,
  options: UploadOptions,
): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { patientId } = options;
    const { token } = getState().session;
    const content = await services.filePicker.readFile(uri).catch(rejectMissingFile);
    const request = { ...options, id, title, content };
    const entry = await dispatch(
      attachmentEndpoints.uploadAttachment.initiate(request, UNTRACKED),
    ).unwrap();
    services.deletePickedFile(uri);

    // An upload can outlast the session, and another account may have signed in.
    if (token !== getState().session.token) return;
    dispatch(recordEntryWrite(patientId, entry));
    dispatch(baseApi.util.invalidateTags(listEntryTags(patientId, entry.answersId)));
  };
}

/** Also erases the entry from the offline cache, because its title may name another patient. */
export function withdrawAttachment(key: AttachmentKey): AppThunk {
  return async (dispatch, _getState, { persistence }) => {
    await dispatch(attachmentEndpoints.withdrawAttachment.initiate(key, UNTRACKED)).unwrap();
    dispatch(recordWrite({ ...key, row: null }));
    await persistence.getResponseCache()?.deleteResponses([key.id]);
    // The file may have been the only answer to a request.
    dispatch(
      baseApi.util.invalidateTags([{ type: "History", id: key.patientId }, DOCUMENT_LIST_TAG]),
    );
  };
}
