import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { showToast } from "../../../components/feedback/Toast";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useAppDispatch } from "../../../store/hooks";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import type { AttachmentKey } from "../api";
import { withdrawAttachment } from "../attachmentThunks";

type Props = AttachmentKey & { onWithdrawn: () => void };

export function WithdrawFileButton({ patientId, id, onWithdrawn }: Props): ReactElement {
  const { t } = useTranslation(["attachments", "common"]);
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useRetryableTask<void>(async () => {
    await dispatch(withdrawAttachment({ patientId, id }));
    setIsConfirming(false);
    showToast(t("withdrawal.done"));
    onWithdrawn();
  });

  return (
    <>
      <Button
        variant="dangerTinted"
        label={t("withdrawal.open")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("withdrawal.title")}
          message={t("withdrawal.warning")}
          confirmLabel={t("withdrawal.confirm")}
          cancelLabel={t("common:actions.keep")}
          isLoading={withdrawal.isRunning}
          error={withdrawal.error}
          onConfirm={() => void withdrawal.runTask()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
