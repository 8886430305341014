import {
  ANA,
  ANA_LATE,
  ANA_MORNING,
  ANA_NIGHT,
  buildCareNeed,
  buildEvent,
  buildUser,
  buildViewWithShifts,
  LUIS_LATE,
  parseEventTimes,
} from '@/dev/factories';

import { applyEdits } from '../../applyEdits';
import { overrideShiftTimes } from '../../commands/assignments';
import { acknowledgeConflict, reopenConflict } from '../../commands/conflicts';
import { invertEdits } from '../../undo';
import { explainConflict, listUpcomingConflicts } from '../conflicts';

const DATE = '2027-03-03';

function buildGapView(rows) {
  const shifts = [ANA_LATE, LUIS_LATE].map((shiftType) => [shiftType, DATE]);
  return buildViewWithShifts(shifts, { careNeeds: [buildCareNeed()], ...rows });
}

function getConflict(view) {
  return listUpcomingConflicts(view, DATE)[0];
}

function listReasons(view) {
  return explainConflict(view, getConflict(view)).map(({ member, reasons }) => [
    member.displayName,
    reasons.map(({ kind }) => kind),
  ]);
}

test.each([
  ['2027-01-03', 1],
  ['2027-01-02', 0],
  ['2027-03-04', 0],
])('the 60 days from %s hold %i conflicts of 3 March', (today, conflictCount) => {
  expect(listUpcomingConflicts(buildGapView(), today)).toHaveLength(conflictCount);
});

test("last night's gap is upcoming on the date on which it ends", () => {
  const view = buildViewWithShifts([[ANA_NIGHT, '2027-03-02']], {
    members: [ANA],
    careNeeds: [buildCareNeed({ start: '20:00', end: '08:00' })],
  });

  expect(listUpcomingConflicts(view, DATE)).toMatchObject([{ date: '2027-03-02' }]);
});

test("a gap is upcoming for a viewer whose date is ahead of the household's", () => {
  const view = buildGapView({ user: buildUser({ timeZone: 'Asia/Tokyo' }) });

  expect(listUpcomingConflicts(view, '2027-03-04')).toMatchObject([{ date: DATE }]);
});

describe('an acknowledgement', () => {
  const view = buildGapView();
  const edits = acknowledgeConflict(view, getConflict(view));
  const acknowledged = applyEdits(view, edits);

  test('marks its conflict', () => {
    expect(getConflict(acknowledged).isAcknowledged).toBe(true);
  });

  test('ends when the intervals change', () => {
    const override = overrideShiftTimes(acknowledged, DATE, { start: '14:00', end: '18:00' });

    expect(getConflict(applyEdits(acknowledged, override)).isAcknowledged).toBe(false);
  });

  test('ends when the conflict is reopened', () => {
    const reopening = reopenConflict(acknowledged, getConflict(acknowledged));

    expect(getConflict(applyEdits(acknowledged, reopening)).isAcknowledged).toBe(false);
  });

  test('can be undone', () => {
    const restored = applyEdits(acknowledged, invertEdits(view, edits));

    expect(getConflict(restored).isAcknowledged).toBe(false);
  });
});

describe('the reasons', () => {
  test('of a gap leave out an event that includes the children', () => {
    const times = parseEventTimes('2027-03-03 16:00', '2027-03-03 17:00');
    const view = buildGapView({ events: [buildEvent({ ...times, providesChildcare: true })] });

    expect(listReasons(view)).toEqual([
      ['Ana', ['work']],
      ['Luis', ['work']],
    ]);
  });

  test('of an overlap name the sleep after a night shift', () => {
    const night = { ...ANA_NIGHT, sleepMinutes: 420 };
    const view = buildViewWithShifts([[night, '2027-03-02']], { events: [buildEvent()] });

    expect(listReasons(view)).toEqual([['Ana', ['sleep']]]);
  });

  test('of an event for both are empty for the member who is free', () => {
    const events = [buildEvent({ requires: 'both' })];

    expect(listReasons(buildViewWithShifts([[ANA_MORNING, DATE]], { events }))).toEqual([
      ['Ana', ['work']],
      ['Luis', []],
    ]);
  });
});
