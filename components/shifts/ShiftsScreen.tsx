import { useRouter } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptySection } from '@/components/feedback/EmptySection';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { PatternCard } from '@/components/patterns/PatternCard';
import {
  Button,
  Column,
  IllustratedMessage,
  Screen,
  TitleBar,
  useTabBarClearance,
} from '@/components/ui';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useNow';
import { summarizeHours } from '@/lib/domain/queries/hours';
import { listOwnPatterns } from '@/lib/domain/queries/patterns';
import { listOwnShiftTypes } from '@/lib/domain/queries/shiftTypes';

import { HoursSection } from './HoursSection';
import { NewItemTitle } from './NewItemTitle';
import { ShiftTypeSection } from './ShiftTypeSection';

function ShiftsHeader(): ReactElement {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const today = useToday();
  const month = useFormatter().formatDate(today, 'month');
  const count = Math.round(summarizeHours(view, view.user, today).workedMinutes / 60);
  const tagline = t(count > 0 ? 'shifts.tagline.hours' : 'shifts.tagline.noHours', {
    count,
    month,
  });
  return (
    <>
      <TitleBar title={t('common.tabs.shifts')} tagline={tagline} />
      <OfflineBanner />
    </>
  );
}

export function ShiftsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const view = useHouseholdView();
  const paddingBottom = useTabBarClearance();
  const shiftTypes = listOwnShiftTypes(view);
  const patterns = listOwnPatterns(view);

  if (shiftTypes.length === 0 && patterns.length === 0) {
    return (
      <Screen hasTabBar header={<ShiftsHeader />}>
        <IllustratedMessage
          icon={Repeat}
          tint="violet"
          title={t('shifts.welcome.title')}
          message={t('shifts.welcome.message')}
        >
          <Button
            label={t('shifts.welcome.pattern')}
            onPress={() => router.push('/edit/pattern')}
          />
          <Button
            variant="secondary"
            label={t('shifts.welcome.shiftType')}
            onPress={() => router.push('/edit/shift-type')}
          />
        </IllustratedMessage>
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false} header={<ShiftsHeader />}>
      <FlatList
        data={patterns}
        renderItem={({ item }) => <PatternCard pattern={item} />}
        initialNumToRender={3}
        ListHeaderComponent={
          <Column gap="md">
            <ShiftTypeSection shiftTypes={shiftTypes} />
            <NewItemTitle section="patterns.list" href="/edit/pattern" />
          </Column>
        }
        ListEmptyComponent={
          <EmptySection
            icon={Repeat}
            title={t('patterns.list.emptyTitle')}
            message={t('patterns.list.emptyMessage')}
          />
        }
        ListFooterComponent={HoursSection}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
});
