import { addDays, createRange, listDates } from '../dates';
import type { Schedule, Table } from '../householdView';
import { memoizeByIdentity } from '../memoize';
import type { Assignment, LocalDate, Member, ShiftType } from '../rows';

/** A blank date is a day off only if a working shift follows within this many days. */
const LOOKAHEAD_DAYS = 13;

type Shifts = Pick<Schedule, 'assignments' | 'shiftTypes'>;

const indexByUserAndDate = memoizeByIdentity((assignments: Table<Assignment>) => {
  const index = new Map<string, Map<LocalDate, Assignment>>();
  assignments.forEach((assignment) => {
    const byDate = index.get(assignment.userId);
    if (byDate) byDate.set(assignment.date, assignment);
    else index.set(assignment.userId, new Map([[assignment.date, assignment]]));
  });
  return index;
});

export function getAssignment(shifts: Shifts, userId: string, date: LocalDate): Assignment | null {
  return indexByUserAndDate(shifts.assignments).get(userId)?.get(date) ?? null;
}

/** Returns null for "off", and for a type that has not been pulled yet. */
export function getShiftType(shifts: Shifts, assignment: Assignment | null): ShiftType | null {
  return assignment?.shiftTypeId ? (shifts.shiftTypes.get(assignment.shiftTypeId) ?? null) : null;
}

export function hasWorkingShift(shifts: Shifts, userId: string, date: LocalDate): boolean {
  return getShiftType(shifts, getAssignment(shifts, userId, date))?.isDayOff === false;
}

/** Returns the members who have evidently not entered their shifts as far as `date`. */
export function listMembersWithMissingShifts(schedule: Schedule, date: LocalDate): Member[] {
  return schedule.members.filter(
    (member) =>
      getAssignment(schedule, member.id, date) === null &&
      !listDates(createRange(addDays(date, 1), LOOKAHEAD_DAYS)).some((laterDate) =>
        hasWorkingShift(schedule, member.id, laterDate),
      ),
  );
}
