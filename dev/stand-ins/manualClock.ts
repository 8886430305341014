import type { Clock } from '@/lib/adapters/types';
import type { Instant } from '@/lib/domain/zones';

export interface ManualClock extends Clock {
  /** Moves time forward and calls the timers that become due, in order. */
  advance(durationMs: number): void;
  /** Returns the remaining delay of each running timer, in ascending order. */
  listTimerDelays(): number[];
}

export function createManualClock(startInstant: Instant): ManualClock {
  let now = startInstant;
  const timers = new Set<{ dueAt: Instant; callback: () => void }>();
  const listTimers = () => [...timers].sort((first, second) => first.dueAt - second.dueAt);

  return {
    now: () => now,

    startTimer(callback, delayMs) {
      const timer = { dueAt: now + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    advance(durationMs) {
      const endInstant = now + durationMs;
      for (let [timer] = listTimers(); timer && timer.dueAt <= endInstant; [timer] = listTimers()) {
        timers.delete(timer);
        now = timer.dueAt;
        timer.callback();
      }
      now = endInstant;
    },

    listTimerDelays: () => listTimers().map(({ dueAt }) => dueAt - now),
  };
}
