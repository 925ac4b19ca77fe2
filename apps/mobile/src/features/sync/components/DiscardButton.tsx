import { useState, type ReactElement } from "react";
import { IconButton } from "../../../components/buttons/IconButton";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";

type Props = { warning: string; onDiscard: () => void };

export function DiscardButton({ warning, onDiscard }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        tone="danger"
        label="Discard"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Discard this work?"
          message={warning}
          confirmLabel="Discard"
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
