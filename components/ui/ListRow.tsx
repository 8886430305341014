import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  subtitle?: string;
  /** The current value, shown on the right, or under the title when both do not fit on a line. */
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron of a row that has `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const colour = isDestructive ? palette.tints.danger.foreground : undefined;
  const chevron = onPress && <Icon icon={ChevronRight} colour={palette.textSecondary} size={18} />;

  const content = (
    <>
      {icon && <Icon icon={icon} colour={colour} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant="bodyStrong" colour={colour}>
            {title}
          </Text>
          {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
        </View>
        {value !== undefined && (
          <Text tone="secondary" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing ?? chevron}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable {...accessibilityProps} label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  titles: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
});
