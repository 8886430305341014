import { addMonths, getMonthRange, getWeekday, getWeekRange, listMonthWeeks } from '../dates';

test.each([
  ['2027-05-31', 1, '2027-06-30'],
  ['2028-03-31', -1, '2028-02-29'],
  ['2027-12-15', 1, '2028-01-15'],
  ['2027-01-15', -1, '2026-12-15'],
])('%s plus %i months is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

test('the range of a leap February ends on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('Sunday is weekday 7', () => {
  expect(getWeekday('2027-01-03')).toBe(7);
});

test('with Monday first, the week of a Sunday starts six days earlier', () => {
  expect(getWeekRange('2027-01-03', 1)).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

test('with Sunday first, the week of a Sunday starts on it', () => {
  expect(getWeekRange('2027-01-03', 7)).toEqual({ from: '2027-01-03', to: '2027-01-09' });
});

test.each([
  ['2027-02-01', 4],
  ['2027-05-01', 6],
])('the month of %s has %i rows with Monday first', (date, rowCount) => {
  expect(listMonthWeeks(date, 1)).toHaveLength(rowCount);
});

test('a month row holds null for the dates of other months', () => {
  const [firstWeek] = listMonthWeeks('2027-05-20', 1);

  expect(firstWeek).toEqual([null, null, null, null, null, '2027-05-01', '2027-05-02']);
});
