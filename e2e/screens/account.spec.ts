import { fetchLatestCode } from '@/dev/mailbox';

import { API_BASE_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { createEmail, createSoleMember, signUp } from '../support/members';

const LONG_NAME = 'María del Carmen Wolfeschlegel';

test('sign-in', async ({ openPhone, captureScreen, t }) => {
  const email = createEmail();
  const page = await openPhone(null);
  const sendButton = page.getByRole('button', { name: t('auth.email.submit') });
  await expect(sendButton).toBeVisible();
  await captureScreen(page, 'sign-in-email');

  await page.getByLabel(t('auth.email.label')).fill('ana@example');
  await sendButton.click();
  await expect(page.getByText(t('auth.email.invalid'))).toBeVisible();
  await captureScreen(page, 'sign-in-email-invalid');

  await page.getByLabel(t('auth.email.label')).fill(email);
  await sendButton.click();
  await page.getByLabel(t('auth.code.label')).pressSequentially('482');
  await captureScreen(page, 'sign-in-code');

  const { code } = await fetchLatestCode(API_BASE_URL, email);
  await page.getByLabel(t('auth.code.label')).pressSequentially(code.endsWith('0') ? '911' : '910');
  await expect(page.getByText(t('api.invalidCode'))).toBeVisible();
  await captureScreen(page, 'sign-in-code-wrong');
});

test('waiting for the server', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone(null);
  const sendButton = page.getByRole('button', { name: t('auth.email.submit') });
  // A route without a response leaves the request pending.
  await page.route(`${API_BASE_URL}/auth/request`, () => undefined);

  await page.getByLabel(t('auth.email.label')).fill(createEmail());
  await sendButton.click();
  await expect(sendButton).toHaveAttribute('aria-busy', 'true');
  await captureScreen(page, 'sign-in-email-busy');
});

test('onboarding', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone(await signUp());
  const press = (name: string) => page.getByRole('button', { name }).click();

  await press(t('common.continue'));
  await expect(page.getByText(t('onboarding.profile.nameRequired'))).toBeVisible();
  await captureScreen(page, 'onboarding-profile-invalid');

  await page.getByLabel(t('onboarding.profile.name')).fill('Ana');
  await page.getByRole('radio', { name: t('common.colours.rose') }).click();
  await captureScreen(page, 'onboarding-profile');

  await press(t('common.continue'));
  await expect(page.getByRole('radio', { name: /^Madrid/ })).toBeChecked();
  await captureScreen(page, 'onboarding-time-zone');

  await page.getByLabel(t('settings.search.timeZones')).fill('Atlantis');
  await expect(page.getByText(t('settings.search.noMatch'))).toBeVisible();
  await captureScreen(page, 'onboarding-time-zone-no-match');

  await press(t('common.continue'));
  await page.getByLabel(t('settings.search.countries')).fill('mex');
  await page.getByRole('radio', { name: /^M.xico/ }).click();
  await captureScreen(page, 'onboarding-country');

  await press(t('common.continue'));
  await expect(page.getByText(t('onboarding.household.title'))).toBeVisible();
  await captureScreen(page, 'onboarding-household');

  await press(t('onboarding.join.title'));
  await page.getByLabel(t('onboarding.invite.code')).fill('wm0-100');
  await page.keyboard.press('Enter');
  await expect(page.getByText(t('api.codeNotFound'))).toBeVisible();
  await captureScreen(page, 'onboarding-join-not-found');
});

test('invite', async ({ openPhone, captureScreen, t }) => {
  const [ana, partner] = await Promise.all([createSoleMember(), signUp()]);
  const page = await openPhone(ana, '/invite');
  await expect(page.getByRole('button', { name: t('onboarding.invite.share') })).toBeVisible();
  await captureScreen(page, 'invite');

  await partner.api.joinHousehold(ana.inviteCode, {
    displayName: LONG_NAME,
    colour: 'blue',
    timeZone: 'Europe/Madrid',
    country: 'ES',
  });
  await expect(page.getByText(t('onboarding.invite.joinedMessage'))).toBeVisible();
  await captureScreen(page, 'invite-joined');
});

test('an expired invite', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone(await createSoleMember(), '/invite');
  await page.clock.setFixedTime('2099-01-01T12:00:00Z');
  await page.reload();

  await expect(page.getByText(t('onboarding.invite.expired'))).toBeVisible();
  await captureScreen(page, 'invite-expired');
});
