import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import { isUnread } from '@/lib/notifications/alerts';
import { type AlertBatch, batchAlerts } from '@/lib/notifications/batchAlerts';

import { useNow } from './useNow';

/** Returns what the system would have shown if it had permission, newest first. */
export function useUnreadAlerts(): AlertBatch[] {
  const { permission, alerts } = useStore(useServices().stores.notifications);
  const view = useHouseholdView();
  const now = useNow();

  return useMemo(() => {
    if (permission === 'granted') return [];
    const unreadAlerts = alerts.filter((alert) => isUnread(alert, now));
    return batchAlerts(view, unreadAlerts, now).reverse();
  }, [permission, alerts, view, now]);
}
