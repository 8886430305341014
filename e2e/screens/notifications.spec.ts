import { buildCareNeed, buildEvent } from '@/dev/factories';
import { addDays, HOUR_MS } from '@/lib/domain/dates';
import { toIsoInstant } from '@/lib/domain/zones';

import { getDateNextWeek, WEEKDAY } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { createCouple, saveRows } from '../support/members';
import { setPermission } from '../support/notifications';
import { createCoupleWithGap, saveLateShift } from '../support/schedules';

const WEDNESDAY = getDateNextWeek(WEEKDAY.wednesday);

test('asking for permission', async ({ openPhone, captureScreen, t }) => {
  const { ana } = await createCoupleWithGap(WEDNESDAY);
  const page = await openPhone(ana, '/conflicts');
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  await expect(page.getByText(t('notifications.offers.conflicts.title'))).toBeVisible();
  await captureScreen(page, 'notifications-conflict-offer');

  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page
    .getByText(t('notifications.permission.undetermined.title'))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'notifications-settings');

  await page.getByRole('switch', { name: t('settings.quietHours.title') }).click();
  await page.goto(`/edit/event?date=${WEDNESDAY}&time=07:00`);
  await page.getByRole('textbox', { name: t('events.title.label') }).fill('Dentist');
  await pressButton(`${t('events.reminder.label')},`);
  await page.getByRole('radio', { name: t('events.reminder.options.60') }).click();
  await page.getByText(/07:00\.$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-quiet-hours');

  await pressButton(t('common.save'));
  await expect(page.getByText(t('notifications.offers.reminders.title'))).toBeVisible();
  await captureScreen(page, 'notifications-reminder-offer');
});

test('updates without permission', async ({ openPhone, captureScreen, t }) => {
  const { ana, luis } = await createCouple({}, { displayName: 'Luis Alejandro Fernández Rojas' });
  await saveRows(ana, { careNeeds: [buildCareNeed()] });
  await saveLateShift(ana, WEDNESDAY);
  const page = await openPhone(ana);
  await setPermission(page, 'denied');

  const start = toIsoInstant(Date.now() + HOUR_MS / 2);
  const end = toIsoInstant(Date.now() + HOUR_MS);
  const event = buildEvent({
    start,
    end,
    ownerId: 'shared',
    requires: 'none',
    reminderMinutes: 60,
  });
  await saveRows(luis, { events: [event] });
  await saveLateShift(luis, addDays(WEDNESDAY, 1));
  await expect(page.getByText(t('notifications.unread.count', { count: 2 }))).toBeVisible();
  await saveLateShift(luis, WEDNESDAY);
  await expect(page.getByText(t('notifications.unread.count', { count: 3 }))).toBeVisible();
  await captureScreen(page, 'notifications-unread-count');

  await page.getByRole('button', { name: t('notifications.unread.action'), exact: true }).click();
  await expect(page.getByText(t('notifications.permission.denied.title'))).toBeVisible();
  await captureScreen(page, 'notifications-unread-list');
});
