import {
  ANA_MORNING,
  ANA_NIGHT,
  buildCareNeed,
  buildEvent,
  buildView,
  buildViewWithShifts,
  createId,
  LUIS_LATE,
  parseEventTimes,
  parseInterval,
  parseLocal,
  TIME_ZONE,
} from '@/dev/factories';

import { getOccurrence } from '../../rules/occurrences';
import { createEventFields, toEventFields } from '../eventFields';
import { previewEventConflicts, suggestEventTimes } from '../eventPreview';

const DATE = '2027-03-03';
const MIDNIGHT = parseLocal(`${DATE} 00:00`);
const NIGHT_BEFORE = [{ ...ANA_NIGHT, sleepMinutes: 420 }, '2027-03-02'];

/** A new event of Ana's from 10:00 to 11:00. */
function buildChange(view, values) {
  const fields = createEventFields(view, parseInterval(`${DATE} 10:00`, `${DATE} 11:00`));
  return { fields: { ...fields, ...values }, newId: createId() };
}

function listSuggestions(view, now = MIDNIGHT, values = {}) {
  return suggestEventTimes(view, buildChange(view, values), now).map(
    ({ startDate, startTime }) => `${startDate.slice(5)} ${startTime}`,
  );
}

describe('previewEventConflicts', () => {
  test('explains an overlap with sleep', () => {
    const view = buildViewWithShifts([NIGHT_BEFORE]);

    expect(previewEventConflicts(view, buildChange(view))).toMatchObject([
      { conflict: { type: 'self_overlap' }, members: [{ reasons: [{ kind: 'sleep' }] }] },
    ]);
  });

  test('checks only the first 60 days of a long event', () => {
    const view = buildViewWithShifts([
      [ANA_MORNING, '2027-05-01'],
      [ANA_MORNING, '2027-05-02'],
    ]);

    expect(previewEventConflicts(view, buildChange(view, { endDate: '2028-03-01' }))).toMatchObject(
      [{ conflict: { date: '2027-05-01' } }],
    );
  });

  test('reports the gap that the event would open', () => {
    const view = buildViewWithShifts([[LUIS_LATE, DATE]], { careNeeds: [buildCareNeed()] });
    const change = buildChange(view, { startTime: '16:00', endTime: '17:00' });

    expect(previewEventConflicts(view, change)).toMatchObject([
      { conflict: { type: 'uncovered' } },
    ]);
  });

  test("leaves out another event's conflict", () => {
    const view = buildViewWithShifts([[ANA_MORNING, DATE]], { events: [buildEvent()] });
    const change = buildChange(view, { startTime: '16:00', endTime: '17:00' });

    expect(previewEventConflicts(view, change)).toEqual([]);
  });

  test('reports the conflict that a saved event already has', () => {
    const event = buildEvent();
    const view = buildViewWithShifts([[ANA_MORNING, DATE]], { events: [event] });
    const occurrence = getOccurrence(event, TIME_ZONE);
    const change = { occurrence, fields: toEventFields(view, occurrence), newId: createId() };

    expect(previewEventConflicts(view, change)).toHaveLength(1);
  });

  test('checks the later occurrences of a repeat', () => {
    const view = buildViewWithShifts([[ANA_MORNING, '2027-04-07']]);
    const change = buildChange(view, { repeat: { freq: 'weekly', until: null } });

    expect(previewEventConflicts(view, change)).toMatchObject([
      { conflict: { date: '2027-04-07' } },
    ]);
  });
});

describe('suggestEventTimes', () => {
  test('offers the nearest time on each of the three nearest dates', () => {
    const view = buildViewWithShifts([NIGHT_BEFORE]);

    expect(listSuggestions(view)).toEqual(['03-03 13:00', '03-04 10:00', '03-05 10:00']);
  });

  test('skips the times that would open a gap', () => {
    const careNeeds = [buildCareNeed()];
    const view = buildViewWithShifts([NIGHT_BEFORE, [LUIS_LATE, DATE]], { careNeeds });

    expect(listSuggestions(view, MIDNIGHT, { startTime: '16:00', endTime: '17:00' })[0]).toBe(
      '03-03 14:00',
    );
  });

  test('offers an earlier date that has not passed', () => {
    const view = buildViewWithShifts([[ANA_MORNING, DATE]]);

    expect(listSuggestions(view, parseLocal('2027-02-20 00:00'))[0]).toBe('03-02 10:00');
  });

  test("skips the member's other events", () => {
    const events = [buildEvent(parseEventTimes(`${DATE} 13:00`, `${DATE} 14:00`))];

    expect(listSuggestions(buildViewWithShifts([NIGHT_BEFORE], { events }))[0]).toBe('03-03 14:00');
  });

  test('needs only one free member for an event that requires "either"', () => {
    const view = buildViewWithShifts([NIGHT_BEFORE]);

    expect(listSuggestions(view, MIDNIGHT, { requires: 'either' })).toContain('03-03 09:30');
  });

  test('offers no time in the past', () => {
    const [first] = listSuggestions(buildView(), parseLocal(`${DATE} 19:10`));

    expect(first).toBe('03-04 10:00');
  });

  test('offers nothing for an event longer than the hours from 08:00 to 20:00', () => {
    expect(listSuggestions(buildView(), MIDNIGHT, { endTime: '23:00' })).toEqual([]);
  });
});
