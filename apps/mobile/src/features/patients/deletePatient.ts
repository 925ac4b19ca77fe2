import { isApiError } from "../../api/errors";
import type { AppThunk } from "../../store/createStore";
import { mayExistOnServer } from "../../store/outboxEntries";
import { UNTRACKED } from "../sync/api";
import { forgetPatient } from "../sync/forgetPatient";
import { patientsApi } from "./api";

const { endpoints } = patientsApi;

/** Deletes the patient on the server, then what this phone stores about them. */
export function deletePatient(id: string): AppThunk {
  return async (dispatch, getState) => {
    const entry = getState().outbox.entries[id];
    if (!entry || mayExistOnServer(entry)) {
      const { error } = await dispatch(endpoints.deletePatient.initiate(id, UNTRACKED));
      // A retry after a lost response finds the patient already deleted.
      if (error && !(isApiError(error) && error.status === 404)) throw error;
    }
    await dispatch(forgetPatient(id));
  };
}
