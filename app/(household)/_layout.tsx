import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { FirstSyncScreen } from '@/components/feedback/FirstSyncScreen';
import { ScreenViewProvider } from '@/components/navigation/ScreenViewProvider';
import { NotificationTapHandler } from '@/components/notifications/NotificationTapHandler';
import { DialogProvider } from '@/components/ui';
import { HouseholdViewContext } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';

export const unstable_settings = { anchor: '(tabs)' };

// An editor looks modal but stays in the stack: iOS cannot present the app's dialogs over a
// natively presented screen.
const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
  gestureEnabled: false,
};

export default function HouseholdLayout(): ReactElement {
  const view = useStore(useServices().stores.replica, (state) => state.view);

  if (!view) return <FirstSyncScreen />;

  return (
    <HouseholdViewContext value={view}>
      <DialogProvider>
        <Stack
          screenLayout={({ children }) => <ScreenViewProvider>{children}</ScreenViewProvider>}
          screenOptions={({ route }) => ({
            headerShown: false,
            ...(route.name.startsWith('edit/') && EDITOR_OPTIONS),
          })}
        />
      </DialogProvider>
      <NotificationTapHandler />
    </HouseholdViewContext>
  );
}
