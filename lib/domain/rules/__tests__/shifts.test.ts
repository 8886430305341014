import { buildShift, buildShiftType } from '@/dev/factories';

import { toLocalTime } from '../../zones';
import { expandAssignment } from '../shifts';

function describeSegments(shiftType, date = '2027-03-03') {
  const formatTime = (instant) => toLocalTime(instant, 'Europe/Madrid');
  return expandAssignment(buildShift(shiftType, date), shiftType, 'Europe/Madrid').map(
    ({ kind, start, end }) => `${kind} ${formatTime(start)}-${formatTime(end)}`,
  );
}

test('a shift is travel, work, travel and sleep', () => {
  const night = buildShiftType({
    start: '22:00',
    end: '06:00',
    travelMinutes: 30,
    sleepMinutes: 420,
  });

  expect(describeSegments(night)).toEqual([
    'travel 21:30-22:00',
    'work 22:00-06:00',
    'travel 06:00-06:30',
    'sleep 06:30-13:30',
  ]);
});

test('travel between two close periods does not overlap either of them', () => {
  const split = buildShiftType({
    start: '10:00',
    end: '14:00',
    secondPeriodStart: '14:30',
    secondPeriodEnd: '18:00',
    travelMinutes: 60,
  });

  expect(describeSegments(split).slice(1, 4)).toEqual([
    'work 10:00-14:00',
    'travel 14:00-14:30',
    'work 14:30-18:00',
  ]);
});

test('a period that a clock change leaves empty adds no travel', () => {
  const skipped = buildShiftType({ start: '02:30', end: '03:00', travelMinutes: 30 });

  expect(describeSegments(skipped, '2027-03-28')).toEqual([]);
});
