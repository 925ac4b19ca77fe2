import { skipToken } from "@reduxjs/toolkit/query/react";
import type { Patient } from "@rubrica/clinical/patients";
import type { LoadQuery } from "../../../components/feedback/LoadStateCard";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { useGetPatientQuery } from "../api";
import { useLocalPatient } from "./useLocalPatient";

type PatientResult = {
  /** Includes unsynced edits. */
  patient: Patient | undefined;
  /** For `LoadStateCard`, while `patient` is undefined. */
  query: LoadQuery;
};

export function usePatient(id: string | null): PatientResult {
  const isLocalOnly = useIsLocalOnlyPatient(id);
  const query = useGetPatientQuery(id === null || isLocalOnly ? skipToken : id);
  return { patient: useLocalPatient(id), query };
}
