import { compareStrings, groupBy } from '@/lib/domain/collections';
import type { HouseholdView } from '@/lib/domain/householdView';
import type { Instant } from '@/lib/domain/zones';
import type { Alert } from '@/lib/stores/createStores';

import { type AlertSubject, createSubjectLookup, getAlertKey } from './alerts';

/** What one notification says. */
export interface AlertBatch {
  key: string;
  deliverAt: Instant;
  /** One reminder, or conflicts and shift changes sorted by date. */
  subjects: AlertSubject[];
}

/** Groups the alerts that still apply, earliest first. Each reminder has a batch of its own. */
export function batchAlerts(
  view: HouseholdView,
  alerts: readonly Alert[],
  now: Instant,
): AlertBatch[] {
  const findSubject = createSubjectLookup(view, now);
  const sortedAlerts = [...alerts].sort(
    (first, second) =>
      first.deliverAt - second.deliverAt || compareStrings(first.date, second.date),
  );
  const groups = groupBy(sortedAlerts, (alert) =>
    alert.category === 'reminders' ? getAlertKey(alert) : `changes|${alert.deliverAt}`,
  );
  return Array.from(groups).flatMap(([key, group]) => {
    const subjects = group.flatMap((alert) => findSubject(alert) ?? []);
    return group[0] && subjects.length > 0 ? { key, deliverAt: group[0].deliverAt, subjects } : [];
  });
}
