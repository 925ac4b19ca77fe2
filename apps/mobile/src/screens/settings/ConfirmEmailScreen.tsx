import { challengeAnswerSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useIdempotencyKey } from "../../api/useIdempotencyKey";
import { showToast } from "../../components/feedback/Toast";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Card } from "../../components/primitives/Card";
import { NewCodeButton } from "../../features/auth/components/NewCodeButton";
import { useConfirmEmailChangeMutation } from "../../features/settings/api";
import { EmailCodeField } from "../../forms/CredentialFields";
import { SubmitButton } from "../../forms/SubmitButton";
import { useFormSubmission } from "../../forms/useFormSubmission";
import { useSchemaForm } from "../../forms/useSchemaForm";
import type { MainScreenProps } from "../../types/navigation";

const formSchema = challengeAnswerSchema.omit({ challengeId: true });

export function ConfirmEmailScreen({
  navigation,
  route,
}: MainScreenProps<"ConfirmEmail">): ReactElement {
  const { challengeId, email } = route.params;
  const [confirmEmailChange] = useConfirmEmailChangeMutation();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useSchemaForm(formSchema, { code: "" });
  const submission = useFormSubmission(form, async ({ code }) => {
    await confirmEmailChange({ challengeId, code, idempotencyKey }).unwrap();
    showToast("E-mail changed.");
    navigation.popTo("Settings");
  });

  return (
    <Screen
      header={<ScreenHeader title="Change e-mail" subtitle="Step 2 of 2" />}
      footer={<SubmitButton label="Save e-mail" submission={submission} />}
    >
      <Card>
        <EmailCodeField control={form.control} name="code" hint={`Sent to ${email}.`} />
      </Card>
      <NewCodeButton challengeId={challengeId} onSent={() => form.resetField("code")} />
    </Screen>
  );
}
