import { ANA_MORNING, buildShift, buildView } from '@/dev/factories';

import { countChangedDays } from '../shiftTypeChanges';

const view = buildView({
  shiftTypes: [ANA_MORNING],
  assignments: [
    buildShift(ANA_MORNING, '2027-03-03'),
    buildShift(ANA_MORNING, '2027-03-04', { startOverride: '08:00', endOverride: '12:00' }),
  ],
});

test.each([
  ['a new name changes no day', { name: 'Early' }, 0],
  ['new times spare a day with an override', { end: '16:00' }, 1],
  ['new travel changes every day', { travelMinutes: 30 }, 2],
])('%s', (_, fields, expected) => {
  expect(countChangedDays(view, { ...ANA_MORNING, ...fields })).toBe(expected);
});
