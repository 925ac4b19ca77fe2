import type { AppThunk, RootState } from "../../store/createStore";
import { isUnsynced, type OutboxItem } from "../../store/outboxItems";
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
export function uploadPendingWork(patientIds: string[]): AppThunk {
  return async (dispatch, getState) => {
    for (const { id } of selectPendingWork(getState(), patientIds)) {
      if (getState().connectivity.isOffline) return;
      await dispatch(syncItem(id)).catch(() => {});
    }
  };
}

/** A merge removes the cause of some refusals, such as a tax ID that the other record held. */
export function requeueRefusedWork(patientId: string): AppThunk<void> {
  return (dispatch, getState) => {
    for (const { id } of selectPendingWork(getState(), [patientId])) dispatch(clearRejection(id));
  };
}
