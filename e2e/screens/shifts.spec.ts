import { buildAssignment, buildShiftType } from '@/dev/factories';
import { addDays } from '@/lib/domain/dates';

import { pickDateTime } from '../support/controls';
import { getToday } from '../support/dates';
import { createDemoHousehold } from '../support/demoHousehold';
import { expect, test } from '../support/fixtures';
import { createSoleMember, saveRows } from '../support/members';

test('a first shift type', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone(await createSoleMember(), '/shifts');
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  await expect(page.getByText(t('shifts.welcome.title'))).toBeVisible();
  await captureScreen(page, 'shifts-empty');

  await getButton(t('shifts.welcome.shiftType')).click();
  await getButton(t('common.save')).click();
  await expect(page.getByText(t('shifts.errors.nameRequired'))).toBeVisible();
  await captureScreen(page, 'shifts-editor-errors');

  await page.getByLabel(t('shifts.editor.name')).fill(t('patterns.presetShifts.N'));
  await pickDateTime(page, t('common.starts'), '22:00', t('common.done'));
  await pickDateTime(page, t('common.ends'), '06:00', t('common.done'));
  await page.getByText(t('shifts.editor.sleepHint')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'shifts-editor-night');

  await getButton(t('common.save')).click();
  await expect(page.getByText(t('patterns.list.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'shifts-without-patterns');
});

test('shift types in use', async ({ openPhone, captureScreen, t }) => {
  const { ana } = await createDemoHousehold();
  const splitShift = buildShiftType({
    name: 'Paediatric emergency, weekends',
    code: 'PEW',
    colour: 'olive',
    start: '09:00',
    end: '13:00',
    secondPeriodStart: '17:00',
    secondPeriodEnd: '21:30',
  });
  const assignment = buildAssignment({
    userId: ana.id,
    date: getToday(),
    shiftTypeId: splitShift.id,
  });
  await saveRows(ana, { shiftTypes: [splitShift], assignments: [assignment] });
  const page = await openPhone(ana, '/shifts');
  await expect(page.getByText('Ward rotation')).toBeVisible();
  await captureScreen(page, 'shifts-list');

  await page
    .getByText(t('shifts.hours.caption'))
    .evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'shifts-hours');

  await page.getByRole('button', { name: /^Long day/ }).click();
  await page.getByRole('switch', { name: t('shifts.editor.splitShift') }).click();
  await page.getByText(t('shifts.deletion.action')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'shifts-editor-split');

  await page.getByText(t('shifts.deletion.action')).click();
  await captureScreen(page, 'shifts-editor-delete');
});

test('a pattern from a preset', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone(await createSoleMember(), '/edit/pattern');
  await expect(page.getByText(t('patterns.sequence.hint'))).toBeVisible();
  await captureScreen(page, 'patterns-empty');

  await page.getByRole('radio', { name: t('patterns.presets.twoTwoTwoFour') }).click();
  await expect(page.getByText(t('patterns.applyTo', { count: 366 }))).toBeVisible();
  await captureScreen(page, 'patterns-preset');

  await page.getByRole('checkbox').nth(2).click();
  await pickDateTime(page, t('common.ends'), addDays(getToday(), -1), t('common.done'));
  await expect(page.getByText(t('patterns.errors.endBeforeStart'))).toBeInViewport();
  await expect(page.getByRole('button', { name: t('patterns.apply'), exact: true })).toBeDisabled();
  await captureScreen(page, 'patterns-selected-day-and-error');
});

test('a saved pattern', async ({ openPhone, captureScreen, t }) => {
  const { ana } = await createDemoHousehold();
  await saveRows(ana, { assignments: [buildAssignment({ userId: ana.id, date: getToday() })] });
  const page = await openPhone(ana, '/shifts');
  await page
    .getByRole('button', { name: t('patterns.list.apply', { name: 'Ward rotation' }) })
    .click();
  await expect(page.getByText(t('patterns.cycleDay.today'))).toBeVisible();
  await captureScreen(page, 'patterns-saved');

  await page
    .getByRole('button', { name: t('patterns.palette.append.pick', { name: 'Long day' }) })
    .click();
  await page.getByText(t('patterns.deletion.action')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'patterns-preview');

  await page.getByRole('radio', { name: t('patterns.overwrite.replace') }).click();
  await page.getByRole('button', { name: t('patterns.applyTo', { count: 366 }) }).click();
  await expect(page.getByText(t('patterns.replacement.title', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'patterns-replace');
});
