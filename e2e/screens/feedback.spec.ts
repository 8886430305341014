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

test('a crash', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone(await createSoleMember());
  const settingsTab = page.getByRole('tab', { name: t('common.tabs.settings') });
  await expect(settingsTab).toBeVisible();
  await page.evaluate(() => {
    // Settings names the holiday country while rendering, and React logs the error that it catches.
    Intl.DisplayNames.prototype.of = () => {
      throw new Error('The country has no name.');
    };
    console.error = () => undefined;
  });

  await settingsTab.click();
  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  await captureScreen(page, 'crash');
});

test('an unknown link', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone(await createSoleMember(), '/unknown');
  await expect(page.getByText(t('common.notFound.title'))).toBeVisible();
  await captureScreen(page, 'not-found');
});
