import { screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { ANA, ANA_MORNING, buildAssignment, buildEvent, buildShift, LUIS } from '@/dev/factories';
import { pressControl, renderApp } from '@/dev/screen-tests/renderApp';

/** Ana works on 1 March, and both are off on the two dates after it. */
const rows = {
  shiftTypes: [ANA_MORNING],
  assignments: [
    buildShift(ANA_MORNING, '2027-03-01'),
    ...['2027-03-02', '2027-03-03'].map((date) => buildAssignment({ date })),
    ...['2027-03-01', '2027-03-02', '2027-03-03'].map((date) =>
      buildAssignment({ userId: LUIS.id, date }),
    ),
  ],
};

test('the calendar leads to the next day off together', async () => {
  await renderApp('/', { rows });

  await pressControl('Time together');

  expect(screen.getByText('Tue 2 March')).toBeOnTheScreen();
});

test.each([
  ['Plan something', { date: '2027-03-02', allDay: '1' }],
  ['Plan something on Wednesday 3 March 2027', { date: '2027-03-03', allDay: '1' }],
  [
    'Plan something on Monday 1 March 2027, 15:00–23:00',
    { date: '2027-03-01', time: '15:00', endTime: '23:00' },
  ],
])('"%s" starts a shared event', async (name, expectedParams) => {
  await renderApp('/together', { rows });

  await pressControl(name);

  expect(routerScreen).toHavePathname('/edit/event');
  expect(routerScreen).toHaveSearchParams({ ...expectedParams, shared: '1' });
});

test('a day off that has an event starts a shared event in its longest free stretch', async () => {
  await renderApp('/together', { rows: { ...rows, events: [buildEvent()] } });

  await pressControl('Plan something on Wednesday 3 March 2027');

  const expectedParams = { date: '2027-03-03', time: '11:00', endTime: '23:00', shared: '1' };
  expect(routerScreen).toHaveSearchParams(expectedParams);
});

test('a notice says that days without shifts are left out', async () => {
  await renderApp('/together', { rows });

  expect(screen.getByText(/^Days without your shifts are left out/)).toBeOnTheScreen();
});

test('a viewer without shifts is asked to add them', async () => {
  await renderApp('/together');

  expect(screen.getByRole('button', { name: 'Add your shifts' })).toBeOnTheScreen();
});

test('a sole member is asked to invite the partner', async () => {
  await renderApp('/together', { rows: { members: [ANA] } });

  expect(screen.getByRole('button', { name: 'Invite your partner' })).toBeOnTheScreen();
});
