import { useNavigation } from "@react-navigation/native";
import { isEmptyVisit } from "@rubrica/clinical/history";
import { getDisplayName } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { AddAnotherActions } from "../../wizard/components/AddAnotherActions";
import type { VisitSource } from "../hooks/useVisitForm";
import { useVisitScreen } from "../hooks/useVisitScreen";
import { useWaitingDrafts } from "../hooks/useWaitingDrafts";
import { LastVisitCard } from "./LastVisitCard";
import { VisitFields } from "./VisitFields";
import { VisitScreen } from "./VisitScreen";

/** One visit: a note's text, values, a condition and files, of which any one is enough. */
export function NoteForm(source: VisitSource): ReactElement {
  const { t } = useTranslation("history");
  const navigation = useNavigation<MainNavigation>();
  const today = useToday();
  const { patient } = source;
  const waitingDrafts = useWaitingDrafts(patient.id);
  const screen = useVisitScreen(source, {
    synced: t("noteForm.saved"),
    savedOnPhone: t("noteForm.savedOnPhone"),
  });
  const { form, saveAndLeave, submitVisit } = screen;

  function startDocument(): void {
    // A conflict copy beside its original would be one document signed twice.
    const todaysDrafts = waitingDrafts.filter(
      (draft) => draft.date === today && !draft.conflictCopyAt,
    );
    const earlierDraftIds = todaysDrafts.map(({ id }) => id).reverse();
    navigation.replace("DocumentWizard", { patientId: patient.id, earlierDraftIds });
  }

  return (
    <VisitScreen
      screen={screen}
      patientName={getDisplayName(patient)}
      title={t("noteForm.title")}
      discardLabel={t("noteForm.discard")}
      discardTitle={t("noteForm.discardTitle")}
      actions={
        <AddAnotherActions
          submitLabel={t("noteForm.save")}
          isSubmitting={form.isSaving || form.uploads.isPicking}
          onSubmit={submitVisit}
          onAddAnother={
            isEmptyVisit(form.visit) ? startDocument : () => void saveAndLeave(startDocument)
          }
        />
      }
    >
      <LastVisitCard patientId={patient.id} lineCount={4} />
      <VisitFields patient={patient} form={form} onRetry={submitVisit} />
    </VisitScreen>
  );
}
