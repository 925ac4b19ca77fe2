import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { useArchivePatient } from "../hooks/useArchivePatient";
import { DeathNotice } from "./DeathNotice";

type Props = { patient: Patient };

export function ArchivedPatientNotice({ patient }: Props): ReactElement | null {
  const { t } = useTranslation("patients");
  const { setArchived, isSaving } = useArchivePatient();
  if (patient.deathDate) return <DeathNotice deathDate={patient.deathDate} variant="record" />;
  if (!patient.archived) return null;
  return (
    <AlertCard tone="neutral" title={t("archive.noticeTitle")} message={t("archive.noticeMessage")}>
      <Button
        compact
        variant="outlined"
        label={t("archive.restore")}
        isLoading={isSaving}
        onPress={() => setArchived(patient, false)}
      />
    </AlertCard>
  );
}
