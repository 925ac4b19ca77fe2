import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import {
  createNoteSchema,
  findNoteDateError,
  NOTE_CATEGORY_LABELS,
  noteCategorySchema,
  type CreateNoteRequest,
} from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { applyFieldErrors } from "../../../api/applyFieldErrors";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { DateTimeField } from "../../../components/DateTimeField";
import { FormTextField } from "../../../components/FormTextField";
import { RequestErrorCard } from "../../../components/RequestErrorCard";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Segments } from "../../../components/Segments";
import { showToast } from "../../../components/Toast";
import { ToothField } from "../../../components/ToothField";
import { useLeaveGuard } from "../../../components/useLeaveGuard";
import { useAppDispatch, useProfessional, useToday } from "../../../store/hooks";
import { saveNote } from "../../sync/saveRecords";

const CATEGORY_OPTIONS = noteCategorySchema.options.map((value) => ({
  value,
  label: NOTE_CATEGORY_LABELS[value],
}));

type Props = { patient: Patient; unsyncedNote?: CreateNoteRequest };

export function NoteForm({ patient, unsyncedNote }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const isDentist = useProfessional().profession === "dentist";
  const [newNoteId] = useState(randomUUID);
  const [requestError, setRequestError] = useState<unknown>(null);
  const form = useForm({
    resolver: zodResolver(createNoteSchema),
    defaultValues: unsyncedNote ?? {
      id: newNoteId,
      category: "visit",
      date: today,
      text: "",
      teeth: [],
    },
  });
  const { control, formState } = form;
  const category = useController({ control, name: "category" }).field;
  const date = useController({ control, name: "date" }).field;
  const teeth = useController({ control, name: "teeth" }).field;
  const { confirmationSheet, allowLeaving } = useLeaveGuard(formState.isDirty);

  const submitNote = form.handleSubmit(async (note) => {
    const dateError = findNoteDateError(note.date, { birthDate: patient.birthDate, today });
    if (dateError) return form.setError("date", { message: dateError });

    setRequestError(null);
    try {
      const outcome = await dispatch(
        saveNote({ patientId: patient.id, patientName: patient.name, note }),
      );
      showToast(outcome === "synced" ? "Note saved" : "Note saved on this phone");
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      if (!applyFieldErrors(form, error)) setRequestError(error);
    }
  });

  return (
    <Screen
      header={<ScreenHeader title="New note" subtitle={patient.name} />}
      footer={
        <>
          <RequestErrorCard error={requestError} onRetry={submitNote} />
          <Button label="Save note" isLoading={formState.isSubmitting} onPress={submitNote} />
        </>
      }
    >
      <Segments options={CATEGORY_OPTIONS} value={category.value} onChange={category.onChange} />
      <Card>
        <FormTextField
          multiline
          control={control}
          name="text"
          label="Note"
          placeholder="What happened, what you found and the plan"
          hint="A saved note cannot be edited. It can take an addendum."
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
      {confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 180 } });
