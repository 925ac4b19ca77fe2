import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { RequestErrorCard } from "../../../components/RequestErrorCard";
import type { FormSubmission } from "../hooks/useFormSubmission";

type Props = { label: string; submission: FormSubmission };

/** A form's main button, with its last failure above it. */
export function SubmitButton({ label, submission }: Props): ReactElement {
  return (
    <>
      <RequestErrorCard error={submission.error} onRetry={submission.submitForm} />
      <Button label={label} isLoading={submission.isSubmitting} onPress={submission.submitForm} />
    </>
  );
}
