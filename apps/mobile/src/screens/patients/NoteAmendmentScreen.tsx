import { getDisplayName } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isUsedIdError } from "../../api/errors";
import { Button } from "../../components/buttons/Button";
import { AlreadySavedCard } from "../../components/feedback/AlreadySavedCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Card } from "../../components/primitives/Card";
import { useGetNoteQuery } from "../../features/history/api";
import { NoteCard } from "../../features/history/components/NoteCard";
import { StorageFailureNotice } from "../../features/history/components/StorageFailureNotice";
import { useAmendmentForm } from "../../features/history/hooks/useAmendmentForm";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { DiscardButton } from "../../features/sync/components/DiscardButton";
import { FormTextField } from "../../forms/FormTextField";
import { SubmitButton } from "../../forms/SubmitButton";
import { useAppSelector } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

export function NoteAmendmentScreen({
  navigation,
  route,
}: MainScreenProps<"NoteAmendment">): ReactElement {
  const { t } = useTranslation("history");
  const { patientId, noteId, kind } = route.params;
  const { patient } = usePatient(patientId);
  const note = useGetNoteQuery({ patientId, noteId }).currentData;
  const { form, itemId, submission, submitWithNewId, closeAmendment } = useAmendmentForm({
    ...route.params,
    patientName: patient && getDisplayName(patient),
    onClose() {
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const hasText = useAppSelector(({ outbox }) => itemId in outbox.items);
  const { isSubmitting, error } = submission;
  const isAlreadySaved = isUsedIdError(error);

  const discardButton = hasText && !isSubmitting && (
    <DiscardButton warning={t("noteForm.discardWarning")} onDiscard={closeAmendment} />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`amendment.${kind}.title`)}
          subtitle={patient && getDisplayName(patient)}
          action={discardButton}
        />
      }
      footer={
        <SubmitButton
          variant={kind === "error" ? "danger" : "solid"}
          label={t(`amendment.${kind}.action`)}
          submission={isAlreadySaved ? { ...submission, error: null } : submission}
        />
      }
    >
      <StorageFailureNotice />
      {isAlreadySaved && (
        <AlreadySavedCard error={error}>
          {kind === "addendum" && (
            <Button
              compact
              variant="outlined"
              label={t("amendment.addToo")}
              onPress={submitWithNewId}
            />
          )}
          <Button
            compact
            variant="outlined"
            label={t("amendment.keepSaved")}
            onPress={closeAmendment}
          />
        </AlreadySavedCard>
      )}
      <Card>
        <FormTextField
          multiline
          control={form.control}
          name="text"
          label={t(`amendment.${kind}.label`)}
          hint={t(`amendment.${kind}.hint`)}
          readOnly={isSubmitting}
        />
      </Card>
      {note && <NoteCard note={note} />}
    </Screen>
  );
}
