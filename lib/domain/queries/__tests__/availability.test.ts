import {
  ANA,
  ANA_LATE,
  ANA_NIGHT,
  buildCaregiverWindow,
  buildView,
  buildViewWithShifts,
  LUIS,
  LUIS_LATE,
  parseLocal,
} from '@/dev/factories';

import { getAvailability } from '../availability';

const DATE = '2027-03-03';
const FIVE_PM = parseLocal(`${DATE} 17:00`);

test('only the member who is not working is free', () => {
  const { freeMembers } = getAvailability(buildViewWithShifts([[ANA_LATE, DATE]]), FIVE_PM);

  expect(freeMembers).toMatchObject([{ member: LUIS }]);
});

test('a member is free at the instant their shift ends', () => {
  const view = buildViewWithShifts([[ANA_LATE, DATE]], { members: [ANA] });

  expect(getAvailability(view, parseLocal(`${DATE} 22:00`)).freeMembers).toHaveLength(1);
});

test('a member is free until their travel starts', () => {
  const view = buildViewWithShifts([[{ ...ANA_NIGHT, travelMinutes: 30 }, DATE]]);

  expect(getAvailability(view, FIVE_PM).members[0].until).toBe(parseLocal(`${DATE} 21:30`));
});

test('a member at work is busy until their sleep ends', () => {
  const view = buildViewWithShifts([[{ ...ANA_NIGHT, sleepMinutes: 420 }, DATE]]);

  expect(getAvailability(view, parseLocal(`${DATE} 23:00`)).members[0]).toMatchObject({
    reason: { kind: 'work' },
    until: parseLocal('2027-03-04 13:00'),
  });
});

test('a member with nothing ahead is free without an end', () => {
  expect(getAvailability(buildView(), FIVE_PM).members[0].until).toBeNull();
});

test('nobody is free until the first member is back', () => {
  const view = buildViewWithShifts([
    [ANA_LATE, DATE],
    [{ ...LUIS_LATE, end: '21:00' }, DATE],
  ]);

  expect(getAvailability(view, FIVE_PM).nobodyUntil).toBe(parseLocal(`${DATE} 21:00`));
});

test('a caregiver is present during their window', () => {
  const row = buildCaregiverWindow();

  const { caregivers } = getAvailability(buildView({ caregiverWindows: [row] }), FIVE_PM);

  expect(caregivers).toMatchObject([{ row }]);
});
