import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  ANA,
  ANA_LATE,
  ANA_MORNING,
  buildCareNeed,
  buildShift,
  buildShiftType,
  LUIS_LATE,
} from '@/dev/factories';
import { pressControl, renderApp, waitForSync } from '@/dev/screen-tests/renderApp';

import { getAllDays, getDay, matchDay } from './helpers';

const DATE = '2027-03-03';
const SPOKEN_DATE = '3 March 2027';
const OVERTIME = { startOverride: '08:00', endOverride: '18:00' };

function renderAssignScreen(rows = {}) {
  const shiftTypes = [ANA_MORNING, ANA_LATE, LUIS_LATE];
  return renderApp('/edit/assign', { rows: { shiftTypes, ...rows } });
}

function pressDay(spokenDate = SPOKEN_DATE) {
  return pressControl(matchDay(spokenDate));
}

function listServerAssignments({ server }) {
  return Array.from(server.getView(ANA.id).assignments.values());
}

test("the palette offers the viewer's types, off and clear", async () => {
  await renderAssignScreen();

  const names = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);

  expect(names).toEqual(['Morning', 'Late', 'Off', 'Clear']);
});

test('a tap assigns the first type before any is selected', async () => {
  await renderAssignScreen();

  await pressDay();

  expect(getDay(SPOKEN_DATE)).toHaveAccessibleName(/Ana: Morning/);
});

test.each([
  ['Late', 'Wednesday 3 March 2027, Ana: Late'],
  ['Off', 'Wednesday 3 March 2027, Ana: off'],
  ['Clear', 'Wednesday 3 March 2027'],
])('a tap with %s selected replaces the shift', async (option, expectedName) => {
  await renderAssignScreen({ assignments: [buildShift(ANA_MORNING, DATE)] });
  await pressControl(option, 'radio');

  await pressDay();

  expect(getDay(SPOKEN_DATE)).toHaveAccessibleName(expectedName);
});

test('a tap on a date that has the selected type keeps its changed times', async () => {
  const phone = await renderAssignScreen({
    assignments: [buildShift(ANA_MORNING, DATE, OVERTIME)],
  });

  await pressDay();

  expect(listServerAssignments(phone)).toMatchObject([OVERTIME]);
});

test('the badge changes with the tap', async () => {
  await renderAssignScreen({
    assignments: [buildShift(LUIS_LATE, DATE)],
    careNeeds: [buildCareNeed()],
  });
  await pressControl('Late', 'radio');

  await pressDay();

  expect(getDay(SPOKEN_DATE)).toHaveAccessibleName(/not covered/);
});

test('taps that do not wait for each other are all saved', async () => {
  const phone = await renderAssignScreen();

  getAllDays().forEach((day) => fireEvent.press(day));
  await waitForSync();

  expect(listServerAssignments(phone)).toHaveLength(31);
});

test('assigning a day re-renders only the cell that changed', async () => {
  await renderAssignScreen({ assignments: [buildShift(LUIS_LATE, '2027-03-10')] });
  // React keeps an element's props object until it renders that element again.
  const earlierProps = new Set(getAllDays().map(({ props }) => props));

  await pressDay();

  const renderedDays = getAllDays().filter(({ props }) => !earlierProps.has(props));
  expect(renderedDays).toHaveLength(1);
  expect(renderedDays[0]).toHaveAccessibleName(matchDay(SPOKEN_DATE));
});

test('undo reverts only the last tap', async () => {
  const phone = await renderAssignScreen();
  await pressDay();
  await pressDay('4 March 2027');

  await pressControl('Undo last change');

  expect(listServerAssignments(phone)).toMatchObject([{ date: DATE }]);
});

test('the toast after Done restores the exact assignment of a date changed twice', async () => {
  const { updatedAt, ...assignment } = buildShift(ANA_LATE, DATE, OVERTIME);
  const phone = await renderAssignScreen({ assignments: [{ ...assignment, updatedAt }] });
  await pressDay();
  await pressControl('Off', 'radio');
  await pressDay();
  await pressControl('Done');

  await waitForSync(phone.adapters.toasts.at(-1).action.onPress);

  expect(listServerAssignments(phone)).toMatchObject([assignment]);
});

test('leaving with the back button offers Undo too', async () => {
  const { adapters } = await renderAssignScreen();
  await pressDay();

  await waitForSync(router.back);

  expect(adapters.toasts).toMatchObject([{ text: '1 day changed', action: { label: 'Undo' } }]);
});

test('a tap that cannot be stored leaves nothing to undo', async () => {
  const { adapters } = await renderAssignScreen();
  adapters.storage.failWrites();

  await pressDay();

  expect(screen.getByRole('button', { name: 'Undo last change' })).toBeDisabled();
});

test('Done shows the calendar at the month being edited', async () => {
  await renderAssignScreen();
  await pressControl('Next month');

  await pressControl('Done');

  expect(screen.getByRole('heading', { name: 'April 2027' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Month' })).toBeOnTheScreen();
});

test('a newly created type becomes the selected one', async () => {
  const { services } = await renderAssignScreen();
  const row = buildShiftType({ name: 'Twilight', start: '18:00', end: '23:00' });

  await waitForSync(() => services.commitEdits([{ entity: 'shiftType', op: 'upsert', row }]));

  expect(screen.getByRole('radio', { name: 'Twilight' })).toBeChecked();
});

test('a member without types is led to the shift type editor', async () => {
  await renderAssignScreen({ shiftTypes: [LUIS_LATE] });

  await pressControl('Create a shift type');

  expect(screen.getByLabelText('Code')).toBeOnTheScreen();
});
