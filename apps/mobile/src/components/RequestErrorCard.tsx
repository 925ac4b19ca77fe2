import type { ReactElement } from "react";
import { getErrorMessage, isRetryableError } from "../api/errors";
import { AlertCard } from "./AlertCard";
import { Button } from "./Button";

type Props = { error: unknown; onRetry: () => void };

/** Inline failure of a request. Retry appears only when repeating the request can succeed. */
export function RequestErrorCard({ error, onRetry }: Props): ReactElement | null {
  if (!error) return null;
  return (
    <AlertCard tone="danger" title={getErrorMessage(error)}>
      {isRetryableError(error) && (
        <Button compact variant="outlined" label="Retry" onPress={onRetry} />
      )}
    </AlertCard>
  );
}
