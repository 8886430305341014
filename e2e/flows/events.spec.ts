import type { Page } from '@playwright/test';

import { ANA_NIGHT, buildEvent, buildShift, createId, parseEventTimes } from '@/dev/factories';
import { addDays, DAYS_PER_WEEK } from '@/lib/domain/dates';
import type { CalendarEvent } from '@/lib/domain/rows';

import { pickDateTime } from '../support/controls';
import { getDateNextWeek, WEEKDAY } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { createCouple, createSoleMember, saveRows, type TestMember } from '../support/members';

const TUESDAY = getDateNextWeek(WEEKDAY.tuesday);

/** Saves the member's "Dentist", 10:00–11:00 on Tuesday. */
async function saveDentist(member: TestMember, overrides: Partial<CalendarEvent> = {}) {
  const times = parseEventTimes(`${TUESDAY} 10:00`, `${TUESDAY} 11:00`);
  await saveRows(member, { events: [buildEvent({ ...times, ownerId: member.id, ...overrides })] });
}

function getDentist(page: Page, times = '') {
  return page.getByRole('button', { name: new RegExp(`^Dentist.*${times}`) });
}

test('an appointment moves out of the sleep after a night shift', async ({ openPhone }) => {
  const ana = await createSoleMember();
  const night = { ...ANA_NIGHT, id: createId(), ownerId: ana.id, sleepMinutes: 420 };
  const assignments = [buildShift(night, addDays(TUESDAY, -1))];
  await saveRows(ana, { shiftTypes: [night], assignments });
  await saveDentist(ana);
  const page = await openPhone(ana, '/conflicts');

  await page.getByRole('button', { name: /^Move event/ }).click();
  await expect(page.getByText('This event is during your sleep')).toBeVisible();
  await page.getByRole('button', { name: /^Move to .*13:00–14:00/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getDentist(page, '13:00–14:00')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No conflicts in the next 60 days')).toBeVisible();
});

test("the partner's event is view-only", async ({ openPhone }) => {
  const { ana, luis } = await createCouple();
  await saveDentist(luis, { note: 'Bring the referral' });
  const page = await openPhone(ana, `/day/${TUESDAY}`);

  await getDentist(page).click();

  await expect(page.getByText("This is Luis's event.")).toBeVisible();
  await expect(page.getByText('Bring the referral')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Save|Delete event)$/ })).toHaveCount(0);
});

test('editing one occurrence leaves the rest of the series', async ({ openPhone }) => {
  const { ana, luis } = await createCouple();
  await saveDentist(ana, { repeat: { freq: 'weekly', until: null } });
  const page = await openPhone(ana, `/day/${TUESDAY}`);

  await getDentist(page).click();
  await pickDateTime(page, 'Start time', '16:00');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Only this one' }).click();

  const partnerPage = await openPhone(luis, `/day/${TUESDAY}`);
  await expect(getDentist(partnerPage)).toHaveAccessibleName(/16:00–17:00/);
  await partnerPage.goto(`/day/${addDays(TUESDAY, DAYS_PER_WEEK)}`);
  await expect(getDentist(partnerPage)).toHaveAccessibleName(/10:00–11:00/);
});

test('undo restores a deleted event on both phones', async ({ openPhone }) => {
  const { ana, luis } = await createCouple();
  await saveDentist(ana);
  const page = await openPhone(ana, `/day/${TUESDAY}`);
  const partnerPage = await openPhone(luis, `/day/${TUESDAY}`);
  await expect(getDentist(partnerPage)).toBeVisible();

  await getDentist(page).click();
  await page.getByRole('button', { name: 'Delete event' }).click();
  await expect(getDentist(partnerPage)).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getDentist(page)).toBeVisible();
  await expect(getDentist(partnerPage)).toBeVisible();
});
