import type { ReactElement } from "react";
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

const WORDING = {
  addendum: {
    title: "Add an addendum",
    label: "Addendum",
    hint: "Kept on this phone as you type. Once saved, it is dated and shown beneath the note.",
    action: "Save addendum",
  },
  error: {
    title: "Entered in error",
    label: "Reason",
    hint: "The note stays in the history, struck through. Exports say only that it was withdrawn. This cannot be undone.",
    action: "Mark as entered in error",
  },
};

export function NoteAmendmentScreen({
  navigation,
  route,
}: MainScreenProps<"NoteAmendment">): ReactElement {
  const { patientId, noteId, kind } = route.params;
  const { title, label, hint, action } = WORDING[kind];
  const { patient } = usePatient(patientId);
  const note = useGetNoteQuery({ patientId, noteId }).currentData;
  const { form, itemId, submission, submitWithNewId, closeAmendment } = useAmendmentForm({
    ...route.params,
    patientName: patient?.name,
    onClose() {
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const hasText = useAppSelector(({ outbox }) => itemId in outbox.items);
  const { isSubmitting, error } = submission;
  const isAlreadySaved = isUsedIdError(error);

  const discardButton = hasText && !isSubmitting && (
    <DiscardButton warning="What you typed will be lost." onDiscard={closeAmendment} />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={patient?.name} action={discardButton} />}
      footer={
        <SubmitButton
          variant={kind === "error" ? "danger" : "solid"}
          label={action}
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
              label="Add this text too"
              onPress={submitWithNewId}
            />
          )}
          <Button compact variant="outlined" label="Keep what was saved" onPress={closeAmendment} />
        </AlreadySavedCard>
      )}
      <Card>
        <FormTextField
          multiline
          control={form.control}
          name="text"
          label={label}
          hint={hint}
          readOnly={isSubmitting}
        />
      </Card>
      {note && <NoteCard note={note} />}
    </Screen>
  );
}
