import { passwordResetSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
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
  const { t } = useTranslation("auth");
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
      title={t("passwordReset.title")}
      subtitle={t("emailCode.instruction", { email })}
      onBack={navigation.goBack}
    >
      <Card>
        <EmailCodeField control={form.control} name="code" />
        <PinField
          control={form.control}
          name="pin"
          label={t("passwordReset.pin")}
          hint={t("passwordReset.pinHint")}
        />
        <PasswordField
          isNew
          control={form.control}
          name="password"
          label={t("passwordReset.password")}
          enterKeyHint="go"
          onSubmitEditing={submission.submitForm}
        />
        <SubmitButton label={t("passwordReset.submit")} submission={submission} />
      </Card>
      <NewCodeButton challengeId={challengeId} onSent={() => form.resetField("code")} />
      <AlertCard
        tone="neutral"
        title={t("passwordReset.forgotPinTitle")}
        message={t("passwordReset.forgotPinMessage")}
      />
    </AuthLayout>
  );
}
