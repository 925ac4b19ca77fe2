import type { AppThunk } from "../../store/createStore";
import { syncEntry } from "../sync/syncOutbox";

/** Uploads the patient's unsynced edit and then each draft. Throws the first rejection. */
export function uploadPatientDrafts(patientId: string, draftIds: string[]): AppThunk {
  return async (dispatch, getState) => {
    for (const id of [patientId, ...draftIds]) {
      await dispatch(syncEntry(id));
      const rejection = getState().outbox.entries[id]?.rejection;
      if (rejection) throw rejection;
    }
  };
}
