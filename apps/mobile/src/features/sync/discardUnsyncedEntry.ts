import type { AppThunk } from "../../store/createStore";
import type { OutboxEntry } from "../../store/outboxEntries";
import { removeEntry } from "../../store/outboxSlice";

/** Drafts and notes of a patient who never reached the server are discarded with the patient. */
export function discardUnsyncedEntry({ id, kind, baseRevision }: OutboxEntry): AppThunk<void> {
  return (dispatch, getState) => {
    if (kind === "patient" && baseRevision === null) {
      for (const entry of Object.values(getState().outbox.entries)) {
        if (entry.kind !== "patient" && entry.content.patientId === id)
          dispatch(removeEntry(entry.id));
      }
    }
    dispatch(removeEntry(id));
  };
}
