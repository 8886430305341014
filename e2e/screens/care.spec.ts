import { buildCaregiverWindow, buildCareNeed } from '@/dev/factories';
import { addDays } from '@/lib/domain/dates';

import { getDateNextWeek, getToday, WEEKDAY } from '../support/dates';
import { createDemoHousehold } from '../support/demoHousehold';
import { expect, test } from '../support/fixtures';
import { createSoleMember, saveRows } from '../support/members';

test('the Care tab of a new household', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone(await createSoleMember(), '/care');
  await expect(page.getByText(t('care.careNeed.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'care-empty');

  await page.getByRole('button', { name: t('care.careNeed.add'), exact: true }).click();
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('care.careNeed.nameRequired'))).toBeVisible();
  await captureScreen(page, 'care-need-invalid');

  await page.getByRole('button', { name: t('care.startingPoints.overnight'), exact: true }).click();
  await page.getByRole('radio', { name: t('care.editor.once') }).click();
  await captureScreen(page, 'care-need-one-day');
});

test('the Care tab with needs and caregivers', async ({ openPhone, captureScreen, t }) => {
  const { ana } = await createDemoHousehold();
  const today = getToday();
  const lastWeek = addDays(today, -7);
  const term = {
    startDate: lastWeek,
    endDate: addDays(today, 80),
    excludedDates: [getDateNextWeek(WEEKDAY.friday)],
  };
  await saveRows(ana, {
    careNeeds: [
      buildCareNeed({ label: 'School run', start: '08:00', end: '09:00', ...term }),
      buildCareNeed({ label: 'Swimming lessons for the twins', weekdays: [6], active: false }),
    ],
    caregiverWindows: [
      buildCaregiverWindow({ caregiverName: 'Marta', startDate: lastWeek, endDate: lastWeek }),
    ],
  });
  const page = await openPhone(ana, '/care');
  await expect(page.getByText('Grandma')).toBeVisible();
  await captureScreen(page, 'care-list');

  await page.getByRole('button', { name: t('care.caregiverWindow.past') }).click();
  await captureScreen(page, 'care-past');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: /^School run/ }).click();
  await captureScreen(page, 'care-need-term');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('care.caregiverWindow.add') }).click();
  await captureScreen(page, 'care-caregiver-new');
});

test('the care actions of a day', async ({ openPhone, captureScreen, t }) => {
  const { ana } = await createDemoHousehold();
  const page = await openPhone(ana, `/day/${getDateNextWeek(WEEKDAY.wednesday)}`);

  await page
    .getByRole('button', { name: t('conflicts.addCover') })
    .first()
    .click();
  await captureScreen(page, 'care-add-cover');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('care.careNeed.dayTimes', { times: '' }) }).click();
  await captureScreen(page, 'care-day-actions');

  await page.getByRole('button', { name: t('care.careNeed.cancelDate') }).click();
  await expect(page.getByRole('button', { name: t('care.restore') })).toBeVisible();
  await captureScreen(page, 'care-day-skipped');
});
