import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../buttons/Button";
import { RequestErrorCard } from "../feedback/RequestErrorCard";
import { AppText } from "../primitives/AppText";
import { Row } from "../primitives/Row";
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
  cancelLabel,
  isDestructive,
  isLoading,
  error,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      <RequestErrorCard error={error} onRetry={onConfirm} />
      <Row>
        <Button
          grow
          variant="outlined"
          label={cancelLabel ?? t("actions.notNow")}
          onPress={onClose}
        />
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
