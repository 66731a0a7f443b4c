import {isRateLimit} from '../../../errors';

export const CHECK_INTERVAL_MS = 5000;
export const STALE_FAILURE_COUNT = 3;

const MAX_RETRY_DELAY_MS = 5 * 60_000;

/**
 * A run of consecutive failures. Times are in epoch milliseconds.
 *
 * @typedef {object} Failure
 * @property {string} code The error code of the last one.
 * @property {number} count
 * @property {?number} rateLimitEndsAt
 * @property {number} retryAt When the backoff ends.
 */

/** True when a third attempt could not succeed, so there is no use in waiting. */
function isConclusive({code, retryAfterMs}) {
  return isRateLimit({code})
    ? retryAfterMs > CHECK_INTERVAL_MS * (STALE_FAILURE_COUNT - 1)
    : [
        'cad/quota-exceeded',
        'cad/no-access',
        'cad/export-not-permitted',
        'session/no-cad-access',
        'storage/full',
      ].includes(code);
}

/** An attempt can spend CAD API quota, so a stale model backs off. */
function getBackoffMs(failureCount) {
  const staleCount = Math.max(failureCount - STALE_FAILURE_COUNT, 0);
  const delayMs = (2 ** staleCount - 1) * CHECK_INTERVAL_MS;
  return Math.min(delayMs, MAX_RETRY_DELAY_MS);
}

/**
 * Returns the Failure that `error` (`{code, retryAfterMs}`) starts or continues.
 * With `isStale`, its count is at least STALE_FAILURE_COUNT.
 */
export function addFailure(
  previousFailure,
  {error, timestamp, isStale = isConclusive(error)},
) {
  const count = Math.max(
    (previousFailure?.count ?? 0) + 1,
    isStale ? STALE_FAILURE_COUNT : 1,
  );
  return {
    code: error.code,
    count,
    rateLimitEndsAt: isRateLimit(error) ? timestamp + error.retryAfterMs : null,
    retryAt: timestamp + getBackoffMs(count),
  };
}

/** Ends the backoff of `failure`, if any, but not its rate limit. */
export function skipBackoff(failure) {
  return failure && {...failure, retryAt: 0};
}

export function canRetry(failure, timestamp) {
  return !failure || timestamp >= (failure.rateLimitEndsAt ?? failure.retryAt);
}
