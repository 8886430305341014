import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { HolidayRegion } from '@/lib/api/types';

type RegionsResult =
  | { status: 'loading' }
  | { status: 'loaded'; regions: HolidayRegion[] }
  | { status: 'failed'; error: unknown };

/** Asks the server for the regions of `country` that have holidays of their own. */
export function useHolidayRegions(country: string): RegionsResult & { retry(): void } {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [response, setResponse] = useState<{ requestKey: string; result: RegionsResult }>();
  const requestKey = `${country}/${attemptCount}`;

  useEffect(() => {
    let isCurrent = true;
    function storeResult(result: RegionsResult): void {
      if (isCurrent) setResponse({ requestKey, result });
    }
    services.listHolidayRegions(country).then(
      (regions) => storeResult({ status: 'loaded', regions }),
      (error: unknown) => storeResult({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [services, country, requestKey]);

  const result: RegionsResult =
    response?.requestKey === requestKey ? response.result : { status: 'loading' };
  return { ...result, retry: () => setAttemptCount(attemptCount + 1) };
}
