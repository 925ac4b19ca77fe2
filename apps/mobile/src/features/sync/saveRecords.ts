import type { CreateNoteRequest } from "@rubrica/clinical/history";
import { listFilledValues } from "@rubrica/clinical/measurements";
import type { Patient, PatientFields } from "@rubrica/clinical/patients";
import { t } from "i18next";
import type { RequestError } from "../../api/errors";
import type { AppThunk } from "../../store/createStore";
import { createItem, type OutboxItem, type PatientReference } from "../../store/outboxItems";
import { putItem, removeItem } from "../../store/outboxSlice";
import { writeItem } from "../../store/writeItem";
import { FIRST_REVISION } from "./kinds/kindDefinition";
import { syncItem } from "./syncOutbox";

export type SaveOutcome = "synced" | "savedOnPhone";

function createStorageError(): RequestError {
  return { status: null, code: "storage_failure", message: t("errors.storage", { ns: "sync" }) };
}

/** Throws the server's refusal for the open form to show, and then restores the earlier content. */
export function saveItem(item: OutboxItem): AppThunk<Promise<SaveOutcome>> {
  return async (dispatch, getState, { persistence }) => {
    const previousItem = getState().outbox.items[item.id];
    dispatch(writeItem(item));
    // After a failure the item stays in the outbox, which reports and retries it.
    if (!getState().connectivity.isOffline) await dispatch(syncItem(item.id)).catch(() => {});

    const pendingItem = getState().outbox.items[item.id];
    if (!pendingItem) return "synced";
    if (pendingItem.rejection) {
      // Without its editor, because the form may have closed during the request.
      dispatch(previousItem ? putItem({ ...previousItem, editorKeys: [] }) : removeItem(item.id));
      throw pendingItem.rejection;
    }

    await persistence.flushWrites();
    if (getState().outbox.hasStorageFailure) throw createStorageError();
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
    const pendingItem = outbox.items[id];
    if (pendingItem?.kind === "patient") {
      const content = { ...pendingItem.content, ...fields };
      return dispatch(saveItem({ ...pendingItem, content }));
    }
    return dispatch(
      saveItem({
        ...createItem("patient", id, { ...fields, needsDuplicateCheck: connectivity.isOffline }),
        baseContent: base,
        // Revision 0 is a new patient who synced while the form was open.
        baseRevision: base && Math.max(base.revision, FIRST_REVISION),
      }),
    );
  };
}

type NoteValues = PatientReference & { note: Omit<CreateNoteRequest, "writtenAt"> };

/** A repeat with the same id and text records the note once. */
export function saveNote({
  note: { id, ...note },
  ...patient
}: NoteValues): AppThunk<Promise<SaveOutcome>> {
  const content = { ...patient, note };
  return (dispatch, getState) => {
    const pendingItem = getState().outbox.items[id];
    const isPending = pendingItem?.kind === "note";
    return dispatch(
      saveItem(isPending ? { ...pendingItem, content } : createItem("note", id, content)),
    );
  };
}

/** A repeat with the same `id` and values records them once. */
export function saveValues(
  id: string,
  typedContent: OutboxItem<"measurement">["content"],
): AppThunk<Promise<SaveOutcome>> {
  const content = { ...typedContent, values: listFilledValues(typedContent.values) };
  return (dispatch, getState) => {
    const pendingItem = getState().outbox.items[id];
    const isPending = pendingItem?.kind === "measurement";
    return dispatch(
      saveItem(isPending ? { ...pendingItem, content } : createItem("measurement", id, content)),
    );
  };
}
