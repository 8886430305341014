import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Opens a tapped notification's day above the current screen, so an open editor keeps its text. */
export function NotificationTapHandler(): null {
  const router = useRouter();
  const { pushGateway } = useServices().adapters;
  useEffect(
    () => pushGateway.subscribeToTaps((date) => router.push(`/day/${date}`)),
    [pushGateway, router],
  );
  return null;
}
