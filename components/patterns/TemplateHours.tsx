import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Text } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/contexts/LocaleContext';
import { usePalette } from '@/contexts/ThemeContext';
import { describeShiftType } from '@/lib/formatting/describeShiftType';
import type { StepType } from '@/lib/forms/patternDraft';

/** The hours of each type in a sequence, since a rotation's name varies by employer. */
export function TemplateHours({
  stepTypes,
}: {
  stepTypes: readonly StepType[];
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const view = useHouseholdView();
  const { tints } = usePalette();
  const shiftTypes = Array.from(new Set(stepTypes)).filter((stepType) => stepType !== null);
  const newTypeCount = shiftTypes.filter(({ id }) => !view.shiftTypes.has(id)).length;
  if (shiftTypes.length === 0) return null;

  return (
    <Card>
      <Text variant="label">{t('patterns.hours')}</Text>
      <Column gap="xs">
        {shiftTypes.map((shiftType) => (
          <Row key={shiftType.id} style={styles.line}>
            <Text
              variant="secondaryStrong"
              colour={tints[shiftType.colour].foreground}
              style={styles.name}
            >
              {shiftType.name}
            </Text>
            <Text variant="secondary" tone="primary" style={styles.hours}>
              {describeShiftType(t, formatter, shiftType)}
            </Text>
          </Row>
        ))}
        {newTypeCount > 0 && (
          <Text variant="secondary">{t('patterns.newTypes', { count: newTypeCount })}</Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  name: { minWidth: 58, maxWidth: '40%' },
  hours: { flex: 1 },
});
