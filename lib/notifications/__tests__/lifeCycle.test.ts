import { ANA, buildShift, LUIS, LUIS_LATE, parseLocal } from '@/dev/factories';
import {
  launchTestPhone,
  restartTestPhone,
  startTestPhone,
  waitUntilIdle,
} from '@/dev/stand-ins/testPhone';
import {
  commitAndSync,
  listStoredKeys,
  listToasts,
  buildUpsert,
} from '@/lib/sync/__tests__/helpers';

import { refreshInBackground } from '../refreshInBackground';

import {
  assignLate,
  buildRemindedEvent,
  CARE_ROWS,
  commitAndPause,
  getRecording,
  listDeliveredTitles,
  listScheduledTimes,
  startNotifiedPhone,
  waitForPause,
} from './helpers';

const REMINDER_ROWS = { events: [buildRemindedEvent()] };
const REMINDER_TIME = parseLocal('2027-03-03 09:50');
const PARTNER_CHANGE = buildUpsert('assignment', buildShift(LUIS_LATE, '2027-03-05'));

const runBackgroundTask = ({ server, adapters }) =>
  refreshInBackground(launchTestPhone(server, adapters).services);

async function startClosedPhone(rows) {
  const phone = await startNotifiedPhone({ rows });
  phone.services.stop();
  await waitUntilIdle();
  return phone;
}

test('an edit calls the gateway only after a pause', async () => {
  const phone = await startNotifiedPhone();

  await commitAndSync(phone, buildUpsert('event', buildRemindedEvent()));

  expect(listScheduledTimes(phone)).toEqual([]);
});

test('leaving the app schedules without waiting for the pause', async () => {
  const phone = await startNotifiedPhone();
  await commitAndSync(phone, buildUpsert('event', buildRemindedEvent()));

  phone.adapters.foreground.set(false);
  await waitUntilIdle();

  expect(listScheduledTimes(phone)).toEqual([REMINDER_TIME]);
});

test('a restart repeats no notification', async () => {
  const phone = await startNotifiedPhone({ rows: CARE_ROWS });
  await commitAndPause(phone, assignLate());

  await waitForPause(await restartTestPhone(phone));

  expect(listDeliveredTitles(phone)).toEqual(['Nobody is free']);
});

describe('when the process dies between a pull and its reconciliation', () => {
  /** The clock stands still, so the first process never reconciles. */
  async function pullPartnerChange() {
    const phone = await startNotifiedPhone({ rows: CARE_ROWS });
    phone.server.commitEdits(LUIS.id, [PARTNER_CHANGE]);
    await waitUntilIdle();
    return phone;
  }

  test('the next process sends the notification', async () => {
    const phone = await pullPartnerChange();

    await runBackgroundTask(phone);

    expect(listDeliveredTitles(phone)).toEqual(['Luis changed a shift']);
  });

  test('the process after that does not repeat it', async () => {
    const phone = await pullPartnerChange();
    await runBackgroundTask(phone);

    await runBackgroundTask(phone);

    expect(listDeliveredTitles(phone)).toHaveLength(1);
  });
});

test('signing out before a reconciliation leaves no alert on the phone', async () => {
  const phone = await startNotifiedPhone({ rows: CARE_ROWS });
  phone.server.commitEdits(LUIS.id, [PARTNER_CHANGE]);
  await waitUntilIdle();

  await phone.services.account.signOut();
  await waitUntilIdle();

  expect(listStoredKeys(phone, '')).toEqual([]);
});

test('damaged stored alerts do not cost a reminder', async () => {
  const phone = await startNotifiedPhone({ rows: REMINDER_ROWS });
  phone.adapters.storage.values.set('alerts', '{');

  await waitForPause(await restartTestPhone(phone));

  expect(listScheduledTimes(phone)).toEqual([REMINDER_TIME]);
});

test.each(['signOut', 'leaveHousehold', 'deleteAccount'])(
  '%s cancels every notification and its record',
  async (operation) => {
    const phone = await startNotifiedPhone({ rows: REMINDER_ROWS });

    await phone.services.account[operation]();
    await waitUntilIdle();

    expect(listScheduledTimes(phone)).toEqual([]);
    expect(listStoredKeys(phone, 'alerts')).toEqual([]);
  },
);

test('leaving on another phone cancels the reminders of a phone that lost its cache', async () => {
  const phone = await startClosedPhone(REMINDER_ROWS);
  phone.adapters.storage.values.delete(`replica/${ANA.id}/header`);
  const otherPhone = await startTestPhone({ server: phone.server, clock: phone.clock });
  await otherPhone.services.account.leaveHousehold();

  await restartTestPhone(phone);

  expect(listScheduledTimes(phone)).toEqual([]);
});

describe('a failing gateway', () => {
  async function startFailingPhone() {
    const phone = await startNotifiedPhone();
    const schedule = jest.spyOn(phone.adapters.pushGateway, 'schedule');
    schedule.mockRejectedValue(new Error('The system refused the request.'));
    await commitAndPause(phone, buildUpsert('event', buildRemindedEvent()));
    return { phone, schedule };
  }

  test('is reported once', async () => {
    const { phone } = await startFailingPhone();

    await phone.services.notifications.reconcile();

    expect(listToasts(phone)).toEqual([expect.stringMatching(/^Some notifications/)]);
  });

  test('gets the reminder again once it works', async () => {
    const { phone, schedule } = await startFailingPhone();
    schedule.mockRestore();

    await phone.services.notifications.reconcile();

    expect(listScheduledTimes(phone)).toEqual([REMINDER_TIME]);
  });
});

test('a warning that the gateway refused is sent by the next reconciliation', async () => {
  const phone = await startNotifiedPhone({ rows: CARE_ROWS });
  jest.spyOn(phone.adapters.pushGateway, 'send').mockRejectedValueOnce(new Error('Refused.'));
  await commitAndPause(phone, assignLate());

  await phone.services.notifications.reconcile();

  expect(listDeliveredTitles(phone)).toEqual(['Nobody is free']);
});

describe('the background task', () => {
  test("has sent the partner's change when it resolves", async () => {
    const phone = await startClosedPhone(CARE_ROWS);
    phone.server.commitEdits(LUIS.id, [PARTNER_CHANGE]);

    await runBackgroundTask(phone);

    expect(listDeliveredTitles(phone)).toEqual(['Luis changed a shift']);
  });

  test('has scheduled the pulled reminders when it resolves', async () => {
    const phone = await startClosedPhone({});
    const event = buildRemindedEvent({ ownerId: 'shared', createdBy: LUIS.id, requires: 'both' });
    phone.server.commitEdits(LUIS.id, [buildUpsert('event', event)]);

    await runBackgroundTask(phone);

    expect(listScheduledTimes(phone)).toEqual([REMINDER_TIME]);
  });

  test('is not repeated by the next launch', async () => {
    const phone = await startClosedPhone(CARE_ROWS);
    phone.server.commitEdits(LUIS.id, [PARTNER_CHANGE]);
    await runBackgroundTask(phone);

    await waitForPause(await restartTestPhone(phone));

    expect(listDeliveredTitles(phone)).toHaveLength(1);
  });

  test('leaves no timer', async () => {
    const phone = await startClosedPhone(CARE_ROWS);

    await runBackgroundTask(phone);

    expect(phone.clock.listTimerDelays()).toEqual([]);
  });
});

describe('permission', () => {
  test('nothing is scheduled without it', async () => {
    const phone = await startNotifiedPhone({ permission: 'undetermined', rows: REMINDER_ROWS });

    expect(getRecording(phone)).toMatchObject({ permission: 'undetermined', scheduled: [] });
  });

  test('granting it schedules the existing reminders', async () => {
    const phone = await startNotifiedPhone({ permission: 'undetermined', rows: REMINDER_ROWS });

    await phone.services.notifications.requestPermission();

    expect(listScheduledTimes(phone)).toEqual([REMINDER_TIME]);
  });

  test('granting it stores the installation id as the push token', async () => {
    const phone = await startNotifiedPhone({ permission: 'undetermined', installationId: 'first' });

    await phone.services.notifications.requestPermission();
    await waitUntilIdle();

    expect(phone.server.getView(ANA.id).user.pushToken).toBe('first');
  });

  test("a second phone leaves the first one's push token alone", async () => {
    const { server, clock } = await startNotifiedPhone({ installationId: 'first' });
    await waitUntilIdle();

    await startNotifiedPhone({ server, clock, installationId: 'second' });

    expect(server.getView(ANA.id).user.pushToken).toBe('first');
  });

  test("the channel has a name in the app's language before the prompt", async () => {
    const phone = await startNotifiedPhone({ permission: 'undetermined' });
    phone.adapters.pushGateway.recording.setState({ promptAnswer: 'denied' });
    phone.services.stores.preferences.setState({ language: 'es' });

    await phone.services.notifications.requestPermission();

    expect(getRecording(phone).channelName).toBe('Recordatorios y conflictos');
  });
});
