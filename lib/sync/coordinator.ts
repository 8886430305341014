/** Decides when to sync: one run at a time, then a retry after a failure or a slow poll. */
import type { Clock } from '@/lib/adapters/types';
import { ApiError } from '@/lib/api/ApiError';

import { getBackoffDelay } from './backoff';
import { createMutex } from './mutex';

export const SLOW_RUN_THRESHOLD_MS = 5_000;
export const POLL_INTERVAL_MS = 60_000;

interface CoordinatorOptions {
  clock: Clock;
  exchangeChanges(): Promise<void>;
  setOffline(isOffline: boolean): void;
}

export interface Coordinator {
  /** Resolves after a run that began after this call, or at once during a `Retry-After` delay. */
  requestSync(): Promise<void>;
  /** Runs `operation`, which calls `runSync` as it needs, while no other run is in progress. */
  runExclusive(operation: (runSync: () => Promise<void>) => Promise<void>): Promise<void>;
  /** Turns the retries and the poll on or off. */
  setTimersEnabled(isEnabled: boolean): void;
}

export function createCoordinator({
  clock,
  exchangeChanges,
  setOffline,
}: CoordinatorOptions): Coordinator {
  const runExclusive = createMutex();
  let waitingRun: Promise<void> | null = null;
  let failureCount = 0;
  /** The `Retry-After` delay of the last run. */
  let throttle = { since: 0, durationMs: 0 };
  let areTimersEnabled = false;
  let cancelTimer: (() => void) | undefined;

  function getRemainingThrottleMs(): number {
    const elapsedMs = clock.now() - throttle.since;
    // The elapsed time is negative after the device's clock was set back.
    return elapsedMs < 0 ? 0 : Math.max(0, throttle.durationMs - elapsedMs);
  }

  function scheduleNextRun(): void {
    cancelTimer?.();
    if (!areTimersEnabled) return;
    const delayMs = failureCount === 0 ? POLL_INTERVAL_MS : getBackoffDelay(failureCount);
    cancelTimer = clock.startTimer(() => void requestSync(), getRemainingThrottleMs() + delayMs);
  }

  async function runSync(): Promise<void> {
    const cancelSlowTimer = clock.startTimer(() => setOffline(true), SLOW_RUN_THRESHOLD_MS);
    try {
      await exchangeChanges();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : null;
      throttle = { since: clock.now(), durationMs: retryAfterMs ?? 0 };
      throw error;
    } finally {
      cancelSlowTimer();
      setOffline(failureCount > 0);
      scheduleNextRun();
    }
  }

  function requestSync(): Promise<void> {
    waitingRun ??= runExclusive(async () => {
      waitingRun = null;
      if (getRemainingThrottleMs() > 0) scheduleNextRun();
      // `runSync` has reported the failure and scheduled the retry.
      else await runSync().catch(() => undefined);
    });
    return waitingRun;
  }

  return {
    requestSync,
    runExclusive: (operation) => runExclusive(() => operation(runSync)),
    setTimersEnabled(isEnabled) {
      areTimersEnabled = isEnabled;
      scheduleNextRun();
    },
  };
}
