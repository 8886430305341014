import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';

type SearchFieldProps = Pick<TextFieldProps, 'label' | 'value' | 'onChangeText' | 'error'>;

/** A field whose `label` is its placeholder, after a magnifying glass. */
export function SearchField(fieldProps: SearchFieldProps): ReactElement {
  const { textSecondary } = usePalette();
  return (
    <View>
      <TextField
        {...fieldProps}
        isLabelHidden
        placeholder={fieldProps.label}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon icon={Search} colour={textSecondary} size={18} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingLeft: 44, borderRadius: RADIUS.round },
  icon: { position: 'absolute', top: SPACING.lg, left: SPACING.lg, pointerEvents: 'none' },
});
