import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { OnboardingForm } from '@/components/onboarding/OnboardingForm';
import { useServices } from '@/contexts/ServicesContext';
import { useStackOptions } from '@/hooks/useStackOptions';

export const unstable_settings = { anchor: 'index' };

export default function OnboardingLayout(): ReactElement | null {
  const session = useStore(useServices().stores.session);
  const stackOptions = useStackOptions();
  if (session.status !== 'signedIn') return null;

  return (
    <OnboardingForm user={session.user}>
      <Stack screenOptions={stackOptions} />
    </OnboardingForm>
  );
}
