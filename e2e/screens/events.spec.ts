import type { Page } from '@playwright/test';

import { buildEvent, parseEventTimes } from '@/dev/factories';

import { pickDateTime } from '../support/controls';
import { getDateNextWeek, WEEKDAY } from '../support/dates';
import { createDemoHousehold } from '../support/demoHousehold';
import { expect, test } from '../support/fixtures';
import { createSoleMember, saveRows } from '../support/members';

const LONG_NAME = 'Maximiliano Fernández de Ayala';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

test('the editor, from a conflict to a repeat', async ({ openPhone, captureScreen, t }) => {
  const { ana, dentist } = await createDemoHousehold();
  const page = await openPhone(ana, `/edit/event?id=${dentist.id}`);
  await expect(page.getByText(t('events.preview.freeTimes'))).toBeVisible();
  await captureScreen(page, 'events-conflict');

  await pressButton(page, t('events.repeat.label'));
  await captureScreen(page, 'events-repeat-sheet');
  await page.getByRole('radio', { name: t('events.repeat.options.daily') }).click();
  await captureScreen(page, 'events-repeat-conflicts');

  await pickDateTime(
    page,
    t('events.repeat.until'),
    getDateNextWeek(WEEKDAY.sunday),
    t('common.done'),
  );
  await pressButton(page, t('events.note.label'));
  await page.getByRole('button', { name: t('events.delete') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'events-options');
});

test('a new event', async ({ openPhone, captureScreen, t }) => {
  const { ana } = await createDemoHousehold({}, { displayName: LONG_NAME });
  const page = await openPhone(ana, `/edit/event?date=${getDateNextWeek(WEEKDAY.thursday)}`);
  await expect(page.getByRole('textbox', { name: t('events.title.label') })).toBeFocused();
  await captureScreen(page, 'events-new');

  await pickDateTime(page, t('events.start.time'), '17:00', t('common.done'));
  await page.getByRole('radio', { name: t('events.requires.options.both') }).click();
  const ownerName = t('events.owner.options.partner', { name: 'Maximiliano' });
  await page.getByRole('radio', { name: ownerName }).click();
  await captureScreen(page, 'events-care-conflict');

  await pickDateTime(page, t('events.end.time'), '16:00', t('common.done'));
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('events.errors.titleRequired'))).toBeVisible();
  await captureScreen(page, 'events-errors');
});

test("a sole member's all-day repeat", async ({ openPhone, captureScreen, t }) => {
  const ana = await createSoleMember();
  const pocketMoney = buildEvent({
    title: 'Pocket money',
    ownerId: ana.id,
    start: `${getDateNextWeek(WEEKDAY.monday)}T00:00:00Z`,
    end: `${getDateNextWeek(WEEKDAY.tuesday)}T00:00:00Z`,
    allDay: true,
    requires: 'none',
    repeat: { freq: 'monthly', until: null },
  });
  await saveRows(ana, { events: [pocketMoney] });
  const page = await openPhone(ana, `/edit/event?id=${pocketMoney.id}`);
  await expect(page.getByText(t('events.editTitle'))).toBeVisible();
  await captureScreen(page, 'events-all-day');

  await pressButton(page, t('events.delete'));
  await captureScreen(page, 'events-scope');
});

test("the partner's event", async ({ openPhone, captureScreen, t }) => {
  const { ana, luis } = await createDemoHousehold();
  const date = getDateNextWeek(WEEKDAY.wednesday);
  const meeting = buildEvent({
    ...parseEventTimes(`${date} 12:30`, `${date} 13:30`),
    title: "Meeting with Leo's teacher",
    note: 'Room 12, through the side gate. Bring the signed form for the trip.',
    ownerId: luis.id,
    requires: 'both',
    reminderMinutes: 60,
    repeat: { freq: 'monthly', until: null },
  });
  await saveRows(luis, { events: [meeting] });
  const page = await openPhone(ana, `/edit/event?id=${meeting.id}`);
  await expect(page.getByText(t('events.details.requires'))).toBeVisible();
  await captureScreen(page, 'events-view-only');
});
