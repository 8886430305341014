import { type Availability, getAvailability } from '@/lib/domain/queries/availability';
import type { Member } from '@/lib/domain/rows';
import type { BusyPeriod } from '@/lib/domain/rules/busyTime';
import { type Instant, toLocalDate } from '@/lib/domain/zones';

import { describeBusyPeriod } from './describeBusyPeriod';
import { describeInstant } from './describeTime';
import type { WordingContext } from './wordingContext';

export interface AvailabilityDescription {
  /** Reads "Luis", "Both", "Grandma" or "Nobody". */
  subject: string;
  /** Reads "until 21:00", "until Thu 07:30" or "all week". */
  until: string;
  /** Each `status` reads "Free", "Late", "Travelling", "Asleep" or an event's title. */
  members: { member: Member; status: string }[];
  caregiverNames: string[];
}

/** Free members come before caregivers. A null `end` is over a week away. */
function getAnswer(
  { freeMembers, caregivers, nobodyUntil }: Availability,
  { t }: WordingContext,
): { subject: string; end: Instant | null } {
  const [firstMember] = freeMembers;
  if (firstMember) {
    const ends = freeMembers.flatMap(({ until }) => until ?? []);
    return {
      subject: freeMembers.length > 1 ? t('day.free.both') : firstMember.member.displayName,
      end: ends.length > 0 ? Math.min(...ends) : null,
    };
  }
  const [lastToLeave] = [...caregivers].sort((first, second) => second.end - first.end);
  if (lastToLeave) return { subject: lastToLeave.row.caregiverName, end: lastToLeave.end };
  return { subject: t('day.free.nobody'), end: nobodyUntil };
}

function describeEnd(end: Instant | null, instant: Instant, context: WordingContext): string {
  const { view, t, formatter } = context;
  const { timeZone } = view.user;
  if (end === null) return t('day.free.allWeek');
  if (toLocalDate(end, timeZone) === toLocalDate(instant, timeZone)) {
    return t('day.free.until', { time: formatter.formatInstant(end, timeZone) });
  }
  return t('day.free.untilDay', { time: describeInstant(end, context) });
}

function describeStatus(reason: BusyPeriod | null, { t }: WordingContext): string {
  if (reason === null) return t('conflicts.reasons.free');
  if (reason.kind === 'travel' || reason.kind === 'sleep') return t(`day.free.${reason.kind}`);
  return describeBusyPeriod(reason, t);
}

/** Answers "Who is free?" at `instant`. */
export function describeAvailability(
  instant: Instant,
  context: WordingContext,
): AvailabilityDescription {
  const { view } = context;
  const availability = getAvailability(view, instant);
  const { subject, end } = getAnswer(availability, context);
  return {
    subject,
    until: describeEnd(end, instant, context),
    members: availability.members.map(({ member, reason }) => ({
      member,
      status: describeStatus(reason, context),
    })),
    caregiverNames: availability.caregivers.map(({ row }) => row.caregiverName),
  };
}
