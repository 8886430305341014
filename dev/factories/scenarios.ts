/** Shift types and shorthands that many tests share. */
import type { HouseholdView } from '@/lib/domain/householdView';
import type { Interval } from '@/lib/domain/intervals';
import type { CalendarEvent, LocalDate, ShiftType } from '@/lib/domain/rows';
import { toIsoInstant } from '@/lib/domain/zones';

import { buildShift, buildShiftType, LUIS } from './rows';
import { buildView, parseLocal, type ViewRows } from './view';

const LATE = { name: 'Late', code: 'L', start: '14:00', end: '22:00' };

export const ANA_MORNING = buildShiftType();
export const ANA_LATE = buildShiftType(LATE);
export const ANA_NIGHT = buildShiftType({ name: 'Night', code: 'N', start: '22:00', end: '06:00' });
export const LUIS_LATE = buildShiftType({ ...LATE, ownerId: LUIS.id });

/** Builds a view in which each shift type is assigned to its owner on the date paired with it. */
export function buildViewWithShifts(
  shifts: readonly (readonly [ShiftType, LocalDate])[],
  rows: ViewRows = {},
): HouseholdView {
  return buildView({
    ...rows,
    shiftTypes: [...shifts.map(([shiftType]) => shiftType), ...(rows.shiftTypes ?? [])],
    assignments: [
      ...shifts.map(([shiftType, date]) => buildShift(shiftType, date)),
      ...(rows.assignments ?? []),
    ],
  });
}

/** Parses two Madrid times written as `2027-03-03 15:00`. */
export function parseInterval(start: string, end: string): Interval {
  return { start: parseLocal(start), end: parseLocal(end) };
}

/** Parses two Madrid times into the `start` and `end` of an event row. */
export function parseEventTimes(start: string, end: string): Pick<CalendarEvent, 'start' | 'end'> {
  return { start: toIsoInstant(parseLocal(start)), end: toIsoInstant(parseLocal(end)) };
}
