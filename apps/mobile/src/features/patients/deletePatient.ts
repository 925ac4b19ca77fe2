import { isApiError } from "../../api/errors";
import type { AppThunk } from "../../store/createStore";
import { removeEntry } from "../../store/outboxSlice";
import { UNTRACKED } from "../sync/api";
import { patientsApi } from "./api";

const { endpoints } = patientsApi;

/** Deletes the patient on the server, then their unsynced work on this phone. */
export function deletePatient(id: string): AppThunk {
  return async (dispatch, getState) => {
    const entry = getState().outbox.entries[id];
    const wasNeverUploaded = entry?.baseRevision === null && entry.unconfirmedContent === null;
    if (!wasNeverUploaded) {
      const { error } = await dispatch(endpoints.deletePatient.initiate(id, UNTRACKED));
      // A retry after a lost response finds the patient already deleted.
      if (error && !(isApiError(error) && error.status === 404)) throw error;
    }

    for (const pendingEntry of Object.values(getState().outbox.entries)) {
      const patientId =
        pendingEntry.kind === "patient" ? pendingEntry.id : pendingEntry.content.patientId;
      if (patientId === id) dispatch(removeEntry(pendingEntry.id));
    }
    await dispatch(endpoints.setRecentPatient.initiate({ id, patient: null }, UNTRACKED));
  };
}
