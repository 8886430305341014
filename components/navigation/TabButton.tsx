import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';

const MAX_SHOWN_COUNT = 99;

interface TabButtonProps {
  icon: LucideIcon;
  title: string;
  accessibilityLabel: string;
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({
  icon,
  title,
  accessibilityLabel,
  count,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const palette = usePalette();
  const colour = isSelected ? palette.primary : palette.textSecondary;
  return (
    <Touchable
      role="tab"
      label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon icon={icon} colour={colour} />
        {count > 0 && (
          <View style={styles.count}>
            <Badge
              text={count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count)}
              tint="danger"
              size={16}
            />
          </View>
        )}
      </View>
      <Text variant="tabLabel" colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {title}
      </Text>
      <View style={[styles.underline, isSelected && { backgroundColor: palette.actionButton }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 4,
  },
  count: { position: 'absolute', top: -6, left: 13 },
  underline: {
    width: 22,
    height: 2,
    marginTop: 1,
    borderRadius: RADIUS.round,
    transform: [{ rotate: '-2deg' }],
  },
});
