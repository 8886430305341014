import { suggestShiftCode } from '../suggestShiftCode';

test.each([
  ['night', 'N'],
  ['  Long   day ', 'LD'],
  ['Turno de noche', 'TN'],
  ['24 hours', '24'],
  ['1400 to close', '140'],
  ['🌙 night', '🌙N'],
  ['', ''],
])('abbreviates "%s" to "%s"', (name, expected) => {
  expect(suggestShiftCode(name, [])).toBe(expected);
});

test('adds the lowest unused digit to a code that is in use', () => {
  expect(suggestShiftCode('Night', ['N', 'N2'])).toBe('N3');
});
