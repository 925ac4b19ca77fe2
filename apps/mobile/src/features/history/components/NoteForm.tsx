import { useNavigation } from "@react-navigation/native";
import { NOTE_CATEGORY_LABELS, noteCategorySchema } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { DateTimeField } from "../../../components/DateTimeField";
import { FormTextField } from "../../../components/FormTextField";
import { IconButton } from "../../../components/IconButton";
import { RequestErrorCard } from "../../../components/RequestErrorCard";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Segments } from "../../../components/Segments";
import { showToast } from "../../../components/Toast";
import { ToothField } from "../../../components/ToothField";
import { useAppSelector, useProfessional } from "../../../store/hooks";
import { useNoteForm } from "../hooks/useNoteForm";
import { StorageFailureNotice } from "./StorageFailureNotice";

const CATEGORY_OPTIONS = noteCategorySchema.options.map((value) => ({
  value,
  label: NOTE_CATEGORY_LABELS[value],
}));

type Props = { patient: Patient; unsyncedNoteId?: string };

export function NoteForm({ patient, unsyncedNoteId }: Props): ReactElement {
  const navigation = useNavigation();
  const isDentist = useProfessional().profession === "dentist";
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { form, noteId, submitNote, discardNote, requestError } = useNoteForm({
    patient,
    unsyncedNoteId,
    onSaved(outcome) {
      showToast(outcome === "synced" ? "Note saved" : "Note saved on this phone");
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const hasText = useAppSelector(({ outbox }) => noteId in outbox.entries);
  const { control, formState } = form;
  const category = useController({ control, name: "category" }).field;
  const date = useController({ control, name: "date" }).field;
  const teeth = useController({ control, name: "teeth" }).field;

  function discardAndLeave(): void {
    setIsConfirmingDiscard(false);
    discardNote();
    navigation.goBack();
  }

  const discardButton = hasText && !formState.isSubmitting && (
    <IconButton
      icon="trash-outline"
      tone="danger"
      label="Discard note"
      onPress={() => setIsConfirmingDiscard(true)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="New note" subtitle={patient.name} action={discardButton} />}
      footer={
        <>
          <RequestErrorCard error={requestError} onRetry={submitNote} />
          <Button label="Save note" isLoading={formState.isSubmitting} onPress={submitNote} />
        </>
      }
    >
      <StorageFailureNotice />
      <Segments options={CATEGORY_OPTIONS} value={category.value} onChange={category.onChange} />
      <Card>
        <FormTextField
          multiline
          control={control}
          name="text"
          label="Note"
          placeholder="What happened, what you found and the plan"
          hint="Kept on this phone as you type. Once saved, it takes only an addendum."
          readOnly={formState.isSubmitting}
          style={styles.text}
        />
        <DateTimeField
          mode="date"
          label="Date"
          value={date.value}
          error={formState.errors.date?.message}
          onChange={date.onChange}
        />
        {isDentist && (
          <ToothField label="Teeth" teeth={teeth.value ?? []} onChange={teeth.onChange} />
        )}
      </Card>
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title="Discard this note?"
          message="What you typed will be lost."
          confirmLabel="Discard"
          onConfirm={discardAndLeave}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 180 } });
