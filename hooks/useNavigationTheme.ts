import { DarkTheme, DefaultTheme, type Theme } from 'expo-router';
import { useMemo } from 'react';

import { PALETTES } from '@/constants/colours';
import { useColourScheme } from '@/contexts/ThemeContext';

/** Returns the navigators' theme, whose background shows between screens during a transition. */
export function useNavigationTheme(): Theme {
  const scheme = useColourScheme();
  return useMemo(() => {
    const theme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...theme, colors: { ...theme.colors, background: PALETTES[scheme].background } };
  }, [scheme]);
}
