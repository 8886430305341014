import { buildCareNeed, buildEvent, parseEventTimes } from '@/dev/factories';
import { addDays } from '@/lib/domain/dates';

import { getDateNextWeek, getToday, WEEKDAY } from '../support/dates';
import { createDemoHousehold } from '../support/demoHousehold';
import { expect, test } from '../support/fixtures';
import { createCouple, createSoleMember, saveRows } from '../support/members';
import { saveLateShift } from '../support/schedules';

const WEDNESDAY = getDateNextWeek(WEEKDAY.wednesday);
const SATURDAY = getDateNextWeek(WEEKDAY.saturday);

test('day detail of a household with rotations', async ({ openPhone, captureScreen, t }) => {
  const { ana } = await createDemoHousehold();
  const page = await openPhone(ana, `/day/${WEDNESDAY}`);
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'day-uncovered');

  await page.getByRole('button', { name: `${t('day.shift.title')},` }).click();
  await captureScreen(page, 'day-shift-sheet');
  await page.getByRole('button', { name: t('day.times.title') }).click();
  await captureScreen(page, 'day-shift-times');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('day.previous') }).click();
  await captureScreen(page, 'day-caregiver');

  await page.goto(`/day/${SATURDAY}`);
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'day-sleep');
  await page
    .getByRole('heading', { name: t('day.events') })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'day-agenda');
});

test('a crowded, provisional day with long names', async ({ openPhone, captureScreen, t }) => {
  const { ana } = await createCouple({}, { displayName: 'Maximiliano Fernández de Soria' });
  const today = getToday();
  const buildOwnEvent = (title: string, start: string, end: string) =>
    buildEvent({
      title,
      ...parseEventTimes(`${today} ${start}`, `${today} ${end}`),
      ownerId: ana.id,
    });
  await saveLateShift(ana, today);
  await saveRows(ana, {
    careNeeds: [buildCareNeed({ weekdays: Object.values(WEEKDAY) })],
    events: [
      buildOwnEvent('Call the school about the trip', '08:30', '08:45'),
      buildOwnEvent('Swimming', '09:00', '11:00'),
      buildOwnEvent('Pharmacy', '10:00', '10:15'),
      buildOwnEvent('Haircut', '13:00', '15:00'),
      buildEvent({
        title: "Grandma's birthday",
        ownerId: 'shared',
        requires: 'none',
        allDay: true,
        start: `${today}T00:00:00Z`,
        end: `${addDays(today, 1)}T00:00:00Z`,
      }),
    ],
  });
  const page = await openPhone(ana, `/day/${today}`);
  await expect(page.getByText(t('day.free.now'))).toBeVisible();
  await captureScreen(page, 'day-provisional');

  await page.goto(`/day/${today}?time=12:00`);
  await expect(page.getByRole('slider')).toBeInViewport();
  await captureScreen(page, 'day-crowded');
});

test('a holiday before any shifts are entered', async ({ openPhone, captureScreen, t }) => {
  const ana = await createSoleMember();
  const newYearsDay = `${Number(getToday().slice(0, 4)) + 1}-01-01`;
  await saveRows(ana, { careNeeds: [buildCareNeed({ weekdays: Object.values(WEEKDAY) })] });
  const page = await openPhone(ana, `/day/${newYearsDay}`);
  await expect(page.getByText(/New Year|Año Nuevo/)).toBeVisible();
  await captureScreen(page, 'day-holiday');

  await page.getByRole('button', { name: `${t('day.shift.title')},` }).click();
  await captureScreen(page, 'day-no-shift-types');
});
