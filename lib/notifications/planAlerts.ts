import { DAY_MS } from '@/lib/domain/dates';
import type { HouseholdView } from '@/lib/domain/householdView';
import type { Instant } from '@/lib/domain/zones';
import type { Alert } from '@/lib/stores/createStores';

import { createSubjectLookup, getAlertKey, type RaisedAlert, toReminderAlert } from './alerts';
import { getDeliveryTime } from './quietHours';
import { listNextReminders } from './reminders';

/** iOS keeps 64 scheduled notifications. */
export const MAX_SCHEDULED_COUNT = 60;
const RETENTION_MS = 7 * DAY_MS;

interface AlertPlan {
  /** Alerts whose time came before this plan. They prevent repeats and fill the in-app list. */
  delivered: Alert[];
  /** Alerts to deliver at `now` or later. */
  pending: Alert[];
}

/** Decides what the viewer is told and when, from the previous plan and the newly raised alerts. */
export function planAlerts(
  view: HouseholdView,
  previousAlerts: readonly Alert[],
  raisedAlerts: readonly RaisedAlert[],
  now: Instant,
): AlertPlan {
  const findSubject = createSubjectLookup(view, now);
  const delivered = previousAlerts.filter(
    ({ deliverAt }) => now - RETENTION_MS < deliverAt && deliverAt <= now,
  );
  const deliveredKeys = new Set(delivered.map(getAlertKey));
  const delayedAlerts = previousAlerts.filter(
    ({ dueAt, deliverAt }) => dueAt <= now && now < deliverAt,
  );
  const nextReminders = listNextReminders(view, now, MAX_SCHEDULED_COUNT).map(toReminderAlert);

  const pendingByKey = new Map<string, Alert>();
  for (const alert of [...delayedAlerts, ...raisedAlerts, ...nextReminders]) {
    const key = getAlertKey(alert);
    const isRepeat = alert.category === 'reminders' && deliveredKeys.has(key);
    if (isRepeat || findSubject(alert) === null) continue;
    const deliverAt = getDeliveryTime(Math.max(alert.dueAt, now), view.user);
    pendingByKey.set(key, { ...alert, deliverAt });
  }
  return {
    delivered: delivered.filter((alert) => !pendingByKey.has(getAlertKey(alert))),
    pending: Array.from(pendingByKey.values()),
  };
}
