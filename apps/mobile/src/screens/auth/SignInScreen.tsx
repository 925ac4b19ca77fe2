import { signInSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isRequestError } from "../../api/errors";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/primitives/Card";
import { useSignInMutation } from "../../features/auth/api";
import { AuthLayout } from "../../features/auth/components/AuthLayout";
import { eraseStoredAccount } from "../../features/auth/sessionThunks";
import { EmailAndPasswordFields } from "../../forms/CredentialFields";
import { SubmitButton } from "../../forms/SubmitButton";
import { useFormSubmission } from "../../forms/useFormSubmission";
import { useSchemaForm } from "../../forms/useSchemaForm";
import { useAppDispatch } from "../../store/hooks";
import type { AuthScreenProps } from "../../types/routes/account";

export function SignInScreen({ navigation }: AuthScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const dispatch = useAppDispatch();
  const [signIn] = useSignInMutation();
  const form = useSchemaForm(signInSchema, { email: "", password: "" });
  const submission = useFormSubmission(form, async (values) => {
    const { data, error } = await signIn(values);
    if (isRequestError(error) && error.lockedProfessionalId) {
      await dispatch(eraseStoredAccount(error.lockedProfessionalId));
    }
    if (!data) throw error;
    navigation.navigate("EmailCode", { challengeId: data.challengeId, email: values.email });
  });

  return (
    <AuthLayout title={t("common:appName")} subtitle={t("signIn.subtitle")}>
      <Card>
        <EmailAndPasswordFields form={form} onSubmit={submission.submitForm} />
        <SubmitButton label={t("signIn.submit")} submission={submission} />
        <Button
          variant="link"
          label={t("signIn.forgotPassword")}
          onPress={() =>
            navigation.navigate("PasswordRecovery", { email: form.getValues("email") })
          }
        />
      </Card>
      <Button
        variant="link"
        label={t("signIn.createAccount")}
        onPress={() => navigation.navigate("SignUp")}
      />
    </AuthLayout>
  );
}
