import type { NativeStackNavigationOptions } from 'expo-router';

import { usePalette } from '@/contexts/ThemeContext';

/** Returns the options of a stack whose screens draw their own headers. */
export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: usePalette().background } };
}
