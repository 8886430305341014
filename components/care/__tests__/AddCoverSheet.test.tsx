import { screen } from '@testing-library/react-native';

import {
  ANA_LATE,
  buildCaregiverWindow,
  buildCareNeed,
  buildShift,
  LUIS_LATE,
} from '@/dev/factories';
import { pressTwice } from '@/dev/screen-tests/pressTwice';
import { pickDateTime, pressControl, renderApp, waitForSync } from '@/dev/screen-tests/renderApp';
import { typeText } from '@/dev/screen-tests/typeText';

const DATE = '2027-03-03';

async function openSheet(rows = {}) {
  const shiftTypes = [ANA_LATE, LUIS_LATE];
  const assignments = shiftTypes.map((shiftType) => buildShift(shiftType, DATE));
  const phone = await renderApp('/conflicts', {
    rows: { shiftTypes, assignments, careNeeds: [buildCareNeed()], ...rows },
  });
  await pressControl(/^Add cover/);
  return phone;
}

async function saveCover(name) {
  await typeText('Who will be there?', name);
  await pressControl('Save cover');
}

test("cover takes the gap's date and times", async () => {
  const phone = await openSheet();

  await saveCover('Marta');

  expect([...phone.getView().caregiverWindows.values()]).toMatchObject([
    { caregiverName: 'Marta', startDate: DATE, endDate: DATE, start: '15:00', end: '20:00' },
  ]);
});

test('cover can end before the gap does', async () => {
  const phone = await openSheet();

  await pickDateTime('Ends', '18:00');
  await saveCover('Marta');

  expect([...phone.getView().caregiverWindows.values()]).toMatchObject([{ end: '18:00' }]);
});

test('cover without a name is refused', async () => {
  await openSheet();

  await saveCover(' ');

  expect(screen.getByText('Say who will be there')).toBeOnTheScreen();
});

test('undo removes the cover of a double tap on a recent name', async () => {
  const grandma = buildCaregiverWindow({ weekdays: [2] });
  const phone = await openSheet({ caregiverWindows: [grandma] });
  await pressTwice('Cover with Grandma');

  await waitForSync(phone.adapters.toasts.at(-1).action.onPress);

  expect([...phone.getView().caregiverWindows.keys()]).toEqual([grandma.id]);
});
