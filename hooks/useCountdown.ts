import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

const SECOND_MS = 1000;

interface Countdown {
  remainingSeconds: number;
  restart(): void;
}

/** Counts down from mounting. It reads the clock, so time spent in the background counts. */
export function useCountdown(durationSeconds: number): Countdown {
  const { clock } = useServices().adapters;
  const [startedAt, setStartedAt] = useState(() => clock.now());
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.floor(Math.max(0, now - startedAt) / SECOND_MS);
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) return clock.startTimer(() => setNow(clock.now()), SECOND_MS);
  }, [clock, isRunning, now]);

  return { remainingSeconds, restart: () => setStartedAt(clock.now()) };
}
