/** Walks the English sign-in and onboarding screens. */
import { expect, type Page } from '@playwright/test';

import { fetchLatestCode } from '@/dev/mailbox';

import { API_BASE_URL } from './addresses';

export async function signIn(page: Page, email: string): Promise<void> {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByLabel('Sign-in code')).toBeFocused();
  const { code } = await fetchLatestCode(API_BASE_URL, email);
  await page.keyboard.type(code);
}

/** Keeps each preset answer, and stops at the choice between creating and joining. */
export async function acceptPresets(page: Page): Promise<void> {
  for (const stepNumber of [1, 2, 3]) {
    await expect(page.getByRole('progressbar', { name: `Step ${stepNumber} of 4` })).toBeVisible();
    await page.getByRole('button', { name: 'Continue' }).click();
  }
}

export async function enterProfile(page: Page, displayName: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(displayName);
  await acceptPresets(page);
}

/** Continues to the calendar, and returns the invite code that was shown on the way. */
export async function createHousehold(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Create household' }).click();
  const inviteCode = await page.getByRole('img', { name: /^(\w ){5}\w$/ }).textContent();
  await page.getByRole('button', { name: 'Continue' }).click();
  return inviteCode;
}

export async function joinHousehold(page: Page, inviteCode: string): Promise<void> {
  await page.getByRole('button', { name: /^Join (another )?household/ }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).pressSequentially(inviteCode);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
}
