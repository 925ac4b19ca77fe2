import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AttachmentForm } from "../../features/attachments/components/AttachmentForm";
import { PatientLoader } from "../../features/patients/components/PatientLoader";
import type { MainScreenProps } from "../../types/navigation";

export function AttachmentFormScreen({
  route,
  navigation,
}: MainScreenProps<"AttachmentForm">): ReactElement {
  const { t } = useTranslation("attachments");
  const { patientId, teeth = [] } = route.params;

  function closeForm(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <PatientLoader patientId={patientId} title={t("form.title")}>
      {(patient) => <AttachmentForm patient={patient} initialTeeth={teeth} onSaved={closeForm} />}
    </PatientLoader>
  );
}
