import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { CodeBoxes, Field } from '@/components/ui';
import { useColourScheme } from '@/contexts/ThemeContext';
import { type CodeFormat, parseCodeInput } from '@/lib/forms/codeInput';

interface CodeFieldProps extends Pick<
  TextInputProps,
  'autoCapitalize' | 'autoComplete' | 'keyboardType' | 'onSubmitEditing' | 'returnKeyType'
> {
  label: string;
  format: CodeFormat;
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

/** One invisible input lies over the boxes, so paste, autofill and screen readers see one field. */
export function CodeField({
  label,
  format,
  value,
  onChange,
  error,
  ...inputProps
}: CodeFieldProps): ReactElement {
  const scheme = useColourScheme();
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string): void {
    const code = parseCodeInput(text, value, format);
    if (code !== value) onChange(code);
  }

  return (
    <Field label={label} error={error}>
      <View>
        <CodeBoxes
          code={value}
          length={format.length}
          activeIndex={isFocused ? value.length : undefined}
          isInvalid={error !== undefined}
        />
        <TextInput
          {...inputProps}
          aria-label={label}
          autoFocus
          autoCorrect={false}
          caretHidden
          keyboardAppearance={scheme}
          selection={{ start: value.length, end: value.length }}
          value={value}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
});
