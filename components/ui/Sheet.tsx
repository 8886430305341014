import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
import { useDragToClose } from '@/hooks/useDragToClose';
import { useMotionDuration } from '@/hooks/useMotionDuration';

import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';
import { Column, Row } from './Stack';
import { Text } from './Text';

const SLIDE_UP = {
  from: { opacity: 0, transform: [{ translateY: 80 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Fills the screen's height and leaves scrolling to `children`, for a virtualized list. */
  isFullHeight?: boolean;
}

/**
 * A bottom sheet, open for as long as it is rendered. iOS presents one modal per parent, so render
 * a second sheet inside the first.
 */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const animationDuration = useMotionDuration(200);
  const drag = useDragToClose(onClose);

  return (
    <Overlay label={title} position="flex-end" onClose={onClose}>
      <Animated.View
        style={[
          styles.frame,
          isFullHeight && styles.fullHeight,
          { marginTop: insets.top + SPACING.xl },
          drag.style,
        ]}
      >
        <Animated.View
          style={[
            styles.sheet,
            {
              paddingBottom: insets.bottom + SPACING.lg,
              backgroundColor: palette.background,
              boxShadow: `0 0 0 1px ${palette.outline}`,
              animationName: SLIDE_UP,
              animationDuration,
              animationTimingFunction: 'ease-out',
            },
          ]}
        >
          <GestureDetector gesture={drag.gesture}>
            <View collapsable={false}>
              <View style={[styles.grabber, { backgroundColor: palette.outline }]} />
              <Row>
                <Column fills>
                  <Text role="heading" variant="sheetTitle">
                    {title}
                  </Text>
                  {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
                </Column>
                <IconButton icon={X} label={t('common.close')} onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          {isFullHeight ? children : <SheetScrollView>{children}</SheetScrollView>}
          {footer}
        </Animated.View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { zIndex: 1, flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  fullHeight: { flexGrow: 1, flexBasis: 0 },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.round,
  },
});
