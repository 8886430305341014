import { fireEvent, screen } from 'expo-router/testing-library';

import {
  ANA_LATE,
  ANA_NIGHT,
  buildCaregiverWindow,
  buildCareNeed,
  buildEvent,
  buildShift,
  LUIS,
  LUIS_LATE,
} from '@/dev/factories';
import { pressControl, renderApp, waitForSync } from '@/dev/screen-tests/renderApp';

const TODAY = '2027-03-01';
const DATE = '2027-03-03';
const GAP_ROWS = {
  shiftTypes: [ANA_LATE, LUIS_LATE],
  assignments: [buildShift(ANA_LATE, DATE), buildShift(LUIS_LATE, DATE)],
  careNeeds: [buildCareNeed()],
};

function adjustTime(actionName: 'increment' | 'decrement'): void {
  const marker = screen.getByRole('adjustable', { name: 'Time to check' });
  fireEvent(marker, 'accessibilityAction', { nativeEvent: { actionName } });
}

test.each(['2027-02-30', '1999-12-31', `${DATE}?time=25:00`])(
  '/day/%s is not found',
  async (path) => {
    await renderApp(`/day/${path}`);

    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  },
);

describe('who is free', () => {
  test('today is answered for the current time', async () => {
    const { clock } = await renderApp(`/day/${TODAY}`);

    await waitForSync(() => clock.advance(60_000));

    expect(screen.getByText('Who is free now?')).toBeOnTheScreen();
    expect(screen.getByRole('adjustable')).toHaveTextContent('09:01');
  });

  test('another day is answered for its first conflict', async () => {
    await renderApp(`/day/${DATE}`, { rows: GAP_ROWS });

    expect(
      screen.getByRole('button', { name: 'Who is free at 15:00? Nobody until 22:00' }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['17:00', 'increment', '17:15'],
    ['17:00', 'decrement', '16:45'],
    ['00:00', 'decrement', '00:00'],
    ['23:45', 'increment', '23:45'],
  ] as const)("from %s, a screen reader's %s picks %s", async (time, actionName, expected) => {
    await renderApp(`/day/${DATE}?time=${time}`);

    adjustTime(actionName);

    expect(screen.getByText(`Who is free at ${expected}?`)).toBeOnTheScreen();
  });

  test('Now returns from a picked time', async () => {
    await renderApp(`/day/${TODAY}?time=17:00`);

    await pressControl('Now');

    expect(screen.getByText('Who is free now?')).toBeOnTheScreen();
  });

  test('the picked time stays on the next day', async () => {
    await renderApp(`/day/${DATE}`);
    adjustTime('increment');

    await pressControl('Next day');

    expect(screen).toHavePathname('/day/2027-03-04');
    expect(screen.getByText('Who is free at 12:15?')).toBeOnTheScreen();
  });

  test('Add cover is for the gap at the picked time', async () => {
    const careNeeds = [buildCareNeed({ end: '17:00' }), buildCareNeed({ start: '19:00' })];

    await renderApp(`/day/${DATE}?time=19:30`, { rows: { ...GAP_ROWS, careNeeds } });

    expect(screen.getByRole('button', { name: 'Add cover, 19:00–20:00' })).toBeOnTheScreen();
  });

  test("a conflict's card picks its start", async () => {
    await renderApp(`/day/${DATE}?time=08:00`, { rows: GAP_ROWS });

    await pressControl(/^Nobody is free/);

    expect(screen.getByText('Who is free at 15:00?')).toBeOnTheScreen();
  });

  test('a recent caregiver covers the gap in two taps', async () => {
    const caregiverWindows = [buildCaregiverWindow({ weekdays: [1] })];
    await renderApp(`/day/${DATE}`, { rows: { ...GAP_ROWS, caregiverWindows } });

    await pressControl('Add cover, 15:00–20:00');
    await pressControl('Cover with Grandma');

    expect(screen.getByRole('button', { name: /\? Grandma until 20:00$/ })).toBeOnTheScreen();
  });
});

describe('the timeline', () => {
  test('shows the sleep after the previous night', async () => {
    const night = { ...ANA_NIGHT, sleepMinutes: 420 };

    await renderApp(`/day/${DATE}`, {
      rows: { shiftTypes: [night], assignments: [buildShift(night, '2027-03-02')] },
    });

    expect(screen.getByLabelText('Ana, Sleeping after Night, 06:00–13:00')).toBeOnTheScreen();
  });

  test('opens the tapped occurrence of a repeating event', async () => {
    const event = buildEvent({ repeat: { freq: 'weekly', until: null } });
    await renderApp('/day/2027-03-10', { rows: { events: [event] } });

    await pressControl('Ana, Dentist, 10:00–11:00');

    expect(screen.getByDisplayValue('Dentist')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Start date, Wed 10 Mar/ })).toBeOnTheScreen();
  });

  test("does not let the partner's shift be edited", async () => {
    await renderApp(`/day/${DATE}`, { rows: GAP_ROWS });

    expect(screen.getByRole('img', { name: 'Luis, Late, 14:00–22:00' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Luis/ })).toBeNull();
  });
});

test('Add event presets the picked time', async () => {
  await renderApp(`/day/${DATE}?time=17:00`);

  await pressControl('Add event');

  expect(screen).toHavePathname('/edit/event');
  expect(screen).toHaveSearchParams({ date: DATE, time: '17:00' });
});

test('an event of both members is listed once', async () => {
  await renderApp(`/day/${DATE}`, { rows: { events: [buildEvent({ requires: 'both' })] } });

  expect(screen.getAllByRole('button', { name: 'Dentist, 10:00–11:00' })).toHaveLength(1);
});

test('an all-day event of several days gives its dates', async () => {
  const trip = buildEvent({
    title: 'Trip',
    allDay: true,
    start: '2027-03-02T00:00:00Z',
    end: '2027-03-05T00:00:00Z',
  });

  await renderApp(`/day/${DATE}`, { rows: { events: [trip] } });

  expect(screen.getByRole('button', { name: 'Trip, Tue 2 Mar – Thu 4 Mar' })).toBeOnTheScreen();
});

describe('an overnight care need', () => {
  const careNeeds = [buildCareNeed({ label: 'Overnight', start: '20:00', end: '08:00' })];

  test('is answered for the evening, not for the midnight before', async () => {
    await renderApp(`/day/${DATE}`, { rows: { careNeeds } });

    expect(screen.getByText('Who is free at 20:00?')).toBeOnTheScreen();
  });

  test('is marked as not covered only on the night of its gap', async () => {
    await renderApp(`/day/${DATE}`, { rows: { ...GAP_ROWS, careNeeds } });

    expect(screen.getAllByRole('button', { name: /^Overnight.*not covered$/ })).toHaveLength(1);
  });
});

test.each([
  ['2027-03-28', 'The clocks go forward 1 h'],
  ['2027-10-31', 'The clocks go back 1 h'],
])('%s says "%s"', async (date, expectedText) => {
  await renderApp(`/day/${date}`);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a holiday is named', async () => {
  await renderApp('/day/2027-01-01');

  expect(await screen.findByText(/^New Year/)).toBeOnTheScreen();
});

describe('a provisional day', () => {
  const rows = { ...GAP_ROWS, assignments: [buildShift(ANA_LATE, DATE)] };

  test('names the partner whose shifts are missing', async () => {
    await renderApp(`/day/${DATE}`, { rows });

    expect(screen.getByText("Luis's shifts are missing")).toBeOnTheScreen();
  });

  test('leads a member without shifts to the No shifts pattern', async () => {
    await renderApp(`/day/${DATE}`, { rows, userId: LUIS.id });

    await pressControl('I have no shifts');

    expect(screen.getByRole('radio', { name: 'No shifts' })).toBeChecked();
  });
});
