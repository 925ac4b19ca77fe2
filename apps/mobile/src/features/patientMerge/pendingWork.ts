import type { AppThunk, RootState } from "../../store/createStore";
import { getItemPatient, isUnsynced, type OutboxItem } from "../../store/outboxItems";
import { clearRejection } from "../../store/outboxSlice";
import { getOutboxKindDefinition } from "../sync/kinds";
import { selectPatientWork } from "../sync/patientWork";
import { syncItem } from "../sync/syncOutbox";

/** The unsynced changes to these patients' records, each patient's own edit first. */
export function selectPendingWork(state: RootState, patientIds: string[]): OutboxItem[] {
  return patientIds
    .flatMap((id) => [state.outbox.items[id], ...selectPatientWork(state, id)])
    .filter((item) => item !== undefined)
    .filter((item) => isUnsynced(item) && item.kind !== "conflictNotice")
    .filter(({ kind }) => !getOutboxKindDefinition(kind).isFile);
}

/** Never rejects: an item that fails stays in the outbox, which reports it. */
function tryUploadItems(items: OutboxItem[]): AppThunk {
  return async (dispatch, getState) => {
    for (const { id } of items) {
      if (getState().connectivity.isOffline) return;
      await dispatch(syncItem(id)).catch(() => {});
    }
  };
}

export function uploadPendingWork(patientIds: string[]): AppThunk {
  return (dispatch, getState) =>
    dispatch(tryUploadItems(selectPendingWork(getState(), patientIds)));
}

/** Leaves out the work that names a merged duplicate, which reaches that record after an undo. */
export function uploadKeptRecordWork(keptId: string): AppThunk {
  return (dispatch, getState) => {
    const items = selectPendingWork(getState(), [keptId]).filter(
      (item) => getItemPatient(item).patientId === keptId,
    );
    return dispatch(tryUploadItems(items));
  };
}

/** A merge removes the cause of some refusals, such as a tax ID that the other record held. */
export function requeueRefusedWork(patientId: string): AppThunk<void> {
  return (dispatch, getState) => {
    for (const { id } of selectPendingWork(getState(), [patientId])) dispatch(clearRejection(id));
  };
}
