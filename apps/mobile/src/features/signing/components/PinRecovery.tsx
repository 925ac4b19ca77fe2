import { passwordConfirmationSchema, type Challenge } from "@rubrica/clinical/accounts";
import { useState, type ReactElement } from "react";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { PasswordField } from "../../../forms/CredentialFields";
import { SubmitButton } from "../../../forms/SubmitButton";
import { useFormSubmission } from "../../../forms/useFormSubmission";
import { useSchemaForm } from "../../../forms/useSchemaForm";
import { useStartPinRecoveryMutation } from "../api";
import { PinResetForm } from "./PinResetForm";

type Props = { onSaved: () => void; onCancel: () => void };

/** Takes the password, then an e-mailed code and the new PIN. */
export function PinRecovery({ onSaved, onCancel }: Props): ReactElement {
  const [challenge, setChallenge] = useState<Challenge | null>(null);
  const [startPinRecovery] = useStartPinRecoveryMutation();
  const form = useSchemaForm(passwordConfirmationSchema, { password: "" });
  const submission = useFormSubmission(form, async (values) => {
    setChallenge(await startPinRecovery(values).unwrap());
  });

  if (challenge) return <PinResetForm {...challenge} onSaved={onSaved} onCancel={onCancel} />;

  return (
    <Screen
      header={<ScreenHeader title="Reset PIN" subtitle="Step 1 of 2" onBack={onCancel} />}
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
          enterKeyHint="send"
          onSubmitEditing={submission.submitForm}
        />
      </Card>
    </Screen>
  );
}
