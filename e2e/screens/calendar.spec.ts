import { buildCareNeed, buildPattern } from '@/dev/factories';
import { addDays, addMonths, listMonthWeeks } from '@/lib/domain/dates';

import { getDayCell } from '../support/controls';
import { getDateNextWeek, getToday, WEEKDAY } from '../support/dates';
import { createDemoHousehold } from '../support/demoHousehold';
import { expect, test } from '../support/fixtures';
import { createCouple, createSoleMember, saveRows } from '../support/members';

const LONG_NAMES = [
  { displayName: 'María de los Ángeles Fernández' },
  { displayName: 'Maximiliano Alejandro Valverde' },
] as const;

function findSixRowMonth() {
  let date = addMonths(getToday(), 1);
  while (listMonthWeeks(date, WEEKDAY.monday).length < 6) date = addMonths(date, 1);
  return date;
}

test('the month and the week', async ({ openPhone, captureScreen, t }) => {
  const { ana } = await createDemoHousehold();
  const page = await openPhone(ana, `/?date=${getDateNextWeek(WEEKDAY.wednesday)}`);
  await expect(page.getByRole('radio', { name: t('calendar.modes.month') })).toBeChecked();
  // The holidays load after the grid, and not every month has one to wait for.
  await page.waitForLoadState('networkidle');
  await captureScreen(page, 'calendar-month');

  const addButton = page.getByRole('button', { name: t('common.add'), exact: true });
  await addButton.click();
  await captureScreen(page, 'calendar-add-menu');
  await addButton.click();

  await page.getByRole('radio', { name: t('calendar.modes.week') }).click();
  await captureScreen(page, 'calendar-week');

  await page.context().setOffline(true);
  await expect(page.getByText(t('sync.offline'))).toBeVisible();
  await captureScreen(page, 'calendar-week-offline');
});

test('a six-row month with long names', async ({ openPhone, captureScreen, t }) => {
  const { ana } = await createDemoHousehold(...LONG_NAMES);
  const page = await openPhone(ana, `/?date=${findSixRowMonth()}`);
  await expect(page.getByRole('radio', { name: t('calendar.modes.month') })).toBeChecked();
  await captureScreen(page, 'calendar-six-rows');
});

test('a pattern that ends soon, seen from abroad', async ({ openPhone, captureScreen, t }) => {
  const { ana } = await createCouple();
  const pattern = buildPattern({
    appliedStartDate: getToday(),
    appliedEndDate: addDays(getToday(), 20),
  });
  await saveRows(ana, { patterns: [pattern], careNeeds: [buildCareNeed()] });
  const page = await openPhone(ana, '/', { timezoneId: 'America/New_York' });
  await page.getByRole('button', { name: t('calendar.setup.dismiss') }).click();
  await captureScreen(page, 'calendar-notices');
});

test('a new household', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone(await createSoleMember());
  await expect(
    page.getByRole('button', { name: t('calendar.setup.shifts.action') }),
  ).toBeInViewport();
  await captureScreen(page, 'calendar-new-household');

  await page.getByRole('button', { name: t('together.title') }).click();
  await expect(page.getByText(t('together.alone.title'))).toBeVisible();
  await captureScreen(page, 'together-alone');
  await page.getByRole('button', { name: t('common.back') }).click();

  await page.getByRole('button', { name: t('common.add'), exact: true }).click();
  await page.getByRole('button', { name: t('common.addMenu.assign.title') }).click();
  await expect(page.getByText(t('calendar.assign.empty.title'))).toBeVisible();
  await captureScreen(page, 'calendar-assign-empty');
});

test('bulk assignment', async ({ openPhone, captureScreen, t, formatter }) => {
  const { ana } = await createDemoHousehold();
  const date = getDateNextWeek(WEEKDAY.thursday);
  const page = await openPhone(ana, `/edit/assign?date=${date}`);
  await getDayCell(page, formatter, date).click();
  await expect(page.getByText(t('calendar.assign.changed', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'calendar-assign');
});

test('time together', async ({ openPhone, captureScreen, t }) => {
  const { ana } = await createDemoHousehold();
  const page = await openPhone(ana, '/together');
  await expect(page.getByText(t('together.daysOff.next'))).toBeVisible();
  await captureScreen(page, 'together-list');
});

test('time together without shifts', async ({ openPhone, captureScreen, t }) => {
  const { ana } = await createCouple();
  const page = await openPhone(ana, '/together');
  await expect(page.getByText(t('together.empty.title'))).toBeVisible();
  await captureScreen(page, 'together-empty');
});
