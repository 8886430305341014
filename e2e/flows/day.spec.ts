import type { Page } from '@playwright/test';

import { MINUTES_PER_DAY, toMinuteOfDay } from '@/lib/domain/dates';

import { pickDateTime } from '../support/controls';
import { getDateNextWeek, WEEKDAY } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { createCouple, createSoleMember } from '../support/members';
import { saveLateShift } from '../support/schedules';

const WEDNESDAY = getDateNextWeek(WEEKDAY.wednesday);

/** Returns the point of the page at which the timeline shows `time`, in the viewer's column. */
async function locateTime(page: Page, time: string): Promise<[number, number]> {
  // A holiday's name loads after the timeline, and moves it down.
  await page.waitForLoadState('networkidle');
  const { x, y, width, height } = await page
    .getByTestId('timeline-hours')
    .evaluate((element): DOMRect => element.getBoundingClientRect().toJSON());
  return [x + width / 3, y + (height * toMinuteOfDay(time)) / MINUTES_PER_DAY];
}

test('a night shift spans midnight', async ({ openPhone }) => {
  const page = await openPhone(await createSoleMember(), `/day/${getDateNextWeek(WEEKDAY.monday)}`);
  await page.getByRole('button', { name: /^My shift/ }).click();
  await page.getByRole('button', { name: 'New shift type' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Night');
  await pickDateTime(page, 'Starts', '22:00');
  await pickDateTime(page, 'Ends', '06:00');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: /^My shift/ }).click();
  await page.getByRole('radio', { name: /^Night/ }).click();
  await page.getByRole('button', { name: 'Next day' }).click();

  await expect(page.getByRole('heading', { name: /^Tue/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Ana, Night, 00:00–06:00/ })).toBeVisible();
});

test('who is free names only the member who is not busy', async ({ openPhone }) => {
  const { ana } = await createCouple();
  await saveLateShift(ana, WEDNESDAY);
  const page = await openPhone(ana, `/day/${WEDNESDAY}`);

  await page.touchscreen.tap(...(await locateTime(page, '17:00')));

  await expect(page.getByRole('button', { name: /^Who is free at 17:00\? Luis / })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Ana: Late' })).toBeVisible();
});

test('dragging the marker picks the nearest quarter of an hour', async ({ openPhone }) => {
  const page = await openPhone(await createSoleMember(), `/day/${WEDNESDAY}`);

  await page.getByRole('slider', { name: 'Time to check' }).hover();
  await page.mouse.down();
  await page.mouse.move(...(await locateTime(page, '16:44')), { steps: 100 });
  await page.mouse.up();

  await expect(page.getByText('Who is free at 16:45?')).toBeVisible();
});

test('a long press on the timeline starts a drag', async ({ openPhone }) => {
  const page = await openPhone(await createSoleMember(), `/day/${WEDNESDAY}`);
  await page.mouse.move(...(await locateTime(page, '06:00')));
  await page.mouse.down();
  await page.getByText('Who is free at 06:00?').waitFor();

  await page.mouse.move(...(await locateTime(page, '09:30')), { steps: 10 });

  await expect(page.getByText('Who is free at 09:30?')).toBeVisible();
});

test("a change to one day's times reaches the partner", async ({ openPhone }) => {
  const { ana, luis } = await createCouple();
  await saveLateShift(ana, WEDNESDAY);
  const page = await openPhone(ana, `/day/${WEDNESDAY}`);
  const partnerPage = await openPhone(luis, `/day/${WEDNESDAY}`);

  await page.getByRole('button', { name: /^My shift/ }).click();
  await page.getByRole('button', { name: /^Times on this day/ }).click();
  await pickDateTime(page, 'Ends', '18:00');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    partnerPage.getByRole('img', { name: 'Ana, Late, 14:00–18:00, this day only' }),
  ).toBeVisible();
});
