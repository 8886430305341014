import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useDeviceLocale } from '@/contexts/LocaleContext';
import { useNow } from '@/hooks/useNow';
import { getOffset } from '@/lib/domain/zones';
import { getTimeZoneLabel } from '@/lib/locations/timeZones';

/** Names the viewer's zone while the device's clock shows another time. */
export function TimeZoneNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { timeZone } = useHouseholdView().user;
  const deviceTimeZone = useDeviceLocale().timeZone;
  const now = useNow();
  if (getOffset(timeZone, now) === getOffset(deviceTimeZone, now)) return null;

  const city = getTimeZoneLabel(timeZone, t);
  return <Notice icon={Globe} tint="slate" text={t('calendar.timeZone', { city })} />;
}
