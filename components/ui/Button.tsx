import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Palette } from '@/constants/colours';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, when the label alone is ambiguous. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'large';
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getColours(variant: ButtonVariant, palette: Palette) {
  const { danger } = palette.tints;
  return {
    primary: { fill: palette.primary, border: 'transparent', text: palette.primaryContrast },
    secondary: { fill: palette.controlFill, border: palette.outline, text: palette.textPrimary },
    danger: { fill: danger.fill, border: 'transparent', text: danger.foreground },
    plain: { fill: 'transparent', border: 'transparent', text: palette.primary },
  }[variant];
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { fill, border, text } = getColours(variant, usePalette());
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[size], { backgroundColor: fill, borderColor: border }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={text} />}
      {icon && !isBusy && <Icon icon={icon} colour={text} size={18} />}
      <Text
        variant="bodyStrong"
        colour={text}
        isCentred
        style={[styles.label, size === 'large' && styles.largeLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  isDisabled,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.iconButton, variant === 'filled' && { backgroundColor: palette.controlFill }]}
    >
      <Icon icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
  regular: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  large: { minHeight: 52, paddingHorizontal: SPACING.xl },
  label: { flexShrink: 1, fontSize: 14 },
  largeLabel: { fontSize: 16 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
