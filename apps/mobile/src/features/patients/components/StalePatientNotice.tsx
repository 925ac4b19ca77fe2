import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { useGetPatientQuery } from "../api";
import { useLocalPatient } from "../hooks/useLocalPatient";

type Props = { patientId: string };

/** Shares the request of the screen's `usePatient`, and shows its server error. */
export function StalePatientNotice({ patientId }: Props): ReactElement {
  const { t } = useTranslation("common");
  const query = useGetPatientQuery(patientId, {
    skip: useIsLocalOnlyPatient(patientId),
    refetchOnMountOrArgChange: false,
  });
  const patient = useLocalPatient(patientId);
  return (
    <StaleDataNotice subject={t("subjects.patient")} query={{ ...query, currentData: patient }} />
  );
}
