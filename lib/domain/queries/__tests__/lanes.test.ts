import { assignLanes } from '../lanes';

function describeLanes(...spans) {
  const items = spans.map(([start, end]) => ({ start, end }));
  return assignLanes(items, (item) => item).map(({ lane, laneCount }) => `${lane}/${laneCount}`);
}

test('adjacent items each take the full width', () => {
  expect(describeLanes([0, 1], [1, 2])).toEqual(['0/1', '0/1']);
});

test('a lane is reused once it is free', () => {
  expect(describeLanes([0, 9], [1, 2], [3, 4])).toEqual(['0/2', '1/2', '1/2']);
});

test('items that a later one connects share a lane count', () => {
  expect(describeLanes([0, 2], [4, 6], [4, 6], [1, 5])).toEqual(['0/3', '0/3', '1/3', '2/3']);
});
