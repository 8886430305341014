import isDeepEqual from 'fast-deep-equal';

import type { Draft } from '../edits';
import type { HouseholdView } from '../householdView';
import type { Assignment, ShiftType } from '../rows';
import { listShiftPeriods } from '../rules/shifts';

import { getShiftTypeUsage } from './shiftTypes';

function getBusyTimeFields(shiftType: Draft<ShiftType>, assignment: Assignment): unknown[] {
  return [listShiftPeriods(shiftType, assignment), shiftType.travelMinutes, shiftType.sleepMinutes];
}

/** Returns the number of assignments whose busy time changes when `editedType` is saved. */
export function countChangedDays(view: HouseholdView, editedType: Draft<ShiftType>): number {
  const savedType = view.shiftTypes.get(editedType.id);
  if (!savedType) return 0;
  return getShiftTypeUsage(view, savedType.id).assignments.filter(
    (assignment) =>
      !isDeepEqual(
        getBusyTimeFields(savedType, assignment),
        getBusyTimeFields(editedType, assignment),
      ),
  ).length;
}
