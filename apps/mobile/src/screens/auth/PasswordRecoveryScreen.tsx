import { passwordRecoverySchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { createFormResolver } from "../../api/createFormResolver";
import { Card } from "../../components/Card";
import { useStartPasswordRecoveryMutation } from "../../features/auth/api";
import { AuthLayout } from "../../features/auth/components/AuthLayout";
import { EmailField } from "../../features/auth/components/CredentialFields";
import { SubmitButton } from "../../features/auth/components/SubmitButton";
import { useFormSubmission } from "../../features/auth/hooks/useFormSubmission";
import type { AuthScreenProps } from "../../types/routes/account";

export function PasswordRecoveryScreen({
  navigation,
  route,
}: AuthScreenProps<"PasswordRecovery">): ReactElement {
  const [startPasswordRecovery] = useStartPasswordRecoveryMutation();
  const form = useForm({
    resolver: createFormResolver(passwordRecoverySchema),
    defaultValues: { email: route.params.email },
  });
  const submission = useFormSubmission(form, async ({ email }) => {
    const { challengeId } = await startPasswordRecovery({ email }).unwrap();
    navigation.navigate("PasswordReset", { challengeId, email });
  });

  return (
    <AuthLayout
      title="Forgot your password?"
      subtitle="A new one takes an e-mailed code and your PIN, if you have set one."
      onBack={navigation.goBack}
    >
      <Card>
        <EmailField
          control={form.control}
          name="email"
          label="E-mail"
          enterKeyHint="send"
          onSubmitEditing={submission.submitForm}
        />
        <SubmitButton label="Send code" submission={submission} />
      </Card>
    </AuthLayout>
  );
}
