import { screen } from '@testing-library/react-native';

import { buildEvent, buildShift, buildShiftType } from '@/dev/factories';
import { pressControl, renderApp } from '@/dev/screen-tests/renderApp';

test('the Conflicts tab announces the number of open conflicts', async () => {
  const morning = buildShiftType();
  const assignments = [buildShift(morning, '2027-03-03')];

  await renderApp('/', { rows: { shiftTypes: [morning], assignments, events: [buildEvent()] } });

  expect(screen.getByRole('tab', { name: 'Conflicts, 1 open' })).toBeOnTheScreen();
});

test.each([/^Add event/, /^Assign shift/, /^Apply pattern/])(
  'the add menu offers %s',
  async (name) => {
    await renderApp('/');

    await pressControl('Add');

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  },
);

test('the add menu ignores an invalid date param', async () => {
  await renderApp('/?date=2027-02-30');
  await pressControl('Add');

  await pressControl(/^Add event/);

  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});
