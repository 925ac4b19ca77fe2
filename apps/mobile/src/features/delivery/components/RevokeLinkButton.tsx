import type { Delivery } from "@rubrica/clinical/deliveries";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { showToast } from "../../../components/feedback/Toast";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useRevokeSharedLinkMutation } from "../api";

type Props = { delivery: Delivery };

export function RevokeLinkButton({ delivery }: Props): ReactElement {
  const { t } = useTranslation("delivery");
  const [revokeSharedLink, { isLoading, error, reset }] = useRevokeSharedLinkMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    reset();
  }

  async function revokeLink(): Promise<void> {
    const result = await revokeSharedLink(delivery.id);
    if (result.error) return;
    showToast(t("revocation.done"));
    closeSheet();
  }

  return (
    <>
      <Button
        compact
        variant="dangerTinted"
        label={t("revocation.action")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("revocation.title")}
          message={t("revocation.message", { count: delivery.documentCount })}
          confirmLabel={t("revocation.confirm")}
          isLoading={isLoading}
          error={error}
          onConfirm={revokeLink}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
