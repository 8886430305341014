import isDeepEqual from 'fast-deep-equal';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import type { DeviceLocale } from '@/lib/adapters/types';
import { createFormatter, type Formatter } from '@/lib/formatting/createFormatter';

import { useServices } from './ServicesContext';

interface LocaleValue {
  deviceLocale: DeviceLocale;
  formatter: Formatter;
}

const LocaleContext = createContext<LocaleValue | null>(null);

/** Reads the device's locale settings once, and again whenever the app returns to the foreground. */
export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const { adapters } = useServices();
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const [deviceLocale, setDeviceLocale] = useState(() => adapters.getDeviceLocale());

  useEffect(
    () =>
      adapters.subscribeToForeground(() => {
        const currentLocale = adapters.getDeviceLocale();
        if (!isDeepEqual(currentLocale, deviceLocale)) setDeviceLocale(currentLocale);
      }),
    [adapters, deviceLocale],
  );

  const value = useMemo(() => {
    const { uses24HourClock } = deviceLocale;
    return { deviceLocale, formatter: createFormatter({ t, language, uses24HourClock }) };
  }, [t, language, deviceLocale]);

  return <LocaleContext value={value}>{children}</LocaleContext>;
}

function useLocale(): LocaleValue {
  const value = use(LocaleContext);
  if (!value) throw new Error('A locale hook was called outside LocaleProvider.');
  return value;
}

export function useDeviceLocale(): DeviceLocale {
  return useLocale().deviceLocale;
}

export function useFormatter(): Formatter {
  return useLocale().formatter;
}
