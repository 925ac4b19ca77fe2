import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { useGetMedicinesQuery } from "../../medicines/api";
import { StalePatientNotice } from "../../patients/components/StalePatientNotice";

type Props = { patientId: string };

/** Warns that the allergies or medicines beside a draft come from the cache after a server error. */
export function StaleRecordNotices({ patientId }: Props): ReactElement {
  const { t } = useTranslation();
  // The draft's context has made the request.
  const options = { skip: useIsLocalOnlyPatient(patientId), refetchOnMountOrArgChange: false };
  const medicinesQuery = useGetMedicinesQuery(patientId, options);
  return (
    <>
      <StalePatientNotice patientId={patientId} />
      <StaleDataNotice subject={t("subjects.medicines")} query={medicinesQuery} />
    </>
  );
}
