import { challengeAnswerSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { createFormResolver } from "../../api/createFormResolver";
import { useIdempotencyKey } from "../../api/useIdempotencyKey";
import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { showToast } from "../../components/Toast";
import { EmailCodeField } from "../../features/auth/components/CredentialFields";
import { NewCodeButton } from "../../features/auth/components/NewCodeButton";
import { SubmitButton } from "../../features/auth/components/SubmitButton";
import { useFormSubmission } from "../../features/auth/hooks/useFormSubmission";
import { useConfirmEmailChangeMutation } from "../../features/settings/api";
import type { MainScreenProps } from "../../types/navigation";

const formSchema = challengeAnswerSchema.omit({ challengeId: true });

export function ConfirmEmailScreen({
  navigation,
  route,
}: MainScreenProps<"ConfirmEmail">): ReactElement {
  const { challengeId, email } = route.params;
  const [confirmEmailChange] = useConfirmEmailChangeMutation();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useForm({ resolver: createFormResolver(formSchema), defaultValues: { code: "" } });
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
        <EmailCodeField
          control={form.control}
          name="code"
          label="Code"
          hint={`Sent to ${email}.`}
        />
      </Card>
      <NewCodeButton challengeId={challengeId} onSent={() => form.resetField("code")} />
    </Screen>
  );
}
