import isDeepEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { DeviceLocale } from '@/lib/adapters/types';

/** Returns the device's locale settings, read again whenever the app returns to the foreground. */
export function useDeviceLocale(): DeviceLocale {
  const { adapters } = useServices();
  const [locale, setLocale] = useState(() => adapters.getDeviceLocale());
  useEffect(
    () =>
      adapters.subscribeToForeground(() => {
        const currentLocale = adapters.getDeviceLocale();
        if (!isDeepEqual(currentLocale, locale)) setLocale(currentLocale);
      }),
    [adapters, locale],
  );
  return locale;
}
