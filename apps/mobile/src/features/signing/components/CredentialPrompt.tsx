import type { SigningCredential } from "@rubrica/clinical/accounts";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isRequestError, type RequestError } from "../../../api/errors";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { showToast } from "../../../components/feedback/Toast";
import { Checkbox } from "../../../components/fields/Checkbox";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { useBiometrics } from "../hooks/useBiometrics";
import { PinPad } from "./PinPad";

type Props = {
  /** Shown by the phone's biometric prompt. */
  promptMessage: string;
  onSubmit: (credential: SigningCredential) => Promise<void>;
};

/** Asks for biometrics on mount when they are enabled, with the PIN pad as the fallback. */
export function CredentialPrompt({ promptMessage, onSubmit }: Props): ReactElement {
  const { t } = useTranslation("signing");
  const biometrics = useBiometrics();
  const [isEnrolmentChecked, setIsEnrolmentChecked] = useState(false);
  const canUseBiometrics = biometrics.status === "enabled";
  const canEnrol = biometrics.status === "undecided";

  async function handleRefusal({ code, message }: RequestError): Promise<void> {
    if (code === "wrong_signing_secret") await biometrics.disableBiometrics("undecided");
    // The sign-out unmounts this prompt, so the reason needs a toast.
    if (code === "too_many_wrong_pins") showToast(message, "error");
  }

  async function enrolAndSubmit(credential: SigningCredential): Promise<void> {
    if (credential.pin && canEnrol && isEnrolmentChecked) {
      await biometrics.enableBiometrics(credential.pin);
    }
    await onSubmit(credential);
  }

  const submission = useRetryableTask(async (credential: SigningCredential) => {
    try {
      await enrolAndSubmit(credential);
    } catch (error) {
      if (isRequestError(error)) await handleRefusal(error);
      throw error;
    }
  });

  async function submitWithBiometrics(): Promise<void> {
    const signingSecret = await biometrics.readSigningSecret(promptMessage);
    if (signingSecret) await submission.runTask({ signingSecret });
  }

  const promptOnMount = useEffectEvent(() => {
    if (canUseBiometrics) void submitWithBiometrics();
  });
  useEffect(() => promptOnMount(), []);

  return (
    <>
      <RequestErrorCard error={submission.error} onRetry={submission.retryTask} />
      {canEnrol && (
        <Checkbox
          label={t("biometrics.offer")}
          isChecked={isEnrolmentChecked}
          onChange={setIsEnrolmentChecked}
        />
      )}
      <PinPad
        isBusy={submission.isRunning}
        onComplete={(pin) => void submission.runTask({ pin })}
        onUseBiometrics={canUseBiometrics ? submitWithBiometrics : undefined}
      />
    </>
  );
}
