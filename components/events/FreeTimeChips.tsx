import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Column, Row, Text } from '@/components/ui';
import { useFormatter } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import type { EventTimes } from '@/lib/domain/commands/eventFields';
import { suggestEventTimes } from '@/lib/domain/commands/eventPreview';
import type { EventChange } from '@/lib/domain/commands/events';
import { countDaysBetween } from '@/lib/domain/dates';
import type { HouseholdView } from '@/lib/domain/householdView';
import { capitalise } from '@/lib/formatting/createFormatter';

/** Within this many days of the event, a weekday names only one date. */
const UNAMBIGUOUS_WEEKDAY_DAYS = 3;

interface FreeTimeChipsProps {
  view: HouseholdView;
  change: EventChange;
  onSelect: (times: EventTimes) => void;
}

export function FreeTimeChips({ view, change, onSelect }: FreeTimeChipsProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices().adapters;
  const { formatDate, formatTime, formatTimeRange } = useFormatter();
  const suggestions = useMemo(
    () => suggestEventTimes(view, change, clock.now()),
    [view, change, clock],
  );

  function describeStart({ startDate, startTime }: EventTimes): string {
    const dayCount = Math.abs(countDaysBetween(change.fields.startDate, startDate));
    const date =
      dayCount <= UNAMBIGUOUS_WEEKDAY_DAYS
        ? formatDate(startDate, 'weekday')
        : `${formatDate(startDate, 'weekdayDayShortMonth')},`;
    return capitalise(`${date} ${formatTime(startTime)}`);
  }

  if (suggestions.length === 0) {
    return <Text variant="secondary">{t('events.preview.noFreeTimes')}</Text>;
  }

  return (
    <Column gap="sm">
      <Text variant="label">{t('events.preview.freeTimes')}</Text>
      <Row wraps style={styles.chips}>
        {suggestions.map((times) => (
          <Chip
            key={`${times.startDate} ${times.startTime}`}
            label={describeStart(times)}
            accessibilityLabel={t('events.preview.moveTo', {
              date: formatDate(times.startDate),
              times: formatTimeRange(times.startTime, times.endTime),
            })}
            onPress={() => onSelect(times)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 6 },
});
