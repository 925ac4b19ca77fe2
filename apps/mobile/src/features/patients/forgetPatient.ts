import type { AppThunk } from "../../store/createStore";
import { removeItem } from "../../store/outboxSlice";
import { writeRecentPatient } from "../../store/persistence/recentPatients";
import { updatePreferences } from "../../store/preferencesSlice";
import { removePatientWrites } from "../../store/recentWritesSlice";
import { discardItem, selectPatientWork } from "../sync/patientWork";
import { patientsApi } from "./api";

function evictPatient(patientId: string): AppThunk {
  return async (dispatch, _getState, { persistence }) => {
    dispatch(removePatientWrites(patientId));

    const cache = persistence.getResponseCache();
    if (!cache) return;
    // First, so that the other recent patients are not deleted with this one.
    await writeRecentPatient(cache, patientId, null);
    await cache.deleteResponses(patientId);
  };
}

/** Erases what this phone stores about a patient that it deleted: unsynced work and cached responses. */
export function forgetPatient(patientId: string): AppThunk {
  return (dispatch, getState) => {
    for (const item of selectPatientWork(getState(), patientId)) dispatch(discardItem(item));
    dispatch(removeItem(patientId));
    return dispatch(evictPatient(patientId));
  };
}

/** Erases the cached responses that name these patients. */
export function evictPatients(ids: string[]): AppThunk {
  return async (dispatch) => {
    for (const id of ids) await dispatch(evictPatient(id));
    // The list page that named them is gone too, and offline search needs it.
    await dispatch(
      patientsApi.endpoints.listPatients.initiate(
        { q: "", archived: false },
        { subscribe: false, forceRefetch: true },
      ),
    );
  };
}

/** Erases from the cache the patients that any phone deleted. Their unsynced work stays. */
export function evictDeletedPatients(deletedIds: string[]): AppThunk {
  return async (dispatch, getState) => {
    const { evictedPatientIds } = getState().preferences;
    const newIds = deletedIds.filter((id) => !evictedPatientIds.includes(id));
    if (newIds.length === 0) return;

    await dispatch(evictPatients(newIds));
    dispatch(updatePreferences({ evictedPatientIds: deletedIds }));
  };
}
