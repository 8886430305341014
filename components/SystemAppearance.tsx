import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useColourScheme } from '@/contexts/ThemeContext';

/** Keeps what the system draws (its bars, pickers and share sheet) in the app's colour scheme. */
export function SystemAppearance(): ReactElement {
  const { adapters, stores } = useServices();
  const appearance = useStore(stores.preferences, (state) => state.appearance);
  const iconStyle = useColourScheme() === 'dark' ? 'light' : 'dark';

  useEffect(() => adapters.setAppearance(appearance), [adapters, appearance]);

  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
}
