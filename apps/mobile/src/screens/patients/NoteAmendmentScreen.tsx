import { zodResolver } from "@hookform/resolvers/zod";
import { amendNoteSchema } from "@rubrica/clinical/history";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { isUsedIdError } from "../../api/errors";
import { AlreadySavedCard } from "../../components/AlreadySavedCard";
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
    hint: "The note stays in the history, struck through. Exports say only that it was withdrawn. This cannot be undone.",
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
  const [amendNote, { error, isLoading }] = useAmendNoteMutation();
  const [amendmentId, setAmendmentId] = useState(randomUUID);
  const form = useForm({ resolver: zodResolver(amendmentFormSchema), defaultValues: { text: "" } });
  const { confirmationSheet, allowLeaving } = useLeaveGuard(form.formState.isDirty);

  function leaveForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  function submitAmendment(id = amendmentId): Promise<void> {
    setAmendmentId(id);
    return form.handleSubmit(async ({ text }) => {
      const result = await amendNote({ patientId, noteId, amendment: { id, kind, text } });
      if (!result.error) leaveForm();
    })();
  }

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={patient?.name} />}
      footer={
        <>
          {!isUsedIdError(error) && <RequestErrorCard error={error} onRetry={submitAmendment} />}
          <Button
            variant={kind === "error" ? "danger" : "solid"}
            label={action}
            isLoading={isLoading}
            onPress={submitAmendment}
          />
        </>
      }
    >
      {isUsedIdError(error) && (
        <AlreadySavedCard error={error}>
          {kind === "addendum" && (
            <Button
              compact
              variant="outlined"
              label="Add this text too"
              onPress={() => submitAmendment(randomUUID())}
            />
          )}
          <Button compact variant="outlined" label="Keep what was saved" onPress={leaveForm} />
        </AlreadySavedCard>
      )}
      <Card>
        <FormTextField multiline control={form.control} name="text" label={label} hint={hint} />
      </Card>
      {note && <NoteCard note={note} />}
      {confirmationSheet}
    </Screen>
  );
}
