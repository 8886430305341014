/** Compares views. The baseline after a restart is the cached view, so nothing is raised twice. */
import isDeepEqual from 'fast-deep-equal';

import { CONFLICT_HORIZON_DAYS } from '@/constants/limits';
import { createRange } from '@/lib/domain/dates';
import { getPartner, type HouseholdView } from '@/lib/domain/householdView';
import type { LocalDate } from '@/lib/domain/rows';
import { getAssignment, getShiftType } from '@/lib/domain/rules/assignments';
import { listShiftPeriods, type ShiftPeriod } from '@/lib/domain/rules/shifts';
import { listCarePeriods } from '@/lib/domain/rules/windows';
import { getRangeInterval, type Instant, toLocalDate } from '@/lib/domain/zones';

import { getAlertKey, listOwnConflicts, type RaisedAlert, toReminderAlert } from './alerts';
import { listOverdueReminders } from './reminders';

export interface ViewUpdate {
  before: HouseholdView;
  after: HouseholdView;
  isPull: boolean;
}

/** An acknowledged conflict reopens when its times change. Undoing it raises no alert. */
function detectConflictAlerts(before: HouseholdView, after: HouseholdView, now: Instant) {
  const earlier = new Map(listOwnConflicts(before, now).map((item) => [item.fingerprint, item]));
  return listOwnConflicts(after, now)
    .filter(({ fingerprint, intervals }) => {
      const known = earlier.get(fingerprint);
      return !known || (known.isAcknowledged && !isDeepEqual(known.intervals, intervals));
    })
    .map(({ fingerprint, date }): RaisedAlert => {
      return { category: 'conflicts', refId: fingerprint, date, dueAt: now, isRead: false };
    });
}

function listWorkPeriods(view: HouseholdView, userId: string, date: LocalDate): ShiftPeriod[] {
  const assignment = getAssignment(view, userId, date);
  const shiftType = getShiftType(view, assignment);
  return shiftType ? listShiftPeriods(shiftType, assignment) : [];
}

/** The shifts that a partner brings on joining are not changes. */
function detectPartnerAlerts(before: HouseholdView, after: HouseholdView, now: Instant) {
  const partnerId = getPartner(after)?.id;
  if (partnerId === undefined || partnerId !== getPartner(before)?.id) return [];
  const { timeZone } = after.household;
  const range = createRange(toLocalDate(now, timeZone), CONFLICT_HORIZON_DAYS);
  const carePeriods = listCarePeriods(after, { ...getRangeInterval(range, timeZone), start: now });
  return Array.from(new Set(carePeriods.map(({ date }) => date)))
    .filter(
      (date) =>
        !isDeepEqual(
          listWorkPeriods(before, partnerId, date),
          listWorkPeriods(after, partnerId, date),
        ),
    )
    .map((date): RaisedAlert => {
      return { category: 'partnerChanges', refId: partnerId, date, dueAt: now, isRead: false };
    });
}

function detectOverdueReminders({ before, after }: ViewUpdate, now: Instant): RaisedAlert[] {
  if (before.events === after.events) return [];
  const listAlerts = (view: HouseholdView) => listOverdueReminders(view, now).map(toReminderAlert);
  const knownKeys = new Set(listAlerts(before).map(getAlertKey));
  return listAlerts(after).filter((alert) => !knownKeys.has(getAlertKey(alert)));
}

/** Returns what consecutive `updates` raise together: a change that one of them undoes is none. */
export function detectAlerts(updates: readonly ViewUpdate[], now: Instant): RaisedAlert[] {
  const before = updates[0]?.before;
  const after = updates.at(-1)?.after;
  if (!before || !after) return [];
  return [
    ...detectConflictAlerts(before, after, now),
    ...detectPartnerAlerts(before, after, now),
    // The author of an event that is about to start needs no reminder of it.
    ...updates.flatMap((update) => (update.isPull ? detectOverdueReminders(update, now) : [])),
  ];
}
