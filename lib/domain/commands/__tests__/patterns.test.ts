import {
  ANA,
  ANA_LATE,
  ANA_MORNING,
  ANA_NIGHT,
  buildAssignment,
  buildCareNeed,
  buildPattern,
  buildShift,
  buildView,
} from '@/dev/factories';

import { applyEdits } from '../../applyEdits';
import { createRange, listDates } from '../../dates';
import { getShiftChip } from '../../queries/month';
import {
  applyPattern,
  getDefaultPatternRange,
  planExtension,
  previewPattern,
  savePattern,
} from '../patterns';

const SHIFT_TYPES = [ANA_MORNING, ANA_LATE, ANA_NIGHT];
const RANGE = { from: '2027-03-01', to: '2027-03-08' };
const MANUAL_NIGHT = buildShift(ANA_NIGHT, '2027-03-05');

function buildApplication(sequence, overrides) {
  const steps = [...sequence].map(
    (code) => SHIFT_TYPES.find((type) => type.code === code)?.id ?? null,
  );
  return { pattern: buildPattern({ steps }), range: RANGE, keepManualEdits: true, ...overrides };
}

function buildShiftView(rows) {
  return buildView({ shiftTypes: SHIFT_TYPES, ...rows });
}

function applyToView(view, application) {
  return applyEdits(view, applyPattern(view, application));
}

/** Returns one character a date: a shift code, `-` for "off" or a space for a blank date. */
function describeShifts(view, range = RANGE) {
  const chips = listDates(range).map((date) => getShiftChip(view, ANA.id, date));
  return chips.map((chip) => (chip === 'off' ? '-' : (chip?.code ?? ' '))).join('');
}

describe('applyPattern', () => {
  test('repeats the steps over the inclusive range and no further', () => {
    const view = applyToView(buildShiftView(), buildApplication('MMN-'));

    expect(describeShifts(view, { from: '2027-02-28', to: '2027-03-09' })).toBe(' MMN-MMN- ');
  });

  test('starts at the given step', () => {
    const view = applyToView(buildShiftView(), buildApplication('MMN-', { startStep: 2 }));

    expect(describeShifts(view)).toBe('N-MMN-MM');
  });

  test('keeps manual edits, a cleared day included', () => {
    const assignments = [MANUAL_NIGHT, buildAssignment({ date: '2027-03-01' })];

    const view = applyToView(buildShiftView({ assignments }), buildApplication('MMN-'));

    expect(describeShifts(view)).toBe('-MN-NMN-');
  });

  test('replaces manual edits when asked to', () => {
    const application = buildApplication('MMN-', { keepManualEdits: false });

    const view = applyToView(buildShiftView({ assignments: [MANUAL_NIGHT] }), application);

    expect(describeShifts(view)).toBe('MMN-MMN-');
  });

  test("replaces an earlier pattern's assignments", () => {
    const view = applyToView(buildShiftView(), buildApplication('MMN-'));

    expect(describeShifts(applyToView(view, buildApplication('L-')))).toBe('L-L-L-L-');
  });

  test('saves only the new shift types that the steps use', () => {
    const view = applyToView(buildView(), buildApplication('N-', { newShiftTypes: SHIFT_TYPES }));

    expect([...view.shiftTypes.keys()]).toEqual([ANA_NIGHT.id]);
  });

  test.each([
    ['no steps', buildApplication('')],
    ['57 steps', buildApplication('M'.repeat(57))],
    ['a reversed range', buildApplication('M', { range: { from: RANGE.to, to: RANGE.from } })],
    ['an end 367 days later', buildApplication('M', { range: createRange(RANGE.from, 368) })],
  ])('throws for %s', (_, application) => {
    expect(() => applyPattern(buildShiftView(), application)).toThrow(RangeError);
  });
});

describe('previewPattern', () => {
  const range = getDefaultPatternRange('2027-03-01');
  const view = buildShiftView({ assignments: [MANUAL_NIGHT] });

  test('shows 14 days with the manual edits that stay', () => {
    const { days } = previewPattern(view, buildApplication('M', { range }));

    expect(days.map(({ chip }) => chip.code).join('')).toBe('MMMMNMMMMMMMMM');
  });

  test.each([
    [true, { dayCount: 365, lostManualEditCount: 0 }],
    [false, { dayCount: 366, lostManualEditCount: 1 }],
  ])(
    'counts the days written and edits lost with keepManualEdits %s',
    (keepManualEdits, counts) => {
      const application = buildApplication('M', { range, keepManualEdits });

      expect(previewPattern(view, application)).toMatchObject(counts);
    },
  );

  test('counts only the conflicts added in the first 60 days', () => {
    const soleParent = buildShiftView({
      members: [ANA],
      careNeeds: [buildCareNeed({ weekdays: [1] })],
      assignments: [buildShift(ANA_LATE, '2027-03-01')],
    });

    const { addedConflictCount } = previewPattern(soleParent, buildApplication('L', { range }));

    expect(addedConflictCount).toBe(8);
  });
});

describe('planExtension', () => {
  function applyAndExtend(overrides) {
    const range = getDefaultPatternRange('2027-03-01');
    const application = buildApplication('MMLLNN----', { range, ...overrides });
    const view = applyToView(buildShiftView(), application);
    return applyToView(view, planExtension(view.patterns.get(application.pattern.id)));
  }

  test('continues the cycle of a 10-day pattern after 366 days', () => {
    const lastSixAndNextTen = createRange('2028-02-24', 16);

    expect(describeShifts(applyAndExtend(), lastSixAndNextTen)).toBe('MMLLNN----MMLLNN');
  });

  test('continues a cycle that started at a later step', () => {
    const view = applyAndExtend({ startStep: 3 });

    expect(describeShifts(view, createRange('2028-02-24', 16))).toBe('LNN----MMLLNN---');
  });

  test('continues from the end of the year after one of its weeks was applied again', () => {
    const application = buildApplication('MMN-', { range: getDefaultPatternRange('2027-03-01') });
    const yearView = applyToView(buildShiftView(), application);

    const view = applyToView(yearView, { ...application, range: createRange('2027-04-02', 7) });

    expect(planExtension(view.patterns.get(application.pattern.id))).toMatchObject({
      range: { from: '2028-03-01' },
      startStep: 2,
    });
  });

  test('stops at the last supported date', () => {
    const pattern = buildPattern({ appliedStartDate: '2099-01-01', appliedEndDate: '2099-11-30' });

    expect(planExtension(pattern).range).toEqual({ from: '2099-12-01', to: '2099-12-31' });
  });
});

describe('savePattern', () => {
  const pattern = buildPattern({
    steps: [ANA_MORNING.id, null],
    appliedStartDate: RANGE.from,
    appliedEndDate: RANGE.to,
  });
  const view = buildView({ shiftTypes: SHIFT_TYPES, patterns: [pattern] });

  test('keeps the applied dates of a renamed pattern', () => {
    const edits = savePattern(view, { pattern: { ...pattern, name: 'Ward' } });

    expect(edits).toMatchObject([{ row: { name: 'Ward', appliedEndDate: RANGE.to } }]);
  });

  test('clears the applied dates when the steps change', () => {
    const edits = savePattern(view, { pattern: { ...pattern, steps: [null] } });

    expect(edits).toMatchObject([{ row: { appliedStartDate: null, appliedEndDate: null } }]);
  });
});
