import { emailChangeSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { AppText } from "../../components/primitives/AppText";
import { Card } from "../../components/primitives/Card";
import { useStartEmailChangeMutation } from "../../features/settings/api";
import { EmailAndPasswordFields } from "../../forms/CredentialFields";
import { SubmitButton } from "../../forms/SubmitButton";
import { useFormSubmission } from "../../forms/useFormSubmission";
import { useSchemaForm } from "../../forms/useSchemaForm";
import { useProfessional } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

export function ChangeEmailScreen({ navigation }: MainScreenProps<"ChangeEmail">): ReactElement {
  const currentEmail = useProfessional().email;
  const [startEmailChange] = useStartEmailChangeMutation();
  const form = useSchemaForm(emailChangeSchema, { email: "", password: "" });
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
        <EmailAndPasswordFields
          form={form}
          emailProps={{ autoFocus: true, label: "New e-mail" }}
          onSubmit={submission.submitForm}
        />
      </Card>
    </Screen>
  );
}
