import { passwordChangeSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { createFormResolver } from "../../api/createFormResolver";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { showToast } from "../../components/Toast";
import { PasswordField } from "../../features/auth/components/CredentialFields";
import { SubmitButton } from "../../features/auth/components/SubmitButton";
import { useFormSubmission } from "../../features/auth/hooks/useFormSubmission";
import { useChangePasswordMutation } from "../../features/settings/api";
import type { MainScreenProps } from "../../types/navigation";

export function ChangePasswordScreen({
  navigation,
}: MainScreenProps<"ChangePassword">): ReactElement {
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: createFormResolver(passwordChangeSchema),
    defaultValues: { currentPassword: "", password: "" },
  });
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
          enterKeyHint="done"
          onSubmitEditing={submission.submitForm}
        />
      </Card>
    </Screen>
  );
}
