import { useState, type ReactElement } from "react";
import { ConfirmSheet } from "./ConfirmSheet";
import { IconButton } from "./IconButton";

export type RemovalQuestion = { title: string; message: string };

type Props = {
  /** Completes "Remove …". */
  itemName: string;
  /** Asked before removal. Omit it for an item that holds nothing typed. */
  question?: RemovalQuestion;
  onRemove: () => void;
};

export function RemoveButton({ itemName, question, onRemove }: Props): ReactElement {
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
        label={`Remove ${itemName}`}
        onPress={question ? () => setIsConfirming(true) : onRemove}
      />
      {isConfirming && question && (
        <ConfirmSheet
          {...question}
          isDestructive
          confirmLabel="Remove"
          cancelLabel="Keep"
          onConfirm={confirmRemoval}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
