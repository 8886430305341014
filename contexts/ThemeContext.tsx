import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { type Palette, PALETTES } from '@/constants/colours';

import { useServices } from './ServicesContext';

type ColourScheme = keyof typeof PALETTES;

const ColourSchemeContext = createContext<ColourScheme>('light');

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useStore(useServices().stores.preferences, (state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ColourSchemeContext value={scheme}>{children}</ColourSchemeContext>;
}

export function useColourScheme(): ColourScheme {
  return use(ColourSchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useColourScheme()];
}
