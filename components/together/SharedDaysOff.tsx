import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { DateStack } from '@/components/schedule/DateStack';
import {
  Button,
  Card,
  Column,
  IconDisc,
  Row,
  SectionTitle,
  Text,
  Touchable,
} from '@/components/ui';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/contexts/LocaleContext';
import { useNow, useToday } from '@/hooks/useNow';
import { useStartSharedEvent } from '@/hooks/useStartSharedEvent';
import { findDayOffStretch } from '@/lib/domain/queries/sharedAvailability';
import type { LocalDate } from '@/lib/domain/rows';
import { capitalise } from '@/lib/formatting/createFormatter';
import { describeRelativeDate } from '@/lib/formatting/describeTime';

/** The next whole day that both members have off, then the later ones. */
export function SharedDaysOff({ dates }: { dates: LocalDate[] }): ReactElement {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const startSharedEvent = useStartSharedEvent();
  const now = useNow();
  const today = useToday();
  const { formatDate } = useFormatter();
  const [nextDate, ...laterDates] = dates;

  function startEvent(date: LocalDate): void {
    startSharedEvent(date, findDayOffStretch(view, date, now));
  }

  function renderDate({ item: date }: { item: LocalDate }): ReactElement {
    return (
      <Touchable
        label={t('together.daysOff.planOn', { date: formatDate(date, 'spoken') })}
        onPress={() => startEvent(date)}
      >
        <Card style={styles.tile}>
          <DateStack date={date} />
          <Text variant="caption" tone="accent">
            {capitalise(formatDate(date, 'month'))}
          </Text>
        </Card>
      </Touchable>
    );
  }

  if (nextDate === undefined) {
    return (
      <Card>
        <Row gap="md">
          <IconDisc icon={Heart} tint="neutral" />
          <Text style={styles.message}>{t('together.daysOff.none')}</Text>
        </Row>
      </Card>
    );
  }

  return (
    <>
      <Card>
        <Row gap="md">
          <Column fills>
            <Text variant="label">{t('together.daysOff.next')}</Text>
            <Text variant="screenTitle">{capitalise(formatDate(nextDate))}</Text>
            <Text variant="script">{describeRelativeDate(nextDate, today, t)}</Text>
          </Column>
          <IconDisc icon={Heart} tint="rose" size={48} />
        </Row>
        <Button label={t('together.daysOff.plan')} onPress={() => startEvent(nextDate)} />
      </Card>
      {laterDates.length > 0 && (
        <>
          <SectionTitle title={t('together.daysOff.later', { count: laterDates.length })} />
          <FlatList
            horizontal
            data={laterDates}
            keyExtractor={(date) => date}
            renderItem={renderDate}
            showsHorizontalScrollIndicator={false}
            style={styles.tiles}
            contentContainerStyle={styles.tilesContent}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
  tiles: { marginHorizontal: -GUTTER },
  tilesContent: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  tile: {
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
