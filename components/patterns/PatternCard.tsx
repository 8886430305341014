import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShiftTile } from '@/components/schedule/ShiftChip';
import { Button, Card, Column, Row, Text } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/hooks/useFormatter';
import { DAYS_PER_WEEK } from '@/lib/domain/dates';
import type { Pattern } from '@/lib/domain/rows';

import { gridStyles } from './gridStyles';

/** A saved pattern. Apply opens it in the builder, which also renames and deletes it. */
export function PatternCard({ pattern }: { pattern: Pattern }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormatter();
  const { shiftTypes } = useHouseholdView();
  const { id, name, steps, appliedEndDate } = pattern;
  const stepTypes = steps.map((step) => (step === null ? null : (shiftTypes.get(step) ?? null)));
  const followsWeeks = steps.length % DAYS_PER_WEEK === 0;
  const status = appliedEndDate
    ? t('patterns.list.appliedUntil', { date: formatDate(appliedEndDate, 'dayShortMonthYear') })
    : t('patterns.list.notApplied');

  return (
    <Card>
      <Row>
        <Column fills>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="secondary">
            {t('patterns.dayCount', { count: steps.length })} · {status}
          </Text>
        </Column>
        <Button
          label={t('patterns.apply')}
          accessibilityLabel={t('patterns.list.apply', { name })}
          onPress={() => router.push({ pathname: '/edit/pattern', params: { id } })}
        />
      </Row>
      <View
        accessible
        role="img"
        aria-label={stepTypes.map((stepType) => stepType?.name ?? t('common.off')).join(', ')}
        style={gridStyles.grid}
      >
        {stepTypes.map((stepType, index) => (
          <View key={index} style={[gridStyles.cell, !followsWeeks && styles.narrowCell]}>
            <ShiftTile shiftType={stepType} style={styles.tile} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  narrowCell: { width: '9.99%' },
  tile: { width: '100%', height: 30, borderRadius: 8 },
});
