import { ANA, buildEvent, LUIS } from '@/dev/factories';
import { openFakeSocket } from '@/dev/stand-ins/fakeSocket';
import {
  launchTestPhone,
  startTestPhone,
  TEST_NOW,
  waitUntilIdle,
} from '@/dev/stand-ins/testPhone';

import { POLL_INTERVAL_MS, SLOW_RUN_THRESHOLD_MS } from '../coordinator';

import {
  advanceTime,
  buildErrorResponse,
  commitAndSync,
  getSyncStatus,
  listRequests,
  listTitles,
  setConnected,
  startOfflinePhone,
  startPartnerPhone,
  buildUpsert,
} from './helpers';

async function addPartnerEvent(phone) {
  phone.server.commitEdits(LUIS.id, [buildUpsert('event', buildEvent({ title: 'Gym' }))]);
  await waitUntilIdle();
}

describe('the offline status', () => {
  test('is set when the server is unreachable', async () => {
    const phone = await startTestPhone();

    phone.adapters.network.setServerReachable(false);
    await waitUntilIdle();

    expect(getSyncStatus(phone).isOffline).toBe(true);
  });

  async function startSlowSync() {
    const phone = await startTestPhone();
    const pull = phone.adapters.network.holdNextResponse('GET /sync');
    phone.services.syncNow();
    await waitUntilIdle();
    await advanceTime(phone, SLOW_RUN_THRESHOLD_MS);
    return { phone, pull };
  }

  test('is set while the server is slow', async () => {
    const { phone } = await startSlowSync();

    expect(getSyncStatus(phone).isOffline).toBe(true);
  });

  test('is cleared when a slow server answers', async () => {
    const { phone, pull } = await startSlowSync();

    pull.release();
    await waitUntilIdle();

    expect(getSyncStatus(phone).isOffline).toBe(false);
  });

  test('stays set when a sync finishes after the network was lost', async () => {
    const phone = await startTestPhone();
    const pull = phone.adapters.network.holdNextResponse('GET /sync');
    phone.services.syncNow();
    await waitUntilIdle();
    await setConnected(phone, false);

    pull.release();
    await waitUntilIdle();

    expect(getSyncStatus(phone).isOffline).toBe(true);
  });
});

test('the last sync time is that of the latest pull', async () => {
  const phone = await startTestPhone();

  await advanceTime(phone, POLL_INTERVAL_MS);

  expect(getSyncStatus(phone).lastSyncedAt).toBe(TEST_NOW + POLL_INTERVAL_MS);
});

test('an edit without a network attempts no request', async () => {
  const phone = await startOfflinePhone();

  await commitAndSync(phone, buildUpsert('event', buildEvent()));

  expect(listRequests(phone, 'POST /changes')).toEqual([]);
});

describe('after a 429 with a Retry-After of 120 seconds', () => {
  async function startThrottledPhone() {
    const phone = await startTestPhone();
    phone.adapters.network.respondOnce(
      'POST /changes',
      buildErrorResponse(429, { 'retry-after': '120' }),
    );
    await commitAndSync(phone, buildUpsert('event', buildEvent()));
    return phone;
  }

  test('an edit sends nothing before the delay has passed', async () => {
    const phone = await startThrottledPhone();
    await advanceTime(phone, 119_000);

    await commitAndSync(phone, buildUpsert('event', buildEvent()));

    expect(listRequests(phone, 'POST /changes')).toHaveLength(1);
  });

  test('the queue is sent once the delay has passed', async () => {
    const phone = await startThrottledPhone();

    await advanceTime(phone, 122_000);

    expect(listTitles(phone.server.getView(ANA.id))).toEqual(['Dentist']);
  });
});

describe("the partner's edit arrives", () => {
  test('through the socket with no action', async () => {
    const phone = await startTestPhone();

    await addPartnerEvent(phone);

    expect(listTitles(phone.getView())).toEqual(['Gym']);
  });

  test('on returning to the foreground', async () => {
    const phone = await startTestPhone();
    phone.adapters.foreground.set(false);
    await addPartnerEvent(phone);
    expect(listTitles(phone.getView())).toEqual([]);

    phone.adapters.foreground.set(true);
    await waitUntilIdle();

    expect(listTitles(phone.getView())).toEqual(['Gym']);
  });

  test('by polling when no socket can be opened', async () => {
    const phone = await startTestPhone({
      adapters: { openSocket: () => openFakeSocket(null, false) },
    });
    await addPartnerEvent(phone);

    await advanceTime(phone, POLL_INTERVAL_MS);

    expect(listTitles(phone.getView())).toEqual(['Gym']);
  });
});

describe('the socket', () => {
  test('is opened at /live over TLS', async () => {
    const openSocket = jest.fn(() => openFakeSocket(null, false));

    await startTestPhone({ adapters: { openSocket } });

    expect(openSocket).toHaveBeenCalledWith('wss://api.twoshift.test/live');
  });

  test('reconnects after an outage', async () => {
    const phone = await startTestPhone();
    phone.adapters.network.setServerReachable(false);
    await waitUntilIdle();
    phone.adapters.network.setServerReachable(true);

    await advanceTime(phone, 2_000);

    expect(phone.adapters.network.countOpenSockets()).toBe(1);
  });

  test('waits longer after each failed attempt', async () => {
    const openSocket = jest.fn(() => openFakeSocket(null, false));
    const phone = await startTestPhone({ adapters: { openSocket } });

    for (let second = 0; second < 30; second += 1) await advanceTime(phone, 1_000);

    expect([5, 6]).toContain(openSocket.mock.calls.length);
  });

  test.each([
    ['goes to the background', (phone) => phone.adapters.foreground.set(false)],
    ['is stopped', (phone) => phone.services.stop()],
    ['signs out', (phone) => phone.services.account.signOut()],
    ['deletes the account', (phone) => phone.services.account.deleteAccount()],
  ])('and the timers stop when the app %s', async (_, act) => {
    const phone = await startTestPhone();

    await act(phone);
    await waitUntilIdle();

    expect(phone.adapters.network.countOpenSockets()).toBe(0);
    expect(phone.clock.listTimerDelays()).toEqual([]);
  });

  test("closes on a member's other phone when they leave, which drops the household", async () => {
    const phone = await startTestPhone({ userId: LUIS.id });
    const otherPhone = await startPartnerPhone(phone);

    await phone.services.account.leaveHousehold();
    await waitUntilIdle();

    expect(otherPhone.adapters.network.countOpenSockets()).toBe(0);
    expect(otherPhone.services.stores.replica.getState().view).toBeNull();
  });
});

describe('syncNow without start, as in a background task', () => {
  async function launchClosedApp() {
    const phone = await startOfflinePhone();
    await commitAndSync(phone, buildUpsert('event', buildEvent()));
    phone.services.stop();
    await setConnected(phone, true);
    await addPartnerEvent(phone);
    return launchTestPhone(phone.server, phone.adapters);
  }

  test('restores the session, pushes and pulls', async () => {
    const phone = await launchClosedApp();

    await phone.services.syncNow();

    expect(listTitles(phone.getView())).toEqual(['Dentist', 'Gym']);
    expect(getSyncStatus(phone).unsentChangeCount).toBe(0);
  });

  test.each([true, false])(
    'leaves no timer or socket (server reachable: %s)',
    async (isReachable) => {
      const phone = await launchClosedApp();
      phone.adapters.network.setServerReachable(isReachable);

      await phone.services.syncNow();

      expect(phone.clock.listTimerDelays()).toEqual([]);
      expect(phone.adapters.network.countOpenSockets()).toBe(0);
    },
  );
});
