import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { applyFieldErrors } from "../../../api/applyFieldErrors";

export type ReplaceableSubmit = {
  submitForm: () => void;
  /** Takes back what an earlier submit stored, and saves the form in its place. */
  replaceStoredRecord: () => void;
  error: unknown;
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
  const [error, setError] = useState<unknown>(null);

  function submitWith(write: (values: Values) => Promise<void>): void {
    void form.handleSubmit(async (values) => {
      setError(null);
      try {
        await write({ ...values, id: replacementId ?? values.id });
      } catch (failure) {
        if (!applyFieldErrors(form, failure)) setError(failure);
      }
    })();
  }

  async function replaceRecord(values: Values): Promise<void> {
    await removeRecord(values.id);
    const id = randomUUID();
    setReplacementId(id);
    await saveRecord({ ...values, id });
  }

  return {
    submitForm: () => submitWith(saveRecord),
    replaceStoredRecord: () => submitWith(replaceRecord),
    error,
  };
}
