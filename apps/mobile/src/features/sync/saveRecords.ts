import type { CreateNoteRequest } from "@rubrica/clinical/history";
import type { Patient, PatientFields } from "@rubrica/clinical/patients";
import type { AppThunk, RootState } from "../../store/createStore";
import { createEntry, type OutboxEntry, type PatientReference } from "../../store/outboxEntries";
import { putEntry, removeEntry } from "../../store/outboxSlice";
import { FIRST_REVISION } from "./kinds/kindDefinition";
import { syncEntry } from "./syncOutbox";
import { writeEntry } from "./writeEntry";

export type SaveOutcome = "synced" | "savedOnPhone";

const STORAGE_FAILURE = {
  status: null,
  code: "storage_failure",
  message: "This phone could not store your work. Free some space, or connect and try again.",
};

/** Throws the server's refusal for the open form to show, and then restores the earlier content. */
function saveEntry(entry: OutboxEntry): AppThunk<Promise<SaveOutcome>> {
  return async (dispatch, getState, { persistence }) => {
    const previousEntry = getState().outbox.entries[entry.id];
    dispatch(writeEntry(entry));
    // After a failure the entry stays in the outbox, which reports and retries it.
    if (!getState().connectivity.isOffline) await dispatch(syncEntry(entry.id)).catch(() => {});

    const pendingEntry = getState().outbox.entries[entry.id];
    if (!pendingEntry) return "synced";
    if (pendingEntry.rejection) {
      // Without its editor, because the form may have closed during the request.
      dispatch(
        previousEntry ? putEntry({ ...previousEntry, editorKeys: [] }) : removeEntry(entry.id),
      );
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
      const content = { ...pendingEntry.content, ...fields };
      return dispatch(saveEntry({ ...pendingEntry, content }));
    }
    return dispatch(
      saveEntry({
        ...createEntry("patient", id, { ...fields, needsDuplicateCheck: connectivity.isOffline }),
        baseContent: base,
        // Revision 0 is a new patient who synced while the form was open.
        baseRevision: base && Math.max(base.revision, FIRST_REVISION),
      }),
    );
  };
}

type NoteValues = PatientReference & { note: Omit<CreateNoteRequest, "writtenAt"> };

function toNoteEntry(
  state: RootState,
  { note: { id, ...note }, ...patient }: NoteValues,
): OutboxEntry<"note"> {
  const content = { ...patient, note };
  const pendingEntry = state.outbox.entries[id];
  return pendingEntry?.kind === "note"
    ? { ...pendingEntry, content }
    : createEntry("note", id, content);
}

export function saveNote(values: NoteValues): AppThunk<Promise<SaveOutcome>> {
  return (dispatch, getState) =>
    dispatch(saveEntry({ ...toNoteEntry(getState(), values), isHeld: false, editorKeys: [] }));
}

/** Keeps a note on this phone as it is typed. Only `saveNote` uploads it. */
export function holdNote(values: NoteValues, editorKey: string): AppThunk<void> {
  return (dispatch, getState) => {
    if (values.note.text.trim() === "") return void dispatch(removeEntry(values.note.id));
    const entry = toNoteEntry(getState(), values);
    dispatch(writeEntry({ ...entry, isHeld: true, editorKeys: [editorKey] }));
  };
}
