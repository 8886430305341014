import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TintKey } from '@/constants/colours';
import { RADIUS } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';

import { Text } from './Text';

interface BadgeProps {
  text: string;
  tint: TintKey;
  size?: number;
}

/** A solid disc with an initial or a count. It is decorative: its control carries the label. */
export function Badge({ text, tint, size = 22 }: BadgeProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { minWidth: size, height: size, backgroundColor: palette.tints[tint].foreground },
      ]}
    >
      <Text
        variant="chip"
        colour={palette.surface}
        allowFontScaling={false}
        style={{ fontSize: Math.max(10, size * 0.46), lineHeight: size }}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: RADIUS.round,
  },
});
