import type { Page } from '@playwright/test';

import { buildEvent, parseEventTimes } from '@/dev/factories';

import { getDateNextWeek, WEEKDAY } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { createCouple, saveRows } from '../support/members';

const TUESDAY = getDateNextWeek(WEEKDAY.tuesday);
const DAY_PATH = `/day/${TUESDAY}`;

const getEvent = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title},`) });
const getOfflineBanner = (page: Page) => page.getByText('Offline – changes will sync').last();

async function saveTitle(page: Page, title: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getEvent(page, title)).toBeVisible();
}

async function addEvent(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Add event' }).click();
  await saveTitle(page, title);
}

test('offline sync sends an event to the partner after reconnecting', async ({ openPhone }) => {
  const { ana, luis } = await createCouple();
  const page = await openPhone(ana, DAY_PATH);
  const partnerPage = await openPhone(luis, DAY_PATH);
  await expect(page.getByRole('button', { name: 'Add event' })).toBeVisible();
  await page.context().setOffline(true);

  await addEvent(page, 'Dentist');
  await expect(getOfflineBanner(page)).toBeVisible();
  expect((await luis.api.pullRows()).events).toEqual([]);
  await page.context().setOffline(false);

  await expect(getEvent(partnerPage, 'Dentist')).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test("the partner's newer change is kept, with a toast", async ({ openPhone }) => {
  const { ana, luis } = await createCouple();
  const times = parseEventTimes(`${TUESDAY} 10:00`, `${TUESDAY} 11:00`);
  const event = buildEvent({ ...times, ownerId: 'shared' });
  await saveRows(ana, { events: [event] });
  const page = await openPhone(ana, DAY_PATH);
  await getEvent(page, 'Dentist').click();
  await page.context().setOffline(true);
  await saveTitle(page, 'Optician');
  await saveRows(luis, { events: [{ ...event, title: 'Physio' }] });

  await page.context().setOffline(false);

  await expect(page.getByText("Partner's newer change kept")).toBeVisible();
  await expect(getEvent(page, 'Physio')).toBeVisible();
});

test("a partner's edit appears on an open app with no action", async ({ openPhone }) => {
  const { ana, luis } = await createCouple();
  const partnerPage = await openPhone(luis, DAY_PATH);
  const page = await openPhone(ana, DAY_PATH);
  await expect(page.getByRole('button', { name: 'Add event' })).toBeVisible();

  await addEvent(partnerPage, 'Dentist');

  await expect(getEvent(page, 'Dentist')).toBeVisible();
});
