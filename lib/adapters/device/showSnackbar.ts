import { Snackbar } from 'react-native-snackbar';

import { TOAST_COLOURS } from '@/constants/colours';
import { SPACING, TAB_BAR_HEIGHT } from '@/constants/spacing';

import type { ToastOptions } from '../types';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export function showSnackbar({ text, action }: ToastOptions): void {
  Snackbar.show({
    text,
    numberOfLines: 4,
    duration: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    marginBottom: TAB_BAR_HEIGHT + SPACING.xl,
    backgroundColor: TOAST_COLOURS.fill,
    textColor: TOAST_COLOURS.text,
    action: action && {
      text: action.label,
      textColor: TOAST_COLOURS.action,
      onPress: action.onPress,
    },
  });
}
