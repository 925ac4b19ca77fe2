import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DentitionProvider } from "../../components/clinical/DentitionProvider";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { AttachmentForm } from "../../features/attachments/components/AttachmentForm";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { useToday } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

export function AttachmentFormScreen({
  route,
  navigation,
}: MainScreenProps<"AttachmentForm">): ReactElement {
  const { t } = useTranslation(["attachments", "common"]);
  const { patientId, teeth = [] } = route.params;
  const today = useToday();
  const { patient, query } = usePatient(patientId);

  function closeForm(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  if (patient) {
    return (
      <DentitionProvider birthDate={patient.birthDate} today={today}>
        <AttachmentForm patient={patient} initialTeeth={teeth} onSaved={closeForm} />
      </DentitionProvider>
    );
  }
  return (
    <Screen header={<ScreenHeader title={t("form.title")} />}>
      <LoadStateCard subject={t("common:subjects.patient")} query={query} />
    </Screen>
  );
}
