import { groupBy } from '../collections';
import { addDays, getMonthRange, getWeekday, listDates, MINUTE_MS } from '../dates';
import type { HouseholdView } from '../householdView';
import { getDuration } from '../intervals';
import type { LocalDate, Member, ShiftType } from '../rows';
import { getAssignment, getShiftType } from '../rules/assignments';
import { expandAssignment } from '../rules/shifts';
import { toInstant } from '../zones';

import { compareShiftTypes } from './shiftTypes';

const SATURDAY = 6;
/** A shift is a night shift when it is being worked at this time. */
const NIGHT_TIME = '03:00';

export interface ShiftTypeHours {
  shiftType: ShiftType;
  shiftCount: number;
  workedMinutes: number;
}

export interface MonthlyHours {
  /** Real elapsed time, without travel or sleep. */
  workedMinutes: number;
  shiftCount: number;
  nightCount: number;
  /** The number of shifts that start on a Saturday or a Sunday. */
  weekendDayCount: number;
  /** The working types that the month uses. */
  byShiftType: ShiftTypeHours[];
}

interface WorkedShift {
  date: LocalDate;
  shiftType: ShiftType;
  workedMinutes: number;
  isNight: boolean;
}

function findWorkedShift(view: HouseholdView, member: Member, date: LocalDate): WorkedShift | null {
  const assignment = getAssignment(view, member.id, date);
  const shiftType = getShiftType(view, assignment);
  if (!assignment || !shiftType || shiftType.isDayOff) return null;
  const work = expandAssignment(assignment, shiftType, member.timeZone).filter(
    ({ kind }) => kind === 'work',
  );
  const nights = [date, addDays(date, 1)].map((day) => toInstant(day, NIGHT_TIME, member.timeZone));
  return {
    date,
    shiftType,
    workedMinutes: work.reduce((total, segment) => total + getDuration(segment) / MINUTE_MS, 0),
    isNight: work.some(({ start, end }) => nights.some((night) => start <= night && night < end)),
  };
}

function sumWorkedMinutes(shifts: readonly WorkedShift[]): number {
  return shifts.reduce((total, { workedMinutes }) => total + workedMinutes, 0);
}

/** Totals the shifts of the month that contains `dateInMonth`. A shift counts on its start date. */
export function summarizeHours(
  view: HouseholdView,
  member: Member,
  dateInMonth: LocalDate,
): MonthlyHours {
  const shifts = listDates(getMonthRange(dateInMonth)).flatMap(
    (date) => findWorkedShift(view, member, date) ?? [],
  );
  const byShiftType = Array.from(
    groupBy(shifts, ({ shiftType }) => shiftType),
    ([shiftType, group]) => ({
      shiftType,
      shiftCount: group.length,
      workedMinutes: sumWorkedMinutes(group),
    }),
  ).sort((first, second) => compareShiftTypes(first.shiftType, second.shiftType));
  return {
    workedMinutes: sumWorkedMinutes(shifts),
    shiftCount: shifts.length,
    nightCount: shifts.filter(({ isNight }) => isNight).length,
    weekendDayCount: shifts.filter(({ date }) => getWeekday(date) >= SATURDAY).length,
    byShiftType,
  };
}
