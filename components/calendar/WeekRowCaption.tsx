import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components/ui';
import type { Occurrence } from '@/lib/domain/rules/occurrences';

import { HolidayMarker } from './markers';

interface WeekRowCaptionProps {
  holidayName: string | undefined;
  allDayEvents: Occurrence[];
}

/** Names what has no position on the axis: the date's holiday and its all-day events. */
export function WeekRowCaption({
  holidayName,
  allDayEvents,
}: WeekRowCaptionProps): ReactElement | null {
  const labels = [holidayName, ...allDayEvents.map(({ event }) => event.title)].filter(Boolean);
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
