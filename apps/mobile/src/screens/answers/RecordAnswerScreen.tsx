import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AnswerForm } from "../../features/answers/components/AnswerForm";
import { PatientLoader } from "../../features/patients/components/PatientLoader";
import type { MainScreenProps } from "../../types/navigation";

export function RecordAnswerScreen({ route }: MainScreenProps<"RecordAnswer">): ReactElement {
  const { t } = useTranslation("answers");
  const { documentId, patientId, unsyncedNoteId } = route.params;
  return (
    <PatientLoader patientId={patientId} title={t("form.title")}>
      {(patient) => (
        <AnswerForm patient={patient} answersId={documentId} unsyncedNoteId={unsyncedNoteId} />
      )}
    </PatientLoader>
  );
}
