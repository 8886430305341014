import { buildCaregiverWindow, buildCareNeed } from '@/dev/factories';
import { pressControl, renderApp } from '@/dev/screen-tests/renderApp';

const DATE = '2027-03-03';

test('"Not needed this day" skips that date of a weekly need', async () => {
  const careNeed = buildCareNeed();
  const phone = await renderApp(`/day/${DATE}`, { rows: { careNeeds: [careNeed] } });

  await pressControl(/^After school, Someone is needed/);
  await pressControl('Not needed this day');

  expect(phone.getView().careNeeds.get(careNeed.id).excludedDates).toEqual([DATE]);
});

test('cancelling the only date of a caregiver window deletes it', async () => {
  const caregiverWindows = [buildCaregiverWindow({ startDate: DATE, endDate: DATE })];
  const phone = await renderApp(`/day/${DATE}`, { rows: { caregiverWindows } });

  await pressControl(/^Grandma, With the children/);
  await pressControl('Not coming this day');

  expect(phone.getView().caregiverWindows.size).toBe(0);
});

test('a skipped need can be restored from its day', async () => {
  const careNeed = buildCareNeed({ excludedDates: [DATE] });
  const phone = await renderApp(`/day/${DATE}`, { rows: { careNeeds: [careNeed] } });

  await pressControl('Restore After school');

  expect(phone.getView().careNeeds.get(careNeed.id).excludedDates).toEqual([]);
});
