import type { ReactElement } from "react";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { useGetMedicinesQuery } from "../../medicines/api";
import { StalePatientNotice } from "../../patients/components/StalePatientNotice";
import { useIsLocalOnlyPatient } from "../../patients/hooks/useLocalPatient";

type Props = { patientId: string };

/** Warns that the allergies or medicines beside a draft come from the cache after a server error. */
export function StaleRecordNotices({ patientId }: Props): ReactElement {
  // The draft's context has made the request.
  const options = { skip: useIsLocalOnlyPatient(patientId), refetchOnMountOrArgChange: false };
  const medicinesQuery = useGetMedicinesQuery(patientId, options);
  return (
    <>
      <StalePatientNotice patientId={patientId} />
      <StaleDataNotice subject="the medicines" query={medicinesQuery} />
    </>
  );
}
