import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/contexts/ThemeContext';

import { Row } from './Stack';
import { Text } from './Text';

interface CodeBoxesProps {
  code: string;
  length: number;
  /** The box that the next character goes into. */
  activeIndex?: number;
  isInvalid?: boolean;
}

/** A code with one character to a box. It is decorative: its container carries the label. */
export function CodeBoxes({ code, length, activeIndex, isInvalid }: CodeBoxesProps): ReactElement {
  const palette = usePalette();
  const inactiveBorderColour = isInvalid ? palette.tints.danger.foreground : palette.outline;
  return (
    <Row aria-hidden style={styles.row}>
      {Array.from({ length }, (_, index) => {
        const isActive = index === activeIndex && !isInvalid;
        return (
          <View
            key={index}
            style={[
              styles.box,
              isActive && styles.activeBox,
              {
                backgroundColor: palette.surface,
                borderColor: isActive ? palette.primary : inactiveBorderColour,
              },
            ]}
          >
            <Text variant="screenTitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {code.charAt(index)}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  box: {
    flex: 1,
    maxWidth: 64,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  activeBox: { borderWidth: 2 },
});
