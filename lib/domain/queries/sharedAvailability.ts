import { createRange, HOUR_MS, listDates, MINUTE_MS } from '../dates';
import type { HouseholdView } from '../householdView';
import { getDuration, type Interval, subtractIntervals } from '../intervals';
import type { LocalDate, Member } from '../rows';
import { hasWorkingShift, listMembersWithMissingShifts } from '../rules/assignments';
import { listBusyPeriods } from '../rules/busyTime';
import { listShiftSegments } from '../rules/shifts';
import { getDayInterval, getPeriodInterval, type Instant, toLocalDate } from '../zones';

const HORIZON_DAYS = 60;
const DAYTIME = { start: '08:00', end: '23:00' };
const MIN_STRETCH_MS = 2 * HOUR_MS;
const START_STEP_MS = 15 * MINUTE_MS;

export interface FreeStretch extends Interval {
  date: LocalDate;
}

export interface SharedAvailability {
  daysOff: LocalDate[];
  /** Two hours or more between 08:00 and 23:00, on the dates that are not in `daysOff`. */
  stretches: FreeStretch[];
  /** Dates on which one of these members' shifts are missing are left out. */
  membersWithMissingShifts: Member[];
}

function getDaytime(view: HouseholdView, date: LocalDate): Interval {
  return getPeriodInterval(date, DAYTIME.start, DAYTIME.end, view.user.timeZone);
}

function listFreeStretches(view: HouseholdView, date: LocalDate, now: Instant): FreeStretch[] {
  const { start, end } = getDaytime(view, date);
  const remaining = { start: Math.max(start, Math.ceil(now / START_STEP_MS) * START_STEP_MS), end };
  const busyPeriods = view.members.flatMap(({ id }) => listBusyPeriods(view, id, remaining));
  return subtractIntervals(remaining, busyPeriods)
    .filter((stretch) => getDuration(stretch) >= MIN_STRETCH_MS)
    .map((stretch) => ({ ...stretch, date }));
}

/**
 * Tells whether every member is known to be off on `date`, with no earlier shift, travel or sleep
 * reaching past 08:00, and with two hours or more that no event takes.
 */
export function isSharedDayOff(view: HouseholdView, date: LocalDate, now: Instant): boolean {
  const daytime = getDaytime(view, date);
  return (
    view.members.every(
      ({ id }) =>
        !hasWorkingShift(view, id, date) && listShiftSegments(view, id, daytime).length === 0,
    ) &&
    listMembersWithMissingShifts(view, date).length === 0 &&
    listFreeStretches(view, date, now).length > 0
  );
}

/**
 * Returns the longest free stretch of the shared day off `date`, or null when nobody is busy at any
 * time of it, so that an all-day event fits.
 */
export function findDayOffStretch(
  view: HouseholdView,
  date: LocalDate,
  now: Instant,
): FreeStretch | null {
  const day = getDayInterval(date, view.household.timeZone);
  if (view.members.every(({ id }) => listBusyPeriods(view, id, day).length === 0)) return null;
  const [longest = null] = listFreeStretches(view, date, now).sort(
    (first, second) => getDuration(second) - getDuration(first),
  );
  return longest;
}

/** Returns when every member is free in the 60 days from `now`. */
export function findSharedAvailability(view: HouseholdView, now: Instant): SharedAvailability {
  const daysOff: LocalDate[] = [];
  const stretches: FreeStretch[] = [];
  const missingMembers = new Set<Member>();
  for (const date of listDates(createRange(toLocalDate(now, view.user.timeZone), HORIZON_DAYS))) {
    const missing = listMembersWithMissingShifts(view, date);
    if (missing.length > 0) missing.forEach((member) => missingMembers.add(member));
    else if (isSharedDayOff(view, date, now)) daysOff.push(date);
    else stretches.push(...listFreeStretches(view, date, now));
  }
  return { daysOff, stretches, membersWithMissingShifts: Array.from(missingMembers) };
}
