import { registrationSchema, signUpSchema } from "@rubrica/clinical/accounts";
import { getCalendars } from "expo-localization";
import { useState, type ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { createFormResolver } from "../../api/createFormResolver";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { useLeaveGuard } from "../../components/useLeaveGuard";
import { useSignUpMutation } from "../../features/auth/api";
import { AuthLayout } from "../../features/auth/components/AuthLayout";
import { EmailField, PasswordField } from "../../features/auth/components/CredentialFields";
import { RegistrationFields } from "../../features/auth/components/RegistrationFields";
import { SubmitButton } from "../../features/auth/components/SubmitButton";
import { useFormSubmission } from "../../features/auth/hooks/useFormSubmission";
import type { AuthScreenProps } from "../../types/routes/account";

const credentialsSchema = signUpSchema.pick({ email: true, password: true });

const STEP_SUBTITLES = {
  registration: "Step 1 of 2 · As printed on documents",
  credentials: "Step 2 of 2 · How you sign in",
};

export function SignUpScreen({ navigation }: AuthScreenProps<"SignUp">): ReactElement {
  const [signUp] = useSignUpMutation();
  const [step, setStep] = useState<keyof typeof STEP_SUBTITLES>("registration");
  const registrationForm = useForm({
    resolver: createFormResolver(registrationSchema),
    defaultValues: {
      name: "",
      profession: undefined,
      councilNumber: "",
      councilState: "",
      specialty: "",
    },
  });
  const credentialsForm = useForm({
    resolver: createFormResolver(credentialsSchema),
    defaultValues: { email: "", password: "" },
  });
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
          <EmailField
            autoFocus
            control={credentialsForm.control}
            name="email"
            label="E-mail"
            hint="We send a code here each time you sign in."
            enterKeyHint="next"
            onSubmitEditing={() => credentialsForm.setFocus("password")}
          />
          <PasswordField
            isNew
            control={credentialsForm.control}
            name="password"
            label="Password"
            enterKeyHint="go"
            onSubmitEditing={submission.submitForm}
          />
          <SubmitButton label="Create account" submission={submission} />
        </Card>
      )}
      {confirmationSheet}
    </AuthLayout>
  );
}
