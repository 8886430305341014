import { ANA, buildView, LUIS, parseInterval, TIME_ZONE } from '@/dev/factories';
import { createEventFields } from '@/lib/domain/commands/eventFields';
import { createI18n } from '@/lib/i18n';

import {
  type EventSettings,
  findEventErrors,
  moveStart,
  removeFormerPartner,
  switchAllDay,
} from '../eventForm';

const { t } = createI18n('en');

/** 10:00–11:00 on 2027-03-03. */
function buildSettings(overrides: Partial<EventSettings> = {}): EventSettings {
  const interval = parseInterval('2027-03-03 10:00', '2027-03-03 11:00');
  return { ...createEventFields(buildView(), interval), ...overrides };
}

function buildRepeat(freq: EventSettings['repeat']['freq'], until: string | null = null) {
  return { repeat: { freq, until } };
}

describe('moveStart', () => {
  test('carries the end past midnight', () => {
    const times = moveStart(buildSettings(), { startTime: '23:30' });

    expect(times).toMatchObject({ endDate: '2027-03-04', endTime: '00:30' });
  });

  test('keeps the clock times on the date of a clock change', () => {
    const times = moveStart(buildSettings({ startTime: '01:00' }), { startDate: '2027-03-28' });

    expect(times).toMatchObject({ endDate: '2027-03-28', endTime: '11:00' });
  });

  test('keeps the day count of an all-day event', () => {
    const settings = buildSettings({ allDay: true, endDate: '2027-03-05' });

    expect(moveStart(settings, { startDate: '2027-03-30' }).endDate).toBe('2027-04-01');
  });

  test('leaves an end that was before the start', () => {
    const times = moveStart(buildSettings({ endTime: '09:00' }), { startTime: '08:00' });

    expect(times.endTime).toBe('09:00');
  });
});

describe('switchAllDay', () => {
  test('does not count an end at midnight as another day', () => {
    const settings = buildSettings({ endDate: '2027-03-04', endTime: '00:00' });

    expect(switchAllDay(settings, true).endDate).toBe('2027-03-03');
  });

  test('restores an end at midnight', () => {
    const settings = buildSettings({ allDay: true, endTime: '00:00' });

    expect(switchAllDay(settings, false).endDate).toBe('2027-03-04');
  });
});

describe('removeFormerPartner', () => {
  const view = buildView({ members: [ANA] });

  test("gives the former partner's event to the viewer", () => {
    expect(removeFormerPartner(view, buildSettings({ ownerId: LUIS.id })).ownerId).toBe(ANA.id);
  });

  test('requires no one instead of the former partner', () => {
    expect(removeFormerPartner(view, buildSettings({ requires: 'partner' })).requires).toBe('none');
  });
});

describe('findEventErrors', () => {
  test.each<[string, Partial<EventSettings>]>([
    ['one all-day date', { allDay: true }],
    ['366 days', { allDay: true, endDate: '2028-03-02' }],
    ['a daily repeat of one whole day', { allDay: true, ...buildRepeat('daily') }],
    [
      'a daily repeat of 25 elapsed hours',
      { startDate: '2027-10-30', endDate: '2027-10-31', endTime: '10:00', ...buildRepeat('daily') },
    ],
    ['a repeat that ends on its first date', buildRepeat('weekly', '2027-03-03')],
  ])('accepts %s', (_name, overrides) => {
    expect(findEventErrors(t, buildSettings(overrides), TIME_ZONE)).toEqual({});
  });

  test.each<[string, Partial<EventSettings>]>([
    ['The end must be after the start', { endTime: '10:00' }],
    ["The last day can't be before the first", { allDay: true, endDate: '2027-03-02' }],
    ['An event can last 366 days at most', { allDay: true, endDate: '2028-03-03' }],
    [
      'The calendar does not go that far. Pick an earlier end.',
      { startDate: '2099-12-31', endDate: '2100-01-01' },
    ],
    [
      'The calendar does not go back that far. Pick a later start.',
      { startDate: '2000-01-01', startTime: '00:30', endDate: '2000-01-01' },
    ],
    [
      'The clocks go forward that night and skip this start time',
      { startDate: '2027-03-28', startTime: '02:00', endDate: '2027-03-28', endTime: '03:00' },
    ],
  ])('says "%s" of the times', (times, overrides) => {
    expect(findEventErrors(t, buildSettings(overrides), TIME_ZONE)).toEqual({ times });
  });

  test.each<[string, Partial<EventSettings>]>([
    ['every day can last one day', { endDate: '2027-03-04', ...buildRepeat('daily') }],
    ['every week can last 7 days', { endDate: '2027-03-10', ...buildRepeat('weekly') }],
    ['every month can last 28 days', { endDate: '2027-03-31', ...buildRepeat('monthly') }],
    ["can't end before the event starts", buildRepeat('weekly', '2027-03-02')],
  ])('says "%s" of the repeat', (text, overrides) => {
    expect(findEventErrors(t, buildSettings(overrides), TIME_ZONE).repeat).toContain(text);
  });
});
