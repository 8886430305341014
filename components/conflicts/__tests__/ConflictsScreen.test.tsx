import { screen } from 'expo-router/testing-library';

import {
  ANA_LATE,
  ANA_MORNING,
  buildCareNeed,
  buildEvent,
  buildShift,
  LUIS,
  LUIS_LATE,
} from '@/dev/factories';
import { pressControl, renderApp, waitForSync } from '@/dev/screen-tests/renderApp';

const DATE = '2027-03-03';
const DENTIST = buildEvent();
const OVERLAP_ROWS = {
  shiftTypes: [ANA_MORNING],
  assignments: [buildShift(ANA_MORNING, DATE)],
  events: [DENTIST],
};

function buildGapRows(date: string) {
  return {
    shiftTypes: [ANA_LATE, LUIS_LATE],
    assignments: [buildShift(ANA_LATE, date), buildShift(LUIS_LATE, date)],
    careNeeds: [buildCareNeed()],
  };
}

test('without conflicts, it says that there are none', async () => {
  await renderApp('/conflicts');

  expect(screen.getByText('No conflicts in the next 60 days')).toBeOnTheScreen();
});

test.each([
  ['2027-03-01', 'Today · Mon 1 March'],
  ['2027-03-02', 'Tomorrow · Tue 2 March'],
  ['2027-03-03', 'Wed 3 March'],
])('a conflict on %s is headed "%s"', async (date, name) => {
  await renderApp('/conflicts', { rows: buildGapRows(date) });

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('a card opens its day at the time of the conflict', async () => {
  await renderApp('/conflicts', { rows: OVERLAP_ROWS });

  await pressControl(/^Dentist is during your shift/);

  expect(screen).toHavePathnameWithParams(`/day/${DATE}?time=10%3A00`);
});

test('acknowledging removes a conflict from the open list', async () => {
  await renderApp('/conflicts', { rows: OVERLAP_ROWS });

  await pressControl(/^Acknowledge:/);

  expect(screen.getByText(/^Apart from the one you acknowledged/)).toBeOnTheScreen();
});

test('Undo returns an acknowledged conflict to the open list', async () => {
  const { adapters } = await renderApp('/conflicts', { rows: OVERLAP_ROWS });
  await pressControl(/^Acknowledge:/);

  await waitForSync(() => adapters.toasts.at(-1)?.action?.onPress());

  expect(screen.getByText('Dentist is during your shift')).toBeOnTheScreen();
});

test('an acknowledged conflict can be reopened', async () => {
  await renderApp('/conflicts', { rows: OVERLAP_ROWS });
  await pressControl(/^Acknowledge:/);
  await pressControl('Acknowledged', 'radio');

  await pressControl(/^Reopen:/);

  expect(screen.getByRole('tab', { name: 'Conflicts, 1 open' })).toBeOnTheScreen();
});

test('Move event opens the occurrence in the editor', async () => {
  await renderApp('/conflicts', { rows: OVERLAP_ROWS });

  await pressControl(/^Move event:/);

  expect(screen).toHaveSearchParams({ id: DENTIST.id, occurrence: DATE });
});

test("the partner's event cannot be moved", async () => {
  await renderApp('/conflicts', { rows: OVERLAP_ROWS, userId: LUIS.id });

  expect(screen.getByText("Dentist is during Ana's shift")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Move event/ })).toBeNull();
});

test('a gap offers cover', async () => {
  await renderApp('/conflicts', { rows: buildGapRows(DATE) });

  await pressControl(/^Add cover:/);

  expect(screen.getByLabelText('Who will be there?')).toBeOnTheScreen();
});
