import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DentitionProvider } from "../../../components/clinical/DentitionProvider";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { useToday } from "../../../store/hooks";
import { usePatient } from "../hooks/usePatient";

type Props = { patientId: string; title: string; children: (patient: Patient) => ReactElement };

/** A loading screen named `title`, until `children` can draw their own. Tooth charts suit the age. */
export function PatientLoader({ patientId, title, children }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { patient, query } = usePatient(patientId);

  if (patient) {
    return (
      <DentitionProvider birthDate={patient.birthDate} today={today}>
        {children(patient)}
      </DentitionProvider>
    );
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <LoadStateCard subject={t("subjects.patient")} query={query} />
    </Screen>
  );
}
