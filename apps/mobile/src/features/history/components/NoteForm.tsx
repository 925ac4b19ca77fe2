import { useNavigation } from "@react-navigation/native";
import { NOTE_CATEGORY_LABELS, noteCategorySchema } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { IconButton } from "../../../components/buttons/IconButton";
import { ToothField } from "../../../components/clinical/ToothField";
import { showToast } from "../../../components/feedback/Toast";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { Segments } from "../../../components/fields/Segments";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { Card } from "../../../components/primitives/Card";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { FormTextField } from "../../../forms/FormTextField";
import { SubmitButton } from "../../../forms/SubmitButton";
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
  const { form, noteId, submission, discardNote } = useNoteForm({
    patient,
    unsyncedNoteId,
    onSaved(outcome) {
      showToast(outcome === "synced" ? "Note saved" : "Note saved on this phone");
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const hasText = useAppSelector(({ outbox }) => noteId in outbox.items);
  const { control } = form;
  const category = useController({ control, name: "category" }).field;
  const { field: date, fieldState: dateState } = useController({ control, name: "date" });
  const teeth = useController({ control, name: "teeth" }).field;

  function discardAndLeave(): void {
    setIsConfirmingDiscard(false);
    discardNote();
    navigation.goBack();
  }

  const discardButton = hasText && !submission.isSubmitting && (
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
      footer={<SubmitButton label="Save note" submission={submission} />}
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
          readOnly={submission.isSubmitting}
          style={styles.text}
        />
        <DateTimeField
          mode="date"
          label="Date"
          value={date.value}
          error={dateState.error?.message}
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
