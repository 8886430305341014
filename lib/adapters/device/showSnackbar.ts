import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Snackbar } from 'react-native-snackbar';

import { TOAST_COLOURS } from '@/constants/colours';
import { SPACING, TAB_BAR_HEIGHT } from '@/constants/spacing';

import type { ToastOptions } from '../types';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Android's snackbar clears the system's insets by itself. On iOS it is a plain view. */
function getBottomInset(): number {
  if (Platform.OS === 'android') return 0;
  return Keyboard.metrics()?.height ?? initialWindowMetrics?.insets.bottom ?? 0;
}

export function showSnackbar({ text, action }: ToastOptions): void {
  Snackbar.show({
    text,
    numberOfLines: 4,
    duration: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    marginBottom: getBottomInset() + TAB_BAR_HEIGHT + SPACING.lg,
    backgroundColor: TOAST_COLOURS.fill,
    textColor: TOAST_COLOURS.text,
    action: action && {
      text: action.label,
      textColor: TOAST_COLOURS.action,
      onPress: action.onPress,
    },
  });
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}
