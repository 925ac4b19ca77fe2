import type { AppThunk } from "../../store/createStore";
import { removeEntry } from "../../store/outboxSlice";
import { removePatientWrites } from "../../store/recentWritesSlice";
import { writeRecentPatient } from "../patients/recentPatients";
import { selectPatientWork } from "./patientWork";

/** Erases what this phone stores about a deleted patient: unsynced work and cached responses. */
export function forgetPatient(patientId: string): AppThunk {
  return async (dispatch, getState, { persistence }) => {
    for (const { id } of selectPatientWork(getState(), patientId)) dispatch(removeEntry(id));
    dispatch(removeEntry(patientId));
    dispatch(removePatientWrites(patientId));

    const cache = persistence.getResponseCache();
    if (!cache) return;
    // First, so that the other recent patients are not deleted with this one.
    await writeRecentPatient(cache, patientId, null);
    await cache.deleteResponses(patientId);
  };
}
