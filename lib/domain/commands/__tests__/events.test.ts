import {
  ANA,
  buildEvent,
  buildView,
  createId,
  LUIS,
  parseEventTimes,
  parseInterval,
  TIME_ZONE,
} from '@/dev/factories';

import { applyEdits } from '../../applyEdits';
import { getOccurrence, listOccurrences } from '../../rules/occurrences';
import { toLocalTime } from '../../zones';
import { createEventFields, toEventFields } from '../eventFields';
import { canChangeOwner, canEditEvent, deleteEvent, saveEvent } from '../events';

const WEEKLY = { repeat: { freq: 'weekly', until: '2027-03-24' } };
const MONTHLY_ON_31ST = {
  ...parseEventTimes('2027-01-31 10:00', '2027-01-31 11:00'),
  repeat: { freq: 'monthly', until: '2027-04-30' },
};
const AT_NOON = { startTime: '12:00', endTime: '13:00' };
const SHARED_BY_LUIS = { ownerId: 'shared', createdBy: LUIS.id };

function createEventRow(values) {
  const view = buildView();
  const fields = createEventFields(view, parseInterval('2027-03-03 10:00', '2027-03-03 11:00'));
  return saveEvent(view, { fields: { ...fields, ...values }, newId: createId() })[0].row;
}

function editOccurrence(event, { date, scope, ...values }) {
  const view = buildView({ events: [event] });
  const occurrence = getOccurrence(event, TIME_ZONE, date);
  const fields = { ...toEventFields(view, occurrence), ...values };
  return applyEdits(view, saveEvent(view, { fields, occurrence, scope, newId: createId() }));
}

function deleteOccurrence(event, date, scope) {
  const view = buildView({ events: [event] });
  return applyEdits(view, deleteEvent(view, getOccurrence(event, TIME_ZONE, date), scope));
}

function listStarts(view) {
  return listOccurrences(view, parseInterval('2027-01-01 00:00', '2027-06-01 00:00')).map(
    ({ date, start }) => `${date.slice(5)} ${toLocalTime(start, TIME_ZONE)}`,
  );
}

function getLastRow(view) {
  return [...view.events.values()].at(-1);
}

describe('a new event', () => {
  test('from 11:00 to 12:00 is stored in UTC', () => {
    expect(createEventRow({ startTime: '11:00', endTime: '12:00' })).toMatchObject({
      start: '2027-03-03T10:00:00Z',
      end: '2027-03-03T11:00:00Z',
    });
  });

  test('that lasts all day ends on the date after its last', () => {
    expect(createEventRow({ allDay: true, endDate: '2027-03-04' })).toMatchObject({
      start: '2027-03-03T00:00:00Z',
      end: '2027-03-05T00:00:00Z',
    });
  });

  test('that ends at its start throws', () => {
    expect(() => createEventRow({ endTime: '10:00' })).toThrow(/is not after start/);
  });
});

describe('edit rights', () => {
  test.each([
    ['her own', {}, true],
    ['a shared', SHARED_BY_LUIS, true],
    ["Luis's", { ownerId: LUIS.id }, false],
  ])('Ana editing %s event', (_, overrides, expected) => {
    expect(canEditEvent(buildView(), buildEvent(overrides))).toBe(expected);
  });

  test.each([
    ['Ana', ANA.id, true],
    ['Luis', LUIS.id, false],
  ])('Ana changing the owner of a shared event by %s', (_, createdBy, expected) => {
    expect(canChangeOwner(buildView(), buildEvent({ ownerId: 'shared', createdBy }))).toBe(
      expected,
    );
  });

  test("saving the partner's event throws", () => {
    expect(() => editOccurrence(buildEvent({ ownerId: LUIS.id }), {})).toThrow(/may not edit/);
  });
});

describe('requires', () => {
  const event = buildEvent({ ...SHARED_BY_LUIS, ...WEEKLY, requires: 'me' });

  test('is shown relative to the viewer', () => {
    expect(toEventFields(buildView(), getOccurrence(event, TIME_ZONE)).requires).toBe('partner');
  });

  test('is stored relative to the creator', () => {
    expect(getLastRow(editOccurrence(event, { requires: 'me' })).requires).toBe('partner');
  });

  test('names the same member in a copy that the viewer creates', () => {
    expect(getLastRow(editOccurrence(event, { scope: 'one' }))).toMatchObject({
      createdBy: ANA.id,
      requires: 'partner',
    });
  });
});

describe('editing the second occurrence of a repeat', () => {
  const date = '2027-03-10';

  test.each([
    ['one', ['03-03 10:00', '03-10 12:00', '03-17 10:00', '03-24 10:00']],
    ['following', ['03-03 10:00', '03-10 12:00', '03-17 12:00', '03-24 12:00']],
    ['all', ['03-03 12:00', '03-10 12:00', '03-17 12:00', '03-24 12:00']],
  ])('with scope %s moves those occurrences', (scope, expected) => {
    expect(listStarts(editOccurrence(buildEvent(WEEKLY), { date, scope, ...AT_NOON }))).toEqual(
      expected,
    );
  });

  test.each([
    ['following', ['03-03 10:00', '03-09 10:00', '03-23 10:00']],
    ['all', ['03-02 10:00', '03-09 10:00', '03-23 10:00']],
  ])('to another weekday with scope %s keeps a skipped week skipped', (scope, expected) => {
    const event = buildEvent({ ...WEEKLY, excludedDates: ['2027-03-17'] });

    const view = editOccurrence(event, {
      date,
      scope,
      startDate: '2027-03-09',
      endDate: '2027-03-09',
    });

    expect(listStarts(view)).toEqual(expected);
  });

  test('to stop repeating keeps the occurrence that was open', () => {
    const view = editOccurrence(buildEvent(WEEKLY), {
      date,
      repeat: { freq: 'none', until: null },
    });

    expect(listStarts(view)).toEqual(['03-10 10:00']);
  });

  test('to another frequency starts the series on the date that was open', () => {
    const repeat = { freq: 'monthly', until: '2027-04-30' };

    const view = editOccurrence(buildEvent(WEEKLY), { date, repeat });

    expect(listStarts(view)).toEqual(['03-10 10:00', '04-10 10:00']);
  });

  test('to the 31st moves a series that began in February to the ends of the months', () => {
    const times = parseEventTimes('2027-02-10 10:00', '2027-02-10 11:00');
    const event = buildEvent({ ...times, repeat: { freq: 'monthly', until: '2027-04-30' } });

    const view = editOccurrence(event, { date, startDate: '2027-03-31', endDate: '2027-03-31' });

    expect(listStarts(view)).toEqual(['02-28 10:00', '03-31 10:00', '04-30 10:00']);
  });

  test.each(['following', 'all'])('in February with scope %s stays on the 31st', (scope) => {
    const view = editOccurrence(buildEvent(MONTHLY_ON_31ST), {
      date: '2027-02-28',
      scope,
      ...AT_NOON,
    });

    expect(listStarts(view).slice(1)).toEqual(['02-28 12:00', '03-31 12:00', '04-30 12:00']);
  });
});

test('"this and following" from the first occurrence edits the series itself', () => {
  expect(editOccurrence(buildEvent(WEEKLY), { scope: 'following', ...AT_NOON }).events.size).toBe(
    1,
  );
});

test.each([
  ['title', { title: 'Doctor' }, 'Europe/Lisbon'],
  ['times', AT_NOON, TIME_ZONE],
])('the zone after a change of %s is that of whoever set the times', (_, values, timeZone) => {
  const event = buildEvent({ ...WEEKLY, timeZone: 'Europe/Lisbon' });

  expect(getLastRow(editOccurrence(event, values)).timeZone).toBe(timeZone);
});

test('one occurrence of an all-day repeat keeps its date when copied', () => {
  const times = { allDay: true, start: '2027-03-03T00:00:00Z', end: '2027-03-04T00:00:00Z' };

  const view = editOccurrence(buildEvent({ ...WEEKLY, ...times }), {
    date: '2027-03-10',
    scope: 'one',
  });

  expect(getLastRow(view)).toMatchObject({
    start: '2027-03-10T00:00:00Z',
    end: '2027-03-11T00:00:00Z',
  });
});

test.each([
  ['one', ['03-03 10:00', '03-17 10:00', '03-24 10:00']],
  ['following', ['03-03 10:00']],
  ['all', []],
])('deleting the second occurrence with scope %s leaves the others', (scope, expected) => {
  expect(listStarts(deleteOccurrence(buildEvent(WEEKLY), '2027-03-10', scope))).toEqual(expected);
});

describe('after the partner changed the series that an editor has open', () => {
  const openedEvent = buildEvent({ ...SHARED_BY_LUIS, ...WEEKLY });
  const occurrence = getOccurrence(openedEvent, TIME_ZONE, '2027-03-24');

  test.each(['one', 'following'])(
    'deleting with scope %s does not restore a deleted one',
    (scope) => {
      expect(deleteEvent(buildView(), occurrence, scope)).toEqual([]);
    },
  );

  test('saving only this one does not restore a deleted one', () => {
    const view = buildView();
    const change = {
      fields: toEventFields(view, occurrence),
      occurrence,
      scope: 'one',
      newId: createId(),
    };

    expect(listStarts(applyEdits(view, saveEvent(view, change)))).toEqual(['03-24 10:00']);
  });

  test('deleting this and following does not extend one that ends earlier', () => {
    const shortenedEvent = { ...openedEvent, repeat: { freq: 'weekly', until: '2027-03-03' } };

    expect(listStarts(deleteOccurrence(shortenedEvent, '2027-03-24', 'following'))).toEqual([
      '03-03 10:00',
    ]);
  });

  test('deleting a date that is already skipped lists it once', () => {
    const view = deleteOccurrence(
      { ...openedEvent, excludedDates: ['2027-03-24'] },
      '2027-03-24',
      'one',
    );

    expect(getLastRow(view).excludedDates).toEqual(['2027-03-24']);
  });
});
