import type { HouseholdView } from '../householdView';
import {
  clipIntervals,
  compareByStart,
  getDuration,
  type Interval,
  mergeIntervals,
  subtractIntervals,
} from '../intervals';
import type { LocalDate, Member } from '../rows';
import { listMembersWithMissingShifts } from '../rules/assignments';
import { listBusyPeriods, preventsChildcare } from '../rules/busyTime';
import { type Coverage, getCoverage, listCarePeriodsOn } from '../rules/coverage';
import { type CarePeriod, listCaregiverPeriods } from '../rules/windows';

import { type Conflict, isOtherOpenConflict, listConflicts } from './conflicts';

/** An interval of a care period, and who is there for it. */
export type Cover = Interval &
  ({ kind: 'member'; member: Member } | { kind: 'caregiver'; caregiverName: string });

export interface DaySummary {
  date: LocalDate;
  coverage: Coverage;
  carePeriods: CarePeriod[];
  /** One way to cover the care periods with few handovers, sorted by start. */
  covers: Cover[];
  /** The `uncovered` conflicts, acknowledged ones included. */
  gaps: Conflict[];
  /** The open conflicts of the other types. */
  otherConflicts: Conflict[];
  membersWithMissingShifts: Member[];
}

/** Picks the longest candidate within `interval`, then fills the time before and after it. */
function chooseCovers(interval: Interval, candidates: readonly Cover[]): Cover[] {
  const [longest] = candidates
    .flatMap((cover) => clipIntervals([cover], interval).map((part) => ({ ...cover, ...part })))
    .sort((first, second) => getDuration(second) - getDuration(first));
  if (!longest) return [];
  const remainder = subtractIntervals(interval, [longest]);
  return [longest, ...remainder.flatMap((part) => chooseCovers(part, candidates))];
}

/** Members whose shifts are missing only fill the time that nobody else covers. */
function listCovers(view: HouseholdView, interval: Interval, missingMembers: Member[]): Cover[] {
  function listCandidates(member: Member): Cover[] {
    const busyPeriods = listBusyPeriods(view, member.id, interval).filter(preventsChildcare);
    return subtractIntervals(interval, busyPeriods).map((time) => ({
      ...time,
      kind: 'member',
      member,
    }));
  }

  const caregivers = listCaregiverPeriods(view, interval).map(({ start, end, row }): Cover => ({
    start,
    end,
    kind: 'caregiver',
    caregiverName: row.caregiverName,
  }));
  const knownMembers = view.members.filter((member) => !missingMembers.includes(member));
  const certain = chooseCovers(interval, [...caregivers, ...knownMembers.flatMap(listCandidates)]);
  const assumed = subtractIntervals(interval, certain).flatMap((part) =>
    chooseCovers(part, missingMembers.flatMap(listCandidates)),
  );
  return [...certain, ...assumed].sort(compareByStart);
}

/** Says whether the household date `date` is covered, and by whom. */
export function summarizeDay(view: HouseholdView, date: LocalDate): DaySummary {
  const conflicts = listConflicts(view, { from: date, to: date });
  const carePeriods = listCarePeriodsOn(view, date);
  const missingMembers = listMembersWithMissingShifts(view, date);
  return {
    date,
    coverage: getCoverage(view, date, conflicts),
    carePeriods,
    covers: mergeIntervals(carePeriods).flatMap((item) => listCovers(view, item, missingMembers)),
    gaps: conflicts.filter(({ type }) => type === 'uncovered'),
    otherConflicts: conflicts.filter(isOtherOpenConflict),
    membersWithMissingShifts: missingMembers,
  };
}
