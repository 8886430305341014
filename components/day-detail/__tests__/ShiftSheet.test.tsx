import { screen } from '@testing-library/react-native';

import { ANA, ANA_LATE, ANA_MORNING, buildShift } from '@/dev/factories';
import { pickDateTime, pressControl, renderApp } from '@/dev/screen-tests/renderApp';
import type { Assignment } from '@/lib/domain/rows';
import { getAssignment } from '@/lib/domain/rules/assignments';

const DATE = '2027-03-03';
const OVERTIME = { startOverride: '08:00', endOverride: '17:00' };

async function openSheetOnMorningShift(overrides: Partial<Assignment> = {}) {
  const assignments = [buildShift(ANA_MORNING, DATE, overrides)];
  const phone = await renderApp(`/day/${DATE}`, {
    rows: { shiftTypes: [ANA_MORNING, ANA_LATE], assignments },
  });
  await pressControl('My shift, Morning');
  return {
    ...phone,
    getStoredAssignment: () => getAssignment(phone.server.getView(ANA.id), ANA.id, DATE),
  };
}

test.each([
  [/^Late/, ANA_LATE.id],
  [/^Off/, null],
])("picking %s replaces a pattern's shift with a manual one", async (name, shiftTypeId) => {
  const { getStoredAssignment } = await openSheetOnMorningShift({ source: 'pattern' });

  await pressControl(name, 'radio');

  expect(getStoredAssignment()).toMatchObject({ shiftTypeId, source: 'manual' });
});

test('picking the current type keeps its changed times', async () => {
  const { getStoredAssignment } = await openSheetOnMorningShift(OVERTIME);

  await pressControl(/^Morning/, 'radio');

  expect(getStoredAssignment()).toMatchObject(OVERTIME);
});

test('changed times are stored on the assignment', async () => {
  const { getStoredAssignment } = await openSheetOnMorningShift();
  await pressControl(/^Times on this day/);

  await pickDateTime('Ends', '17:00');
  await pressControl('Save');

  expect(getStoredAssignment()).toMatchObject(OVERTIME);
});

test('an end before the start is shown as the next day', async () => {
  await openSheetOnMorningShift();
  await pressControl(/^Times on this day/);

  await pickDateTime('Ends', '02:00');

  expect(screen.getByText('Next day · lasts 18 h')).toBeOnTheScreen();
});

test('Reset restores the times of the type', async () => {
  const { getStoredAssignment } = await openSheetOnMorningShift(OVERTIME);
  await pressControl(/^Times on this day/);

  await pressControl('Reset to the usual times');

  expect(getStoredAssignment()).toMatchObject({ startOverride: null, endOverride: null });
});

test('saving the times of the type stores no override', async () => {
  const { getStoredAssignment } = await openSheetOnMorningShift(OVERTIME);
  await pressControl(/^Times on this day/);

  await pickDateTime('Ends', '15:00');
  await pressControl('Save');

  expect(getStoredAssignment()).toMatchObject({ startOverride: null, endOverride: null });
});

test('the sheet stays open when the change cannot be stored', async () => {
  const { adapters } = await openSheetOnMorningShift();
  adapters.storage.failWrites();

  await pressControl(/^Late/, 'radio');

  expect(screen.getByRole('radio', { name: /^Morning/ })).toBeChecked();
});
