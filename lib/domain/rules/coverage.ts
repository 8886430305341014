import type { Schedule } from '../householdView';
import { subtractIntervals } from '../intervals';
import type { LocalDate } from '../rows';
import { getDayInterval } from '../zones';

import { listMembersWithMissingShifts } from './assignments';
import { type DetectedConflict, listGaps } from './detection';
import { type CarePeriod, listCarePeriods } from './windows';

export type Coverage = 'none' | 'covered' | 'provisional' | 'uncovered';

/** Returns the care periods that start on the household date `date`. */
export function listCarePeriodsOn(schedule: Schedule, date: LocalDate): CarePeriod[] {
  const day = getDayInterval(date, schedule.household.timeZone);
  return listCarePeriods(schedule, day).filter((period) => period.date === date);
}

/** Tells whether a gap would open if the members whose shifts are missing were busy. */
function reliesOnMissingShifts(schedule: Schedule, period: CarePeriod): boolean {
  const missingMembers = listMembersWithMissingShifts(schedule, period.date);
  if (missingMembers.length === 0) return false;
  const knownMembers = schedule.members.filter((member) => !missingMembers.includes(member));
  const existingGaps = listGaps(schedule, period, schedule.members);
  return listGaps(schedule, period, knownMembers).some(
    (gap) => subtractIntervals(gap, existingGaps).length > 0,
  );
}

/** `conflicts` must include those dated `date`. */
export function getCoverage(
  schedule: Schedule,
  date: LocalDate,
  conflicts: readonly DetectedConflict[],
): Coverage {
  if (conflicts.some((conflict) => conflict.date === date && conflict.type === 'uncovered')) {
    return 'uncovered';
  }
  const periods = listCarePeriodsOn(schedule, date);
  if (periods.length === 0) return 'none';
  const isProvisional = periods.some((period) => reliesOnMissingShifts(schedule, period));
  return isProvisional ? 'provisional' : 'covered';
}
