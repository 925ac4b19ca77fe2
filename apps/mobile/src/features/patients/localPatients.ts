import type { Patient } from "@rubrica/clinical/patients";
import type { RootState } from "../../store/createStore";
import type { PatientItem } from "../../store/outboxItems";
import { patientsApi } from "./api";

/** Stands for the timestamps that the server assigns when the patient syncs. */
const UNASSIGNED_TIMESTAMP = new Date(0).toISOString();

/** The newest copy of a patient among the lists in memory. */
export function selectListedPatient(state: RootState, id: string): Patient | undefined {
  const { listPatients, listRecentPatients } = patientsApi.endpoints;
  const lists = patientsApi.util
    .selectCachedArgsForQuery(state, "listPatients")
    .flatMap((filters) => listPatients.select(filters)(state).data?.pages ?? [])
    .map((page) => page.items);
  lists.push(listRecentPatients.select()(state).data ?? []);
  return pickNewestRevision(lists.map((list) => list.find((patient) => patient.id === id)));
}

/** On a tie, the earliest of `copies` wins. */
export function pickNewestRevision(copies: (Patient | undefined)[]): Patient | undefined {
  return copies.reduce(
    (newest, copy) => (copy && (!newest || copy.revision > newest.revision) ? copy : newest),
    undefined,
  );
}

/** No edit holds a death, so that comes from `storedPatient`, the server's copy. */
export function toUnsyncedPatient(
  item: PatientItem,
  professionalId: string,
  storedPatient: Patient | undefined,
): Patient {
  const deathDate = storedPatient?.deathDate ?? null;
  const { needsDuplicateCheck, ...fields } = item.content;
  return {
    ...fields,
    id: item.id,
    professionalId,
    archived: fields.archived || deathDate !== null,
    deathDate,
    revision: item.baseRevision ?? 0,
    createdAt: UNASSIGNED_TIMESTAMP,
    updatedAt: UNASSIGNED_TIMESTAMP,
  };
}
