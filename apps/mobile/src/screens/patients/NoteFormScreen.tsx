import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NoteForm } from "../../features/history/components/NoteForm";
import { PatientLoader } from "../../features/patients/components/PatientLoader";
import type { MainScreenProps } from "../../types/navigation";

export function NoteFormScreen({ route }: MainScreenProps<"NoteForm">): ReactElement {
  const { t } = useTranslation("history");
  const { patientId, unsyncedNoteId, teeth } = route.params;
  return (
    <PatientLoader patientId={patientId} title={t("noteForm.title")}>
      {(patient) => <NoteForm patient={patient} unsyncedNoteId={unsyncedNoteId} teeth={teeth} />}
    </PatientLoader>
  );
}
