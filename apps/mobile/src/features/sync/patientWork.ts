import type { Patient, PatientFields } from "@rubrica/clinical/patients";
import { randomUUID } from "expo-crypto";
import type { AppThunk, RootState } from "../../store/createStore";
import {
  getEntryPatient,
  mayExistOnServer,
  sortByWritingTime,
  type OutboxEntry,
  type PatientEntry,
} from "../../store/outboxEntries";
import { convertToCopy, removeEntry } from "../../store/outboxSlice";
import { getKindDefinition } from "./kinds";
import { savePatient } from "./saveRecords";

/** The entries that belong to a patient, oldest first, without the patient's own. */
export function selectPatientWork({ outbox }: RootState, patientId: string): OutboxEntry[] {
  return sortByWritingTime(Object.values(outbox.entries)).filter(
    (entry) => entry.id !== patientId && getEntryPatient(entry).patientId === patientId,
  );
}

/** The work of a patient who never reached the server is discarded with the patient. */
export function discardEntry({ id, kind, baseRevision }: OutboxEntry): AppThunk<void> {
  return (dispatch, getState) => {
    if (kind === "patient" && baseRevision === null) {
      for (const entry of selectPatientWork(getState(), id)) dispatch(removeEntry(entry.id));
    }
    dispatch(removeEntry(id));
  };
}

/** False while the server may have the entry's content under its current patient. */
export function canMoveEntry(entry: OutboxEntry): boolean {
  const isMovableKind =
    entry.kind === "patient" || "getMoveChanges" in getKindDefinition(entry.kind);
  return isMovableKind && (entry.rejection !== null || !mayExistOnServer(entry));
}

function reassignEntry(id: string, patient: Patient, changes: object = {}): AppThunk<void> {
  const reference = { patientId: patient.id, patientName: patient.name };
  return (dispatch) =>
    void dispatch(
      convertToCopy({ id, copyId: randomUUID(), changes: { ...changes, ...reference } }),
    );
}

/** Makes `entry` a new record of another person. It keeps its time of writing. */
export function moveEntry(entry: OutboxEntry, patient: Patient): AppThunk<void> {
  const changes = getKindDefinition(entry.kind).getMoveChanges?.(entry.content);
  return reassignEntry(entry.id, patient, changes);
}

/** Saves `fields` to `existing`, which is the same person as `duplicate`, and moves the work there. */
export function mergeIntoPatient(
  duplicate: PatientEntry,
  existing: Patient,
  fields: PatientFields,
): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(savePatient(existing.id, fields, existing));
    for (const { id } of selectPatientWork(getState(), duplicate.id))
      dispatch(reassignEntry(id, { ...existing, ...fields }));
    dispatch(removeEntry(duplicate.id));
  };
}
