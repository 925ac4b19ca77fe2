import { skipToken } from "@reduxjs/toolkit/query/react";
import type { PatientOverview } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import { useEffect } from "react";
import { isApiError } from "../../../api/errors";
import type { PagedQuery } from "../../../components/PagedList";
import { useAppDispatch } from "../../../store/hooks";
import { useGetMedicinesQuery } from "../../medicines/api";
import { patientsApi } from "../../patients/api";
import { useIsLocalOnlyPatient, useLocalPatient } from "../../patients/hooks/useLocalPatient";
import { UNTRACKED } from "../../sync/api";
import { useListHistoryInfiniteQuery } from "../api";

type PatientOverviewResult = {
  /** Available before `overview` when a loaded list holds the patient. */
  patient: Patient | undefined;
  overview: PatientOverview | undefined;
  query: PagedQuery;
};

/** Starts the patient screen's two requests in parallel. Its components read them from the cache. */
export function usePatientOverview(patientId: string): PatientOverviewResult {
  const dispatch = useAppDispatch();
  const isLocalOnly = useIsLocalOnlyPatient(patientId);
  useGetMedicinesQuery(isLocalOnly ? skipToken : patientId);
  // Reopening the screen reloads the first page alone, however far the last visit scrolled.
  const query = useListHistoryInfiniteQuery(isLocalOnly ? skipToken : { patientId }, {
    refetchCachedPages: false,
  });
  const overview = query.currentData?.pages[0]?.overview;
  const fetchedPatient = overview?.patient;
  const patient = useLocalPatient(patientId, fetchedPatient);

  // Lets the forms and the wizard open for this patient at once, and offline search find them.
  useEffect(() => {
    if (!fetchedPatient) return;
    const { util, endpoints } = patientsApi;
    const { id } = fetchedPatient;
    dispatch(
      util.upsertQueryEntries([{ endpointName: "getPatient", arg: id, value: fetchedPatient }]),
    );
    void dispatch(endpoints.setRecentPatient.initiate({ id, patient: fetchedPatient }, UNTRACKED));
  }, [dispatch, fetchedPatient]);

  const isDeleted = isApiError(query.error) && query.error.status === 404;
  return { patient: isDeleted ? undefined : patient, overview, query };
}
