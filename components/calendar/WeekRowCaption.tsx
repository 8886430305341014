import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { LocalDate } from '@/lib/domain/rows';
import type { Occurrence } from '@/lib/domain/rules/occurrences';
import { toLocalDate } from '@/lib/domain/zones';

import { HolidayMarker } from './markers';

interface WeekRowCaptionProps {
  date: LocalDate;
  holidayName: string | undefined;
  occurrences: Occurrence[];
}

/** Names the date's holiday and events, whose bars are too short for a title. */
export function WeekRowCaption({
  date,
  holidayName,
  occurrences,
}: WeekRowCaptionProps): ReactElement | null {
  const { timeZone } = useHouseholdView().user;
  const { formatInstant } = useFormatter();

  function describeOccurrence({ event, start }: Occurrence): string {
    const hasStartTime = !event.allDay && toLocalDate(start, timeZone) === date;
    return hasStartTime ? `${formatInstant(start, timeZone)} ${event.title}` : event.title;
  }

  const labels = [holidayName, ...occurrences.map(describeOccurrence)].filter(Boolean);
  if (labels.length === 0) return null;

  return (
    <Row gap="xs" style={styles.caption}>
      {holidayName !== undefined && <HolidayMarker size={10} />}
      <Text variant="caption" tone="primary" numberOfLines={1} style={styles.text}>
        {labels.join(' · ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: 2 },
  text: { flexShrink: 1, fontWeight: '500' },
});
