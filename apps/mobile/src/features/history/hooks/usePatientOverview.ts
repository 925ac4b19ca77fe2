import { skipToken } from "@reduxjs/toolkit/query/react";
import type { PatientOverview } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import { useEffect } from "react";
import { isNotFoundError } from "../../../api/errors";
import type { PagedQuery } from "../../../components/lists/PagedList";
import { useListHistoryInfiniteQuery } from "../../../store/historyQuery";
import { useAppDispatch } from "../../../store/hooks";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { cachePatient } from "../../../store/patientCache";
import { runAfterPaint } from "../../../utils/runAfterPaint";
import { useGetMedicinesQuery } from "../../medicines/api";
import { useLocalPatient } from "../../patients/hooks/useLocalPatient";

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

  useEffect(() => {
    // For other screens and offline search. This screen passes `patient` to its summary.
    if (fetchedPatient) return runAfterPaint(() => dispatch(cachePatient(fetchedPatient)));
  }, [dispatch, fetchedPatient]);

  const isDeleted = isNotFoundError(query.error);
  return { patient: isDeleted ? undefined : patient, overview, query };
}
