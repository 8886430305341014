import { getDayCell } from '../support/controls';
import { getDateNextWeek, WEEKDAY } from '../support/dates';
import { createDemoHousehold } from '../support/demoHousehold';
import { expect, test } from '../support/fixtures';

test('three taps take a red day to green with a recent caregiver', async ({
  openPhone,
  formatter,
}) => {
  const { ana } = await createDemoHousehold();
  const date = getDateNextWeek(WEEKDAY.wednesday);
  const page = await openPhone(ana, `/?date=${date}`);
  const dayCell = getDayCell(page, formatter, date);
  await expect(dayCell).toHaveAccessibleName(/not covered/);

  await dayCell.click();
  await page
    .getByRole('button', { name: /^Add cover/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Cover with Grandma' }).click();

  await expect(
    page.getByRole('button', { name: 'Grandma, With the children 15:00–20:00' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(dayCell).toHaveAccessibleName(/, covered(,|$)/);
});
