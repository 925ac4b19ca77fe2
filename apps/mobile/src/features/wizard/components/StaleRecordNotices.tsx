import type { ReactElement } from "react";
import { StaleDataNotice } from "../../../components/StaleDataNotice";
import { useGetMedicinesQuery } from "../../medicines/api";
import { useGetPatientQuery } from "../../patients/api";
import { useIsLocalOnlyPatient } from "../../patients/hooks/useLocalPatient";

type Props = { patientId: string };

/** Warns that the allergies or medicines beside a draft come from the cache after a server error. */
export function StaleRecordNotices({ patientId }: Props): ReactElement {
  // The draft's context has made both requests.
  const options = { skip: useIsLocalOnlyPatient(patientId), refetchOnMountOrArgChange: false };
  const patientQuery = useGetPatientQuery(patientId, options);
  const medicinesQuery = useGetMedicinesQuery(patientId, options);
  return (
    <>
      <StaleDataNotice subject="the patient" query={patientQuery} />
      <StaleDataNotice subject="the medicines" query={medicinesQuery} />
    </>
  );
}
