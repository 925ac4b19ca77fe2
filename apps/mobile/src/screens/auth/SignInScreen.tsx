import { signInSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { createFormResolver } from "../../api/createFormResolver";
import { isApiError } from "../../api/errors";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { useSignInMutation } from "../../features/auth/api";
import { AuthLayout } from "../../features/auth/components/AuthLayout";
import { EmailField, PasswordField } from "../../features/auth/components/CredentialFields";
import { SubmitButton } from "../../features/auth/components/SubmitButton";
import { useFormSubmission } from "../../features/auth/hooks/useFormSubmission";
import { eraseStoredAccount } from "../../features/session/sessionThunks";
import { useAppDispatch } from "../../store/hooks";
import type { AuthScreenProps } from "../../types/routes/account";

export function SignInScreen({ navigation }: AuthScreenProps<"SignIn">): ReactElement {
  const dispatch = useAppDispatch();
  const [signIn] = useSignInMutation();
  const form = useForm({
    resolver: createFormResolver(signInSchema),
    defaultValues: { email: "", password: "" },
  });
  const submission = useFormSubmission(form, async (values) => {
    const { data, error } = await signIn(values);
    if (isApiError(error) && error.lockedProfessionalId) {
      await dispatch(eraseStoredAccount(error.lockedProfessionalId));
    }
    if (!data) throw error;
    navigation.navigate("EmailCode", { challengeId: data.challengeId, email: values.email });
  });

  return (
    <AuthLayout title="Rubrica" subtitle="Clinical documents, signed and sent from your phone.">
      <Card>
        <EmailField
          control={form.control}
          name="email"
          label="E-mail"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          enterKeyHint="go"
          onSubmitEditing={submission.submitForm}
        />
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
