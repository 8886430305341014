import type { Page } from '@playwright/test';

import { buildShift, buildShiftType } from '@/dev/factories';

import { getToday } from '../support/dates';
import { expect, test } from '../support/fixtures';
import {
  createCouple,
  createEmail,
  createSoleMember,
  saveRows,
  signUp,
  type TestMember,
} from '../support/members';
import {
  acceptPresets,
  createHousehold,
  enterProfile,
  joinHousehold,
  signIn,
} from '../support/onboarding';

function saveShiftToday(member: TestMember, name: string) {
  const shiftType = buildShiftType({ ownerId: member.id, name });
  return saveRows(member, {
    shiftTypes: [shiftType],
    assignments: [buildShift(shiftType, getToday())],
  });
}

const getTodayCell = (page: Page) => page.getByRole('button', { name: /\d{4}, today/ });

test('signing in and creating a household leads to the calendar', async ({ openPhone }) => {
  const page = await openPhone(null);

  await signIn(page, createEmail());
  await enterProfile(page, 'Ana');
  await createHousehold(page);

  await expect(getTodayCell(page)).toBeVisible();
});

test('an invite code works as people type it', async ({ openPhone }) => {
  const ana = await createSoleMember();
  await saveShiftToday(ana, 'Morning');
  const page = await openPhone(await signUp());
  await enterProfile(page, 'Luis');
  const code = ana.inviteCode.toLowerCase();

  await joinHousehold(page, ` ${code.slice(0, 3)} - ${code.slice(3)} `);

  await expect(getTodayCell(page)).toHaveAccessibleName(/Ana: Morning/);
});

test('a full household refuses a third user', async ({ openPhone }) => {
  const { ana } = await createCouple();
  const page = await openPhone(await signUp());
  await enterProfile(page, 'Marta');

  await joinHousehold(page, ana.inviteCode);

  await expect(page.getByRole('alert')).toHaveText('Household already has two members');
});

test('account deletion signs out and leads to an empty onboarding', async ({ openPhone }) => {
  const ana = await createSoleMember();
  await saveShiftToday(ana, 'Morning');
  const page = await openPhone(ana, '/settings');

  await page.getByRole('button', { name: 'Delete my account and data' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await signIn(page, ana.email);

  await expect(page.getByRole('progressbar', { name: 'Step 1 of 4' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeEmpty();
});

test('a member who leaves brings their shifts to their next household', async ({ openPhone }) => {
  const { luis } = await createCouple();
  await saveShiftToday(luis, 'Late');
  const page = await openPhone(luis, '/settings');

  await page.getByRole('button', { name: 'Leave household' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();
  await acceptPresets(page);
  await createHousehold(page);

  await expect(getTodayCell(page)).toHaveAccessibleName(/Luis: Late/);
});

test('when both created a household, one joins the other with their shifts', async ({
  openPhone,
}) => {
  const [ana, luis] = await Promise.all([
    createSoleMember(),
    createSoleMember({ displayName: 'Luis' }),
  ]);
  await Promise.all([saveShiftToday(ana, 'Morning'), saveShiftToday(luis, 'Late')]);
  const page = await openPhone(luis, '/settings');

  await joinHousehold(page, ana.inviteCode);

  await expect(getTodayCell(page)).toHaveAccessibleName(/Luis: Late, Ana: Morning/);
});
