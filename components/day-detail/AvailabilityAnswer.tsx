import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Row, Text } from '@/components/ui';
import { COMPACT_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useFittedFontSize } from '@/hooks/useFittedFontSize';

const MIN_FONT_SIZE = 15;

interface AvailabilityAnswerProps {
  tone: 'primary' | 'danger';
  subject: string;
  until: string;
}

/** One line, such as "Luis until 21:00". It shrinks to fit, then cuts the name but never the time. */
export function AvailabilityAnswer({
  subject,
  until,
  tone,
}: AvailabilityAnswerProps): ReactElement {
  const scale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const { fontSize: maxFontSize, lineHeight } = TEXT_STYLES.cardTitle;
  const { fontSize, handleLayout } = useFittedFontSize(`${subject} ${until}`, maxFontSize * scale);
  const textProps = {
    variant: 'cardTitle',
    tone,
    numberOfLines: 1,
    allowFontScaling: false,
  } as const;
  const textStyle = { fontSize: Math.max(fontSize, MIN_FONT_SIZE), lineHeight: lineHeight * scale };

  return (
    <Row gap="xs" onLayout={handleLayout}>
      <Text {...textProps} style={[textStyle, styles.subject]}>
        {subject}
      </Text>
      <Text {...textProps} style={[textStyle, styles.until]}>
        {until}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  subject: { flexShrink: 1 },
  until: { flexShrink: 0 },
});
