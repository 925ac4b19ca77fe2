import { useNavigation } from "@react-navigation/native";
import { NOTE_CATEGORY_LABELS, noteCategorySchema } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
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
import { useLanguage } from "../../../i18n/language";
import { useAppSelector, useProfessional } from "../../../store/hooks";
import { useNoteForm } from "../hooks/useNoteForm";
import { StorageFailureNotice } from "./StorageFailureNotice";

type Props = { patient: Patient; unsyncedNoteId?: string };

export function NoteForm({ patient, unsyncedNoteId }: Props): ReactElement {
  const { t } = useTranslation(["history", "common"]);
  const language = useLanguage();
  const navigation = useNavigation();
  const isDentist = useProfessional().profession === "dentist";
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { form, noteId, submission, discardNote } = useNoteForm({
    patient,
    unsyncedNoteId,
    onSaved(outcome) {
      showToast(outcome === "synced" ? t("noteForm.saved") : t("noteForm.savedOnPhone"));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const hasText = useAppSelector(({ outbox }) => noteId in outbox.items);
  const { control } = form;
  const category = useController({ control, name: "category" }).field;
  const { field: date, fieldState: dateState } = useController({ control, name: "date" });
  const teeth = useController({ control, name: "teeth" }).field;
  const categoryOptions = noteCategorySchema.options.map((value) => ({
    value,
    label: NOTE_CATEGORY_LABELS[value][language],
  }));

  function discardAndLeave(): void {
    setIsConfirmingDiscard(false);
    discardNote();
    navigation.goBack();
  }

  const discardButton = hasText && !submission.isSubmitting && (
    <IconButton
      icon="trash-outline"
      tone="danger"
      label={t("noteForm.discard")}
      onPress={() => setIsConfirmingDiscard(true)}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t("noteForm.title")} subtitle={patient.name} action={discardButton} />
      }
      footer={<SubmitButton label={t("noteForm.save")} submission={submission} />}
    >
      <StorageFailureNotice />
      <Segments options={categoryOptions} value={category.value} onChange={category.onChange} />
      <Card>
        <FormTextField
          multiline
          control={control}
          name="text"
          label={t("note.title")}
          placeholder={t("noteForm.placeholder")}
          hint={t("noteForm.hint")}
          readOnly={submission.isSubmitting}
          style={styles.text}
        />
        <DateTimeField
          mode="date"
          label={t("noteForm.date")}
          value={date.value}
          error={dateState.error?.message}
          onChange={date.onChange}
        />
        {isDentist && (
          <ToothField
            label={t("noteForm.teeth")}
            teeth={teeth.value ?? []}
            onChange={teeth.onChange}
          />
        )}
      </Card>
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title={t("noteForm.discardTitle")}
          message={t("noteForm.discardWarning")}
          confirmLabel={t("common:actions.discard")}
          onConfirm={discardAndLeave}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 180 } });
