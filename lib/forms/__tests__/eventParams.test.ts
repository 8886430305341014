import { ANA, buildEvent, buildView, parseLocal } from '@/dev/factories';

import { createPresetFields, type EventParams, findOccurrence } from '../eventParams';

const NOW = parseLocal('2027-03-01 14:20');

describe('createPresetFields', () => {
  test.each<[EventParams, object]>([
    [{}, { startDate: '2027-03-01', startTime: '15:00', endTime: '16:00' }],
    [{ date: '2027-03-09' }, { startDate: '2027-03-09', startTime: '09:00', endTime: '10:00' }],
    [{ time: '17:15' }, { startTime: '17:15', endTime: '18:15' }],
    [
      { time: '20:00', endTime: '01:00' },
      { endDate: '2027-03-02', endTime: '01:00' },
    ],
    [{ allDay: '1' }, { allDay: true, endDate: '2027-03-01' }],
    [{ shared: '1' }, { ownerId: 'shared', requires: 'both' }],
  ])('turns %j into %j', (params, expectedFields) => {
    expect(createPresetFields(buildView(), params, NOW)).toMatchObject(expectedFields);
  });

  test('stays on today in its last hour', () => {
    const fields = createPresetFields(buildView(), {}, parseLocal('2027-03-01 23:30'));

    expect(fields).toMatchObject({ startDate: '2027-03-01', startTime: '23:00' });
  });

  test('shares nothing without a partner', () => {
    const fields = createPresetFields(buildView({ members: [ANA] }), { shared: '1' }, NOW);

    expect(fields).toMatchObject({ ownerId: ANA.id, requires: 'me' });
  });
});

describe('findOccurrence', () => {
  test('finds a single event that has moved to another date', () => {
    const event = buildEvent();

    const occurrence = findOccurrence(buildView({ events: [event] }), event.id, '2027-03-20');

    expect(occurrence?.date).toBe('2027-03-03');
  });

  test.each(['2027-03-10', '2027-03-11'])('finds none of a series that lacks %s', (date) => {
    const repeat = { freq: 'weekly', until: null } as const;
    const event = buildEvent({ repeat, excludedDates: ['2027-03-10'] });

    expect(findOccurrence(buildView({ events: [event] }), event.id, date)).toBeUndefined();
  });
});
