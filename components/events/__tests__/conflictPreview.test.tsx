import { screen } from '@testing-library/react-native';

import {
  ANA_MORNING,
  ANA_NIGHT,
  buildCareNeed,
  buildEvent,
  buildShift,
  LUIS,
  LUIS_LATE,
  parseEventTimes,
} from '@/dev/factories';
import { pickDateTime, pressControl } from '@/dev/screen-tests/renderApp';
import type { ShiftType } from '@/lib/domain/rows';

import { listStoredEvents, openEvent, selectOption, startNewEvent } from './helpers';

const NIGHT_WITH_SLEEP = { ...ANA_NIGHT, sleepMinutes: 420 };

function buildShiftRows(shiftType: ShiftType, date: string) {
  return { shiftTypes: [shiftType], assignments: [buildShift(shiftType, date)] };
}

test('a clash with sleep says when the sleep ends', async () => {
  await startNewEvent({ rows: buildShiftRows(NIGHT_WITH_SLEEP, '2027-03-02') });

  expect(screen.getByText('This event is during your sleep')).toBeOnTheScreen();
  expect(screen.getByText('10:00–11:00 · Sleeping after Night, until 13:00')).toBeOnTheScreen();
});

test('a clash offers three free times', async () => {
  await startNewEvent({ rows: buildShiftRows(ANA_MORNING, '2027-03-03') });

  expect(screen.getAllByRole('button', { name: /^Move to/ })).toHaveLength(3);
});

test('choosing a free time moves the event', async () => {
  await startNewEvent({ rows: buildShiftRows(ANA_MORNING, '2027-03-03') });

  await pressControl('Move to Wed 3 March, 15:00–16:00');

  expect(screen.getByRole('button', { name: 'Start time, 15:00' })).toBeOnTheScreen();
});

test('a conflict does not block Save', async () => {
  const phone = await startNewEvent({ rows: buildShiftRows(ANA_MORNING, '2027-03-03') });

  await pressControl('Save');

  expect(listStoredEvents(phone)).toHaveLength(1);
});

test('an event that requires no one has no conflict', async () => {
  await startNewEvent({ rows: buildShiftRows(ANA_MORNING, '2027-03-03') });

  await pressControl('No one', 'radio');

  expect(screen.queryByText('This event is during your shift')).toBeNull();
});

test('an event too long for any free time says so', async () => {
  await startNewEvent({ rows: buildShiftRows(ANA_MORNING, '2027-03-03') });

  await pickDateTime('End time', '23:00');

  expect(screen.getByText(/^We found no free daytime slot/)).toBeOnTheScreen();
});

test("a later occurrence's conflict names its date", async () => {
  await startNewEvent({ rows: buildShiftRows(ANA_MORNING, '2027-03-17') });

  await selectOption('Repeat', 'Every week');

  expect(screen.getByText('Wed 17 Mar · 10:00–11:00 · Morning')).toBeOnTheScreen();
});

describe('conflicts after the second', () => {
  const dates = ['2027-03-03', '2027-03-04', '2027-03-05'];
  const rows = {
    shiftTypes: [ANA_MORNING],
    assignments: dates.map((date) => buildShift(ANA_MORNING, date)),
  };

  test('are counted', async () => {
    await startNewEvent({ rows });

    await pickDateTime('End date', '2027-03-05');

    expect(screen.getByText('And 1 more conflict')).toBeOnTheScreen();
  });

  test('are counted over 60 days for a repeat without an end', async () => {
    await startNewEvent({ rows });

    await selectOption('Repeat', 'Every day');

    expect(screen.getByText('And 1 more in its first 60 days')).toBeOnTheScreen();
  });
});

test("the partner's event shows its conflict", async () => {
  const times = parseEventTimes('2027-03-03 17:00', '2027-03-03 18:00');
  const event = buildEvent({ ...times, ownerId: LUIS.id, createdBy: LUIS.id });

  await openEvent(event, { rows: buildShiftRows(LUIS_LATE, '2027-03-03') });

  expect(screen.getByText("This event is during Luis's shift")).toBeOnTheScreen();
});

describe('while the partner works during a care need', () => {
  const rows = { ...buildShiftRows(LUIS_LATE, '2027-03-03'), careNeeds: [buildCareNeed()] };

  test('an event opens a gap', async () => {
    await startNewEvent({ rows });

    await pickDateTime('Start time', '17:00');

    expect(screen.getByText('17:00–18:00 · After school')).toBeOnTheScreen();
  });

  test('bringing the children along closes the gap', async () => {
    await startNewEvent({ rows });
    await pickDateTime('Start time', '17:00');

    await pressControl('The children come along', 'switch');

    expect(screen.queryByText('Nobody is free')).toBeNull();
  });
});
