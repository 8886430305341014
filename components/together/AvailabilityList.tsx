import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { DateStack } from '@/components/schedule/DateStack';
import {
  Card,
  Column,
  Icon,
  SectionTitle,
  Text,
  Touchable,
  useBottomOffset,
} from '@/components/ui';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/contexts/LocaleContext';
import { useStartSharedEvent } from '@/hooks/useStartSharedEvent';
import { countMonthsBetween, MINUTE_MS } from '@/lib/domain/dates';
import { getDuration } from '@/lib/domain/intervals';
import type { FreeStretch, SharedAvailability } from '@/lib/domain/queries/sharedAvailability';

import { SharedDaysOff } from './SharedDaysOff';

interface AvailabilityListProps extends Pick<SharedAvailability, 'daysOff' | 'stretches'> {
  notice: ReactNode;
}

export function AvailabilityList({
  daysOff,
  stretches,
  notice,
}: AvailabilityListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const paddingBottom = useBottomOffset() + SPACING.md;

  function renderStretch({ item, index }: { item: FreeStretch; index: number }): ReactElement {
    const previous = stretches[index - 1];
    const startsMonth = !previous || countMonthsBetween(previous.date, item.date) > 0;
    return (
      <>
        {startsMonth && (
          <Text variant="label" style={styles.month}>
            {formatDate(item.date, 'month')}
          </Text>
        )}
        <StretchCard stretch={item} />
      </>
    );
  }

  return (
    <FlatList
      data={stretches}
      keyExtractor={({ start }) => String(start)}
      renderItem={renderStretch}
      initialNumToRender={8}
      windowSize={3}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={
        <Column gap="md">
          {notice}
          <SharedDaysOff dates={daysOff} />
          {stretches.length > 0 && (
            <Column>
              <SectionTitle title={t('together.stretches.title')} />
              <Text variant="secondary">{t('together.stretches.hint')}</Text>
            </Column>
          )}
        </Column>
      }
    />
  );
}

function StretchCard({ stretch }: { stretch: FreeStretch }): ReactElement {
  const { t } = useTranslation();
  const startSharedEvent = useStartSharedEvent();
  const { formatDate, formatDuration, formatInterval } = useFormatter();
  const { timeZone } = useHouseholdView().user;
  const { date } = stretch;
  const times = formatInterval(stretch, timeZone);

  return (
    <Touchable
      label={t('together.stretches.plan', { date: formatDate(date, 'spoken'), times })}
      onPress={() => startSharedEvent(date, stretch)}
    >
      <Card style={styles.stretch}>
        <DateStack date={date} />
        <Column fills>
          <Text variant="bodyStrong">{times}</Text>
          <Text variant="secondary">{formatDuration(getDuration(stretch) / MINUTE_MS)}</Text>
        </Column>
        <Icon icon={Plus} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
  month: { marginTop: SPACING.lg },
  stretch: {
    marginTop: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xs,
  },
});
