import { DAY_MS } from '../dates';
import type { Schedule } from '../householdView';
import { mergeIntervals } from '../intervals';
import type { Member } from '../rows';
import { type BusyPeriod, listBusyPeriods } from '../rules/busyTime';
import { type CaregiverPeriod, listCaregiverPeriods } from '../rules/windows';
import type { Instant } from '../zones';

const LOOKAHEAD_MS = 7 * DAY_MS;

export interface MemberAvailability {
  member: Member;
  /** Why the member is busy, or null when they are free. */
  reason: BusyPeriod | null;
  /** When the member stops being free or busy; null when that is over a week away. */
  until: Instant | null;
}

export interface Availability {
  members: MemberAvailability[];
  freeMembers: MemberAvailability[];
  caregivers: CaregiverPeriod[];
  /** When the first member becomes free; null when one is free now, or none is for a week. */
  nobodyUntil: Instant | null;
}

function getMemberAvailability(
  schedule: Schedule,
  member: Member,
  instant: Instant,
): MemberAvailability {
  const horizon = instant + LOOKAHEAD_MS;
  const periods = listBusyPeriods(schedule, member.id, { start: instant, end: horizon });
  const reason = periods.find((period) => period.start <= instant) ?? null;
  const [nextBusyTime] = mergeIntervals(periods);
  const until = (reason ? nextBusyTime?.end : nextBusyTime?.start) ?? horizon;
  return { member, reason, until: until < horizon ? until : null };
}

/** Answers "Who is free?" at `instant`. */
export function getAvailability(schedule: Schedule, instant: Instant): Availability {
  const members = schedule.members.map((item) => getMemberAvailability(schedule, item, instant));
  const freeMembers = members.filter(({ reason }) => reason === null);
  const changes = members.flatMap(({ until }) => until ?? []);
  return {
    members,
    freeMembers,
    caregivers: listCaregiverPeriods(schedule, { start: instant, end: instant + 1 }),
    nobodyUntil: freeMembers.length === 0 && changes.length > 0 ? Math.min(...changes) : null,
  };
}
