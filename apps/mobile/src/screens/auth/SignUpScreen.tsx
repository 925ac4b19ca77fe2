import { registrationSchema, signUpSchema } from "@rubrica/clinical/accounts";
import { getCalendars } from "expo-localization";
import { useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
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

export function SignUpScreen({ navigation }: AuthScreenProps<"SignUp">): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const [signUp] = useSignUpMutation();
  const [step, setStep] = useState<"registration" | "credentials">("registration");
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
      title={t("signUp.title")}
      subtitle={t(step === "registration" ? "signUp.registrationStep" : "signUp.credentialsStep")}
      onBack={step === "registration" ? navigation.goBack : () => setStep("registration")}
    >
      {step === "registration" ? (
        <FormProvider {...registrationForm}>
          <Card>
            <RegistrationFields />
            <Button
              label={t("common:actions.continue")}
              onPress={registrationForm.handleSubmit(() => setStep("credentials"))}
            />
          </Card>
        </FormProvider>
      ) : (
        <Card>
          <EmailAndPasswordFields
            isNewPassword
            form={credentialsForm}
            emailProps={{ autoFocus: true, hint: t("signUp.emailHint") }}
            onSubmit={submission.submitForm}
          />
          <SubmitButton label={t("signUp.submit")} submission={submission} />
        </Card>
      )}
      {confirmationSheet}
    </AuthLayout>
  );
}
