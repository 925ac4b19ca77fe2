import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import type { PatientContext } from "../../editors/hooks/usePatientContext";
import { useGetMedicinesQuery } from "../../medicines/api";
import { StalePatientNotice } from "../../patients/components/StalePatientNotice";
import { useOverview } from "../../sync/hooks/useOverview";

type Props = { context: PatientContext };

/** Warns that a part of the record beside a draft comes from the cache after a server error. */
export function StaleRecordNotices({ context }: Props): ReactElement {
  const { t } = useTranslation(["common", "editors"]);
  const patientId = context.patient.id;
  // The draft's context has made the request.
  const options = { skip: useIsLocalOnlyPatient(patientId), refetchOnMountOrArgChange: false };
  const medicinesQuery = useGetMedicinesQuery(patientId, options);
  // Reloaded at each return to the form, so that it has the box that a refused preview asked for.
  const { query: overviewQuery } = useOverview(context.loadsOverview ? patientId : null, {
    refetchesOnMount: true,
  });
  return (
    <>
      <StalePatientNotice patientId={patientId} />
      <StaleDataNotice subject={t("subjects.medicines")} query={medicinesQuery} />
      <StaleDataNotice subject={t("editors:conditions.subject")} query={overviewQuery} />
    </>
  );
}
