import type { PushPayload } from '@/lib/adapters/types';
import type { Conflict } from '@/lib/domain/queries/conflicts';
import type { LocalDate, Member } from '@/lib/domain/rows';
import { getAssignment, getShiftType } from '@/lib/domain/rules/assignments';
import { getDisplayRange, type Occurrence } from '@/lib/domain/rules/occurrences';
import { listShiftPeriods } from '@/lib/domain/rules/shifts';
import type { Instant } from '@/lib/domain/zones';
import { capitalise } from '@/lib/formatting/createFormatter';
import { describeConflict } from '@/lib/formatting/describeConflict';
import { describeShiftPeriods } from '@/lib/formatting/describeShiftType';
import { describeInterval } from '@/lib/formatting/describeTime';
import type { WordingContext } from '@/lib/formatting/wordingContext';
import type { Alert } from '@/lib/stores/createStores';

import type { AlertSubject } from './alerts';
import type { AlertBatch } from './batchAlerts';

interface Message extends PushPayload {
  category: Alert['category'];
}

export interface PlannedNotification extends Message {
  key: string;
  deliverAt: Instant;
}

function composeReminder(occurrence: Occurrence, context: WordingContext): Message {
  const { view, t, formatter } = context;
  const { event } = occurrence;
  const date = getDisplayRange(view, occurrence).from;
  const times = event.allDay ? t('conflicts.allDay') : describeInterval(occurrence, context);
  const body = capitalise(`${formatter.formatDate(date)} · ${times}`);
  return { category: 'reminders', title: event.title, body, date };
}

function composeConflicts(first: Conflict, count: number, context: WordingContext): Message {
  const { t, formatter } = context;
  const { title, detail, times } = describeConflict(first, context);
  const date = formatter.formatDate(first.date);
  const text =
    count === 1
      ? { title, body: capitalise(`${date} · ${times} · ${detail}`) }
      : {
          title: t('notifications.conflicts.title', { count }),
          body: t('notifications.conflicts.body', { date, title }),
        };
  return { category: 'conflicts', ...text, date: first.date };
}

function describeShift(member: Member, date: LocalDate, context: WordingContext): string {
  const { view, t, formatter } = context;
  const assignment = getAssignment(view, member.id, date);
  const shiftType = getShiftType(view, assignment);
  if (!shiftType || shiftType.isDayOff) return t('notifications.partnerChanges.noShift');
  const periods = describeShiftPeriods(t, formatter, listShiftPeriods(shiftType, assignment));
  return `${shiftType.name} · ${periods}`;
}

function composePartnerChanges(
  { partner, date }: { partner: Member; date: LocalDate },
  count: number,
  context: WordingContext,
): Message {
  const { t, formatter } = context;
  const values = { count, name: partner.displayName, date: formatter.formatDate(date) };
  const shift = describeShift(partner, date, context);
  return {
    category: 'partnerChanges',
    title: t('notifications.partnerChanges.title', values),
    body: capitalise(t('notifications.partnerChanges.body', { ...values, shift })),
    date,
  };
}

function composeMessage(subjects: AlertSubject[], context: WordingContext): Message | null {
  const reminder = subjects.find((subject) => subject.category === 'reminders');
  if (reminder) return composeReminder(reminder.occurrence, context);

  const conflicts = subjects.filter((subject) => subject.category === 'conflicts');
  const changes = subjects.filter((subject) => subject.category === 'partnerChanges');
  const changeMessage = changes[0] && composePartnerChanges(changes[0], changes.length, context);
  if (!conflicts[0]) return changeMessage ?? null;

  const message = composeConflicts(conflicts[0].conflict, conflicts.length, context);
  return changeMessage ? { ...message, body: `${message.body}\n${changeMessage.title}` } : message;
}

export function composeNotifications(
  batches: readonly AlertBatch[],
  context: WordingContext,
): PlannedNotification[] {
  return batches.flatMap(({ key, deliverAt, subjects }) => {
    const message = composeMessage(subjects, context);
    return message ? { ...message, key, deliverAt } : [];
  });
}
