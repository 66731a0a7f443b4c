const MAX_RETRY_COUNT = 10;

/** React Query's `retry` for a session's background calls. A refusal is final. */
export function shouldRetryCall(failureCount, {code}) {
  return failureCount < MAX_RETRY_COUNT && !code.startsWith('session/');
}
