import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Divider, Row, Text } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
import type { Draft } from '@/lib/domain/edits';
import type { ShiftType } from '@/lib/domain/rows';
import type { Steps, StepType } from '@/lib/forms/patternDraft';

import { gridStyles } from './gridStyles';
import { StepButton } from './StepButton';
import { StepPalette } from './StepPalette';

interface SequenceEditorProps {
  stepTypes: readonly StepType[];
  /** The types that the palette offers. */
  shiftTypes: readonly Draft<ShiftType>[];
  /** Whether the palette links to the shift type editor. */
  canCreateType: boolean;
  onChange: (steps: Steps) => void;
}

/** The palette appends a step, or replaces the selected one. */
export function SequenceEditor({
  stepTypes,
  shiftTypes,
  onChange,
  canCreateType,
}: SequenceEditorProps): ReactElement {
  const { t } = useTranslation();
  const borderColor = usePalette().primary;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const steps = stepTypes.map((stepType) => stepType?.id ?? null);
  const isAppending = selectedIndex === null;
  const isFull = steps.length >= LIMITS.patternStepCount;

  const toggleSelection = useCallback(
    (index: number) => setSelectedIndex((current) => (current === index ? null : index)),
    [],
  );

  function spliceSteps(index: number, ...insertedSteps: Steps): void {
    setSelectedIndex(null);
    onChange([...steps.slice(0, index), ...insertedSteps, ...steps.slice(index + 1)]);
  }

  return (
    <Card>
      <Row style={styles.heading}>
        <Text variant="label">{t('patterns.sequence.title')}</Text>
        {steps.length > 0 && (
          <Text variant="secondary">
            {t(isFull ? 'patterns.sequence.full' : 'patterns.dayCount', { count: steps.length })}
          </Text>
        )}
      </Row>
      <View style={gridStyles.grid}>
        {stepTypes.map((stepType, index) => (
          <StepButton
            key={index}
            role="checkbox"
            index={index}
            stepType={stepType}
            isSelected={index === selectedIndex}
            onPress={toggleSelection}
            style={gridStyles.cell}
          />
        ))}
        {!isFull && (
          <View style={gridStyles.cell}>
            <View style={[styles.nextStep, { borderColor }, !isAppending && styles.inactive]} />
          </View>
        )}
        {steps.length === 0 && (
          <Column fills style={styles.hint}>
            <Text variant="secondary">{t('patterns.sequence.hint')}</Text>
          </Column>
        )}
      </View>
      <Divider />
      <StepPalette
        shiftTypes={shiftTypes}
        selectedIndex={selectedIndex}
        canCreateType={canCreateType}
        canPick={!(isAppending && isFull)}
        canRemove={steps.length > 0}
        onPick={(step) => spliceSteps(selectedIndex ?? steps.length, step)}
        onRemove={() => spliceSteps(selectedIndex ?? steps.length - 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', minHeight: 18 },
  nextStep: {
    height: MIN_TOUCH_SIZE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.cell,
  },
  inactive: { opacity: 0.25 },
  hint: { justifyContent: 'center', paddingLeft: 10 },
});
