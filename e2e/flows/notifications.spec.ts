import { buildShift, buildShiftType, parseLocal } from '@/dev/factories';

import { getDateNextWeek, WEEKDAY } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { createSoleMember, saveRows } from '../support/members';
import { getBanner, readRecording } from '../support/notifications';

const TUESDAY = getDateNextWeek(WEEKDAY.tuesday);
const NEW_EVENT_PATH = `/edit/event?date=${TUESDAY}&time=10:00`;

test('a self overlap is listed and notified', async ({ openPhone }) => {
  const ana = await createSoleMember();
  const morning = buildShiftType({ ownerId: ana.id, start: '08:00', end: '15:00' });
  await saveRows(ana, { shiftTypes: [morning], assignments: [buildShift(morning, TUESDAY)] });
  const page = await openPhone(ana, '/settings');
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await page.goto(NEW_EVENT_PATH);

  await page.getByRole('textbox', { name: 'Title' }).fill('Dentist');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getBanner(page, 'Dentist is during your shift')).toBeVisible();
  await page.goto('/conflicts');
  await expect(page.getByRole('button', { name: /^Dentist is during your shift/ })).toBeVisible();
});

test('a reminder arrives 10 minutes before the start', async ({ openPhone }) => {
  const page = await openPhone(await createSoleMember(), 'about:blank');
  await page.clock.install();
  await page.goto(NEW_EVENT_PATH);
  await page.getByRole('textbox', { name: 'Title' }).fill('Dentist');
  await page.getByRole('button', { name: /^Reminder,/ }).click();
  await page.getByRole('radio', { name: '10 minutes before' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect.poll(async () => (await readRecording(page)).scheduled).toHaveLength(1);
  const dueAt = parseLocal(`${TUESDAY} 09:50`);

  await page.clock.pauseAt(dueAt - 1000);
  expect((await readRecording(page)).delivered).toEqual([]);
  await page.clock.runFor(1000);

  await expect(getBanner(page, 'Dentist')).toBeVisible();
  expect((await readRecording(page)).delivered).toMatchObject([{ title: 'Dentist', at: dueAt }]);
});

test('tapping a notification opens its day', async ({ openPhone }) => {
  const ana = await createSoleMember();
  const page = await openPhone(ana, '/settings');
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await expect.poll(async () => (await readRecording(page)).permission).toBe('granted');
  await page.evaluate(
    ([userId, payload]) => window.pushGateway.send(userId, payload),
    [ana.id, { title: 'Dentist', body: '10:00–11:00', date: TUESDAY }],
  );

  await getBanner(page, 'Dentist').click();

  await expect(page).toHaveURL(`/day/${TUESDAY}`);
});
