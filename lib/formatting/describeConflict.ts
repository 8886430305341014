import { explainConflict, type MemberReasons } from '@/lib/domain/queries/conflicts';
import type { Member } from '@/lib/domain/rows';
import type { BusyPeriod } from '@/lib/domain/rules/busyTime';
import type { DetectedConflict } from '@/lib/domain/rules/detection';

import { describeBusyPeriod } from './describeBusyPeriod';
import { describeInterval } from './describeTime';
import type { WordingContext } from './wordingContext';

/** A gap in care, the part of a shift that an event overlaps, or an event that lacks people. */
export type ConflictCause = 'care' | 'work' | 'sleep' | 'travel' | 'attendance';

interface ConflictHeadline {
  cause: ConflictCause;
  /** Reads "Nobody is free" or "Dentist is during your sleep". */
  title: string;
  /** Reads "After school" or "Clashes with a shift". */
  detail: string;
}

interface ConflictDescription extends ConflictHeadline {
  /** Reads "15:00–16:00, 18:00–20:00" or "All day". */
  times: string;
  /** Each `reason` reads "Long day", "Sleeping after Night, until 13:30" or "Free". */
  members: { member: Member; reason: string }[];
}

const SHIFT_CAUSES_BY_PRIORITY = ['work', 'sleep', 'travel'] as const;

/** Travel goes without saying when its shift, or the sleep after it, is a reason too. */
function isImpliedTravel(period: BusyPeriod, reasons: readonly BusyPeriod[]): boolean {
  return (
    period.kind === 'travel' &&
    reasons.some(
      (other) =>
        (other.kind === 'work' || other.kind === 'sleep') &&
        other.assignment.id === period.assignment.id,
    )
  );
}

function describeReasons(reasons: readonly BusyPeriod[], context: WordingContext): string {
  const { view, t, formatter } = context;
  if (reasons.length === 0) return t('conflicts.reasons.free');
  const texts = reasons
    .filter((period) => !isImpliedTravel(period, reasons))
    .map((period) => {
      const reason = describeBusyPeriod(period, t);
      if (period.kind !== 'sleep') return reason;
      const time = formatter.formatInstant(period.end, view.user.timeZone);
      return t('conflicts.reasons.until', { reason, time });
    });
  return Array.from(new Set(texts)).join(' · ');
}

function describeHeadline(
  { type, source }: DetectedConflict,
  members: readonly MemberReasons[],
  { view, t }: WordingContext,
): ConflictHeadline {
  if (source.kind === 'careNeed') {
    return { cause: 'care', title: t('conflicts.uncovered'), detail: source.row.label };
  }

  const event = source.event.title;
  const [first] = members;
  if (type === 'self_overlap' && first) {
    const cause =
      SHIFT_CAUSES_BY_PRIORITY.find((kind) => first.reasons.some((item) => item.kind === kind)) ??
      'work';
    const subject = first.member.id === view.user.id ? 'viewer' : 'partner';
    const name = first.member.displayName;
    return {
      cause,
      title: t(`conflicts.overlap.${subject}.${cause}`, { event, name }),
      detail: t('conflicts.overlap.detail'),
    };
  }

  const requirement = source.event.requires === 'both' && members.length > 1 ? 'both' : 'either';
  return {
    cause: 'attendance',
    title: t(`conflicts.attendance.${requirement}.title`, { event }),
    detail: t(`conflicts.attendance.${requirement}.detail`),
  };
}

/** Says what is wrong, when and why. Pass `members` for a conflict that is not in the view yet. */
export function describeConflict(
  conflict: DetectedConflict,
  context: WordingContext,
  members: readonly MemberReasons[] = explainConflict(context.view, conflict),
): ConflictDescription {
  return {
    ...describeHeadline(conflict, members, context),
    times: conflict.intervals.map((interval) => describeInterval(interval, context)).join(', '),
    members: members.map(({ member, reasons }) => ({
      member,
      reason: describeReasons(reasons, context),
    })),
  };
}
