import type { Page } from '@playwright/test';

import { buildAssignment, buildShiftType } from '@/dev/factories';
import { addMonths, createRange, listDates } from '@/lib/domain/dates';

import { getDayCell, pickDateTime } from '../support/controls';
import { getToday } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { createSoleMember, saveRows, type TestMember } from '../support/members';

// Ten months from any day of March or later is in the next year.
const FIRST_OF_MARCH = `${addMonths(getToday(), 10).slice(0, 4)}-03-01`;
const MARCH_DATES = listDates(createRange(FIRST_OF_MARCH, 8));

async function createMemberWithShiftTypes() {
  const ana = await createSoleMember();
  const morning = buildShiftType({ name: 'Morning', code: 'M' });
  const night = buildShiftType({ name: 'Night', code: 'N', start: '22:00', end: '06:00' });
  await saveRows(ana, { shiftTypes: [morning, night] });
  return { ana, night };
}

async function applyToMarch(page: Page) {
  await pickDateTime(page, 'Starts', MARCH_DATES[0]);
  await pickDateTime(page, 'Ends', MARCH_DATES[7]);
  await page.getByRole('button', { name: /^Apply to/ }).click();
}

/** Starts on the calendar, and ends there with Morning, Morning, Night, off applied. */
async function buildAndApplyPattern(page: Page) {
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: /^Apply pattern/ }).click();
  for (const name of ['Morning', 'Morning', 'Night', 'off']) {
    await page.getByRole('button', { name: `Add ${name}` }).click();
  }
  await applyToMarch(page);
}

async function expectMarchShifts(page: Page, formatter, names: string[]) {
  for (const [index, name] of names.entries()) {
    const cell = getDayCell(page, formatter, MARCH_DATES[index]);
    await expect(cell).toHaveAccessibleName(new RegExp(`Ana: ${name}`));
  }
}

async function fetchAssignments(member: TestMember) {
  const { assignments } = await member.api.pullRows();
  return assignments.filter(({ deleted }) => !deleted);
}

test('pattern application repeats the steps from the start date', async ({
  openPhone,
  formatter,
}) => {
  const { ana } = await createMemberWithShiftTypes();
  const page = await openPhone(ana, `/?date=${FIRST_OF_MARCH}`);

  await buildAndApplyPattern(page);

  const cycle = ['Morning', 'Morning', 'Night', 'off'];
  await expectMarchShifts(page, formatter, [...cycle, ...cycle]);
  await expect.poll(() => fetchAssignments(ana)).toHaveLength(8);
});

test('manual edits survive a reapplied pattern', async ({ openPhone, formatter }) => {
  const { ana } = await createMemberWithShiftTypes();
  const page = await openPhone(ana, `/?date=${FIRST_OF_MARCH}`);
  await buildAndApplyPattern(page);
  await getDayCell(page, formatter, MARCH_DATES[4]).click();
  await page.getByRole('button', { name: /^My shift/ }).click();
  await page.getByRole('radio', { name: /^Night/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'Shifts' }).click();
  await page.getByRole('button', { name: 'Apply 4-day rotation' }).click();
  await page.getByRole('radio', { name: 'Keep manual edits' }).click();
  await applyToMarch(page);
  await expect(page.getByText('Pattern applied to 7 days')).toBeVisible();
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await expectMarchShifts(page, formatter, [
    'Morning',
    'Morning',
    'Night',
    'off',
    'Night',
    'Morning',
    'Night',
    'off',
  ]);
});

test('a new user fills a year from a preset in at most 6 taps', async ({
  openPhone,
  formatter,
}) => {
  const ana = await createSoleMember();
  const page = await openPhone(ana);
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });

  await page.getByRole('button', { name: 'Add', exact: true }).tap();
  await page.getByRole('button', { name: /^Apply pattern/ }).tap();
  await page.getByRole('radio', { name: '2-2-2-4' }).tap();
  await page.getByRole('radio', { name: 'Day 3, Late' }).tap();
  await page.getByRole('button', { name: 'Apply to 366 days' }).tap();

  await expect(getDayCell(page, formatter, getToday())).toHaveAccessibleName(/Ana: Late/);
  await expect.poll(() => fetchAssignments(ana)).toHaveLength(366);
  expect(await page.evaluate(() => window.tapCount)).toBe(5);
});

test('undoing a pattern restores the earlier shifts', async ({ openPhone, formatter }) => {
  const { ana, night } = await createMemberWithShiftTypes();
  const earlierShift = { date: FIRST_OF_MARCH, shiftTypeId: night.id, source: 'pattern' };
  await saveRows(ana, { assignments: [buildAssignment({ ...earlierShift, userId: ana.id })] });
  const page = await openPhone(ana, `/?date=${FIRST_OF_MARCH}`);
  await buildAndApplyPattern(page);
  await expectMarchShifts(page, formatter, ['Morning']);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expectMarchShifts(page, formatter, ['Night']);
  await expect.poll(() => fetchAssignments(ana)).toMatchObject([earlierShift]);
});
