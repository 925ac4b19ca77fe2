import type { Patient } from "@rubrica/clinical/patients";
import { useMemo, useState } from "react";
import { useStore } from "react-redux";
import type { RootState } from "../../../store/createStore";
import { useAppSelector, useProfessional } from "../../../store/hooks";
import type { PatientEntry } from "../../../store/outboxEntries";
import { pickNewestRevision, selectListedPatient, toUnsyncedPatient } from "../localPatients";

function usePatientOutboxEntry(id: string | null): PatientEntry | undefined {
  const entry = useAppSelector((state) => (id === null ? undefined : state.outbox.entries[id]));
  return entry?.kind === "patient" ? entry : undefined;
}

/** True for a patient who was added on this phone and does not exist on the server yet. */
export function useIsLocalOnlyPatient(id: string | null): boolean {
  return usePatientOutboxEntry(id)?.baseRevision === null;
}

/**
 * The best copy of a patient on this phone, without a request: an unsynced edit, else the newest of
 * `fetchedPatient` and the copies in loaded lists.
 */
export function useLocalPatient(id: string | null, fetchedPatient?: Patient): Patient | undefined {
  const store = useStore<RootState>();
  const professionalId = useProfessional().id;
  const entry = usePatientOutboxEntry(id);
  const listedPatient = useMemo(
    () => (id === null ? undefined : selectListedPatient(store.getState(), id)),
    [store, id],
  );

  // A synced entry leaves the outbox before the refetch ends; keeping it bridges that interval.
  const [lastEntry, setLastEntry] = useState(entry);
  if (entry && entry !== lastEntry) setLastEntry(entry);
  const editedPatient = useMemo(
    () => (lastEntry?.id === id ? toUnsyncedPatient(lastEntry, professionalId) : undefined),
    [lastEntry, id, professionalId],
  );

  if (entry) return editedPatient;
  const wasUploaded = Boolean(lastEntry?.unconfirmedContent);
  return pickNewestRevision([
    wasUploaded ? editedPatient : undefined,
    fetchedPatient,
    listedPatient,
  ]);
}
