import type { AppThunk } from "../../store/createStore";
import { removeItem } from "../../store/outboxSlice";
import { removeRecentPatients } from "../../store/persistence/recentPatients";
import { updatePreferences } from "../../store/preferencesSlice";
import { removePatientWrites } from "../../store/recentWritesSlice";
import { discardItem, selectPatientWork } from "../sync/patientWork";
import { patientsApi } from "./api";

/** One pass over the cache for all of them: an undone import deletes thousands. */
function eraseCachedPatients(ids: string[]): AppThunk {
  return async (dispatch, _getState, { persistence }) => {
    dispatch(removePatientWrites(ids));

    const cache = persistence.getResponseCache();
    if (!cache) return;
    // First, so that the other recent patients are not deleted with these.
    await removeRecentPatients(cache, ids);
    await cache.deleteResponses(ids);
  };
}

/** Erases what this phone stores about a patient that it deleted: unsynced work and cached responses. */
export function forgetPatient(patientId: string): AppThunk {
  return (dispatch, getState) => {
    for (const item of selectPatientWork(getState(), patientId)) dispatch(discardItem(item));
    dispatch(removeItem(patientId));
    return dispatch(eraseCachedPatients([patientId]));
  };
}

/** Erases the cached responses that name these patients. */
export function evictPatients(ids: string[]): AppThunk {
  return async (dispatch) => {
    await dispatch(eraseCachedPatients(ids));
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
    const evictedIds = new Set(getState().preferences.evictedPatientIds);
    const newIds = deletedIds.filter((id) => !evictedIds.has(id));
    if (newIds.length === 0) return;

    await dispatch(evictPatients(newIds));
    dispatch(updatePreferences({ evictedPatientIds: deletedIds }));
  };
}
