import type { AppThunk } from "./createStore";

/** Stores the edits that wait for a pause in typing. A failure sets `hasStorageFailure`. */
export function flushStorage(): AppThunk {
  return (_dispatch, _getState, { persistence }) => persistence.flushWrites();
}
