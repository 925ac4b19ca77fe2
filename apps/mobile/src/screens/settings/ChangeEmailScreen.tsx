import { emailChangeSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { createFormResolver } from "../../api/createFormResolver";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { EmailField, PasswordField } from "../../features/auth/components/CredentialFields";
import { SubmitButton } from "../../features/auth/components/SubmitButton";
import { useFormSubmission } from "../../features/auth/hooks/useFormSubmission";
import { useStartEmailChangeMutation } from "../../features/settings/api";
import { useProfessional } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

export function ChangeEmailScreen({ navigation }: MainScreenProps<"ChangeEmail">): ReactElement {
  const currentEmail = useProfessional().email;
  const [startEmailChange] = useStartEmailChangeMutation();
  const form = useForm({
    resolver: createFormResolver(emailChangeSchema),
    defaultValues: { email: "", password: "" },
  });
  const submission = useFormSubmission(form, async (values) => {
    const { challengeId } = await startEmailChange(values).unwrap();
    navigation.navigate("ConfirmEmail", { challengeId, email: values.email });
  });

  return (
    <Screen
      header={<ScreenHeader title="Change e-mail" subtitle="Step 1 of 2" />}
      footer={<SubmitButton label="Send code" submission={submission} />}
    >
      <AppText>
        A code goes to the new address. Until you enter it, you sign in with {currentEmail}.
      </AppText>
      <Card>
        <EmailField
          autoFocus
          control={form.control}
          name="email"
          label="New e-mail"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          enterKeyHint="send"
          onSubmitEditing={submission.submitForm}
        />
      </Card>
    </Screen>
  );
}
