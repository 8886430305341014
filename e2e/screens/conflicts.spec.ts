import { CONFLICT_HORIZON_DAYS } from '@/constants/limits';

import { createDemoHousehold } from '../support/demoHousehold';
import { expect, test } from '../support/fixtures';
import { createSoleMember } from '../support/members';

test('open and acknowledged conflicts', async ({ openPhone, captureScreen, t }) => {
  const { ana } = await createDemoHousehold();
  const page = await openPhone(ana, '/conflicts');
  const acknowledgeButton = page
    .getByRole('button', { name: `${t('conflicts.acknowledge')}:` })
    .first();
  await expect(acknowledgeButton).toBeVisible();
  await captureScreen(page, 'conflicts-open');

  await acknowledgeButton.click();
  await page.getByRole('radio', { name: t('conflicts.filter.acknowledged') }).click();
  await captureScreen(page, 'conflicts-acknowledged');
});

test('no conflicts', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone(await createSoleMember(), '/conflicts');
  await expect(
    page.getByText(t('conflicts.empty.title', { days: CONFLICT_HORIZON_DAYS })),
  ).toBeVisible();
  await captureScreen(page, 'conflicts-empty');

  await page.getByRole('radio', { name: t('conflicts.filter.acknowledged') }).click();
  await captureScreen(page, 'conflicts-none-acknowledged');
});
