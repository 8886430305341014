import type { Edit } from '../edits';
import type { HouseholdView } from '../householdView';
import { getAssignmentId } from '../ids';
import type { Assignment, LocalDate } from '../rows';
import { getAssignment, hasWorkingShift } from '../rules/assignments';
import type { ShiftPeriod } from '../rules/shifts';

type AssignmentValues = Pick<Assignment, 'shiftTypeId'> &
  Partial<Pick<Assignment, 'source' | 'patternId' | 'startOverride' | 'endOverride'>>;

/** Replaces the viewer's assignment on `date`. By default it is manual, without an override. */
export function upsertAssignment(
  view: HouseholdView,
  date: LocalDate,
  values: AssignmentValues,
): Edit {
  const userId = view.user.id;
  return {
    entity: 'assignment',
    op: 'upsert',
    row: {
      id: getAssignment(view, userId, date)?.id ?? getAssignmentId(userId, date),
      householdId: view.household.id,
      userId,
      date,
      source: 'manual',
      patternId: null,
      startOverride: null,
      endOverride: null,
      ...values,
    },
  };
}

/** Sets the viewer's shift on `date`. A null `shiftTypeId` is "off". */
export function assignShift(
  view: HouseholdView,
  date: LocalDate,
  shiftTypeId: string | null,
): Edit[] {
  return [upsertAssignment(view, date, { shiftTypeId })];
}

/** Leaves the viewer's `date` blank, which differs from "off": a pattern will fill it. */
export function clearAssignment(view: HouseholdView, date: LocalDate): Edit[] {
  const assignment = getAssignment(view, view.user.id, date);
  return assignment ? [{ entity: 'assignment', op: 'delete', id: assignment.id }] : [];
}

/** Changes the times of the viewer's shift on `date` alone. Null restores those of its type. */
export function overrideShiftTimes(
  view: HouseholdView,
  date: LocalDate,
  period: ShiftPeriod | null,
): Edit[] {
  const assignment = getAssignment(view, view.user.id, date);
  if (!assignment || !hasWorkingShift(view, view.user.id, date)) {
    throw new RangeError(`The viewer has no working shift to override on date ${date}.`);
  }
  return [
    upsertAssignment(view, date, {
      shiftTypeId: assignment.shiftTypeId,
      startOverride: period?.start ?? null,
      endOverride: period?.end ?? null,
    }),
  ];
}
