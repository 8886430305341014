import { useRouter } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { UnreadNotice } from '@/components/notifications/UnreadNotice';
import { IconButton, Row, Screen, SegmentedControl } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useCalendarPeriod } from '@/hooks/useCalendarPeriod';
import { useNow } from '@/hooks/useNow';
import { useOpenDay } from '@/hooks/useOpenDay';
import { useWordingContext } from '@/hooks/useWordingContext';
import type { LocalDate } from '@/lib/domain/rows';
import { describePeriod } from '@/lib/formatting/describePeriod';

import { ExtensionOffer } from './ExtensionOffer';
import { MemberLegend } from './MemberLegend';
import { MonthView } from './MonthView';
import { OutlookCard } from './OutlookCard';
import { PeriodHeader } from './PeriodHeader';
import { SetupSteps } from './SetupSteps';
import { TimeZoneNotice } from './TimeZoneNotice';
import { WeekView } from './WeekView';

const MODES = ['month', 'week'] as const;

/** Shows the month or week of `date`, or of today when it is undefined. */
export function CalendarScreen({ date }: { date?: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const wordingContext = useWordingContext();
  const { preferences } = useServices().stores;
  const mode = useStore(preferences, (state) => state.calendarMode);
  const period = useCalendarPeriod(mode, date);
  const openDay = useOpenDay();

  return (
    <Screen
      hasTabBar
      header={
        <>
          <PeriodHeader period={period} tagline={describePeriod(period, now, wordingContext)} />
          <Row>
            <SegmentedControl
              label={t('calendar.modes.label')}
              options={MODES.map((value) => ({ value, label: t(`calendar.modes.${value}`) }))}
              value={mode}
              onChange={(calendarMode) => preferences.setState({ calendarMode })}
              style={styles.modeControl}
            />
            <MemberLegend />
            <IconButton
              icon={Heart}
              label={t('together.title')}
              onPress={() => router.navigate('/together')}
            />
          </Row>
          <OfflineBanner />
        </>
      }
    >
      <UnreadNotice />
      <TimeZoneNotice />
      <SetupSteps />
      <ExtensionOffer />
      {mode === 'month' ? (
        <>
          <MonthView period={period} onPressDate={openDay} />
          <OutlookCard onPressDate={openDay} />
        </>
      ) : (
        <WeekView period={period} onPressDate={openDay} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  modeControl: { width: 156 },
});
