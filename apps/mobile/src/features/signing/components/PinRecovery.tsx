import { passwordConfirmationSchema, type Challenge } from "@rubrica/clinical/accounts";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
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
  const { t } = useTranslation("signing");
  const [challenge, setChallenge] = useState<Challenge | null>(null);
  const [startPinRecovery] = useStartPinRecoveryMutation();
  const form = useSchemaForm(passwordConfirmationSchema, { password: "" });
  const submission = useFormSubmission(form, async (values) => {
    setChallenge(await startPinRecovery(values).unwrap());
  });

  if (challenge) return <PinResetForm {...challenge} onSaved={onSaved} onCancel={onCancel} />;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t("pinRecovery.title")}
          subtitle={t("pinRecovery.firstStep")}
          onBack={onCancel}
        />
      }
      footer={<SubmitButton label={t("pinRecovery.sendCode")} submission={submission} />}
    >
      <AppText>{t("pinRecovery.explanation")}</AppText>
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
