import { passwordChangeSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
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
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: "", password: "" });
  const submission = useFormSubmission(form, async (values) => {
    await changePassword(values).unwrap();
    showToast("Password changed.");
    navigation.goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title="Change password" />}
      footer={<SubmitButton label="Save password" submission={submission} />}
    >
      <AppText>Your other phones will be signed out. This one stays signed in.</AppText>
      <Card>
        <PasswordField
          autoFocus
          control={form.control}
          name="currentPassword"
          label="Current password"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField
          isNew
          control={form.control}
          name="password"
          label="New password"
          onSubmitEditing={submission.submitForm}
        />
      </Card>
    </Screen>
  );
}
