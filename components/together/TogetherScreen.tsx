import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Heart from 'lucide-react-native/icons/heart';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { BackButton } from '@/components/navigation/BackButton';
import { Button, IllustratedMessage, Notice, Screen, TitleBar } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useNow } from '@/hooks/useNow';
import { getPartner } from '@/lib/domain/householdView';
import { findSharedAvailability } from '@/lib/domain/queries/sharedAvailability';

import { AvailabilityList } from './AvailabilityList';

export function TogetherScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const view = useHouseholdView();
  const now = useNow();
  const { daysOff, stretches, membersWithMissingShifts } = useMemo(
    () => findSharedAvailability(view, now),
    [view, now],
  );
  const partner = getPartner(view);
  const header = (
    <>
      <TitleBar
        title={t('together.title')}
        tagline={t('together.tagline')}
        leading={<BackButton />}
      />
      <OfflineBanner />
    </>
  );

  if (!partner) {
    return (
      <Screen header={header}>
        <IllustratedMessage
          icon={Heart}
          tint="rose"
          title={t('together.alone.title')}
          message={t('together.alone.message')}
        >
          <Button
            label={t('calendar.setup.partner.action')}
            onPress={() => router.push('/invite')}
          />
        </IllustratedMessage>
      </Screen>
    );
  }

  const areViewerShiftsMissing = membersWithMissingShifts.some(({ id }) => id === view.user.id);
  const missingShiftsText =
    membersWithMissingShifts.length > 0 &&
    t(areViewerShiftsMissing ? 'together.missing.viewer' : 'together.missing.partner', {
      name: partner.displayName,
    });

  if (daysOff.length === 0 && stretches.length === 0) {
    return (
      <Screen header={header}>
        <IllustratedMessage
          icon={CalendarClock}
          tint="rose"
          title={t('together.empty.title')}
          message={missingShiftsText || t('together.empty.message')}
        >
          {areViewerShiftsMissing ? (
            <Button
              label={t('calendar.setup.shifts.action')}
              onPress={() => router.push('/edit/pattern')}
            />
          ) : (
            <Button label={t('together.empty.action')} onPress={() => router.dismissTo('/')} />
          )}
        </IllustratedMessage>
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <AvailabilityList
        daysOff={daysOff}
        stretches={stretches}
        notice={missingShiftsText && <Notice icon={CalendarClock} text={missingShiftsText} />}
      />
    </Screen>
  );
}
