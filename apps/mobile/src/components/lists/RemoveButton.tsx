import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../buttons/IconButton";
import { ConfirmSheet } from "../sheets/ConfirmSheet";

export type RemovalQuestion = { title: string; message: string };

type Props = {
  /** Completes "Remove …". */
  itemName: string;
  /** Asked before removal. Omit it for an item that holds nothing typed. */
  question?: RemovalQuestion;
  onRemove: () => void;
};

export function RemoveButton({ itemName, question, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval(): void {
    setIsConfirming(false);
    onRemove();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        tone="danger"
        label={t("itemControls.remove", { itemName })}
        onPress={question ? () => setIsConfirming(true) : onRemove}
      />
      {isConfirming && question && (
        <ConfirmSheet
          {...question}
          isDestructive
          confirmLabel={t("actions.remove")}
          cancelLabel={t("actions.keep")}
          onConfirm={confirmRemoval}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
