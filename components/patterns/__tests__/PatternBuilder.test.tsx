import { screen } from '@testing-library/react-native';

import { LIMITS } from '@/constants/limits';
import { ANA, ANA_MORNING, ANA_NIGHT, buildEvent, buildPattern, buildShift } from '@/dev/factories';
import { pressTwice } from '@/dev/screen-tests/pressTwice';
import { pickDateTime, pressControl, renderApp } from '@/dev/screen-tests/renderApp';
import { typeText } from '@/dev/screen-tests/typeText';
import { getShiftChip } from '@/lib/domain/queries/month';
import { listOwnPatterns } from '@/lib/domain/queries/patterns';
import { listOwnShiftTypes } from '@/lib/domain/queries/shiftTypes';

const NEW_PATH = '/edit/pattern';
const TODAY = '2027-03-01';
const WARD = buildPattern({ name: 'Ward', steps: [ANA_MORNING.id, ANA_NIGHT.id, null] });

function openWard(rows = {}) {
  return renderApp(`${NEW_PATH}?id=${WARD.id}`, {
    rows: { shiftTypes: [ANA_MORNING, ANA_NIGHT], patterns: [WARD], ...rows },
  });
}

function listStepLabels() {
  return screen
    .queryAllByRole('checkbox')
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

describe('a preset', () => {
  test('shows the hours and sleep of its new types', async () => {
    await renderApp(NEW_PATH);

    await pressControl('2-2-2-4', 'radio');

    expect(screen.getByText('22:00–06:00 next day · 7 h sleep')).toBeOnTheScreen();
  });

  test('creates only the missing types when it is applied', async () => {
    const phone = await renderApp(NEW_PATH, { rows: { shiftTypes: [ANA_NIGHT] } });

    await pressControl('2-2-2-4', 'radio');
    await pressControl('Apply to 366 days');

    expect(listOwnShiftTypes(phone.getView()).map(({ code }) => code)).toEqual(['E', 'L', 'N']);
  });

  test('numbers a new type whose name is in use', async () => {
    await renderApp(`${NEW_PATH}?preset=dupont`, { rows: { shiftTypes: [ANA_NIGHT] } });

    expect(screen.getByRole('button', { name: 'Add Night 2' })).toBeOnTheScreen();
  });

  test('is told apart from a saved pattern of the same name', async () => {
    await renderApp(NEW_PATH, { rows: { patterns: [buildPattern({ name: 'DuPont' })] } });

    expect(screen.getByRole('radio', { name: 'DuPont · saved' })).toBeOnTheScreen();
  });

  test('puts the chosen day of the cycle on today', async () => {
    const phone = await renderApp(`${NEW_PATH}?preset=twoTwoTwoFour`);

    await pressControl('Day 5, Night', 'radio');
    await pressControl('Apply to 366 days');

    expect(getShiftChip(phone.getView(), ANA.id, TODAY)).toMatchObject({ name: 'Night' });
  });

  test('of weekdays follows the week from any start date', async () => {
    await renderApp(`${NEW_PATH}?preset=weekdays`);

    await pickDateTime('Starts', '2027-03-06');

    expect(screen.getByRole('radio', { name: 'Day 6, off' })).toBeChecked();
  });

  test('is saved once by a double tap', async () => {
    const phone = await renderApp(`${NEW_PATH}?preset=kelly`);

    await pressTwice('Save without applying');

    expect(listOwnPatterns(phone.getView())).toHaveLength(1);
  });

  test('that is applied again saves no second pattern', async () => {
    const patterns = [buildPattern({ name: 'At home', steps: [null] })];
    const phone = await renderApp(`${NEW_PATH}?preset=noShifts`, { rows: { patterns } });

    await pressControl('Apply to 366 days');

    expect(listOwnPatterns(phone.getView())).toMatchObject([
      { name: 'At home', appliedStartDate: TODAY },
    ]);
  });
});

describe('the sequence', () => {
  test('cannot be applied while it is empty', async () => {
    await renderApp(NEW_PATH);

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  test('replaces the selected day', async () => {
    await openWard();

    await pressControl('Day 1, Morning', 'checkbox');
    await pressControl('Change day 1 to off');

    expect(listStepLabels()).toEqual(['Day 1, off', 'Day 2, Night', 'Day 3, off']);
  });

  test('removes the selected day', async () => {
    await openWard();

    await pressControl('Day 2, Night', 'checkbox');
    await pressControl('Remove day 2');

    expect(listStepLabels()).toEqual(['Day 1, Morning', 'Day 2, off']);
  });

  test.each([
    ['Cancel', 1],
    ['Switch', 3],
  ])(
    'that the user built has, after a preset and "%s", a length of %i',
    async (answer, expected) => {
      await renderApp(NEW_PATH);
      await pressControl('Add off');
      await pressControl('24/48', 'radio');

      await pressControl(answer);

      expect(listStepLabels()).toHaveLength(expected);
    },
  );

  test('removes its last day', async () => {
    await openWard();

    await pressControl('Remove the last day');

    expect(listStepLabels()).toEqual(['Day 1, Morning', 'Day 2, Night']);
  });

  test('takes no day beyond the limit', async () => {
    await openWard({ patterns: [{ ...WARD, steps: Array(LIMITS.patternStepCount).fill(null) }] });

    expect(screen.getByRole('button', { name: 'Add off' })).toBeDisabled();
  });
});

describe('the dates', () => {
  test.each([
    ['2027-03-20', 'Mon 1 March 2027'],
    ['2027-04-01', 'Thu 1 April 2027'],
  ])('with the calendar on %s start on %s', async (date, expected) => {
    await renderApp(`${NEW_PATH}?date=${date}`);

    expect(screen.getByRole('button', { name: `Starts, ${expected}` })).toBeOnTheScreen();
  });

  test.each([
    ['2027-02-28', "The end can't be before the start"],
    ['2028-03-02', 'The end can be at most 366 days after the start'],
  ])('cannot end on %s', async (date, message) => {
    await openWard();

    await pickDateTime('Ends', date);

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });
});

describe('the preview', () => {
  const assignments = [buildShift(ANA_NIGHT, TODAY)];

  test('marks a kept manual edit', async () => {
    await openWard({ assignments });

    expect(screen.getByLabelText('Mon 1 March: Night, manual edit kept')).toBeOnTheScreen();
  });

  test('counts the conflicts that the pattern adds', async () => {
    await openWard({
      events: [buildEvent({ start: '2027-03-04T09:00:00Z', end: '2027-03-04T10:00:00Z' })],
    });

    expect(screen.getByText('Adds 1 conflict in its first 60 days')).toBeOnTheScreen();
  });
});

describe('replacing everything', () => {
  test.each([
    ['Replace everything', 'Morning'],
    ['Cancel', 'Night'],
  ])('answered with "%s" leaves %s on the edited day', async (answer, expectedName) => {
    const phone = await openWard({ assignments: [buildShift(ANA_NIGHT, TODAY)] });
    await pressControl('Replace everything', 'radio');
    await pressControl('Apply to 366 days');
    await screen.findByRole('heading', { name: 'Replace 1 manual edit?' });

    await pressControl(answer);

    expect(getShiftChip(phone.getView(), ANA.id, TODAY)).toMatchObject({ name: expectedName });
  });
});

describe('a saved pattern', () => {
  test('continues its cycle from today', async () => {
    await openWard({
      patterns: [{ ...WARD, appliedStartDate: '2027-02-25', appliedEndDate: '2027-02-28' }],
    });

    expect(screen.getByRole('radio', { name: 'Day 2, Night' })).toBeChecked();
  });

  test('is renamed without assigning a day', async () => {
    const phone = await openWard();

    await typeText('Pattern name', 'ICU');
    await pressControl('Save without applying');

    expect(listOwnPatterns(phone.getView())).toMatchObject([{ id: WARD.id, name: 'ICU' }]);
    expect(phone.getView().assignments.size).toBe(0);
  });

  test('leaves its days in the calendar when it is deleted', async () => {
    const shift = buildShift(ANA_NIGHT, TODAY, { source: 'pattern', patternId: WARD.id });
    const phone = await openWard({ assignments: [shift] });

    await pressControl('Delete pattern');
    await pressControl('Delete');

    const { patterns, assignments } = phone.getView();
    expect([patterns.size, assignments.size]).toEqual([0, 1]);
  });
});

test('a pattern beyond the limit is refused', async () => {
  const patterns = Array.from({ length: LIMITS.patternCount }, () => buildPattern());
  const phone = await renderApp(`${NEW_PATH}?preset=kelly`, { rows: { patterns } });

  await pressControl('Save without applying');

  expect(phone.adapters.toasts.at(-1).text).toMatch(/up to 100 patterns/);
});

test.each(['id=unknown', 'date=2027-02-30'])('the link with %s is not found', async (query) => {
  await renderApp(`${NEW_PATH}?${query}`);

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});
