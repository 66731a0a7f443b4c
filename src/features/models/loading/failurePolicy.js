import {isRateLimit} from '../../../errors';

export const CHECK_INTERVAL_MS = 5000;
export const STALE_FAILURE_COUNT = 3;

const MAX_RETRY_DELAY_MS = 5 * 60_000;

// These follow a successful export, which counts against the CAD API quota.
const QUOTA_SPENDING_CODES = [
  'model/corrupt-export',
  'model/too-large',
  'storage/full',
  'unexpected',
];
const MAX_QUOTA_SPENDING_FAILURE_COUNT = 10;

const TRANSIENT_CODES = [
  'cad/unavailable',
  'model/parts-unavailable',
  'network/unreachable',
  'server/internal',
];

/**
 * A run of consecutive failures. Times are in epoch milliseconds.
 *
 * @typedef {object} Failure
 * @property {string} code The error code of the last one.
 * @property {number} count
 * @property {?number} rateLimitEndsAt
 * @property {number} retryAt When the backoff ends. Infinity if it never does.
 */

/** True if a later attempt can succeed without an edit or an action by the user. */
export function isTransient({code}) {
  return TRANSIENT_CODES.includes(code);
}

/** True if the next two attempts would fail too, so the model is stale at once. */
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
function getBackoffMs({code}, failureCount) {
  if (
    QUOTA_SPENDING_CODES.includes(code) &&
    failureCount >= MAX_QUOTA_SPENDING_FAILURE_COUNT
  ) {
    return Infinity;
  }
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
    retryAt: timestamp + getBackoffMs(error, count),
  };
}

/** Ends the backoff of `failure`, if any, but not its rate limit. */
export function skipBackoff(failure) {
  return failure && {...failure, retryAt: 0};
}

export function canRetry(failure, timestamp) {
  return !failure || timestamp >= (failure.rateLimitEndsAt ?? failure.retryAt);
}
