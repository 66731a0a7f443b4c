import {RETRY_DELAYS_MS} from '../../../outbox';

const PERMANENT_ERROR_CODES = [
  'cad/no-access',
  'cad/write-access-required',
  'comment/deleted',
  'comment/not-permitted',
  'comment/picture-unreadable',
  'comment/resolve-not-permitted',
];
// The attempt that holds the lease may still be running, and release it early.
const LEASE_POLL_INTERVAL_MS = 30_000;

/**
 * Whether the server refused the send because an earlier attempt holds the
 * comment's lease. That uses no attempt, so retries outlast a crashed function.
 */
export function isLeaseError(error) {
  return error.code === 'comment/lease-held';
}

/** Returns the wait after a failed send, or null if no retry follows. */
export function getRetryDelayMs({entry, error}) {
  if (isLeaseError(error)) {
    return Math.min(error.details.retryAfterMs, LEASE_POLL_INTERVAL_MS);
  }
  // The stored count survives a restart.
  const backoffMs = RETRY_DELAYS_MS[entry.attemptCount];
  if (backoffMs === undefined || PERMANENT_ERROR_CODES.includes(error.code)) {
    return null;
  }
  return Math.max(backoffMs, error.details?.retryAfterMs ?? 0);
}
