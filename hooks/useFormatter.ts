import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '@/lib/formatting/createFormatter';

import { useDeviceLocale } from './useDeviceLocale';

export function useFormatter(): Formatter {
  const { t, i18n } = useTranslation();
  const { uses24HourClock } = useDeviceLocale();
  const { language } = i18n;
  return useMemo(
    () => createFormatter({ t, language, uses24HourClock }),
    [t, language, uses24HourClock],
  );
}
