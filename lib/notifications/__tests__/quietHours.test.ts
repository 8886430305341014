import { ANA_LATE, buildShift, parseEventTimes, parseLocal } from '@/dev/factories';
import { restartTestPhone } from '@/dev/stand-ins/testPhone';
import { buildDelete } from '@/lib/sync/__tests__/helpers';

import { getDeliveryTime } from '../quietHours';

import {
  advanceTo,
  assignLate,
  buildRemindedEvent,
  buildUserWithPrefs,
  CARE_ROWS,
  commitAndPause,
  getRecording,
  listDeliveredTitles,
  listScheduledTimes,
  QUIET_HOURS,
  savePrefs,
  startNotifiedPhone,
  waitForPause,
  WEDNESDAY,
} from './helpers';

const NIGHT = parseLocal('2027-03-01 23:00');
const LATE_EVENT = buildRemindedEvent(parseEventTimes('2027-03-01 23:30', '2027-03-01 23:55'));

const startQuietPhone = (rows) =>
  startNotifiedPhone({ now: NIGHT, rows: { ...rows, user: buildUserWithPrefs(QUIET_HOURS) } });

test.each([
  ['22:00', '07:00', '2027-03-01 21:59', '2027-03-01 21:59'],
  ['22:00', '07:00', '2027-03-01 22:00', '2027-03-02 07:00'],
  ['22:00', '07:00', '2027-03-02 03:00', '2027-03-02 07:00'],
  ['22:00', '07:00', '2027-03-02 07:00', '2027-03-02 07:00'],
  ['22:00', '07:00', '2027-03-27 23:00', '2027-03-28 07:00'],
  ['08:00', '15:00', '2027-03-01 09:00', '2027-03-01 15:00'],
  ['08:00', '15:00', '2027-03-01 23:00', '2027-03-01 23:00'],
  [null, null, '2027-03-01 23:00', '2027-03-01 23:00'],
])(
  'with quiet hours %s–%s, what is due at %s arrives at %s',
  (quietStart, quietEnd, dueAt, expected) => {
    const user = buildUserWithPrefs({ quietStart, quietEnd });

    expect(getDeliveryTime(parseLocal(dueAt), user)).toBe(parseLocal(expected));
  },
);

test('a reminder waits for the end of quiet hours', async () => {
  const phone = await startQuietPhone({ events: [LATE_EVENT] });

  expect(listScheduledTimes(phone)).toEqual([parseLocal('2027-03-02 07:00')]);
});

test('the conflicts of one night arrive as one notification', async () => {
  const phone = await startQuietPhone(CARE_ROWS);
  await commitAndPause(phone, assignLate());
  await commitAndPause(phone, assignLate('2027-03-04'));

  await advanceTo(phone, '2027-03-02 08:00');

  expect(getRecording(phone).delivered).toMatchObject([
    { title: '2 new conflicts', at: parseLocal('2027-03-02 07:00') },
  ]);
});

test('a delayed notification is cancelled when its conflict resolves', async () => {
  const phone = await startQuietPhone(CARE_ROWS);
  await commitAndPause(phone, assignLate());

  await commitAndPause(phone, buildDelete('assignment', buildShift(ANA_LATE, WEDNESDAY)));

  expect(getRecording(phone)).toMatchObject({ scheduled: [], delivered: [] });
});

test('a delayed notification survives a restart', async () => {
  const phone = await startQuietPhone(CARE_ROWS);
  await commitAndPause(phone, assignLate());

  await waitForPause(await restartTestPhone(phone));

  expect(listScheduledTimes(phone)).toEqual([parseLocal('2027-03-02 07:00')]);
});

test('turning quiet hours off delivers what they held', async () => {
  const phone = await startQuietPhone({ events: [LATE_EVENT] });
  await advanceTo(phone, '2027-03-01 23:25');

  await savePrefs(phone, { quietStart: null, quietEnd: null });

  expect(getRecording(phone)).toMatchObject({ scheduled: [], delivered: [{ title: 'Dentist' }] });
});

test('turning quiet hours on does not repeat a delivered reminder', async () => {
  const phone = await startNotifiedPhone({ now: NIGHT, rows: { events: [LATE_EVENT] } });
  await advanceTo(phone, '2027-03-01 23:25');

  await savePrefs(phone, QUIET_HOURS);
  await advanceTo(phone, '2027-03-02 08:00');

  expect(listDeliveredTitles(phone)).toEqual(['Dentist']);
});
