import { compareStrings } from '../collections';
import type { HouseholdView } from '../householdView';
import type { Assignment, Pattern, ShiftType } from '../rows';

export interface ShiftTypeUsage {
  assignments: Assignment[];
  patterns: Pattern[];
}

/** Orders by start time, with days off last. */
export function compareShiftTypes(first: ShiftType, second: ShiftType): number {
  return (
    Number(first.isDayOff) - Number(second.isDayOff) ||
    compareStrings(first.start ?? '', second.start ?? '') ||
    compareStrings(first.name, second.name)
  );
}

export function listOwnShiftTypes(view: HouseholdView): ShiftType[] {
  return Array.from(view.shiftTypes.values())
    .filter(({ ownerId }) => ownerId === view.user.id)
    .sort(compareShiftTypes);
}

export function getShiftTypeUsage(view: HouseholdView, shiftTypeId: string): ShiftTypeUsage {
  return {
    assignments: Array.from(view.assignments.values()).filter(
      (assignment) => assignment.shiftTypeId === shiftTypeId,
    ),
    patterns: Array.from(view.patterns.values()).filter(({ steps }) => steps.includes(shiftTypeId)),
  };
}
