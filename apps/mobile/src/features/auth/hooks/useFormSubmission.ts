import { useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { applyFieldErrors } from "../../../api/applyFieldErrors";

export type FormSubmission = {
  submitForm: () => void;
  isSubmitting: boolean;
  /** The last failure, unless it is shown beside a field. */
  error: unknown;
};

/** Validates `form` and passes its parsed values to `sendValues`, one submission at a time. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<void>,
): FormSubmission {
  const [error, setError] = useState<unknown>(null);
  const { isSubmitting } = form.formState;

  function submitForm(): void {
    if (isSubmitting) return;
    setError(null);
    form
      .handleSubmit(sendValues)()
      .catch((cause: unknown) => {
        if (!applyFieldErrors(form, cause)) setError(cause);
      });
  }

  return { submitForm, isSubmitting, error };
}
