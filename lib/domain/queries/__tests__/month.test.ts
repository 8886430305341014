import { shallow } from 'zustand/vanilla/shallow';

import {
  ANA,
  ANA_LATE,
  ANA_MORNING,
  buildAssignment,
  buildCareNeed,
  buildEvent,
  buildView,
  buildViewWithShifts,
  LUIS,
  LUIS_LATE,
  parseEventTimes,
} from '@/dev/factories';

import { applyEdits } from '../../applyEdits';
import { assignShift } from '../../commands/assignments';
import { acknowledgeConflict } from '../../commands/conflicts';
import { listUpcomingConflicts } from '../conflicts';
import { buildMonth } from '../month';

const DATE = '2027-03-03';
const BOTH_LATE = [
  [ANA_LATE, DATE],
  [LUIS_LATE, DATE],
];

function getCell(view) {
  return buildMonth(view, DATE)[2];
}

function listEventDates(view) {
  return buildMonth(view, DATE)
    .filter(({ eventCount }) => eventCount > 0)
    .map(({ date }) => date);
}

function acknowledgeFirstConflict(view) {
  return applyEdits(view, acknowledgeConflict(view, listUpcomingConflicts(view, DATE)[0]));
}

test('the chips follow the viewer', () => {
  const view = buildViewWithShifts(BOTH_LATE, { members: [LUIS, ANA] });

  expect(getCell(view)).toMatchObject({ viewerChip: LUIS_LATE, partnerChip: ANA_LATE });
});

test('"off" differs from a date without an assignment', () => {
  const view = buildView({ assignments: [buildAssignment()] });

  expect(getCell(view)).toMatchObject({ viewerChip: 'off', partnerChip: null });
});

test('event dots follow the owner', () => {
  const view = buildView({ events: [buildEvent({ ownerId: 'shared' }), buildEvent()] });

  expect(getCell(view)).toMatchObject({
    hasViewerEvent: true,
    hasPartnerEvent: false,
    hasSharedEvent: true,
  });
});

test("a timed event is dotted on the viewer's date", () => {
  const view = buildView({
    members: [{ ...ANA, timeZone: 'America/Toronto' }],
    events: [buildEvent(parseEventTimes('2027-03-03 01:00', '2027-03-03 02:00'))],
  });

  expect(listEventDates(view)).toEqual(['2027-03-02']);
});

test('an all-day event keeps its dates for a viewer in another zone', () => {
  const view = buildView({
    members: [{ ...ANA, timeZone: 'America/Toronto' }],
    events: [
      buildEvent({ allDay: true, start: '2027-03-01T00:00:00Z', end: '2027-03-03T00:00:00Z' }),
    ],
  });

  expect(listEventDates(view)).toEqual(['2027-03-01', '2027-03-02']);
});

test('an acknowledged gap stays uncovered', () => {
  const view = buildViewWithShifts(BOTH_LATE, { careNeeds: [buildCareNeed()] });

  expect(getCell(acknowledgeFirstConflict(view)).coverage).toBe('uncovered');
});

test('an open overlap marks its date', () => {
  const view = buildViewWithShifts([[ANA_MORNING, DATE]], { events: [buildEvent()] });

  expect(getCell(view).hasOtherConflict).toBe(true);
});

test('an acknowledged overlap does not mark its date', () => {
  const view = buildViewWithShifts([[ANA_MORNING, DATE]], { events: [buildEvent()] });

  expect(getCell(acknowledgeFirstConflict(view)).hasOtherConflict).toBe(false);
});

test('assigning a date leaves every other cell shallowly equal', () => {
  const view = buildViewWithShifts(BOTH_LATE, { careNeeds: [buildCareNeed()] });
  const before = buildMonth(view, DATE);

  const after = buildMonth(applyEdits(view, assignShift(view, DATE, null)), DATE);

  const changedCells = after.filter((cell, index) => !shallow(cell, before[index]));
  expect(changedCells.map(({ date }) => date)).toEqual([DATE]);
});
