import { ANA_LATE, ANA_NIGHT, buildPattern, buildViewWithShifts } from '@/dev/factories';

import { applyEdits } from '../../applyEdits';
import { deleteShiftType } from '../shiftTypes';

const pattern = buildPattern({ steps: [ANA_LATE.id, ANA_NIGHT.id] });
const view = buildViewWithShifts(
  [
    [ANA_LATE, '2027-03-03'],
    [ANA_NIGHT, '2027-03-04'],
  ],
  { patterns: [pattern] },
);

test('deleting a type deletes only its own assignments', () => {
  const { assignments } = applyEdits(view, deleteShiftType(view, ANA_LATE.id));

  expect([...assignments.values()]).toMatchObject([{ shiftTypeId: ANA_NIGHT.id }]);
});

test('deleting a type turns its pattern steps into "off"', () => {
  const { patterns } = applyEdits(view, deleteShiftType(view, ANA_LATE.id));

  expect(patterns.get(pattern.id).steps).toEqual([null, ANA_NIGHT.id]);
});
