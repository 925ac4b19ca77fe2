import { passwordResetSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useIdempotencyKey } from "../../api/useIdempotencyKey";
import { AlertCard } from "../../components/feedback/AlertCard";
import { Card } from "../../components/primitives/Card";
import { useResetPasswordMutation } from "../../features/auth/api";
import { AuthLayout } from "../../features/auth/components/AuthLayout";
import { NewCodeButton } from "../../features/auth/components/NewCodeButton";
import { startSession } from "../../features/auth/sessionThunks";
import { EmailCodeField, PasswordField, PinField } from "../../forms/CredentialFields";
import { SubmitButton } from "../../forms/SubmitButton";
import { useFormSubmission } from "../../forms/useFormSubmission";
import { useSchemaForm } from "../../forms/useSchemaForm";
import { useAppDispatch } from "../../store/hooks";
import type { AuthScreenProps } from "../../types/routes/account";

const formSchema = passwordResetSchema.omit({ challengeId: true });

export function PasswordResetScreen({
  navigation,
  route,
}: AuthScreenProps<"PasswordReset">): ReactElement {
  const { challengeId, email } = route.params;
  const dispatch = useAppDispatch();
  const [resetPassword] = useResetPasswordMutation();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useSchemaForm(formSchema, { code: "", pin: "", password: "" });
  const submission = useFormSubmission(form, async (values) => {
    const session = await resetPassword({ ...values, challengeId, idempotencyKey }).unwrap();
    await dispatch(startSession(session));
  });

  return (
    <AuthLayout
      title="Set a new password"
      subtitle={`Enter the 6-digit code sent to ${email}.`}
      onBack={navigation.goBack}
    >
      <Card>
        <EmailCodeField control={form.control} name="code" />
        <PinField
          control={form.control}
          name="pin"
          label="Signing PIN"
          hint="Leave it empty if you have never set one."
        />
        <PasswordField
          isNew
          control={form.control}
          name="password"
          label="New password"
          enterKeyHint="go"
          onSubmitEditing={submission.submitForm}
        />
        <SubmitButton label="Save and sign in" submission={submission} />
      </Card>
      <NewCodeButton challengeId={challengeId} onSent={() => form.resetField("code")} />
      <AlertCard
        tone="neutral"
        title="Forgot the PIN too?"
        message="Ask whoever runs Rubrica for you to reset your access. Your records are kept."
      />
    </AuthLayout>
  );
}
