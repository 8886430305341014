import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { usePalette } from '@/contexts/ThemeContext';

type Tone = 'primary' | 'secondary' | 'accent' | 'danger';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Overrides `tone`. */
  colour?: string;
  isCentred?: boolean;
}

const DEFAULT_TONES: Partial<Record<TextVariant, Tone>> = {
  script: 'accent',
  secondary: 'secondary',
  label: 'secondary',
  caption: 'secondary',
};

export function Text({
  variant = 'body',
  tone = DEFAULT_TONES[variant] ?? 'primary',
  colour,
  isCentred = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const palette = usePalette();
  const toneColours = {
    primary: palette.textPrimary,
    secondary: palette.textSecondary,
    accent: palette.textAccent,
    danger: palette.tints.danger.foreground,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: colour ?? toneColours[tone] },
        isCentred && styles.centred,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
