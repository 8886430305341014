import { useRef } from 'react';

/** Returns `action`, guarded so that a call while another is pending (a double tap) is ignored. */
export function useSingleFlight<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  const isPending = useRef(false);
  return async (...args) => {
    if (isPending.current) return;
    isPending.current = true;
    try {
      await action(...args);
    } finally {
      isPending.current = false;
    }
  };
}
