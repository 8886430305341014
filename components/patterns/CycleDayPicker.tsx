import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Card, Row, Text } from '@/components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import type { LocalDate } from '@/lib/domain/rows';
import type { StepType } from '@/lib/forms/patternDraft';

import { StepButton } from './StepButton';

const STEP_PITCH = MIN_TOUCH_SIZE + SPACING.xs;
const VISIBLE_STEPS_BEFORE_SELECTION = 3;

interface CycleDayPickerProps {
  stepTypes: readonly StepType[];
  /** The date that the selected step falls on. */
  date: LocalDate;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function CycleDayPicker({
  stepTypes,
  date,
  selectedIndex,
  onSelect,
}: CycleDayPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isAnimated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const question =
    date === useToday()
      ? t('patterns.cycleDay.today')
      : t('patterns.cycleDay.date', { date: formatDate(date) });

  const scrollX = Math.max(0, selectedIndex - VISIBLE_STEPS_BEFORE_SELECTION) * STEP_PITCH;

  useEffect(() => {
    scroller.current?.scrollTo({ x: scrollX, animated: isAnimated });
  }, [scrollX, isAnimated]);

  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{question}</Text>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scroller.current?.scrollTo({ x: scrollX, animated: false })}
        style={styles.scroller}
      >
        <Row role="radiogroup" aria-label={question} gap="xs" style={styles.steps}>
          {stepTypes.map((stepType, index) => (
            <StepButton
              key={index}
              role="radio"
              index={index}
              stepType={stepType}
              isSelected={index === selectedIndex}
              isNumbered
              onPress={onSelect}
              style={styles.step}
            />
          ))}
        </Row>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  scroller: { marginHorizontal: -SPACING.lg },
  steps: { paddingHorizontal: SPACING.lg },
  step: { width: MIN_TOUCH_SIZE, gap: SPACING.xs },
});
