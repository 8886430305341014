import { ANA, ANA_LATE, ANA_NIGHT, buildShift, buildView } from '@/dev/factories';

import { applyEdits } from '../../applyEdits';
import { getAssignmentId } from '../../ids';
import { assignShift, clearAssignment, overrideShiftTimes } from '../assignments';

const DATE = '2027-03-03';
const OVERTIME = { startOverride: '14:00', endOverride: '23:00' };
const NO_OVERRIDE = { startOverride: null, endOverride: null };

function buildLateView(overrides) {
  return buildView({
    shiftTypes: [ANA_LATE],
    assignments: [buildShift(ANA_LATE, DATE, overrides)],
  });
}

test('a new assignment has the id that every device derives', () => {
  const [{ row }] = assignShift(buildView(), DATE, ANA_LATE.id);

  expect(row.id).toBe(getAssignmentId(ANA.id, DATE));
});

test('assigning "off" is a manual edit', () => {
  const [{ row }] = assignShift(buildLateView({ source: 'pattern' }), DATE, null);

  expect(row).toMatchObject({ shiftTypeId: null, source: 'manual' });
});

test('assigning another type drops the override', () => {
  const [{ row }] = assignShift(buildLateView(OVERTIME), DATE, ANA_NIGHT.id);

  expect(row).toMatchObject(NO_OVERRIDE);
});

test('clearing leaves the date without an assignment', () => {
  const view = buildLateView();

  expect(applyEdits(view, clearAssignment(view, DATE)).assignments.size).toBe(0);
});

test('an override makes a pattern assignment manual', () => {
  const view = buildLateView({ source: 'pattern' });

  const [{ row }] = overrideShiftTimes(view, DATE, { start: '14:00', end: '23:00' });

  expect(row).toMatchObject({ ...OVERTIME, shiftTypeId: ANA_LATE.id, source: 'manual' });
});

test("a null override restores the type's times", () => {
  const [{ row }] = overrideShiftTimes(buildLateView(OVERTIME), DATE, null);

  expect(row).toMatchObject(NO_OVERRIDE);
});

test('overriding a date without a working shift throws', () => {
  expect(() => overrideShiftTimes(buildView(), DATE, null)).toThrow(/no working shift/);
});
