import { screen } from '@testing-library/react-native';

import { LIMITS } from '@/constants/limits';
import { ANA_MORNING, buildPattern, buildShift, buildShiftType, LUIS_LATE } from '@/dev/factories';
import { pickDateTime, pressControl, renderApp } from '@/dev/screen-tests/renderApp';
import { typeText } from '@/dev/screen-tests/typeText';
import { listOwnShiftTypes } from '@/lib/domain/queries/shiftTypes';

const NEW_PATH = '/edit/shift-type';
const MORNING_PATH = `${NEW_PATH}?id=${ANA_MORNING.id}`;
const MORNING_IN_USE = {
  shiftTypes: [ANA_MORNING],
  assignments: [buildShift(ANA_MORNING, '2027-03-03'), buildShift(ANA_MORNING, '2027-03-04')],
  patterns: [buildPattern({ name: 'Ward rotation', steps: [ANA_MORNING.id, null] })],
};

async function pickNightTimes() {
  await pickDateTime('Starts', '22:00');
  await pickDateTime('Ends', '06:00');
}

test('saves a new type with its times and the suggested code', async () => {
  const phone = await renderApp(NEW_PATH);

  await typeText('Name', ' Long night ');
  await pickNightTimes();
  await pressControl('Save');

  expect(listOwnShiftTypes(phone.getView())).toMatchObject([
    { name: 'Long night', code: 'LN', start: '22:00', end: '06:00', sleepMinutes: 0 },
  ]);
});

test('a suggested code replaces the error of a missing one', async () => {
  await renderApp(NEW_PATH);
  await pressControl('Save');

  await typeText('Name', 'Night');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('closing with changed times asks first', async () => {
  await renderApp(MORNING_PATH, { rows: { shiftTypes: [ANA_MORNING] } });
  await pickDateTime('Ends', '16:00');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps a typed code when the name changes', async () => {
  await renderApp(NEW_PATH);

  await typeText('Code', 'X');
  await typeText('Name', 'Night');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('X');
});

test.each([
  ['Name', ' ', 'Give this shift a name'],
  ['Name', 'n'.repeat(31), 'Use 30 characters or fewer'],
  ['Code', '', 'Enter a code of 1 to 3 characters'],
  ['Code', 'LONG', 'Use 3 characters or fewer'],
])('refuses the %s "%s"', async (label, text, message) => {
  await renderApp(MORNING_PATH, { rows: { shiftTypes: [ANA_MORNING] } });

  await typeText(label, text);
  await pressControl('Save');

  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
});

test('shows the length of a shift that crosses midnight', async () => {
  await renderApp(NEW_PATH);

  await pickNightTimes();

  expect(screen.getByText('Next day · lasts 8 h')).toBeOnTheScreen();
});

test('offers sleep after a shift that crosses midnight', async () => {
  await renderApp(NEW_PATH);
  await pickNightTimes();

  await pressControl('Add 7 h');

  expect(screen.getByRole('button', { name: /^Sleep.*7 h$/ })).toBeOnTheScreen();
});

test('saves a day off without times, travel or sleep', async () => {
  const shiftTypes = [{ ...ANA_MORNING, travelMinutes: 30, sleepMinutes: 60 }];
  const phone = await renderApp(MORNING_PATH, { rows: { shiftTypes } });

  await pressControl(/^Day off/, 'switch');
  await pressControl('Save');

  expect(listOwnShiftTypes(phone.getView())).toMatchObject([
    { isDayOff: true, start: null, end: null, travelMinutes: 0, sleepMinutes: 0 },
  ]);
});

test('saves the second period of a split shift', async () => {
  const phone = await renderApp(MORNING_PATH, { rows: { shiftTypes: [ANA_MORNING] } });

  await pressControl('Split shift', 'switch');
  await pickDateTime('Second part ends', '01:00');
  await pressControl('Save');

  expect(listOwnShiftTypes(phone.getView())).toMatchObject([
    { secondPeriodStart: '17:00', secondPeriodEnd: '01:00' },
  ]);
});

test.each([
  ['Second part starts', '14:00', /can't start before the first one ends/],
  ['Ends', '02:00', /must end before midnight/],
])('refuses a split shift that %s at %s', async (label, time, message) => {
  await renderApp(MORNING_PATH, { rows: { shiftTypes: [ANA_MORNING] } });
  await pressControl('Split shift', 'switch');

  await pickDateTime(label, time);

  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
});

test('says how many days new times change', async () => {
  await renderApp(MORNING_PATH, { rows: MORNING_IN_USE });

  await pickDateTime('Ends', '16:00');

  expect(screen.getByText('This will change 2 days in your calendar')).toBeOnTheScreen();
});

test('names the days and patterns that a deletion changes', async () => {
  await renderApp(MORNING_PATH, { rows: MORNING_IN_USE });

  await pressControl('Delete shift type');

  expect(
    screen.getByText(/^Used on 2 days\. Delete and clear them\?.*Ward rotation/),
  ).toBeOnTheScreen();
});

test('a confirmed deletion clears the days of the type', async () => {
  const phone = await renderApp(MORNING_PATH, { rows: MORNING_IN_USE });

  await pressControl('Delete shift type');
  await pressControl('Delete');

  const { shiftTypes, assignments } = phone.getView();
  expect([shiftTypes.size, assignments.size]).toEqual([0, 0]);
});

test('refuses a type beyond the limit', async () => {
  const shiftTypes = Array.from({ length: LIMITS.shiftTypeCount }, () => buildShiftType());
  const phone = await renderApp(NEW_PATH, { rows: { shiftTypes } });

  await typeText('Name', 'Night');
  await pressControl('Save');

  expect(phone.adapters.toasts.at(-1).text).toMatch(/up to 100 shift types/);
});

test("does not open the partner's type", async () => {
  await renderApp(`${NEW_PATH}?id=${LUIS_LATE.id}`, { rows: { shiftTypes: [LUIS_LATE] } });

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});
