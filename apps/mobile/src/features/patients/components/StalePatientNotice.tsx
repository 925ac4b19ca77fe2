import type { ReactElement } from "react";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { useGetPatientQuery } from "../api";
import { useIsLocalOnlyPatient, useLocalPatient } from "../hooks/useLocalPatient";

type Props = { patientId: string };

/** Shares the request of the screen's `usePatient`, and shows its server error. */
export function StalePatientNotice({ patientId }: Props): ReactElement {
  const query = useGetPatientQuery(patientId, {
    skip: useIsLocalOnlyPatient(patientId),
    refetchOnMountOrArgChange: false,
  });
  const patient = useLocalPatient(patientId);
  return <StaleDataNotice subject="the patient" query={{ ...query, currentData: patient }} />;
}
