import { API_BASE_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { createSoleMember } from '../support/members';

test('the first sync', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone(await createSoleMember(), 'about:blank');
  // A route without a response leaves the request pending.
  await page.route(`${API_BASE_URL}/sync*`, () => undefined);
  await page.goto('/');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen(page, 'first-sync-loading');

  await page.context().setOffline(true);
  await expect(page.getByText(t('common.firstSync.title'))).toBeVisible();
  await captureScreen(page, 'first-sync-error');
});

test('an unknown link', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone(await createSoleMember(), '/unknown');
  await expect(page.getByText(t('common.notFound.title'))).toBeVisible();
  await captureScreen(page, 'not-found');
});
