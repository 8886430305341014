import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShiftTile } from '@/components/schedule/ShiftChip';
import { Button, Card, Column, Row, Text, Touchable } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/contexts/LocaleContext';
import { DAYS_PER_WEEK } from '@/lib/domain/dates';
import type { Pattern } from '@/lib/domain/rows';

import { gridStyles } from './gridStyles';

/** A saved pattern. The builder that it opens applies, edits and deletes it. */
export function PatternCard({ pattern }: { pattern: Pattern }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormatter();
  const { shiftTypes } = useHouseholdView();
  const { id, name, steps, appliedEndDate } = pattern;
  const stepTypes = steps.map((step) => (step === null ? null : (shiftTypes.get(step) ?? null)));
  const sequence = stepTypes.map((stepType) => stepType?.name ?? t('common.off')).join(', ');
  // Ten cells a row, unless the cycle is whole weeks or a code needs the width of seven.
  const hasNarrowCells =
    steps.length % DAYS_PER_WEEK !== 0 &&
    stepTypes.every((stepType) => !stepType || stepType.code.length < LIMITS.shiftCodeLength);
  const status = appliedEndDate
    ? t('patterns.list.appliedUntil', { date: formatDate(appliedEndDate, 'dayShortMonthYear') })
    : t('patterns.list.notApplied');

  function openBuilder(): void {
    router.push({ pathname: '/edit/pattern', params: { id } });
  }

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
          onPress={openBuilder}
        />
      </Row>
      <Touchable
        label={t('patterns.list.edit', { name, sequence })}
        onPress={openBuilder}
        style={[gridStyles.grid, styles.sequence]}
      >
        {stepTypes.map((stepType, index) => (
          <View key={index} style={[gridStyles.cell, hasNarrowCells && styles.narrowCell]}>
            <ShiftTile shiftType={stepType} style={styles.tile} />
          </View>
        ))}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  narrowCell: { width: '9.99%' },
  tile: { width: '100%', height: 30, borderRadius: 8 },
  sequence: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center' },
});
