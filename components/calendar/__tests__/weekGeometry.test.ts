import { getTitlePosition } from '../weekGeometry';

function buildRange(startHour: number, endHour: number) {
  return { startMinute: startHour * 60, endMinute: endHour * 60 };
}

test.each([
  [9, 11, 'after'],
  [17, 18, 'before'],
  [6, 20, 'inside'],
])('the title of an event from %i to %i goes %s its bar', (startHour, endHour, expected) => {
  expect(getTitlePosition(buildRange(startHour, endHour), [])).toBe(expected);
});

test("a title takes the side that a gap's outline does not cross", () => {
  expect(getTitlePosition(buildRange(9, 11), [buildRange(15, 20)])).toBe('before');
});

test('a title crosses an outline when the other side is too short', () => {
  expect(getTitlePosition(buildRange(1, 2), [buildRange(3, 8)])).toBe('after');
});
