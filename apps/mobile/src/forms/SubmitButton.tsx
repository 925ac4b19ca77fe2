import type { ReactElement } from "react";
import { Button } from "../components/buttons/Button";
import { RequestErrorCard } from "../components/feedback/RequestErrorCard";
import type { FormSubmission } from "./useFormSubmission";

type Props = { label: string; variant?: "solid" | "danger"; submission: FormSubmission };

/** A form's main button, with its last failure above it. */
export function SubmitButton({ label, variant, submission }: Props): ReactElement {
  return (
    <>
      <RequestErrorCard error={submission.error} onRetry={submission.submitForm} />
      <Button
        variant={variant}
        label={label}
        isLoading={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </>
  );
}
