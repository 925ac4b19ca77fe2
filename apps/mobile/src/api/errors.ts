import type { ErrorBody } from "@rubrica/clinical/common";
import { t } from "i18next";

/** `status` is the HTTP status, or null when the API did not answer. */
export type RequestError = ErrorBody & { status: number | null; retryAfterSeconds?: number };

export function isRequestError(error: unknown): error is RequestError {
  return typeof error === "object" && error !== null && "status" in error && "code" in error;
}

/** True when the API was unreachable or timed out. */
export function isConnectionError(error: unknown): boolean {
  return isRequestError(error) && error.status === null;
}

/** True when the API was unreachable, timed out or gave a 5xx. */
export function isServerFailure(error: unknown): boolean {
  return isRequestError(error) && (error.status === null || error.status >= 500);
}

/** True when the same request can succeed within seconds. */
export function isRetryableError(error: unknown): boolean {
  return isServerFailure(error) || (isRequestError(error) && error.code === "busy");
}

export function isSignedOutError(error: unknown): boolean {
  return isRequestError(error) && error.status === 401;
}

export function isNotFoundError(error: unknown): boolean {
  return isRequestError(error) && error.status === 404;
}

/** True when the API refused the request itself, so that repeating it unchanged will not help. */
export function isRefusal(error: unknown): error is RequestError {
  return (
    isRequestError(error) &&
    !isRetryableError(error) &&
    !isSignedOutError(error) &&
    error.status !== 429
  );
}

/** True when the id of a create holds other content, stored by a request whose response was lost. */
export function isUsedIdError(error: unknown): boolean {
  return isRequestError(error) && error.code === "id_in_use";
}

export function getErrorMessage(error: unknown): string {
  return isRequestError(error) ? error.message : t("errors.unknown");
}
