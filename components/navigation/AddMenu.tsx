import { useRouter } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { IconDisc, ListRow, RowGroup } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
import { useMotionDuration } from '@/hooks/useMotionDuration';
import type { LocalDate } from '@/lib/domain/rows';

const ACTIONS = [
  { key: 'event', icon: CalendarPlus, tint: 'blue', pathname: '/edit/event' },
  { key: 'assign', icon: Paintbrush, tint: 'amber', pathname: '/edit/assign' },
  { key: 'pattern', icon: Repeat, tint: 'violet', pathname: '/edit/pattern' },
] as const;

const RISE = {
  from: { opacity: 0, transform: [{ translateY: 16 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};

interface AddMenuProps {
  /** The date that the calendar shows, which each action starts from. */
  date: LocalDate | undefined;
  onClose: () => void;
}

export function AddMenu({ date, onClose }: AddMenuProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const boxShadow = usePalette().floatingShadow;
  const animationDuration = useMotionDuration(200);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.menu, { boxShadow, animationName: RISE, animationDuration }]}
    >
      <RowGroup>
        {ACTIONS.map(({ key, icon, tint, pathname }) => (
          <ListRow
            key={key}
            leading={<IconDisc icon={icon} tint={tint} />}
            title={t(`common.addMenu.${key}.title`)}
            subtitle={t(`common.addMenu.${key}.subtitle`)}
            trailing={false}
            onPress={() => {
              onClose();
              router.navigate({ pathname, params: date ? { date } : {} });
            }}
          />
        ))}
      </RowGroup>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  menu: { alignSelf: 'flex-end', width: 290, marginBottom: SPACING.md, borderRadius: RADIUS.card },
});
