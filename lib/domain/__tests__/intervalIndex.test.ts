import { DAY_MS } from '../dates';
import { createIntervalIndex } from '../intervalIndex';

function buildDays(firstDay, endDay) {
  return { start: firstDay * DAY_MS, end: endDay * DAY_MS };
}

test('an item that spans several blocks is returned once', () => {
  const listItems = createIntervalIndex(() => [buildDays(1, 90)]);

  expect(listItems(buildDays(0, 100))).toEqual([buildDays(1, 90)]);
});

test('an item that only touches the interval is left out', () => {
  const listItems = createIntervalIndex(() => [buildDays(1, 1.5)]);

  expect(listItems(buildDays(1.5, 2))).toEqual([]);
});

test('items are sorted by start', () => {
  const listItems = createIntervalIndex(() => [buildDays(3, 4), buildDays(1, 5)]);

  expect(listItems(buildDays(3, 4))).toEqual([buildDays(1, 5), buildDays(3, 4)]);
});

test('a block is loaded once', () => {
  const loadItems = jest.fn(() => []);
  const listItems = createIntervalIndex(loadItems);

  listItems(buildDays(1, 2));
  listItems(buildDays(2, 3));

  expect(loadItems).toHaveBeenCalledTimes(1);
});
