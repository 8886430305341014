import { getDayCell } from '../support/controls';
import { getDateNextWeek, WEEKDAY } from '../support/dates';
import { expect, test } from '../support/fixtures';
import type { TestMember } from '../support/members';
import { createCoupleWithGap } from '../support/schedules';

const WEDNESDAY = getDateNextWeek(WEEKDAY.wednesday);

async function fetchConflictStates(member: TestMember): Promise<string[]> {
  const { conflicts } = await member.api.pullRows();
  return conflicts.map(({ state }) => state);
}

test('an uncovered care window is a conflict and a red day', async ({ openPhone, formatter }) => {
  const { ana } = await createCoupleWithGap(WEDNESDAY);
  const page = await openPhone(ana, `/?date=${WEDNESDAY}`);
  const dayCell = getDayCell(page, formatter, WEDNESDAY);

  await expect(dayCell).toHaveAccessibleName(/not covered/);
  await page.getByRole('tab', { name: 'Conflicts, 1 open' }).click();

  const name = new RegExp(`^Nobody is free, ${formatter.formatDate(WEDNESDAY)}, 15:00–20:00`);
  await expect(page.getByRole('button', { name })).toBeVisible();
});

test('coverage is restored when the partner takes the day off', async ({
  openPhone,
  formatter,
}) => {
  const { ana, luis } = await createCoupleWithGap(WEDNESDAY);
  const page = await openPhone(ana, `/?date=${WEDNESDAY}`);
  const dayCell = getDayCell(page, formatter, WEDNESDAY);
  const partnerPage = await openPhone(luis, `/day/${WEDNESDAY}`);
  await expect(dayCell).toHaveAccessibleName(/not covered/);

  await partnerPage.getByRole('button', { name: /^My shift/ }).click();
  await partnerPage.getByRole('radio', { name: /^Off/ }).click();

  await expect(dayCell).toHaveAccessibleName(/, covered(,|$)/);
  await expect.poll(() => fetchConflictStates(ana)).toEqual(['resolved']);
});

test('the partner sees a conflict move to Acknowledged', async ({ openPhone }) => {
  const { ana, luis } = await createCoupleWithGap(WEDNESDAY);
  const page = await openPhone(ana, '/conflicts');
  const partnerPage = await openPhone(luis, '/conflicts');

  await page.getByRole('button', { name: /^Acknowledge:/ }).click();

  await expect(partnerPage.getByText('No conflicts in the next 60 days')).toBeVisible();
  await partnerPage.getByRole('radio', { name: 'Acknowledged' }).click();
  await expect(partnerPage.getByRole('heading', { name: /^Wed/ })).toBeVisible();
});
