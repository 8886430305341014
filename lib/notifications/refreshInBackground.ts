import type { Services } from '@/lib/services';

/** The system may suspend the app once this resolves, so it waits for the notifications too. */
export async function refreshInBackground({ syncNow, notifications }: Services): Promise<void> {
  await syncNow();
  await notifications.reconcile();
}
