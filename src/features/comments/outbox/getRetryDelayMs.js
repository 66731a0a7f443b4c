const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const PERMANENT_ERROR_CODES = ['comment/not-permitted', 'cad/no-access'];

/** Returns the wait after a failed attempt, or null if no retry follows. */
export function getRetryDelayMs(error, earlierAttemptCount) {
  const backoffMs = RETRY_DELAYS_MS[earlierAttemptCount];
  if (backoffMs === undefined || PERMANENT_ERROR_CODES.includes(error.code)) {
    return null;
  }
  return Math.max(backoffMs, error.details?.retryAfterMs ?? 0);
}
