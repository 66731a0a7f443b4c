export const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

/** Retries without limit: after 5 s, after 30 s, then every 2 min. */
export function getBackoffDelayMs({failureCount}) {
  return RETRY_DELAYS_MS[failureCount - 1] ?? RETRY_DELAYS_MS.at(-1);
}
