import { getLanguage } from "../../i18n/language";
import type { AppThunk } from "../../store/createStore";
import { syncItem } from "../sync/syncOutbox";
import { localizeRejection } from "../sync/uploadErrors";

/** Uploads the patient's unsynced edit and then each draft. Throws the first rejection. */
export function uploadPatientDrafts(patientId: string, draftIds: string[]): AppThunk {
  return async (dispatch, getState) => {
    for (const id of [patientId, ...draftIds]) {
      await dispatch(syncItem(id));
      const rejection = getState().outbox.items[id]?.rejection;
      if (rejection) throw localizeRejection(rejection, getLanguage());
    }
  };
}
