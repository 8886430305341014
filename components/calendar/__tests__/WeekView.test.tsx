import { screen } from '@testing-library/react-native';

import { buildAssignment, buildEvent, buildShift, buildShiftType } from '@/dev/factories';
import { pressControl, renderApp } from '@/dev/screen-tests/renderApp';

import { getDay } from './helpers';

const LEAVE = buildShiftType({ name: 'Leave', isDayOff: true, start: null, end: null });
const ALL_DAY = { allDay: true, start: '2027-03-03T00:00:00Z', end: '2027-03-04T00:00:00Z' };

async function renderWeek(path, rows = {}) {
  await renderApp(path, { rows });
  await pressControl('Week', 'radio');
}

test.each([
  ['a timed event', { events: [buildEvent()] }, /Dentist$/],
  ['an all-day event', { events: [buildEvent(ALL_DAY)] }, /Dentist$/],
  ['an "off" day', { assignments: [buildAssignment()] }, /off$/],
  [
    'a day-off type',
    { shiftTypes: [LEAVE], assignments: [buildShift(LEAVE, '2027-03-03')] },
    /Leave$/,
  ],
])('a row names %s', async (_description, rows, expectedText) => {
  await renderWeek('/', rows);

  expect(getDay('3 March 2027')).toHaveTextContent(expectedText);
});

test('a date without an assignment is not called off', async () => {
  await renderWeek('/');

  expect(screen.queryByText('off')).toBeNull();
});

test('a date before the supported years cannot be opened', async () => {
  await renderWeek('/?date=2000-01-01');

  expect(getDay('31 December 1999')).toBeDisabled();
});
