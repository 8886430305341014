import {
  changeSteps,
  createPatternDraft,
  findRangeError,
  moveStartDate,
  selectStartStep,
} from '../patternDraft';

const DRAFT = changeSteps(createPatternDraft('2027-03-01'), ['early', 'late', 'night', null]);

test('the default end follows the start', () => {
  expect(moveStartDate(DRAFT, '2027-04-01').range.to).toBe('2028-03-31');
});

test('a chosen end stays when the start moves', () => {
  const draft = { ...DRAFT, range: { from: '2027-03-01', to: '2027-06-30' } };

  expect(moveStartDate(draft, '2027-04-01').range.to).toBe('2027-06-30');
});

test('the cycle restarts on a moved start', () => {
  expect(moveStartDate({ ...DRAFT, startStep: 2 }, '2027-03-02').startStep).toBe(0);
});

test.each([
  ['2027-03-03', 3],
  ['2027-02-26', 2],
])('a chosen cycle day keeps its date when the start moves to %s', (from, expected) => {
  expect(moveStartDate(selectStartStep(DRAFT, 1), from).startStep).toBe(expected);
});

test('the cycle restarts when its start step is removed', () => {
  expect(changeSteps(selectStartStep(DRAFT, 3), ['early', 'late']).startStep).toBe(0);
});

test.each([
  [1, null],
  [2, 'cycleTooEarly'],
])('step %i on the second supported date has the error %s', (startStep, expected) => {
  const draft = selectStartStep(moveStartDate(DRAFT, '2000-01-02'), startStep);

  expect(findRangeError(draft)).toBe(expected);
});
