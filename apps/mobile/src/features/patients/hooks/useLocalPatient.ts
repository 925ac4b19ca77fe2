import { skipToken } from "@reduxjs/toolkit/query/react";
import type { Patient } from "@rubrica/clinical/patients";
import { useMemo } from "react";
import { useStore } from "react-redux";
import type { RootState } from "../../../store/createStore";
import { useProfessional } from "../../../store/hooks";
import { usePatientOutboxItem } from "../../../store/outboxHooks";
import { patientsApi } from "../api";
import { pickNewestRevision, selectListedPatient, toUnsyncedPatient } from "../localPatients";

/**
 * The best copy of a patient on this phone, without a request: an unsynced edit, else the newest of
 * `fetchedPatient` and the cached copies.
 */
export function useLocalPatient(id: string | null, fetchedPatient?: Patient): Patient | undefined {
  const store = useStore<RootState>();
  const professionalId = useProfessional().id;
  const ownItem = usePatientOutboxItem(id);
  // Read once for each id, because a selector would search every list after each action.
  const listedPatient = useMemo(
    () => (id === null ? undefined : selectListedPatient(store.getState(), id)),
    [store, id],
  );
  const { currentData: cachedPatient } = patientsApi.endpoints.getPatient.useQueryState(
    id ?? skipToken,
  );
  const storedPatient = pickNewestRevision([cachedPatient, fetchedPatient, listedPatient]);
  // For a merged duplicate's id the server answers with the kept record, which may have an edit too.
  const storedPatientItem = usePatientOutboxItem(storedPatient?.id ?? null);
  const item = ownItem ?? storedPatientItem;
  return item ? toUnsyncedPatient(item, professionalId, storedPatient) : storedPatient;
}
