import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { ValuesForm } from "../../features/measurements/components/ValuesForm";
import { usePatient } from "../../features/patients/hooks/usePatient";
import type { MainScreenProps } from "../../types/navigation";

export function ValuesFormScreen({ route }: MainScreenProps<"ValuesForm">): ReactElement {
  const { t } = useTranslation(["measurements", "common"]);
  const { patientId, refusedItemId } = route.params;
  const { patient, query } = usePatient(patientId);

  if (patient) return <ValuesForm patient={patient} refusedItemId={refusedItemId} />;
  return (
    <Screen header={<ScreenHeader title={t("form.title")} />}>
      <LoadStateCard subject={t("common:subjects.patient")} query={query} />
    </Screen>
  );
}
