import { passwordRecoverySchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/primitives/Card";
import { useStartPasswordRecoveryMutation } from "../../features/auth/api";
import { AuthLayout } from "../../features/auth/components/AuthLayout";
import { EmailField } from "../../forms/CredentialFields";
import { SubmitButton } from "../../forms/SubmitButton";
import { useFormSubmission } from "../../forms/useFormSubmission";
import { useSchemaForm } from "../../forms/useSchemaForm";
import type { AuthScreenProps } from "../../types/routes/account";

export function PasswordRecoveryScreen({
  navigation,
  route,
}: AuthScreenProps<"PasswordRecovery">): ReactElement {
  const { t } = useTranslation("auth");
  const [startPasswordRecovery] = useStartPasswordRecoveryMutation();
  const form = useSchemaForm(passwordRecoverySchema, { email: route.params.email });
  const submission = useFormSubmission(form, async ({ email }) => {
    const { challengeId } = await startPasswordRecovery({ email }).unwrap();
    navigation.navigate("PasswordReset", { challengeId, email });
  });

  return (
    <AuthLayout
      title={t("passwordRecovery.title")}
      subtitle={t("passwordRecovery.subtitle")}
      onBack={navigation.goBack}
    >
      <Card>
        <EmailField
          control={form.control}
          name="email"
          enterKeyHint="send"
          onSubmitEditing={submission.submitForm}
        />
        <SubmitButton label={t("passwordRecovery.submit")} submission={submission} />
      </Card>
    </AuthLayout>
  );
}
