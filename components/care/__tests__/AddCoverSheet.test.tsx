import { fireEvent, screen } from '@testing-library/react-native';

import { ANA_LATE, buildCareNeed, buildShift, LUIS_LATE } from '@/dev/factories';
import { pickDateTime, pressControl, renderApp } from '@/dev/screen-tests/renderApp';

const DATE = '2027-03-03';

async function openSheet() {
  const shiftTypes = [ANA_LATE, LUIS_LATE];
  const assignments = shiftTypes.map((shiftType) => buildShift(shiftType, DATE));
  const phone = await renderApp('/conflicts', {
    rows: { shiftTypes, assignments, careNeeds: [buildCareNeed()] },
  });
  await pressControl(/^Add cover/);
  return phone;
}

async function saveCover(name) {
  fireEvent.changeText(screen.getByLabelText('Who will be there?'), name);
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
