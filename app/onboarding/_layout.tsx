import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { OnboardingForm } from '@/components/onboarding/OnboardingForm';
import { useServices } from '@/contexts/ServicesContext';

export const unstable_settings = { anchor: 'index' };

export default function OnboardingLayout(): ReactElement | null {
  const session = useStore(useServices().stores.session);
  if (session.status !== 'signedIn') return null;

  return (
    <OnboardingForm user={session.user}>
      <Stack screenOptions={{ headerShown: false }} />
    </OnboardingForm>
  );
}
