import {
  ANA,
  ANA_LATE,
  ANA_NIGHT,
  buildAssignment,
  buildCareNeed,
  buildEvent,
  buildPattern,
  buildShift,
  LUIS,
  LUIS_LATE,
  parseEventTimes,
  parseLocal,
} from '@/dev/factories';
import { acknowledgeConflict, reopenConflict } from '@/lib/domain/commands/conflicts';
import { applyPattern, getDefaultPatternRange } from '@/lib/domain/commands/patterns';
import { listUpcomingConflicts } from '@/lib/domain/queries/conflicts';
import { advanceTime, commitAndSync, buildDelete, buildUpsert } from '@/lib/sync/__tests__/helpers';

import {
  assignLate,
  buildUserWithPrefs,
  CARE_ROWS,
  commitAndPause,
  commitAsPartner,
  getRecording,
  listDeliveredTitles,
  startNotifiedPhone,
  waitForPause,
  WEDNESDAY,
} from './helpers';

const FRIDAY = '2027-03-05';
const ANA_SHIFT = buildShift(ANA_LATE, WEDNESDAY);
const GAP_ROWS = { ...CARE_ROWS, assignments: [...CARE_ROWS.assignments, ANA_SHIFT] };

const getGap = (phone) => listUpcomingConflicts(phone.getView(), WEDNESDAY)[0];
const leaveEarly = () =>
  buildUpsert('assignment', { ...ANA_SHIFT, startOverride: '14:00', endOverride: '18:00' });
const assignPartnerLate = (date) => buildUpsert('assignment', buildShift(LUIS_LATE, date));

describe('conflicts', () => {
  test('a new conflict notifies its author, in words', async () => {
    const phone = await startNotifiedPhone({ rows: CARE_ROWS });

    await commitAndPause(phone, assignLate());

    expect(getRecording(phone).delivered).toMatchObject([
      {
        title: 'Nobody is free',
        body: 'Wed 3 March · 15:00–20:00 · After school',
        date: WEDNESDAY,
      },
    ]);
  });

  test('the first pull notifies nothing', async () => {
    const phone = await startNotifiedPhone({ rows: GAP_ROWS });

    expect(listDeliveredTitles(phone)).toEqual([]);
  });

  test("the partner's own clash does not notify", async () => {
    const phone = await startNotifiedPhone({ rows: { ...CARE_ROWS, careNeeds: [] } });
    const times = parseEventTimes('2027-03-03 16:00', '2027-03-03 17:00');
    const event = buildEvent({ ...times, ownerId: LUIS.id, createdBy: LUIS.id });

    await commitAsPartner(phone, buildUpsert('event', event));

    expect(getGap(phone).type).toBe('self_overlap');
    expect(listDeliveredTitles(phone)).toEqual([]);
  });

  test('an open conflict whose times change is not notified again', async () => {
    const phone = await startNotifiedPhone({ rows: GAP_ROWS });

    await commitAndPause(phone, leaveEarly());

    expect(listDeliveredTitles(phone)).toEqual([]);
  });

  test('an acknowledged conflict whose times change is notified again', async () => {
    const phone = await startNotifiedPhone({ rows: GAP_ROWS });
    await commitAndPause(phone, ...acknowledgeConflict(phone.getView(), getGap(phone)));

    await commitAndPause(phone, leaveEarly());

    expect(listDeliveredTitles(phone)).toEqual(['Nobody is free']);
  });

  test('undoing an acknowledgement does not notify', async () => {
    const phone = await startNotifiedPhone({ rows: GAP_ROWS });
    await commitAndPause(phone, ...acknowledgeConflict(phone.getView(), getGap(phone)));

    await commitAndPause(phone, ...reopenConflict(phone.getView(), getGap(phone)));

    expect(listDeliveredTitles(phone)).toEqual([]);
  });

  test('a conflict that returns after being resolved is notified again', async () => {
    const phone = await startNotifiedPhone({ rows: CARE_ROWS });
    await commitAndPause(phone, assignLate());
    await commitAndPause(phone, buildDelete('assignment', ANA_SHIFT));

    await commitAndPause(phone, assignLate());

    expect(listDeliveredTitles(phone)).toEqual(['Nobody is free', 'Nobody is free']);
  });

  test('a run of taps gives one notification', async () => {
    const phone = await startNotifiedPhone({ rows: CARE_ROWS });

    for (const date of [WEDNESDAY, '2027-03-04', FRIDAY]) {
      await commitAndSync(phone, assignLate(date));
      await advanceTime(phone, 2000);
    }
    await waitForPause(phone);

    expect(listDeliveredTitles(phone)).toEqual(['2 new conflicts']);
  });

  test('a tap that is undone at once gives none', async () => {
    const phone = await startNotifiedPhone({ rows: CARE_ROWS });

    await commitAndSync(phone, assignLate());
    await commitAndPause(phone, buildDelete('assignment', ANA_SHIFT));

    expect(listDeliveredTitles(phone)).toEqual([]);
  });

  test("applying a year's pattern gives one notification", async () => {
    const phone = await startNotifiedPhone({ rows: CARE_ROWS });
    const pattern = buildPattern({ steps: [ANA_LATE.id] });
    const range = getDefaultPatternRange('2027-03-01');

    await commitAndPause(
      phone,
      ...applyPattern(phone.getView(), { pattern, range, keepManualEdits: false }),
    );

    expect(listDeliveredTitles(phone)).toEqual(['2 new conflicts']);
  });

  test("a gap that opens during last night's care need notifies", async () => {
    const phone = await startNotifiedPhone({
      now: parseLocal('2027-03-03 01:00'),
      rows: {
        members: [ANA],
        shiftTypes: [ANA_NIGHT],
        careNeeds: [buildCareNeed({ start: '20:00', end: '08:00' })],
      },
    });

    await commitAndPause(phone, buildUpsert('assignment', buildShift(ANA_NIGHT, '2027-03-02')));

    expect(listDeliveredTitles(phone)).toEqual(['Nobody is free']);
  });

  test('nothing is sent with conflicts turned off', async () => {
    const user = buildUserWithPrefs({ conflicts: false });
    const phone = await startNotifiedPhone({ rows: { ...CARE_ROWS, user } });

    await commitAndPause(phone, assignLate());

    expect(listDeliveredTitles(phone)).toEqual([]);
  });
});

describe("the partner's shifts", () => {
  test('a change on a day with a care need names the new shift', async () => {
    const phone = await startNotifiedPhone({ rows: CARE_ROWS });

    await commitAsPartner(phone, assignPartnerLate(FRIDAY));

    expect(getRecording(phone).delivered).toMatchObject([
      { title: 'Luis changed a shift', body: 'Fri 5 March · Late · 14:00–22:00', date: FRIDAY },
    ]);
  });

  test('a shift that becomes a day off is a change', async () => {
    const phone = await startNotifiedPhone({ rows: CARE_ROWS });

    await commitAsPartner(phone, buildUpsert('assignment', buildAssignment({ userId: LUIS.id })));

    expect(getRecording(phone).delivered).toMatchObject([{ body: 'Wed 3 March · Not working' }]);
  });

  test('a change on a day without a care need does not notify', async () => {
    const phone = await startNotifiedPhone({ rows: CARE_ROWS });

    await commitAsPartner(phone, assignPartnerLate('2027-03-06'));

    expect(listDeliveredTitles(phone)).toEqual([]);
  });

  test('several changes give one notification', async () => {
    const phone = await startNotifiedPhone({ rows: CARE_ROWS });

    await commitAsPartner(phone, assignPartnerLate(FRIDAY), assignPartnerLate('2027-03-08'));

    expect(listDeliveredTitles(phone)).toEqual(['Luis changed 2 shifts']);
  });

  test("a change that opens a gap shares the conflict's notification", async () => {
    const assignments = [buildShift(ANA_LATE, FRIDAY)];
    const phone = await startNotifiedPhone({ rows: { ...CARE_ROWS, assignments } });

    await commitAsPartner(phone, assignPartnerLate(FRIDAY));

    expect(getRecording(phone).delivered).toMatchObject([
      { title: 'Nobody is free', body: expect.stringMatching(/\nLuis changed a shift$/) },
    ]);
  });

  test('nothing is sent with partner changes turned off', async () => {
    const user = buildUserWithPrefs({ partnerChanges: false });
    const phone = await startNotifiedPhone({ rows: { ...CARE_ROWS, user } });

    await commitAsPartner(phone, assignPartnerLate(FRIDAY));

    expect(listDeliveredTitles(phone)).toEqual([]);
  });
});
