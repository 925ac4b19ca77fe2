import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { PastMedicineForm } from "../../features/medicines/components/PastMedicineForm";
import { usePatient } from "../../features/patients/hooks/usePatient";
import type { MainScreenProps } from "../../types/navigation";

export function PastMedicineScreen({ route }: MainScreenProps<"PastMedicine">): ReactElement {
  const { t } = useTranslation(["medicines", "common"]);
  const { patient, query } = usePatient(route.params.patientId);
  if (patient) return <PastMedicineForm patient={patient} />;
  return (
    <Screen header={<ScreenHeader title={t("pastForm.title")} />}>
      <LoadStateCard subject={t("common:subjects.patient")} query={query} />
    </Screen>
  );
}
