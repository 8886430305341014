import type { Edit } from '../edits';
import type { HouseholdView } from '../householdView';
import { getShiftTypeUsage } from '../queries/shiftTypes';

/** Deletes a shift type with its assignments, and turns its pattern steps into "off". */
export function deleteShiftType(view: HouseholdView, shiftTypeId: string): Edit[] {
  const { assignments, patterns } = getShiftTypeUsage(view, shiftTypeId);
  return [
    ...assignments.map(({ id }): Edit => ({ entity: 'assignment', op: 'delete', id })),
    ...patterns.map((pattern): Edit => {
      const steps = pattern.steps.map((step) => (step === shiftTypeId ? null : step));
      return { entity: 'pattern', op: 'upsert', row: { ...pattern, steps } };
    }),
    { entity: 'shiftType', op: 'delete', id: shiftTypeId },
  ];
}
