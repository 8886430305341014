import { getPartner, type HouseholdView } from '@/lib/domain/householdView';
import { type Interval, mergeIntervals } from '@/lib/domain/intervals';
import { type Cover, summarizeDay } from '@/lib/domain/queries/daySummary';
import type { LocalDate, Member } from '@/lib/domain/rows';
import {
  getAssignment,
  getShiftType,
  listMembersWithMissingShifts,
} from '@/lib/domain/rules/assignments';
import type { Coverage } from '@/lib/domain/rules/coverage';
import { expandAssignment } from '@/lib/domain/rules/shifts';

import type { WordingContext } from './wordingContext';

type WorkStatus = 'working' | 'off' | 'missing';

export interface DayOutlook {
  /** The coverage or, on a date without a care need, whether the viewer works. */
  status: Exclude<Coverage, 'none'> | WorkStatus;
  title: string;
  details: string[];
}

interface MemberDay {
  status: WorkStatus;
  shiftName?: string;
  workPeriods: Interval[];
}

function getMemberDay(view: HouseholdView, member: Member, date: LocalDate): MemberDay {
  const assignment = getAssignment(view, member.id, date);
  const shiftType = getShiftType(view, assignment);
  if (assignment && shiftType && !shiftType.isDayOff) {
    const segments = expandAssignment(assignment, shiftType, member.timeZone);
    const workPeriods = segments.filter(({ kind }) => kind === 'work');
    return { status: 'working', shiftName: shiftType.name, workPeriods };
  }
  const isMissing = listMembersWithMissingShifts(view, date).some(({ id }) => id === member.id);
  return { status: isMissing ? 'missing' : 'off', workPeriods: [] };
}

/** Says in words whether `date` is covered and whether the viewer works. */
export function describeDayOutlook(
  date: LocalDate,
  day: 'today' | 'tomorrow',
  { view, t, formatter }: WordingContext,
): DayOutlook {
  const { coverage, covers, gaps, otherConflicts } = summarizeDay(view, date);
  const viewerDay = getMemberDay(view, view.user, date);
  const partner = getPartner(view);

  function formatTimes(intervals: readonly Interval[]): string {
    return intervals.map((item) => formatter.formatInterval(item, view.user.timeZone)).join(', ');
  }

  function describeCover(cover: Cover): string {
    const times = formatTimes([cover]);
    if (cover.kind === 'caregiver') {
      return t('calendar.outlook.cover.caregiver', { name: cover.caregiverName, times });
    }
    const role = cover.member.id === view.user.id ? 'viewer' : 'partner';
    return t(`calendar.outlook.cover.${role}`, { name: cover.member.displayName, times });
  }

  function describePartner(): string[] {
    if (!partner) return [];
    const { status, workPeriods } = getMemberDay(view, partner, date);
    const values = { name: partner.displayName, times: formatTimes(workPeriods) };
    return [t(`calendar.outlook.partner.${status}`, values)];
  }

  function listDetails(): string[] {
    const times = formatTimes(viewerDay.workPeriods);
    const viewerDetail = t(`calendar.outlook.viewer.${viewerDay.status}`, { times });
    switch (coverage) {
      case 'covered':
        return [...covers.map(describeCover), viewerDetail];
      case 'provisional':
        return listMembersWithMissingShifts(view, date).length > 1
          ? [t('calendar.outlook.bothMissing')]
          : [...describePartner(), viewerDetail];
      case 'uncovered': {
        const gapTimes = formatTimes(mergeIntervals(gaps.flatMap(({ intervals }) => intervals)));
        return [t('calendar.outlook.gap', { times: gapTimes }), viewerDetail];
      }
      case 'none':
        return viewerDay.status === 'working'
          ? [`${viewerDay.shiftName} ${times}`, ...describePartner()]
          : describePartner();
    }
  }

  const status = coverage === 'none' ? viewerDay.status : coverage;
  const details = listDetails();
  if (otherConflicts.length > 0) {
    details.push(t('calendar.outlook.conflicts', { count: otherConflicts.length }));
  }
  return { status, title: t(`calendar.outlook.${day}.${status}`), details };
}
