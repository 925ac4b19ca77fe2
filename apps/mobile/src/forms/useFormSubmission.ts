import { useState } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { applyFieldErrors } from "./applyFieldErrors";

export type FormSubmission = {
  /** Never rejects. */
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** The last failure, unless it is shown beside a field. */
  error: unknown;
};

type SendValues<Output> = (values: Output) => Promise<void>;

/**
 * Validates `form` and passes its parsed values to `sendValues`, one submission at a time.
 * `submitWith` does the same for a form's second action.
 */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: SendValues<Output>,
): FormSubmission & { submitWith: (send: SendValues<Output>) => Promise<void> } {
  const [error, setError] = useState<unknown>(null);
  const { isSubmitting } = useFormState({ control: form.control });

  async function submitWith(send: SendValues<Output>): Promise<void> {
    if (isSubmitting) return;
    setError(null);
    await form.handleSubmit((values) =>
      send(values).catch((cause: unknown) => {
        if (!applyFieldErrors(form, cause)) setError(cause);
      }),
    )();
  }

  return { submitForm: () => submitWith(sendValues), submitWith, isSubmitting, error };
}
