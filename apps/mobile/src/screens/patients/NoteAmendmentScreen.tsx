import { zodResolver } from "@hookform/resolvers/zod";
import { amendNoteSchema } from "@rubrica/clinical/history";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { FormTextField } from "../../components/FormTextField";
import { RequestErrorCard } from "../../components/RequestErrorCard";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { useLeaveGuard } from "../../components/useLeaveGuard";
import { useAmendNoteMutation, useGetNoteQuery } from "../../features/history/api";
import { NoteCard } from "../../features/history/components/NoteCard";
import { usePatient } from "../../features/patients/hooks/usePatient";
import type { MainScreenProps } from "../../types/navigation";

const WORDING = {
  addendum: {
    title: "Add an addendum",
    label: "Addendum",
    hint: "It is dated today and shown beneath the note.",
    action: "Save addendum",
  },
  error: {
    title: "Entered in error",
    label: "Reason",
    hint: "The note stays in the history, struck through. This cannot be undone.",
    action: "Mark as entered in error",
  },
};

const amendmentFormSchema = amendNoteSchema.pick({ text: true });

export function NoteAmendmentScreen({
  navigation,
  route,
}: MainScreenProps<"NoteAmendment">): ReactElement {
  const { patientId, noteId, kind } = route.params;
  const { title, label, hint, action } = WORDING[kind];
  const { patient } = usePatient(patientId);
  const note = useGetNoteQuery({ patientId, noteId }).currentData;
  const [amendNote, { error, isLoading, originalArgs }] = useAmendNoteMutation();
  const form = useForm({ resolver: zodResolver(amendmentFormSchema), defaultValues: { text: "" } });
  const { confirmationSheet, allowLeaving } = useLeaveGuard(form.formState.isDirty);

  const submitAmendment = form.handleSubmit(async ({ text }) => {
    // A retry keeps its id, so it is stored once. Edited text gets a new id, so it is not dropped.
    const previousAttempt = originalArgs?.amendment;
    const id = previousAttempt?.text === text ? previousAttempt.id : randomUUID();
    const result = await amendNote({ patientId, noteId, amendment: { id, kind, text } });
    if (result.error) return;
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={patient?.name} />}
      footer={
        <>
          <RequestErrorCard error={error} onRetry={submitAmendment} />
          <Button
            variant={kind === "error" ? "danger" : "solid"}
            label={action}
            isLoading={isLoading}
            onPress={submitAmendment}
          />
        </>
      }
    >
      <Card>
        <FormTextField multiline control={form.control} name="text" label={label} hint={hint} />
      </Card>
      {note && <NoteCard note={note} />}
      {confirmationSheet}
    </Screen>
  );
}
