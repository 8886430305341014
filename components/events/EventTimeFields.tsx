import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateTimeChip } from '@/components/forms/DateTimeChip';
import { Field, Row, RowGroup, SwitchRow, Text } from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import { useToday } from '@/hooks/useNow';
import type { LocalDate, LocalTime } from '@/lib/domain/rows';
import { getEventDateStyle } from '@/lib/formatting/describeEvent';
import { type EventSettings, moveStart, switchAllDay } from '@/lib/forms/eventForm';

interface BoundaryRowProps {
  boundary: 'start' | 'end';
  date: LocalDate;
  /** Null for an all-day event. */
  time: LocalTime | null;
  onChangeDate: (date: LocalDate) => void;
  onChangeTime: (time: LocalTime) => void;
}

function BoundaryRow({
  boundary,
  date,
  time,
  onChangeDate,
  onChangeTime,
}: BoundaryRowProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Row wraps style={styles.row}>
      <Text variant="bodyStrong">{t(boundary === 'start' ? 'common.starts' : 'common.ends')}</Text>
      <Row wraps style={styles.chips}>
        <DateTimeChip
          mode="date"
          label={t(`events.${boundary}.date`)}
          dateStyle={getEventDateStyle(date, today)}
          value={date}
          onChange={onChangeDate}
        />
        {time !== null && (
          <DateTimeChip
            mode="time"
            label={t(`events.${boundary}.time`)}
            value={time}
            onChange={onChangeTime}
          />
        )}
      </Row>
    </Row>
  );
}

interface EventTimeFieldsProps {
  settings: EventSettings;
  error?: string;
  onChange: (changes: Partial<EventSettings>) => void;
}

export function EventTimeFields({ settings, error, onChange }: EventTimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { allDay } = settings;
  return (
    <Field error={error}>
      <RowGroup>
        <SwitchRow
          title={t('events.allDay')}
          value={allDay}
          onChange={(value) => onChange(switchAllDay(settings, value))}
        />
        <BoundaryRow
          boundary="start"
          date={settings.startDate}
          time={allDay ? null : settings.startTime}
          onChangeDate={(startDate) => onChange(moveStart(settings, { startDate }))}
          onChangeTime={(startTime) => onChange(moveStart(settings, { startTime }))}
        />
        <BoundaryRow
          boundary="end"
          date={settings.endDate}
          time={allDay ? null : settings.endTime}
          onChangeDate={(endDate) => onChange({ endDate })}
          onChangeTime={(endTime) => onChange({ endTime })}
        />
      </RowGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  chips: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end' },
});
