import type { Locator } from '@playwright/test';

import { API_BASE_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { createCouple, createSoleMember } from '../support/members';

const LONG_NAME = 'María del Carmen Wolfeschlegel';

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('settings of a couple', async ({ openPhone, captureScreen, t }) => {
  const { ana } = await createCouple({}, { displayName: LONG_NAME });
  const page = await openPhone(ana, '/settings');
  const press = (name: string) => page.getByRole('button', { name }).click();
  const scrollToSection = (name: string) =>
    scrollToTop(page.getByRole('heading', { name, exact: true }));
  await expect(page.getByText(ana.email)).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByRole('switch', { name: t('settings.quietHours.title') }).click();
  await scrollToSection(t('settings.notifications.title'));
  await captureScreen(page, 'settings-notifications');

  await page.context().setOffline(true);
  await press(t('settings.notifications.defaultReminder'));
  await captureScreen(page, 'settings-default-reminder');
  await page.getByRole('radio').nth(1).click();
  await scrollToSection(t('settings.device.title'));
  await captureScreen(page, 'settings-offline');

  await press(t('common.signOut'));
  await captureScreen(page, 'settings-sign-out');
  await press(t('common.cancel'));

  await press(t('settings.leave.title'));
  await captureScreen(page, 'settings-leave');
  await press(t('common.cancel'));

  await press(t('settings.deleteAccount.row'));
  await press(t('settings.deleteAccount.submit'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'settings-delete-account');
  await press(t('common.back'));

  await press(t('settings.holidays.region'));
  await expect(page.getByText(t('settings.holidays.regionsFailed'))).toBeVisible();
  await captureScreen(page, 'settings-region-failed');

  await page.context().setOffline(false);
  await press(t('common.retry'));
  await expect(page.getByLabel(t('settings.search.regions'))).toBeVisible();
  await captureScreen(page, 'settings-region');
  await press(t('common.back'));

  await press(ana.email);
  await expect(page.getByText(t('settings.profile.title'))).toBeVisible();
  await captureScreen(page, 'settings-profile');
});

test('settings of a sole member', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone(await createSoleMember({ displayName: LONG_NAME }), '/settings');
  const press = (name: string) => page.getByRole('button', { name }).click();
  await expect(page.getByRole('button', { name: t('onboarding.invite.copy') })).toBeVisible();
  await captureScreen(page, 'settings-alone');

  await press(t('settings.household.join'));
  await expect(page.getByText(t('settings.household.joinNotice'))).toBeVisible();
  await captureScreen(page, 'settings-join');
  await press(t('common.back'));

  // A route without a response leaves the request pending.
  await page.route(`${API_BASE_URL}/holidays/regions*`, () => undefined);
  await press(t('settings.holidays.region'));
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen(page, 'settings-region-loading');
  await press(t('common.back'));

  await press(t('settings.memberTimeZone.title'));
  await page.getByLabel(t('settings.search.timeZones')).fill('canar');
  await page.getByRole('radio', { name: /^Canar/ }).click();
  await captureScreen(page, 'settings-time-zone');
});
