import type { SessionSummary } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isNotFoundError } from "../../../api/errors";
import { showToast } from "../../../components/feedback/Toast";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { useRevokeSessionMutation } from "../api";

type Props = { session: SessionSummary; onClose: () => void };

export function SignOutOtherPhoneSheet({ session, onClose }: Props): ReactElement {
  const { t } = useTranslation("settings");
  const [revokeSession] = useRevokeSessionMutation();
  const revocation = useRetryableTask(async (sessionId: string) => {
    const { error } = await revokeSession(sessionId);
    // A retry after a lost response finds the session already ended.
    if (error && !isNotFoundError(error)) throw error;
    showToast(t("phones.signedOut"));
    onClose();
  });
  const name = session.deviceName;

  return (
    <ConfirmSheet
      isDestructive
      title={name ? t("phones.namedSheetTitle", { name }) : t("phones.unnamedSheetTitle")}
      message={t("phones.sheetMessage")}
      confirmLabel={t("phones.signOut")}
      isLoading={revocation.isRunning}
      error={revocation.error}
      onConfirm={() => void revocation.runTask(session.id)}
      onClose={onClose}
    />
  );
}
