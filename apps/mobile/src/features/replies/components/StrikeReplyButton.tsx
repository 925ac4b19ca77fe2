import type { Reply } from "@rubrica/clinical/replies";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useReplyActions } from "../hooks/useReplyActions";

export function StrikeReplyButton({ reply }: { reply: Reply }): ReactElement {
  const { t } = useTranslation(["replies", "common"]);
  const { runAction, isRunning, error } = useReplyActions(reply);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerTinted"
        label={t("strike.open")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("strike.title")}
          message={t("strike.message")}
          confirmLabel={t("strike.confirm")}
          cancelLabel={t("common:actions.keep")}
          isLoading={isRunning}
          error={error}
          onConfirm={() => void runAction("strike")}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
