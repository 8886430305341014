import { screen } from '@testing-library/react-native';

import { buildCaregiverWindow, buildCareNeed } from '@/dev/factories';
import { pressControl, renderApp } from '@/dev/screen-tests/renderApp';

test.each([
  [{}, 'Weekdays · 15:00–20:00'],
  [{ weekdays: [2, 4] }, 'Tue, Thu · 15:00–20:00'],
  [{ endDate: '2027-06-22' }, 'Weekdays · 15:00–20:00 Until 22 Jun 2027'],
  [{ startDate: '2027-03-03', endDate: '2027-03-03' }, 'Wed 3 March · 15:00–20:00'],
])('a care need with %j is listed as "%s"', async (overrides, expected) => {
  await renderApp('/care', { rows: { careNeeds: [buildCareNeed(overrides)] } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a window that has ended is listed under past cover', async () => {
  const caregiverWindows = [buildCaregiverWindow({ endDate: '2027-02-28' })];
  await renderApp('/care', { rows: { caregiverWindows } });
  expect(screen.queryByText('Grandma')).not.toBeOnTheScreen();

  await pressControl('Past cover, 1');

  expect(screen.getByText('Grandma')).toBeOnTheScreen();
});

test('a starting point of the empty list opens the editor with its label', async () => {
  await renderApp('/care');

  await pressControl(/^Overnight/);

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Overnight');
});
