import { zodResolver } from "@hookform/resolvers/zod";
import { passwordConfirmationSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { PasswordField } from "../../features/auth/components/CredentialFields";
import { SubmitButton } from "../../features/auth/components/SubmitButton";
import { useFormSubmission } from "../../features/auth/hooks/useFormSubmission";
import { useStartPinRecoveryMutation } from "../../features/signing/api";
import type { MainScreenProps } from "../../types/navigation";

export function PinRecoveryScreen({ navigation }: MainScreenProps<"PinRecovery">): ReactElement {
  const [startPinRecovery] = useStartPinRecoveryMutation();
  const form = useForm({
    resolver: zodResolver(passwordConfirmationSchema),
    defaultValues: { password: "" },
  });
  const submission = useFormSubmission(form, async (values) => {
    navigation.replace("PinReset", await startPinRecovery(values).unwrap());
  });

  return (
    <Screen
      header={<ScreenHeader title="Reset PIN" subtitle="Step 1 of 2" />}
      footer={<SubmitButton label="Send code" submission={submission} />}
    >
      <AppText>
        A new PIN takes your password and an e-mailed code. Your other phones will be signed out.
      </AppText>
      <Card>
        <PasswordField
          autoFocus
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
