/** An alert only refers to rows, so its text and its relevance always follow the current view. */
import { z } from 'zod';

import { getPartner, type HouseholdView } from '@/lib/domain/householdView';
import { type Conflict, listUpcomingConflicts } from '@/lib/domain/queries/conflicts';
import type { LocalDate, Member } from '@/lib/domain/rows';
import type { Occurrence } from '@/lib/domain/rules/occurrences';
import { type Instant, toLocalDate } from '@/lib/domain/zones';
import type { Validator } from '@/lib/storage/records';
import type { Alert } from '@/lib/stores/createStores';

import { findReminder, type Reminder } from './reminders';

/** An alert to which quiet hours have not been applied yet. */
export type RaisedAlert = Omit<Alert, 'deliverAt'>;

export const raisedAlertSchema = z.object({
  category: z.enum(['reminders', 'conflicts', 'partnerChanges']),
  refId: z.string(),
  date: z.iso.date(),
  dueAt: z.number(),
  isRead: z.boolean(),
}) satisfies Validator<RaisedAlert>;

export type AlertSubject =
  | { category: 'reminders'; occurrence: Occurrence }
  | { category: 'conflicts'; conflict: Conflict }
  | { category: 'partnerChanges'; partner: Member; date: LocalDate };

/** Two alerts with one key are duplicates. Moving an event changes the key of its reminder. */
export function getAlertKey({ category, refId, date, dueAt }: RaisedAlert): string {
  return [category, refId, category === 'reminders' ? dueAt : date].join('|');
}

export function toReminderAlert({ occurrence, dueAt }: Reminder): RaisedAlert {
  const { event, date } = occurrence;
  return { category: 'reminders', refId: event.id, date, dueAt, isRead: false };
}

/** Returns the viewer's conflicts of the next 60 days that have not ended. */
export function listOwnConflicts(view: HouseholdView, now: Instant): Conflict[] {
  return listUpcomingConflicts(view, toLocalDate(now, view.user.timeZone)).filter(
    ({ userIds, end }) => end > now && userIds.includes(view.user.id),
  );
}

/** Returns a lookup that gives null for an alert that no longer applies or is switched off. */
export function createSubjectLookup(
  view: HouseholdView,
  now: Instant,
): (alert: RaisedAlert) => AlertSubject | null {
  const partner = getPartner(view);
  const conflicts = new Map(listOwnConflicts(view, now).map((item) => [item.fingerprint, item]));

  return ({ category, refId, date, dueAt }) => {
    if (!view.user.notificationPrefs[category]) return null;
    switch (category) {
      case 'reminders': {
        const reminder = findReminder(view, refId, date);
        return reminder?.dueAt === dueAt ? { category, occurrence: reminder.occurrence } : null;
      }
      case 'conflicts': {
        const conflict = conflicts.get(refId);
        return conflict && !conflict.isAcknowledged ? { category, conflict } : null;
      }
      case 'partnerChanges':
        return partner?.id === refId ? { category, partner, date } : null;
    }
  };
}

/** Tells whether the app lists `alert` at `now`, for a user who gets no notifications. */
export function isUnread(alert: Alert, now: Instant): boolean {
  return !alert.isRead && (alert.category !== 'reminders' || alert.dueAt <= now);
}
