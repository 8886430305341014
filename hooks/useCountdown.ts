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
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    let cancelTimer = clock.startTimer(updateCount, SECOND_MS);
    function updateCount(): void {
      const seconds = durationSeconds - Math.round((clock.now() - startedAt) / SECOND_MS);
      setRemainingSeconds(Math.max(0, seconds));
      if (seconds > 0) cancelTimer = clock.startTimer(updateCount, SECOND_MS);
    }
    return () => cancelTimer();
  }, [clock, durationSeconds, startedAt]);

  function restart(): void {
    setStartedAt(clock.now());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restart };
}
