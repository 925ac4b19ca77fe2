import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/buttons/IconButton";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";

type Props = { warning: string; onDiscard: () => void };

export function DiscardButton({ warning, onDiscard }: Props): ReactElement {
  const { t } = useTranslation(["sync", "common"]);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        tone="danger"
        label={t("common:actions.discard")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("discardSheet.title")}
          message={warning}
          confirmLabel={t("common:actions.discard")}
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
