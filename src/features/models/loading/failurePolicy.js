import {isRateLimit} from '../../../errors';

export const CHECK_INTERVAL_MS = 5000;
export const STALE_FAILURE_COUNT = 3;

const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** True when a third attempt could not succeed, so there is no use in waiting. */
function isConclusive({code, details}) {
  return isRateLimit({code})
    ? details.retryAfterMs > CHECK_INTERVAL_MS * (STALE_FAILURE_COUNT - 1)
    : [
        'cad/quota-exceeded',
        'cad/no-access',
        'cad/export-not-permitted',
        'storage/full',
      ].includes(code);
}

/** Returns the `{error, count}` of a run of failures that `error` continues. */
export function addFailure(previousFailure, error) {
  const count = (previousFailure?.count ?? 0) + 1;
  return {
    error,
    count: isConclusive(error) ? Math.max(count, STALE_FAILURE_COUNT) : count,
    rateLimitEndsAt: isRateLimit(error)
      ? Date.now() + error.details.retryAfterMs
      : null,
  };
}

/**
 * When a failed download of the same microversion is next attempted. An attempt can
 * spend CAD API quota, so a stale model backs off, and a model that never
 * appeared waits for the user's Retry.
 */
export function getRetryTime({error, count, rateLimitEndsAt}, isOnScreen) {
  if (rateLimitEndsAt) {
    return rateLimitEndsAt;
  }
  if (!isOnScreen) {
    return error.code === 'model/not-downloaded' ? Date.now() : Infinity;
  }
  const staleCount = Math.max(count - STALE_FAILURE_COUNT, 0);
  const delayMs = (2 ** staleCount - 1) * CHECK_INTERVAL_MS;
  return Date.now() + Math.min(delayMs, MAX_RETRY_DELAY_MS);
}

/** A new microversion ends the backoff after `failure`, but not a rate limit. */
export function canRetry(failure, microversionId) {
  if (!failure) {
    return true;
  }
  const {triggerId, retryAt, rateLimitEndsAt} = failure;
  const backoffEndsAt = microversionId === triggerId ? retryAt : 0;
  return Date.now() >= (rateLimitEndsAt ?? backoffEndsAt);
}
