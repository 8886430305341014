import { useRouter } from 'expo-router';
import { useFormContext } from 'react-hook-form';

import type { ProfileValues } from '@/lib/forms/profileForm';

type SubmitProfile = (send: (profile: ProfileValues) => Promise<void>) => Promise<void>;

/** Passes the answers to `send`, or returns to the first step when a link has skipped one. */
export function useOnboardingSubmit(): SubmitProfile {
  const router = useRouter();
  const { handleSubmit } = useFormContext<ProfileValues>();
  return (send) => handleSubmit(send, () => router.dismissTo('/onboarding'))();
}
