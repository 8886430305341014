import {
  ANA,
  ANA_MORNING,
  ANA_NIGHT,
  buildCareNeed,
  buildEvent,
  buildView,
  buildViewWithShifts,
  LUIS,
  LUIS_LATE,
  parseEventTimes,
} from '@/dev/factories';

import { buildTimeline } from '../timeline';

const DATE = '2027-03-03';

test("a night shift spills into the next date's column", () => {
  const view = buildViewWithShifts([[ANA_NIGHT, '2027-03-02']]);

  expect(buildTimeline(view, DATE).columns[0].blocks).toMatchObject([
    { startMinute: 0, endMinute: 6 * 60, startsEarlier: true },
  ]);
});

test('a night shift runs to the end of its own date', () => {
  const view = buildViewWithShifts([[ANA_NIGHT, DATE]]);

  expect(buildTimeline(view, DATE).columns[0].blocks).toMatchObject([
    { startMinute: 22 * 60, endMinute: 24 * 60, endsLater: true },
  ]);
});

test.each(['2027-03-28', '2027-10-31'])('a shift keeps its clock position on %s', (date) => {
  const view = buildViewWithShifts([[ANA_MORNING, date]]);

  expect(buildTimeline(view, date).columns[0].blocks).toMatchObject([
    { startMinute: 8 * 60, endMinute: 15 * 60 },
  ]);
});

test("the partner's shift is shown in the viewer's zone", () => {
  const members = [{ ...ANA, timeZone: 'Europe/Lisbon' }, LUIS];
  const view = buildViewWithShifts([[LUIS_LATE, DATE]], { members });

  expect(buildTimeline(view, DATE).columns[1].blocks).toMatchObject([{ startMinute: 13 * 60 }]);
});

test('an event during a shift sits beside it', () => {
  const view = buildViewWithShifts([[ANA_MORNING, DATE]], { events: [buildEvent()] });

  expect(buildTimeline(view, DATE).columns[0].blocks).toMatchObject([
    { item: { kind: 'work' }, lane: 0, laneCount: 2 },
    { item: { kind: 'event' }, lane: 1, laneCount: 2 },
  ]);
});

test('an event is in the column of the member whom it requires', () => {
  const view = buildView({ events: [buildEvent({ requires: 'partner' })] });

  expect(buildTimeline(view, DATE).columns.map(({ blocks }) => blocks.length)).toEqual([0, 1]);
});

test('an all-day event is listed apart from the columns', () => {
  const event = buildEvent({
    allDay: true,
    start: `${DATE}T00:00:00Z`,
    end: '2027-03-04T00:00:00Z',
  });

  expect(buildTimeline(buildView({ events: [event] }), DATE)).toMatchObject({
    allDayEvents: [{ event }],
    columns: [{ blocks: [] }, { blocks: [] }],
  });
});

test('a gap that began the night before is outlined after midnight', () => {
  const view = buildViewWithShifts([[ANA_NIGHT, '2027-03-02']], {
    members: [ANA],
    careNeeds: [buildCareNeed({ start: '20:00', end: '08:00' })],
  });

  expect(buildTimeline(view, DATE).conflictBlocks).toMatchObject([
    { item: { date: '2027-03-02' }, startMinute: 0, endMinute: 6 * 60 },
  ]);
});

test('a conflict that began a week earlier is listed while it lasts', () => {
  const times = parseEventTimes('2027-02-24 10:00', '2027-03-05 10:00');
  const view = buildView({
    events: [buildEvent(times), buildEvent({ ...times, requires: 'both' })],
  });

  expect(buildTimeline(view, DATE).conflicts).toMatchObject([{ date: '2027-02-24' }]);
});
