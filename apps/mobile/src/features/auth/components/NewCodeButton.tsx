import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { RequestErrorCard } from "../../../components/RequestErrorCard";
import { showToast } from "../../../components/Toast";
import { useResendEmailCodeMutation } from "../api";

type Props = { challengeId: string; onSent: () => void };

export function NewCodeButton({ challengeId, onSent }: Props): ReactElement {
  const [resendEmailCode, { isLoading, error }] = useResendEmailCodeMutation();

  async function sendNewCode(): Promise<void> {
    const result = await resendEmailCode({ challengeId });
    if (result.error) return;
    showToast("A new code is on its way.");
    onSent();
  }

  return (
    <>
      <RequestErrorCard error={error} onRetry={sendNewCode} />
      <Button variant="link" label="Send a new code" isLoading={isLoading} onPress={sendNewCode} />
    </>
  );
}
