import { getLanguage } from "../../i18n/language";
import type { AppThunk } from "../../store/createStore";
import { selectCurrentPatientId } from "../../store/mergedPatients";
import type { OutboxKind } from "../../store/outboxItems";
import { selectPatientWork } from "./patientWork";
import { syncItem } from "./syncOutbox";
import { localizeRejection } from "./uploadErrors";

/** Uploads the items now, whatever their backoff. Throws the first failure or rejection. */
export function uploadItems(ids: string[]): AppThunk {
  return async (dispatch, getState) => {
    for (const id of ids) {
      await dispatch(syncItem(id));
      const rejection = getState().outbox.items[id]?.rejection;
      if (rejection) throw localizeRejection(rejection, getLanguage());
    }
  };
}

/**
 * Call before the server prints a patient's records of `kind`. Otherwise it could print a condition
 * that this phone has marked private.
 */
export function uploadPatientWork(patientId: string, kind: OutboxKind): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    // For a merged duplicate's id, the server reads the kept record.
    const currentId = selectCurrentPatientId(state, patientId);
    const items = [state.outbox.items[currentId], ...selectPatientWork(state, currentId)]
      .filter((item) => item !== undefined)
      .filter((item) => item.kind === kind);
    return dispatch(uploadItems(items.map(({ id }) => id)));
  };
}
