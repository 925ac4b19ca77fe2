import { passwordChangeSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/feedback/Toast";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { AppText } from "../../components/primitives/AppText";
import { Card } from "../../components/primitives/Card";
import { useChangePasswordMutation } from "../../features/settings/api";
import { PasswordField } from "../../forms/CredentialFields";
import { SubmitButton } from "../../forms/SubmitButton";
import { useFormSubmission } from "../../forms/useFormSubmission";
import { useSchemaForm } from "../../forms/useSchemaForm";
import type { MainScreenProps } from "../../types/navigation";

export function ChangePasswordScreen({
  navigation,
}: MainScreenProps<"ChangePassword">): ReactElement {
  const { t } = useTranslation("settings");
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: "", password: "" });
  const submission = useFormSubmission(form, async (values) => {
    await changePassword(values).unwrap();
    showToast(t("password.saved"));
    navigation.goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={t("password.title")} />}
      footer={<SubmitButton label={t("password.submit")} submission={submission} />}
    >
      <AppText>{t("password.explanation")}</AppText>
      <Card>
        <PasswordField
          autoFocus
          control={form.control}
          name="currentPassword"
          label={t("password.currentPassword")}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField
          isNew
          control={form.control}
          name="password"
          label={t("password.newPassword")}
          onSubmitEditing={submission.submitForm}
        />
      </Card>
    </Screen>
  );
}
