import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DentitionProvider } from "../../components/clinical/DentitionProvider";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { NoteForm } from "../../features/history/components/NoteForm";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { useToday } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

export function NoteFormScreen({ route }: MainScreenProps<"NoteForm">): ReactElement {
  const { t } = useTranslation(["history", "common"]);
  const { patientId, unsyncedNoteId } = route.params;
  const today = useToday();
  const { patient, query } = usePatient(patientId);

  if (patient) {
    return (
      <DentitionProvider birthDate={patient.birthDate} today={today}>
        <NoteForm patient={patient} unsyncedNoteId={unsyncedNoteId} />
      </DentitionProvider>
    );
  }
  return (
    <Screen header={<ScreenHeader title={t("noteForm.title")} />}>
      <LoadStateCard subject={t("common:subjects.patient")} query={query} />
    </Screen>
  );
}
