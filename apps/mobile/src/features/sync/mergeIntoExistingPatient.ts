import type { AppThunk } from "../../store/createStore";
import type { OutboxEntry, PatientEntry } from "../../store/outboxEntries";
import { putEntry, removeEntry } from "../../store/outboxSlice";
import { syncEndpoints, UNTRACKED } from "./api";
import { rebaseChanges } from "./patientChanges";
import { invalidateAffectedLists, syncOutbox } from "./syncOutbox";
import { sendPatientEdit } from "./uploadPatient";

const { loadLatestPatient } = syncEndpoints;

/** Moves the drafts, notes and allergies of a patient added offline to the existing record. */
export function mergeIntoExistingPatient(duplicate: PatientEntry, existingId: string): AppThunk {
  return async (dispatch, getState) => {
    const existing = await dispatch(loadLatestPatient.initiate(existingId, UNTRACKED)).unwrap();
    const added = duplicate.content;
    const emptyBase = { ...added, allergies: [], noKnownAllergies: false, notes: null };
    const request = {
      ...rebaseChanges(emptyBase, added, existing),
      taxId: existing.taxId ?? added.taxId,
      email: existing.email ?? added.email,
      phone: existing.phone ?? added.phone,
      archived: false,
      id: existingId,
      revision: existing.revision,
    };
    await sendPatientEdit(dispatch, request);

    for (const entry of Object.values(getState().outbox.entries)) {
      if (entry.kind === "patient" || entry.content.patientId !== duplicate.id) continue;
      const content = { ...entry.content, patientId: existingId, patientName: existing.name };
      dispatch(putEntry({ ...entry, content } as OutboxEntry));
    }
    dispatch(removeEntry(duplicate.id));
    dispatch(invalidateAffectedLists("patient"));
    await dispatch(syncOutbox());
  };
}
