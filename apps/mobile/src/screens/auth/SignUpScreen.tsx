import { registrationSchema, signUpSchema } from "@rubrica/clinical/accounts";
import { getCalendars } from "expo-localization";
import { useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/primitives/Card";
import { useSignUpMutation } from "../../features/auth/api";
import { AuthLayout } from "../../features/auth/components/AuthLayout";
import { RegistrationFields } from "../../features/auth/components/RegistrationFields";
import { EmailAndPasswordFields } from "../../forms/CredentialFields";
import { SubmitButton } from "../../forms/SubmitButton";
import { useFormSubmission } from "../../forms/useFormSubmission";
import { useLeaveGuard } from "../../forms/useLeaveGuard";
import { useSchemaForm } from "../../forms/useSchemaForm";
import type { AuthScreenProps } from "../../types/routes/account";

const credentialsSchema = signUpSchema.pick({ email: true, password: true });

const STEP_SUBTITLES = {
  registration: "Step 1 of 2 · As printed on documents",
  credentials: "Step 2 of 2 · How you sign in",
};

export function SignUpScreen({ navigation }: AuthScreenProps<"SignUp">): ReactElement {
  const [signUp] = useSignUpMutation();
  const [step, setStep] = useState<keyof typeof STEP_SUBTITLES>("registration");
  const registrationForm = useSchemaForm(registrationSchema, {
    name: "",
    profession: undefined,
    councilNumber: "",
    councilState: "",
    specialty: "",
  });
  const credentialsForm = useSchemaForm(credentialsSchema, { email: "", password: "" });
  const { confirmationSheet } = useLeaveGuard(registrationForm.formState.isDirty);

  const submission = useFormSubmission(credentialsForm, async (credentials) => {
    const { challengeId } = await signUp({
      ...registrationForm.getValues(),
      ...credentials,
      timeZone: getCalendars()[0].timeZone ?? "UTC",
    }).unwrap();
    navigation.navigate("EmailCode", { challengeId, email: credentials.email });
  });

  return (
    <AuthLayout
      title="Create your account"
      subtitle={STEP_SUBTITLES[step]}
      onBack={step === "registration" ? navigation.goBack : () => setStep("registration")}
    >
      {step === "registration" ? (
        <FormProvider {...registrationForm}>
          <Card>
            <RegistrationFields />
            <Button
              label="Continue"
              onPress={registrationForm.handleSubmit(() => setStep("credentials"))}
            />
          </Card>
        </FormProvider>
      ) : (
        <Card>
          <EmailAndPasswordFields
            isNewPassword
            form={credentialsForm}
            emailProps={{ autoFocus: true, hint: "We send a code here each time you sign in." }}
            onSubmit={submission.submitForm}
          />
          <SubmitButton label="Create account" submission={submission} />
        </Card>
      )}
      {confirmationSheet}
    </AuthLayout>
  );
}
