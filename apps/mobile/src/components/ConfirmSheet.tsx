import type { ReactElement } from "react";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { RequestErrorCard } from "./RequestErrorCard";
import { Row } from "./Row";
import { Sheet } from "./Sheet";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: unknown;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  cancelLabel = "Not now",
  isDestructive,
  isLoading,
  error,
}: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      <RequestErrorCard error={error} onRetry={onConfirm} />
      <Row>
        <Button grow variant="outlined" label={cancelLabel} onPress={onClose} />
        <Button
          grow
          variant={isDestructive ? "danger" : "solid"}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
      </Row>
    </Sheet>
  );
}
