import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Card, Row, Text } from '@/components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { useFormatter } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useNow';
import type { LocalDate } from '@/lib/domain/rows';
import type { StepType } from '@/lib/forms/patternDraft';

import { StepButton } from './StepButton';

const MIN_STEP_PITCH = MIN_TOUCH_SIZE + SPACING.xs;
const VISIBLE_STEPS_BEFORE_SELECTION = 3;

/** Returns a pitch at which `width` cuts a step in half, which shows that the steps scroll. */
function getScrollingPitch(width: number): number {
  const visibleStepCount = Math.floor(width / MIN_STEP_PITCH - 0.5) + 0.5;
  return width / visibleStepCount;
}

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
  const [viewportWidth, setViewportWidth] = useState(0);
  const question =
    date === useToday()
      ? t('patterns.cycleDay.today')
      : t('patterns.cycleDay.date', { date: formatDate(date) });

  const width = viewportWidth - SPACING.lg;
  const isOverflowing = viewportWidth > 0 && stepTypes.length * MIN_STEP_PITCH > width;
  const stepPitch = isOverflowing ? getScrollingPitch(width) : MIN_STEP_PITCH;
  const stepStyle = useMemo(() => [styles.step, { width: stepPitch - SPACING.xs }], [stepPitch]);
  const hiddenStepCount = Math.max(0, selectedIndex - VISIBLE_STEPS_BEFORE_SELECTION);
  const scrollX = isOverflowing ? hiddenStepCount * stepPitch : 0;

  useEffect(() => {
    scroller.current?.scrollTo({ x: scrollX, animated: isAnimated });
  }, [scrollX, isAnimated]);

  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{question}</Text>
      <ScrollView
        ref={scroller}
        horizontal
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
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
              style={stepStyle}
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
  step: { gap: SPACING.xs },
});
