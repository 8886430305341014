import { screen } from '@testing-library/react-native';

import { LIMITS } from '@/constants/limits';
import { ANA, buildCaregiverWindow, buildCareNeed, LUIS } from '@/dev/factories';
import { pickDateTime, pressControl, renderApp, waitForSync } from '@/dev/screen-tests/renderApp';
import { typeText } from '@/dev/screen-tests/typeText';
import { excludeDate } from '@/lib/domain/commands/care';

function listStoredNeeds({ server }) {
  return [...server.getView(ANA.id).careNeeds.values()];
}

async function openSavedNeed(overrides = {}) {
  const careNeed = buildCareNeed(overrides);
  const phone = await renderApp(`/edit/care-need?id=${careNeed.id}`, {
    rows: { careNeeds: [careNeed] },
  });
  return { phone, careNeed };
}

test('a starting point fills in the label, the weekdays and the times', async () => {
  const phone = await renderApp('/edit/care-need');

  await pressControl('Weekend');
  await pressControl('Save');

  expect(listStoredNeeds(phone)).toMatchObject([
    { label: 'Weekend', weekdays: [6, 7], start: '08:00', end: '20:00' },
  ]);
});

test('a starting point keeps a typed label', async () => {
  await renderApp('/edit/care-need');
  await typeText('Label', 'Twins');

  await pressControl('Weekend');

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Twins');
});

test('a care need without a label is refused', async () => {
  await renderApp('/edit/care-need');

  await pressControl('Save');

  expect(screen.getByText('Give this care need a label')).toBeOnTheScreen();
});

test('a weekly care need without a weekday is refused', async () => {
  await openSavedNeed({ weekdays: [1] });

  await pressControl('Monday', 'checkbox');
  await pressControl('Save');

  expect(screen.getByText('Pick at least one day')).toBeOnTheScreen();
});

test('a need opened for a date applies on that date only', async () => {
  const phone = await renderApp('/edit/care-need?date=2027-03-06');

  await typeText('Label', 'Sick day');
  await pressControl('Save');

  expect(listStoredNeeds(phone)).toMatchObject([
    { weekdays: [6], startDate: '2027-03-06', endDate: '2027-03-06' },
  ]);
});

test('a care need can end with the term', async () => {
  const { phone } = await openSavedNeed();

  await pressControl(/^Only between dates/, 'switch');
  await pickDateTime('Last day', '2027-06-22');
  await pressControl('Save');

  expect(listStoredNeeds(phone)).toMatchObject([{ startDate: null, endDate: '2027-06-22' }]);
});

test('a last day before the first is refused', async () => {
  await openSavedNeed({ startDate: '2027-04-01' });

  await pickDateTime('Last day', '2027-03-01');

  expect(screen.getByText("The last day can't be before the first")).toBeOnTheScreen();
});

test('dates that include none of the weekdays are refused', async () => {
  await openSavedNeed({ weekdays: [1], startDate: '2027-03-02' });

  await pickDateTime('Last day', '2027-03-07');

  expect(screen.getByRole('alert')).toHaveTextContent(/^None of the days you picked/);
});

test('a care need can be paused', async () => {
  const { phone } = await openSavedNeed();

  await pressControl(/^Active/, 'switch');
  await pressControl('Save');

  expect(listStoredNeeds(phone)).toMatchObject([{ active: false }]);
});

test('a skipped date can be restored', async () => {
  const { phone } = await openSavedNeed({ excludedDates: ['2027-03-03', '2027-03-04'] });

  await pressControl('Restore Wed 3 March');
  await pressControl('Save');

  expect(listStoredNeeds(phone)).toMatchObject([{ excludedDates: ['2027-03-04'] }]);
});

test('saving keeps a date that the partner skipped while the editor was open', async () => {
  const { phone, careNeed } = await openSavedNeed();
  await pickDateTime('Ends', '21:00');

  await waitForSync(() => phone.server.commitEdits(LUIS.id, excludeDate(careNeed, '2027-03-03')));
  await pressControl('Save');

  expect(listStoredNeeds(phone)).toMatchObject([{ excludedDates: ['2027-03-03'] }]);
});

test("saving without edits keeps the partner's edit", async () => {
  const { phone, careNeed } = await openSavedNeed();
  const edit = { entity: 'careNeed', op: 'upsert', row: { ...careNeed, end: '21:00' } };
  await waitForSync(() => phone.server.commitEdits(LUIS.id, [edit]));

  await pressControl('Save');

  expect(listStoredNeeds(phone)).toMatchObject([{ end: '21:00' }]);
});

test('undo brings back a deleted care need', async () => {
  const { phone, careNeed } = await openSavedNeed();
  await pressControl('Delete care need');

  await waitForSync(phone.adapters.toasts[0].action.onPress);

  expect(listStoredNeeds(phone)).toMatchObject([{ id: careNeed.id }]);
});

test('closing with unsaved edits asks first', async () => {
  await openSavedNeed();

  await pickDateTime('Ends', '21:00');
  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a care need past the limit is refused with the limit', async () => {
  const careNeeds = Array.from({ length: LIMITS.careNeedCount }, () =>
    buildCareNeed({ active: false }),
  );
  const phone = await renderApp('/edit/care-need?startingPoint=weekend', { rows: { careNeeds } });

  await pressControl('Save');

  expect(phone.adapters.toasts).toEqual([
    { text: 'A household can have 100 care needs. Delete one first.' },
  ]);
});

test('a new caregiver window can reuse a recent name', async () => {
  await renderApp('/edit/caregiver', { rows: { caregiverWindows: [buildCaregiverWindow()] } });

  await pressControl('Cover with Grandma');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Grandma');
});
