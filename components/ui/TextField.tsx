import { type ReactElement, type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { FONT_FAMILY, MAX_FONT_SCALE } from '@/constants/typography';
import { useColourScheme, usePalette } from '@/contexts/ThemeContext';

import { Field } from './Field';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** `title` is the large serif field that heads an editor. */
  variant?: 'regular' | 'title';
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  variant = 'regular',
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const scheme = useColourScheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColour = isFocused ? palette.primary : palette.outline;

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={scheme}
        placeholderTextColor={palette.textPlaceholder}
        // Android takes the cursor's colour from its theme.
        selectionColor={Platform.select({ ios: palette.primary })}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          variant === 'title' && styles.title,
          inputProps.multiline && styles.multiline,
          {
            color: palette.textPrimary,
            backgroundColor: palette.surface,
            borderColor: error ? palette.tints.danger.foreground : validBorderColour,
          },
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    fontSize: 16,
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  title: { minHeight: 56, fontFamily: FONT_FAMILY.serif, fontSize: 22 },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
