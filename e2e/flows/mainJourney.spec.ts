import type { Page } from '@playwright/test';

import type { Formatter } from '@/lib/formatting/createFormatter';

import { getDayCell, pickDateTime } from '../support/controls';
import { getDateNextWeek, getToday, WEEKDAY } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { createEmail } from '../support/members';
import { createHousehold, enterProfile, joinHousehold, signIn } from '../support/onboarding';

const MONDAY = getDateNextWeek(WEEKDAY.monday);
const TUESDAY = getDateNextWeek(WEEKDAY.tuesday);

async function applyPreset(page: Page, presetName: string, startDate: string): Promise<void> {
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: /^Apply pattern/ }).click();
  await page.getByRole('radio', { name: presetName }).click();
  await pickDateTime(page, 'Starts', startDate);
  await page.getByRole('button', { name: /^Apply to/ }).click();
}

async function addAfterSchoolNeed(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Care' }).click();
  await page.getByRole('button', { name: /^After school/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();
}

/** Shows the month of `date`, which is this month or the next, and returns the date's cell. */
async function showDayCell(page: Page, formatter: Formatter, date: string) {
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('button', { name: 'Today', exact: true }).click();
  if (formatter.formatDate(date, 'month') !== formatter.formatDate(getToday(), 'month')) {
    await page.getByRole('button', { name: 'Next month' }).click();
  }
  return getDayCell(page, formatter, date);
}

test('two people enter their rotations and see the same answers', async ({
  openPhone,
  formatter,
}) => {
  const [ana, luis] = await Promise.all([openPhone(null), openPhone(null)]);
  await signIn(ana, createEmail());
  await enterProfile(ana, 'Ana');
  const inviteCode = await createHousehold(ana);
  await signIn(luis, createEmail());
  await enterProfile(luis, 'Luis');
  await joinHousehold(luis, inviteCode);

  // Both work all of Monday, and only Luis works on Tuesday.
  await applyPreset(ana, '24/48', MONDAY);
  await applyPreset(luis, '48/96', MONDAY);
  await addAfterSchoolNeed(ana);

  for (const page of [ana, luis]) {
    const monday = await showDayCell(page, formatter, MONDAY);
    await expect(monday).toHaveAccessibleName(/, not covered/);
    const tuesday = await showDayCell(page, formatter, TUESDAY);
    await expect(tuesday).toHaveAccessibleName(/, covered(,|$)/);

    await tuesday.click();
    await page.getByRole('button', { name: /^Who is free/ }).click();
    await page.getByRole('dialog').locator('input').fill('17:00');
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('button', { name: /^Who is free at 17:00\? Ana / })).toBeVisible();
  }
});
