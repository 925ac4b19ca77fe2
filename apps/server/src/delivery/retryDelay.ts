const MIN_DELAY_SECONDS = 2;
const MAX_DELAY_SECONDS = 15;
/** Just over a minute, so that `Retry-After: 60` gets its retry. */
const RETRY_PERIOD_SECONDS = 70;

/** The delay before the next attempt, or null when it would fall outside the retry period. */
export function getRetryDelaySeconds(
  secondsSinceFirstAttempt: number,
  retryAfterSeconds = 0,
): number | null {
  const backoffSeconds = Math.min(secondsSinceFirstAttempt, MAX_DELAY_SECONDS);
  const delaySeconds = Math.max(MIN_DELAY_SECONDS, backoffSeconds, retryAfterSeconds);
  return secondsSinceFirstAttempt + delaySeconds <= RETRY_PERIOD_SECONDS ? delaySeconds : null;
}
