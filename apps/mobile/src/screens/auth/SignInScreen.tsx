import { signInSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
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
    <AuthLayout title="Rubrica" subtitle="Clinical documents, signed and sent from your phone.">
      <Card>
        <EmailAndPasswordFields form={form} onSubmit={submission.submitForm} />
        <SubmitButton label="Sign in" submission={submission} />
        <Button
          variant="link"
          label="Forgot password?"
          onPress={() =>
            navigation.navigate("PasswordRecovery", { email: form.getValues("email") })
          }
        />
      </Card>
      <Button
        variant="link"
        label="Create an account"
        onPress={() => navigation.navigate("SignUp")}
      />
    </AuthLayout>
  );
}
