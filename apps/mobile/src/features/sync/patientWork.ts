import { getDisplayName, type Patient, type PatientFields } from "@rubrica/clinical/patients";
import { randomUUID } from "expo-crypto";
import type { AppThunk, RootState } from "../../store/createStore";
import { selectCurrentPatientId } from "../../store/mergedPatients";
import {
  getItemPatient,
  mayExistOnServer,
  sortByWritingTime,
  type OutboxItem,
  type PatientItem,
} from "../../store/outboxItems";
import { convertToCopy, removeItem } from "../../store/outboxSlice";
import { getOutboxKindDefinition } from "./kinds";
import { savePatient } from "./saveRecords";

/** The items of a patient and of their merged duplicates, oldest first, without the patient's own. */
export function selectPatientWork(state: RootState, patientId: string): OutboxItem[] {
  return sortByWritingTime(Object.values(state.outbox.items)).filter((item) => {
    const ownerId = getItemPatient(item).patientId;
    const isOwned = ownerId === patientId || selectCurrentPatientId(state, ownerId) === patientId;
    return isOwned && item.id !== patientId;
  });
}

/** The work of a patient who never reached the server is discarded with the patient. */
export function discardItem(item: OutboxItem): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    if (item.kind === "patient" && item.baseRevision === null) {
      for (const workItem of selectPatientWork(getState(), item.id))
        dispatch(discardItem(workItem));
    }
    if (item.kind === "visit") {
      for (const { uri } of item.content.visit.files) services.deletePickedFile(uri);
    }
    dispatch(removeItem(item.id));
  };
}

/** False while the server may have the item's content under its current patient. */
export function canMoveItem(item: OutboxItem): boolean {
  const isMovableKind =
    item.kind === "patient" || "getMoveChanges" in getOutboxKindDefinition(item.kind);
  return isMovableKind && (item.rejection !== null || !mayExistOnServer(item));
}

function reassignItem(
  ids: { id: string; copyId: string },
  patient: Patient,
  changes: object = {},
): AppThunk<void> {
  const reference = { patientId: patient.id, patientName: getDisplayName(patient) };
  return (dispatch) =>
    void dispatch(convertToCopy({ ...ids, changes: { ...changes, ...reference } }));
}

/** Makes `item` a new record of another person. It keeps its time of writing. */
export function moveItem(item: OutboxItem, patient: Patient): AppThunk<void> {
  const changes = getOutboxKindDefinition(item.kind).getMoveChanges?.(item.content);
  return reassignItem({ id: item.id, copyId: randomUUID() }, patient, changes);
}

/** Saves `fields` to `existing`, which is the same person as `duplicate`, and moves the work there. */
export function moveIntoPatient(
  duplicate: PatientItem,
  existing: Patient,
  fields: PatientFields,
): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(savePatient(existing.id, fields, existing));
    const patient = { ...existing, ...fields };
    for (const item of selectPatientWork(getState(), duplicate.id)) {
      const { id } = item;
      if (duplicate.baseRevision === null) {
        // Work that waited for its patient keeps its id, by which a letter ticks a condition.
        dispatch(reassignItem({ id, copyId: id }, patient));
      } else if (item.kind === "draft") {
        // `moveItem` would erase the consent and signature that this same person gave.
        dispatch(reassignItem({ id, copyId: randomUUID() }, patient));
      } else {
        // A stored duplicate keeps its rows, such as the request that `item` answers.
        dispatch(moveItem(item, patient));
      }
    }
    dispatch(removeItem(duplicate.id));
  };
}
