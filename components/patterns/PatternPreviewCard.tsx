import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShiftChip } from '@/components/schedule/ShiftChip';
import { Card, Icon, Notice, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/contexts/LocaleContext';
import type { PatternPreview } from '@/lib/domain/commands/patterns';
import { DAYS_PER_WEEK, getDayOfMonth } from '@/lib/domain/dates';
import { capitalise } from '@/lib/formatting/createFormatter';

import { gridStyles } from './gridStyles';
import { usePatternPreview } from './PatternPreviewContext';

const PreviewDay = memo(function PreviewDay({
  date,
  chip,
  isKeptManualEdit,
}: PatternPreview['days'][number]): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { colour } = useHouseholdView().user;
  const shiftType = chip === 'off' ? null : chip;
  const label = t(isKeptManualEdit ? 'patterns.preview.keptDay' : 'patterns.preview.day', {
    date: formatDate(date),
    name: shiftType?.name ?? t('common.off'),
  });

  return (
    <View accessible role="img" aria-label={label} style={[gridStyles.cell, styles.day]}>
      <Row style={styles.date}>
        <Text variant="caption">{getDayOfMonth(date)}</Text>
        {isKeptManualEdit && <Icon icon={Pencil} size={10} strokeWidth={2.5} />}
      </Row>
      <ShiftChip shiftType={shiftType} memberColour={colour} />
    </View>
  );
});

/** What applying would do: the manual edits that it replaces, and its first days. */
export const PatternPreviewCard = memo(function PatternPreviewCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const preview = usePatternPreview();
  if (!preview) return null;

  const { days, lostManualEditCount } = preview;
  return (
    <>
      {lostManualEditCount > 0 && (
        <Notice
          icon={Eraser}
          text={t('patterns.preview.lostEdits', { count: lostManualEditCount })}
        />
      )}
      <Card>
        <Text variant="label">{t('patterns.preview.title', { count: days.length })}</Text>
        <View style={[gridStyles.grid, styles.days]}>
          <View aria-hidden style={styles.weekdays}>
            {days.slice(0, DAYS_PER_WEEK).map(({ date }) => (
              <Text
                key={date}
                variant="chip"
                tone="secondary"
                isCentred
                numberOfLines={1}
                style={gridStyles.cell}
              >
                {capitalise(formatDate(date, 'weekday'))}
              </Text>
            ))}
          </View>
          {days.map((day) => (
            <PreviewDay key={day.date} {...day} />
          ))}
        </View>
        {days.some((day) => day.isKeptManualEdit) && (
          <Row gap="xs">
            <Icon icon={Pencil} size={12} strokeWidth={2.5} />
            <Text variant="secondary">{t('patterns.preview.kept')}</Text>
          </Row>
        )}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  days: { rowGap: SPACING.sm },
  day: { gap: 2 },
  date: { justifyContent: 'center', gap: 2 },
  weekdays: { flexDirection: 'row', width: '100%', marginBottom: -SPACING.sm },
});
