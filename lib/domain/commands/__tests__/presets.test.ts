import { ANA_LATE, buildView, createId, LUIS_LATE } from '@/dev/factories';

import { resolvePreset, ROTATION_PRESETS } from '../presets';

const NAMING = { createId, getLabels: (letter) => ({ name: `Shift ${letter}`, code: letter }) };
const THREE_SHIFTS = ROTATION_PRESETS.find(({ id }) => id === 'twoTwoTwoFour');

function resolveWith(shiftTypes) {
  return resolvePreset(buildView({ shiftTypes }), THREE_SHIFTS, NAMING);
}

test.each(ROTATION_PRESETS)('the steps of $id spell its sequence', (preset) => {
  const { steps, shiftTypes } = resolvePreset(buildView(), preset, NAMING);

  const codes = steps.map((step) => shiftTypes.find(({ id }) => id === step)?.code ?? '-');
  expect(codes.join('')).toBe(preset.sequence);
});

test('a type with the same times is reused', () => {
  expect(resolveWith([ANA_LATE]).newShiftTypes.map(({ code }) => code)).toEqual(['E', 'N']);
});

test.each([
  ['other times', { ...ANA_LATE, end: '21:00' }],
  ['a second period', { ...ANA_LATE, secondPeriodStart: '22:30', secondPeriodEnd: '23:30' }],
  ['another owner', LUIS_LATE],
])('a type with %s is not reused', (_, shiftType) => {
  expect(resolveWith([shiftType]).steps).not.toContain(shiftType.id);
});

test('only a new night type has sleep', () => {
  expect(resolveWith([]).newShiftTypes.map(({ sleepMinutes }) => sleepMinutes)).toEqual([
    0, 0, 420,
  ]);
});
