import type { Patient, PatientFields } from "@rubrica/clinical/patients";
import type { AppThunk } from "../../store/createStore";
import {
  createEntry,
  type NoteContent,
  type NoteEntry,
  type PatientEntry,
} from "../../store/outboxEntries";
import { putEntry, removeEntry } from "../../store/outboxSlice";
import { syncEntry } from "./syncOutbox";

export type SaveOutcome = "synced" | "savedOnPhone";

const STORAGE_FAILURE = {
  status: null,
  code: "storage_failure",
  message: "This phone could not store your work. Free some space, or connect and try again.",
};

/** Throws the server's refusal for the open form to show, and then leaves the outbox unchanged. */
function saveEntry(entry: PatientEntry | NoteEntry): AppThunk<Promise<SaveOutcome>> {
  return async (dispatch, getState, { persistence }) => {
    const previousEntry = getState().outbox.entries[entry.id];
    dispatch(putEntry(entry));
    // After a connection error the entry stays in the outbox, which retries it.
    if (!getState().connectivity.isOffline) await dispatch(syncEntry(entry.id)).catch(() => {});

    const pendingEntry = getState().outbox.entries[entry.id];
    if (!pendingEntry) return "synced";
    if (pendingEntry.rejection) {
      dispatch(previousEntry ? putEntry(previousEntry) : removeEntry(entry.id));
      throw pendingEntry.rejection;
    }

    await persistence.flushWrites();
    if (getState().outbox.hasStorageFailure) throw STORAGE_FAILURE;
    return "savedOnPhone";
  };
}

/** `base` is the record that the form was opened with, or null for a new patient. */
export function savePatient(
  id: string,
  fields: PatientFields,
  base: (PatientFields & Pick<Patient, "revision">) | null,
): AppThunk<Promise<SaveOutcome>> {
  return (dispatch, getState) => {
    const { outbox, connectivity } = getState();
    const pendingEntry = outbox.entries[id];
    if (pendingEntry?.kind === "patient") {
      return dispatch(
        saveEntry({ ...pendingEntry, content: fields, isDirty: true, rejection: null }),
      );
    }
    return dispatch(
      saveEntry({
        ...createEntry("patient", id, fields),
        baseFields: base,
        baseRevision: base?.revision ?? null,
        needsDuplicateCheck: connectivity.isOffline,
      }),
    );
  };
}

export function saveNote(content: NoteContent): AppThunk<Promise<SaveOutcome>> {
  return saveEntry(createEntry("note", content.note.id, content));
}
