import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ValuesForm } from "../../features/measurements/components/ValuesForm";
import { PatientLoader } from "../../features/patients/components/PatientLoader";
import type { MainScreenProps } from "../../types/navigation";

export function ValuesFormScreen({ route }: MainScreenProps<"ValuesForm">): ReactElement {
  const { t } = useTranslation("measurements");
  const { patientId, refusedItemId } = route.params;
  return (
    <PatientLoader patientId={patientId} title={t("form.title")}>
      {(patient) => <ValuesForm patient={patient} refusedItemId={refusedItemId} />}
    </PatientLoader>
  );
}
