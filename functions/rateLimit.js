import {LRUCache} from 'lru-cache';
import {AppError} from './shared/AppError.js';

const MAX_TRACKED_CALLER_COUNT = 10_000;
const RETRY_AFTER_MS = 5000;

export const DEFAULT_RATE_LIMIT = {burstCallCount: 120, callsPerSecond: 1};

/** The burst covers four models of 480 studios, at three calls a studio. */
export const CAD_PROXY_RATE_LIMIT = {burstCallCount: 6000, callsPerSecond: 10};

/**
 * Returns `countCall(callerKey)`, which throws `request/rate-limited` when the
 * caller's token bucket is empty. Each instance has its own buckets, so that a
 * call costs no database write; `maxInstances` bounds their sum.
 */
export function createRateLimiter({burstCallCount, callsPerSecond}) {
  const bucketsByCallerKey = new LRUCache({max: MAX_TRACKED_CALLER_COUNT});

  return function countCall(callerKey, nowMs = performance.now()) {
    const bucket = bucketsByCallerKey.get(callerKey) ?? {
      tokenCount: burstCallCount,
      updatedAtMs: nowMs,
    };
    const refillCount = ((nowMs - bucket.updatedAtMs) / 1000) * callsPerSecond;
    const tokenCount = Math.min(
      bucket.tokenCount + refillCount,
      burstCallCount,
    );
    if (tokenCount < 1) {
      throw new AppError(
        'request/rate-limited',
        `Caller ${callerKey} exceeded ${burstCallCount} calls plus ${callsPerSecond} a second.`,
        {retryAfterMs: RETRY_AFTER_MS},
      );
    }
    bucketsByCallerKey.set(callerKey, {
      tokenCount: tokenCount - 1,
      updatedAtMs: nowMs,
    });
  };
}
