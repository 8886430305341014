import { screen } from 'expo-router/testing-library';

import { buildShift, LUIS_LATE } from '@/dev/factories';
import { pressControl, waitForSync } from '@/dev/screen-tests/renderApp';
import {
  advanceTo,
  assignLate,
  buildRemindedEvent,
  CARE_ROWS,
  commitAndPause,
  commitAsPartner,
  waitForPause,
  WEDNESDAY,
} from '@/lib/notifications/__tests__/helpers';
import { buildDelete, buildUpsert } from '@/lib/sync/__tests__/helpers';

import { renderWithPermission } from './helpers';

test('tapping a notification opens its day', async () => {
  const { adapters } = await renderWithPermission('/', 'granted');

  await waitForSync(() => adapters.pushGateway.tapNotification(WEDNESDAY));

  expect(screen).toHavePathname(`/day/${WEDNESDAY}`);
});

test('a tap that launches the app opens its day', async () => {
  await renderWithPermission('/', 'granted', {}, (gateway) => gateway.tapNotification(WEDNESDAY));

  expect(screen).toHavePathname(`/day/${WEDNESDAY}`);
});

async function renderWithNewConflict(permission = 'denied') {
  const phone = await renderWithPermission('/', permission, CARE_ROWS);
  await waitForSync(() => commitAndPause(phone, assignLate()));
  return phone;
}

test('with permission the calendar lists no updates', async () => {
  await renderWithNewConflict('granted');

  expect(screen.queryByText('1 new update')).toBeNull();
});

describe('without permission', () => {
  test('the Calendar tab counts the updates', async () => {
    await renderWithNewConflict();

    expect(screen.getByRole('tab', { name: 'Calendar, 1 new update' })).toBeOnTheScreen();
  });

  test('a new conflict is listed and opens its day', async () => {
    await renderWithNewConflict();

    await pressControl('View');
    await pressControl(/^Nobody is free, Wed 3 March/);

    expect(screen).toHavePathname(`/day/${WEDNESDAY}`);
  });

  test('viewing the updates clears their count', async () => {
    await renderWithNewConflict();

    await pressControl('View');
    await pressControl('Close');

    expect(screen.queryByText('1 new update')).toBeNull();
  });

  test('an update goes when its conflict resolves', async () => {
    const phone = await renderWithNewConflict();

    await waitForSync(() => commitAndPause(phone, buildDelete('assignment', assignLate().row)));

    expect(screen.queryByText('1 new update')).toBeNull();
  });

  test("the partner's change is listed", async () => {
    const phone = await renderWithPermission('/', 'denied', CARE_ROWS);
    const change = buildUpsert('assignment', buildShift(LUIS_LATE, '2027-03-05'));
    await waitForSync(() => commitAsPartner(phone, change));

    await pressControl('View');

    expect(screen.getByText('Luis changed a shift')).toBeOnTheScreen();
  });

  test.each([
    ['09:49', 0],
    ['09:50', 1],
  ])('at %s the reminder of 09:50 makes %i updates', async (time, count) => {
    const phone = await renderWithPermission('/', 'denied', { events: [buildRemindedEvent()] });
    await waitForSync(() => waitForPause(phone));

    await waitForSync(() => advanceTo(phone, `${WEDNESDAY} ${time}`));

    expect(screen.queryAllByText('1 new update')).toHaveLength(count);
  });
});
