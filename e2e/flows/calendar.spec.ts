import type { Locator, Page } from '@playwright/test';

import { buildPattern, buildShift, buildShiftType } from '@/dev/factories';
import { addDays, addMonths, createRange, getMonthRange, listDates } from '@/lib/domain/dates';

import { getDayCell } from '../support/controls';
import { getToday } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { createCouple, createSoleMember, saveRows } from '../support/members';

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

function buildShiftTypes() {
  return [
    buildShiftType(),
    buildShiftType({ name: 'Night', code: 'N', start: '22:00', end: '06:00' }),
  ] as const;
}

function listFirstDatesOfMonth(dayCount: number): string[] {
  return listDates(createRange(getMonthRange(getToday()).from, dayCount));
}

test("holidays are shown for the member's country", async ({ openPhone, formatter }) => {
  const newYear = `${getToday().slice(0, 4)}-01-01`;

  const page = await openPhone(await createSoleMember({ country: 'ES' }), `/?date=${newYear}`);

  const day = getDayCell(page, formatter, newYear);
  await expect(day).toHaveAccessibleName(/Holiday: New Year's Day/);
  await expect(day.locator('svg')).toBeVisible();
});

test('twelve shifts of two types take at most 17 taps', async ({ openPhone, formatter }) => {
  const ana = await createSoleMember();
  await saveRows(ana, { shiftTypes: [...buildShiftTypes()] });
  const page = await openPhone(ana);
  const days = listFirstDatesOfMonth(12).map((date) => getDayCell(page, formatter, date));
  const tapTargets = [
    getButton(page, 'Add'),
    page.getByRole('button', { name: 'Assign shift' }),
    ...days.slice(0, 6),
    page.getByRole('radio', { name: 'Night' }),
    ...days.slice(6),
    getButton(page, 'Done'),
  ];

  for (const target of tapTargets) await target.tap();

  expect(tapTargets.length).toBeLessThanOrEqual(17);
  await expect(page.getByRole('radio', { name: 'Month' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ana: Morning' })).toHaveCount(6);
  await expect(page.getByRole('button', { name: 'Ana: Night' })).toHaveCount(6);
});

test('undo restores the earlier assignments on both phones', async ({ openPhone, formatter }) => {
  const { ana, luis } = await createCouple();
  const [morning, night] = buildShiftTypes();
  const [nightDate = '', blankDate = ''] = listFirstDatesOfMonth(2);
  await saveRows(ana, {
    shiftTypes: [morning, night],
    assignments: [buildShift(night, nightDate, { userId: ana.id })],
  });
  const luisPage = await openPhone(luis);
  const anaPage = await openPhone(ana, '/edit/assign');
  await getDayCell(anaPage, formatter, nightDate).tap();
  await getDayCell(anaPage, formatter, blankDate).tap();
  await expect(luisPage.getByRole('button', { name: 'Ana: Morning' })).toHaveCount(2);
  await getButton(anaPage, 'Done').tap();

  await getButton(anaPage, 'Undo').tap();

  for (const page of [anaPage, luisPage]) {
    await expect(getDayCell(page, formatter, nightDate)).toHaveAccessibleName(/Ana: Night/);
    await expect(getDayCell(page, formatter, blankDate)).not.toHaveAccessibleName(/Ana:/);
  }
});

test('extending a pattern continues its cycle', async ({ openPhone, formatter }) => {
  const { ana, luis } = await createCouple();
  const [morning, night] = buildShiftTypes();
  const pattern = buildPattern({
    steps: [morning.id, night.id, null],
    appliedStartDate: getToday(),
    appliedEndDate: addDays(getToday(), 9),
  });
  await saveRows(ana, { shiftTypes: [morning, night], patterns: [pattern] });
  const anaPage = await openPhone(ana);

  await getButton(anaPage, 'Extend').tap();

  const laterNightDate = addDays(getToday(), 301);
  const luisPage = await openPhone(luis, `/?date=${laterNightDate}`);
  await expect(getDayCell(luisPage, formatter, laterNightDate)).toHaveAccessibleName(/Ana: Night/);
  await expect(getButton(anaPage, 'Extend')).toBeHidden();
});

test('a swipe to the left shows the next month', async ({ openPhone, formatter }) => {
  const page = await openPhone(await createSoleMember());
  const firstDayCell = getDayCell(page, formatter, getMonthRange(getToday()).from);
  const { y } = (await firstDayCell.boundingBox())!;
  const session = await page.context().newCDPSession(page);

  // Playwright's touchscreen can only tap.
  await session.send('Input.synthesizeScrollGesture', {
    x: 320,
    y: y + 10,
    xDistance: -200,
    gestureSourceType: 'touch',
  });

  const title = formatter.formatDate(addMonths(getToday(), 1), 'monthYear');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});
