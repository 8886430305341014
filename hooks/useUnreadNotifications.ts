import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { isUnread } from '@/lib/notifications/alerts';
import {
  composeNotifications,
  type PlannedNotification,
} from '@/lib/notifications/composeNotifications';

import { useNow } from './useNow';
import { useWordingContext } from './useWordingContext';

/** Returns what the system would have shown if it had permission, newest first. */
export function useUnreadNotifications(): PlannedNotification[] {
  const { permission, alerts } = useStore(useServices().stores.notifications);
  const context = useWordingContext();
  const now = useNow();

  return useMemo(() => {
    const unreadAlerts = alerts.filter((alert) => isUnread(alert, now));
    if (permission === 'granted' || unreadAlerts.length === 0) return [];
    return composeNotifications(unreadAlerts, context, now).reverse();
  }, [permission, alerts, context, now]);
}
