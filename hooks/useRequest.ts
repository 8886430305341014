import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/lib/api/describeError';
import { playWarningHaptic } from '@/lib/haptics';

interface RequestTracker {
  isPending: boolean;
  /** Why the latest operation failed, in the user's words. */
  errorMessage?: string;
  /** Runs `operation` unless one is pending. Resolves to true when it ran and succeeded. */
  run(operation: () => Promise<void>): Promise<boolean>;
  clearError(): void;
}

/** Tracks an operation that waits for the server. */
export function useRequest(): RequestTracker {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // A second tap can arrive before `isPending` has disabled its control.
  const isRunning = useRef(false);

  async function run(operation: () => Promise<void>): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsPending(true);
    setErrorMessage(undefined);
    try {
      await operation();
      return true;
    } catch (error) {
      playWarningHaptic();
      setErrorMessage(describeError(error, t));
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { isPending, errorMessage, run, clearError: () => setErrorMessage(undefined) };
}
