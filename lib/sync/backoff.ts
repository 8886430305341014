const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/**
 * Returns the delay after `failureCount` consecutive failures. It is a random point in the upper
 * half of an exponential limit, so that phones do not all return at once after an outage.
 */
export function getBackoffDelay(failureCount: number): number {
  const limit = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round((limit * (1 + Math.random())) / 2);
}
