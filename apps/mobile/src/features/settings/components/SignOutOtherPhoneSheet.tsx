import type { SessionSummary } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { isNotFoundError } from "../../../api/errors";
import { showToast } from "../../../components/feedback/Toast";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { useRevokeSessionMutation } from "../api";

type Props = { session: SessionSummary; onClose: () => void };

export function SignOutOtherPhoneSheet({ session, onClose }: Props): ReactElement {
  const [revokeSession] = useRevokeSessionMutation();
  const revocation = useRetryableTask(async (sessionId: string) => {
    const { error } = await revokeSession(sessionId);
    // A retry after a lost response finds the session already ended.
    if (error && !isNotFoundError(error)) throw error;
    showToast("Phone signed out.");
    onClose();
  });

  return (
    <ConfirmSheet
      isDestructive
      title={`Sign out ${session.deviceName ?? "that phone"}?`}
      message="It can no longer sign, send or load anything. The records stored on it are erased when it next connects, except work that has not synced, which stays encrypted."
      confirmLabel="Sign out"
      isLoading={revocation.isRunning}
      error={revocation.error}
      onConfirm={() => void revocation.runTask(session.id)}
      onClose={onClose}
    />
  );
}
