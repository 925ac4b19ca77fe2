import { emailChangeSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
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
  const { t } = useTranslation("settings");
  const currentEmail = useProfessional().email;
  const [startEmailChange] = useStartEmailChangeMutation();
  const form = useSchemaForm(emailChangeSchema, { email: "", password: "" });
  const submission = useFormSubmission(form, async (values) => {
    const { challengeId } = await startEmailChange(values).unwrap();
    navigation.navigate("ConfirmEmail", { challengeId, email: values.email });
  });

  return (
    <Screen
      header={<ScreenHeader title={t("email.title")} subtitle={t("email.firstStep")} />}
      footer={<SubmitButton label={t("email.sendCode")} submission={submission} />}
    >
      <AppText>{t("email.explanation", { email: currentEmail })}</AppText>
      <Card>
        <EmailAndPasswordFields
          form={form}
          emailProps={{ autoFocus: true, label: t("email.newEmail") }}
          onSubmit={submission.submitForm}
        />
      </Card>
    </Screen>
  );
}
