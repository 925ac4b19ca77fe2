import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useFormSubmission, type FormSubmission } from "./useFormSubmission";

export type ReplaceableSubmit = FormSubmission & {
  /** Takes back what an earlier submit stored, and saves the form in its place. */
  replaceStoredRecord: () => void;
};

type RecordWrites<Values> = {
  saveRecord: (values: Values) => Promise<void>;
  removeRecord: (id: string) => Promise<unknown>;
};

/** Submits under one id, so that the server recognises a repeat of a save whose reply was lost. */
export function useReplaceableSubmit<Input extends FieldValues, Values extends { id: string }>(
  form: UseFormReturn<Input, unknown, Values>,
  { saveRecord, removeRecord }: RecordWrites<Values>,
): ReplaceableSubmit {
  const [replacementId, setReplacementId] = useState<string | null>(null);
  const submission = useFormSubmission(form, (values) =>
    saveRecord({ ...values, id: replacementId ?? values.id }),
  );

  async function replaceRecord(values: Values): Promise<void> {
    await removeRecord(replacementId ?? values.id);
    const id = randomUUID();
    setReplacementId(id);
    await saveRecord({ ...values, id });
  }

  return { ...submission, replaceStoredRecord: () => submission.submitWith(replaceRecord) };
}
