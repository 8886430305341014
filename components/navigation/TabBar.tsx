import { useGlobalSearchParams } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ParseKeys } from 'i18next';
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
import { dateSchema } from '@/lib/forms/dateSchema';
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

type TabName = (typeof TABS)[number]['name'];

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const bottom = useBottomOffset();
  const transitionDuration = useMotionDuration(200);
  const date = dateSchema.safeParse(useGlobalSearchParams().date).data;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openConflictCount = useUpcomingConflicts().filter(
    (conflict) => !conflict.isAcknowledged,
  ).length;
  const badges: Partial<Record<TabName, { count: number; labelKey: ParseKeys }>> = {
    index: { count: useUnreadAlerts().length, labelKey: 'notifications.unread.tab' },
    conflicts: { count: openConflictCount, labelKey: 'common.tabs.withOpenCount' },
  };

  function closeMenu(): void {
    setIsMenuOpen(false);
  }

  function selectTab(name: TabName): void {
    playSelectionHaptic();
    closeMenu();
    navigation.navigate(name, state.routes.find((route) => route.name === name)?.params);
  }

  return (
    <>
      <View
        style={[
          styles.backdrop,
          { height: bottom + TAB_BAR_HEIGHT / 2, backgroundColor: palette.background },
        ]}
      />
      {isMenuOpen && <Scrim onPress={closeMenu} />}
      <View accessibilityViewIsModal={isMenuOpen} style={[styles.container, { bottom }]}>
        {isMenuOpen && <AddMenu date={date} onClose={closeMenu} />}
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
              const badge = badges[name];
              const count = badge?.count ?? 0;
              return (
                <TabButton
                  key={name}
                  icon={icon}
                  title={title}
                  count={count}
                  accessibilityLabel={
                    badge && count > 0 ? t(badge.labelKey, { title, count }) : title
                  }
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
  // Hides the content that would scroll out again below the bar.
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0 },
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
