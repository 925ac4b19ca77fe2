import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage, isRetryableError } from "../../api/errors";
import { Button } from "../buttons/Button";
import { AlertCard } from "./AlertCard";

type Props = { error: unknown; onRetry: () => void };

/** Inline failure of a request. Retry appears only when repeating the request can succeed. */
export function RequestErrorCard({ error, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <AlertCard tone="danger" title={getErrorMessage(error)}>
      {isRetryableError(error) && (
        <Button compact variant="outlined" label={t("actions.retry")} onPress={onRetry} />
      )}
    </AlertCard>
  );
}
