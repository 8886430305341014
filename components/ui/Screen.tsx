import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH, SPACING, TAB_BAR_HEIGHT } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';

/** Returns the distance from the bottom of the screen to a floating bar or a footer's content. */
export function useBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

/** Returns the bottom padding that lets content scroll clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useBottomOffset() + TAB_BAR_HEIGHT + SPACING.md;
}

interface ScreenProps extends PropsWithChildren {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the content. It rises with the keyboard, except where it would cover a list. */
  footer?: ReactNode;
  hasTabBar?: boolean;
  /** When false, `children` fill the screen without a gutter and do their own scrolling. */
  isScrollable?: boolean;
}

export function Screen({
  header,
  footer,
  hasTabBar = false,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const backgroundColor = usePalette().background;
  const insets = useSafeAreaInsets();
  const bottomOffset = useBottomOffset();
  const tabBarClearance = useTabBarClearance();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomClearance = hasTabBar ? tabBarClearance : bottomOffset + SPACING.md;

  return (
    <View style={[styles.screen, { backgroundColor, paddingTop: insets.top }]}>
      <View style={styles.column}>
        {header && <View style={styles.header}>{header}</View>}
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + SPACING.xxl}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footer ? SPACING.md : bottomClearance },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {footer && (
          <KeyboardStickyView enabled={isScrollable} offset={{ opened: bottomOffset - SPACING.md }}>
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[styles.footer, { backgroundColor, paddingBottom: bottomOffset }]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  header: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
});
