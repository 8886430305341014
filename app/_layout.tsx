import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold';
import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { useFonts } from 'expo-font';
import { Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useNavigationTheme } from '@/hooks/useNavigationTheme';

export { CrashScreen as ErrorBoundary } from '@/components/feedback/CrashScreen';

export default function RootLayout(): ReactElement | null {
  const session = useStore(useServices().stores.session);
  const navigationTheme = useNavigationTheme();
  const [areFontsLoaded, fontError] = useFonts({ Caveat_600SemiBold, DMSerifDisplay_400Regular });
  const isReady = (areFontsLoaded || fontError !== null) && session.status !== 'restoring';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;

  const isSignedIn = session.status === 'signedIn';
  const hasHousehold = isSignedIn && session.user.householdId !== null;
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={hasHousehold}>
          <Stack.Screen name="(household)" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !hasHousehold}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
