import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { useResendEmailCodeMutation } from "../api";

type Props = { challengeId: string; onSent: () => void };

export function NewCodeButton({ challengeId, onSent }: Props): ReactElement {
  const { t } = useTranslation("auth");
  const [resendEmailCode, { isLoading, isSuccess, error }] = useResendEmailCodeMutation();

  async function sendNewCode(): Promise<void> {
    const result = await resendEmailCode({ challengeId });
    if (!result.error) onSent();
  }

  return (
    <>
      {isSuccess && <AlertCard tone="success" title={t("emailCode.resent")} />}
      <RequestErrorCard error={error} onRetry={sendNewCode} />
      <Button
        variant="link"
        label={t("emailCode.resend")}
        isLoading={isLoading}
        onPress={sendNewCode}
      />
    </>
  );
}
