import { useGlobalSearchParams } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Baby from 'lucide-react-native/icons/baby';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings2 from 'lucide-react-native/icons/settings-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon, Scrim, Touchable, useBottomOffset } from '@/components/ui';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, TAB_BAR_HEIGHT } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
import { useMotionDuration } from '@/hooks/useMotionDuration';
import { useUnreadAlerts } from '@/hooks/useUnreadAlerts';
import { useUpcomingConflicts } from '@/hooks/useUpcomingConflicts';
import { playSelectionHaptic } from '@/lib/haptics';

import { AddMenu } from './AddMenu';
import { TabButton } from './TabButton';

const TABS = [
  { name: 'index', icon: CalendarDays },
  { name: 'conflicts', icon: TriangleAlert },
  { name: 'shifts', icon: Repeat },
  { name: 'care', icon: Baby },
  { name: 'settings', icon: Settings2 },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const bottom = useBottomOffset();
  const transitionDuration = useMotionDuration(200);
  const { date } = useGlobalSearchParams<{ date?: string }>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openConflictCount = useUpcomingConflicts().filter(
    (conflict) => !conflict.isAcknowledged,
  ).length;
  const unreadCount = useUnreadAlerts().length;
  const counts = {
    index: unreadCount,
    conflicts: openConflictCount,
    shifts: 0,
    care: 0,
    settings: 0,
  };

  function selectTab(name: string): void {
    playSelectionHaptic();
    setIsMenuOpen(false);
    navigation.navigate(name, state.routes.find((route) => route.name === name)?.params);
  }

  return (
    <>
      {isMenuOpen && <Scrim onPress={() => setIsMenuOpen(false)} />}
      <View style={[styles.container, { bottom }]}>
        {isMenuOpen && <AddMenu date={date} onClose={() => setIsMenuOpen(false)} />}
        <View
          style={[
            styles.bar,
            {
              backgroundColor: palette.surface,
              borderColor: palette.outline,
              boxShadow: palette.floatingShadow,
            },
          ]}
        >
          <View role="tablist" style={styles.tabs}>
            {TABS.map(({ name, icon }) => {
              const title = t(`common.tabs.${name}`);
              const count = counts[name];
              const countKey =
                name === 'index' ? 'notifications.unread.tab' : 'common.tabs.withOpenCount';
              return (
                <TabButton
                  key={name}
                  icon={icon}
                  title={title}
                  count={count}
                  accessibilityLabel={count > 0 ? t(countKey, { title, count }) : title}
                  isSelected={state.routes[state.index]?.name === name}
                  onPress={() => selectTab(name)}
                />
              );
            })}
          </View>
          <Touchable
            label={t('common.add')}
            aria-expanded={isMenuOpen}
            onPress={() => setIsMenuOpen(!isMenuOpen)}
            style={[styles.addButton, { backgroundColor: palette.actionButton }]}
          >
            <Animated.View
              style={{
                transform: [{ rotate: isMenuOpen ? '45deg' : '0deg' }],
                transitionProperty: 'transform',
                transitionDuration,
              }}
            >
              <Icon icon={Plus} colour={palette.actionButtonContrast} size={26} />
            </Animated.View>
          </Touchable>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    height: TAB_BAR_HEIGHT,
    paddingLeft: SPACING.md,
    paddingRight: 5,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
  tabs: { flex: 1, flexDirection: 'row', alignSelf: 'stretch' },
  addButton: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
