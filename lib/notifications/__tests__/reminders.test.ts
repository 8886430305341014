import { ANA, LUIS, parseEventTimes, parseLocal } from '@/dev/factories';
import { deleteEvent } from '@/lib/domain/commands/events';
import { getOccurrence } from '@/lib/domain/rules/occurrences';
import { buildDelete, buildUpsert } from '@/lib/sync/__tests__/helpers';

import {
  advanceTo,
  buildRemindedEvent,
  commitAndPause,
  commitAsPartner,
  getRecording,
  listDeliveredTitles,
  listScheduledTimes,
  savePrefs,
  startNotifiedPhone,
  waitForPause,
  WEDNESDAY,
} from './helpers';

const EVENT = buildRemindedEvent();
const IMMINENT_EVENT = buildRemindedEvent({
  ...parseEventTimes('2027-03-01 09:05', '2027-03-01 10:00'),
  ownerId: 'shared',
  createdBy: LUIS.id,
  requires: 'both',
});

const startWithEvents = (...events) => startNotifiedPhone({ rows: { events } });

test('a reminder arrives at its offset, with the event and its day', async () => {
  const phone = await startWithEvents(EVENT);

  await advanceTo(phone, '2027-03-03 12:00');

  expect(getRecording(phone).delivered).toEqual([
    {
      title: 'Dentist',
      body: 'Wed 3 March · 10:00–11:00',
      date: WEDNESDAY,
      at: parseLocal('2027-03-03 09:50'),
    },
  ]);
});

test.each([
  [ANA.id, 'me', 1],
  [ANA.id, 'partner', 0],
  [ANA.id, 'both', 1],
  [ANA.id, 'none', 1],
  [LUIS.id, 'either', 0],
  ['shared', 'either', 1],
])('the recipients follow owner and requirement (case %#)', async (ownerId, requires, count) => {
  const phone = await startWithEvents(buildRemindedEvent({ ownerId, requires }));

  expect(listScheduledTimes(phone)).toHaveLength(count);
});

test('the offset of an all-day event counts back from 09:00', async () => {
  const times = { allDay: true, start: '2027-03-03T00:00:00Z', end: '2027-03-04T00:00:00Z' };

  const phone = await startWithEvents(buildRemindedEvent({ ...times, reminderMinutes: 60 }));

  expect(listScheduledTimes(phone)).toEqual([parseLocal('2027-03-03 08:00')]);
});

test('an event eleven months away has its reminder', async () => {
  const times = parseEventTimes('2028-02-01 10:00', '2028-02-01 11:00');

  const phone = await startWithEvents(buildRemindedEvent(times));

  expect(listScheduledTimes(phone)).toEqual([parseLocal('2028-02-01 09:50')]);
});

test('only the nearest 60 reminders are scheduled', async () => {
  const phone = await startWithEvents({ ...EVENT, repeat: { freq: 'daily', until: null } });

  expect(listScheduledTimes(phone)).toHaveLength(60);
  expect(listScheduledTimes(phone).at(-1)).toBe(parseLocal('2027-05-01 09:50'));
});

test('moving an event moves its one reminder', async () => {
  const phone = await startWithEvents(EVENT);
  const times = parseEventTimes('2027-03-04 17:00', '2027-03-04 18:00');

  await commitAndPause(phone, buildUpsert('event', { ...EVENT, ...times }));

  expect(listScheduledTimes(phone)).toEqual([parseLocal('2027-03-04 16:50')]);
});

test('deleting an event cancels its reminder', async () => {
  const phone = await startWithEvents(EVENT);

  await commitAndPause(phone, buildDelete('event', EVENT));

  expect(listScheduledTimes(phone)).toEqual([]);
});

test("deleting a repeat's first occurrence keeps the later reminders", async () => {
  const series = { ...EVENT, repeat: { freq: 'weekly', until: '2027-03-17' } };
  const phone = await startWithEvents(series);
  const view = phone.getView();
  const occurrence = getOccurrence(view.events.get(series.id), view.household.timeZone);

  await commitAndPause(phone, ...deleteEvent(view, occurrence, 'one'));

  expect(listScheduledTimes(phone)).toEqual(
    ['2027-03-10 09:50', '2027-03-17 09:50'].map(parseLocal),
  );
});

test('renaming an event rewrites its reminder', async () => {
  const phone = await startWithEvents(EVENT);

  await commitAndPause(phone, buildUpsert('event', { ...EVENT, title: 'Optician' }));

  expect(getRecording(phone).scheduled).toMatchObject([{ title: 'Optician' }]);
});

test('switching language rewrites the scheduled reminders', async () => {
  const phone = await startWithEvents(EVENT);

  phone.services.stores.preferences.setState({ language: 'es' });
  await waitForPause(phone);

  expect(getRecording(phone).scheduled).toMatchObject([{ body: expect.stringMatching(/marzo/) }]);
});

test('turning reminders off cancels them', async () => {
  const phone = await startWithEvents(EVENT);

  await savePrefs(phone, { reminders: false });

  expect(listScheduledTimes(phone)).toEqual([]);
});

describe('a reminder whose time has passed', () => {
  test('is due at once when a pull brings its event', async () => {
    const phone = await startWithEvents();

    await commitAsPartner(phone, buildUpsert('event', IMMINENT_EVENT));

    expect(listDeliveredTitles(phone)).toEqual(['Dentist']);
  });

  test('is not repeated when the partner renames the event', async () => {
    const phone = await startWithEvents();
    await commitAsPartner(phone, buildUpsert('event', IMMINENT_EVENT));

    await commitAsPartner(phone, buildUpsert('event', { ...IMMINENT_EVENT, title: 'Optician' }));

    expect(listDeliveredTitles(phone)).toEqual(['Dentist']);
  });

  test('is dropped when the event has started', async () => {
    const phone = await startWithEvents();
    await advanceTo(phone, '2027-03-01 09:06');

    await commitAsPartner(phone, buildUpsert('event', IMMINENT_EVENT));

    expect(listDeliveredTitles(phone)).toEqual([]);
  });

  test("is not sent to the event's author", async () => {
    const phone = await startWithEvents();

    await commitAndPause(phone, buildUpsert('event', { ...IMMINENT_EVENT, createdBy: ANA.id }));

    expect(listDeliveredTitles(phone)).toEqual([]);
  });
});
