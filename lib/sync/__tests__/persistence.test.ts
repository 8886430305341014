import {
  ANA,
  buildAssignment,
  buildCaregiverWindow,
  buildCareNeed,
  buildEvent,
  buildPattern,
  buildShiftType,
  LUIS,
} from '@/dev/factories';
import { restartTestPhone, startTestPhone, waitUntilIdle } from '@/dev/stand-ins/testPhone';

import {
  commitAndSync,
  getSession,
  getSyncStatus,
  listRequests,
  listStoredKeys,
  listTitles,
  listToasts,
  buildDelete,
  setConnected,
  startOfflinePhone,
  buildUpsert,
} from './helpers';

const event = buildEvent();
const rows = {
  shiftTypes: [buildShiftType()],
  patterns: [buildPattern()],
  assignments: [buildAssignment()],
  events: [event],
  careNeeds: [buildCareNeed()],
  caregiverWindows: [buildCaregiverWindow()],
};
const SHARD_KEY = `replica/${ANA.id}/events/0`;
const HEADER_KEY = `replica/${ANA.id}/header`;

async function restartOffline(phone) {
  await setConnected(phone, false);
  return restartTestPhone(phone);
}

async function addPartnerEvent(phone, title) {
  phone.server.commitEdits(LUIS.id, [buildUpsert('event', buildEvent({ title }))]);
  await waitUntilIdle();
}

describe('a restart', () => {
  test('without a network shows everything from the cache', async () => {
    const phone = await startTestPhone({ rows });

    const restartedPhone = await restartOffline(phone);

    expect(restartedPhone.getView()).toEqual(phone.getView());
    expect(getSyncStatus(restartedPhone)).toEqual(getSyncStatus(phone));
  });

  test('does not bring back a deleted row', async () => {
    const phone = await startTestPhone({ rows });
    await commitAndSync(phone, buildDelete('event', event));

    const restartedPhone = await restartOffline(phone);

    expect(listTitles(restartedPhone.getView())).toEqual([]);
  });

  test('pulls from the stored cursor', async () => {
    const phone = await startTestPhone({ rows });
    phone.adapters.network.requests.length = 0;

    await restartTestPhone(phone);

    expect(listRequests(phone, 'GET /sync')[0].fields.since).toEqual(expect.any(String));
  });

  test('with a full queue sends it in commit order', async () => {
    // Descending ids make the order of the storage keys the reverse of the commit order.
    let idCount = 9_999;
    const phone = await startOfflinePhone({ adapters: { generateId: () => String(idCount--) } });
    const titles = Array.from({ length: 600 }, (_, index) => `Title ${index}`);
    await commitAndSync(
      phone,
      ...titles.slice(0, 599).map((title) => buildUpsert('event', { ...event, title })),
    );
    const restartedPhone = await restartTestPhone(phone);
    await commitAndSync(restartedPhone, buildUpsert('event', { ...event, title: titles[599] }));

    await setConnected(await restartTestPhone(restartedPhone), true);

    const changes = listRequests(phone, 'POST /changes').flatMap(({ fields }) => fields.changes);
    expect(changes.map(({ payload }) => payload.title)).toEqual(titles);
  });
});

describe('a pull writes', () => {
  test('only the changed shard, and then the cursor', async () => {
    const phone = await startTestPhone({ rows });
    phone.adapters.storage.writtenKeys.length = 0;

    await addPartnerEvent(phone, 'Gym');

    expect(phone.adapters.storage.writtenKeys).toEqual([
      expect.stringContaining('/events/'),
      HEADER_KEY,
    ]);
  });

  test('no cursor when its rows could not be written', async () => {
    const phone = await startTestPhone();
    phone.adapters.storage.failWrites('/events/');
    await addPartnerEvent(phone, 'Gym');
    phone.adapters.storage.allowWrites();

    const restartedPhone = await restartTestPhone(phone);

    expect(listTitles(restartedPhone.getView())).toEqual(['Gym']);
  });
});

describe('when the cache cannot be written', () => {
  test('pulled rows are still shown, and the user is told once', async () => {
    const phone = await startTestPhone();
    phone.adapters.storage.failWrites('replica/');

    await addPartnerEvent(phone, 'Gym');
    await addPartnerEvent(phone, 'Yoga');

    expect(listTitles(phone.getView())).toEqual(['Gym', 'Yoga']);
    expect(listToasts(phone)).toEqual([
      "Couldn't save your calendar for offline use. Free up some storage.",
    ]);
  });

  test('an applied edit survives a restart', async () => {
    const phone = await startTestPhone();
    phone.adapters.storage.failWrites('replica/');
    await commitAndSync(phone, buildUpsert('event', event));

    const restartedPhone = await restartOffline(phone);

    expect(listTitles(restartedPhone.getView())).toEqual(['Dentist']);
  });

  test('the next successful write includes the rows that were missed', async () => {
    const phone = await startTestPhone();
    phone.adapters.storage.failWrites('replica/');
    await addPartnerEvent(phone, 'Gym');
    phone.adapters.storage.allowWrites();
    await phone.services.syncNow();

    const restartedPhone = await restartOffline(phone);

    expect(listTitles(restartedPhone.getView())).toEqual(['Gym']);
  });
});

test.each([
  ['a truncated shard', SHARD_KEY, '{"version":1,"data":[{"id"'],
  ['a row of the wrong shape', SHARD_KEY, '{"version":1,"data":[{"id":7}]}'],
  ['an unknown format version', SHARD_KEY, '{"version":99,"data":[]}'],
  ['a missing shard', SHARD_KEY, null],
  ['a damaged header', HEADER_KEY, 'null'],
  ['a damaged user', 'user', '{}'],
])('a cache with %s is fetched again, and the queue is sent', async (_, key, text) => {
  const phone = await startOfflinePhone({ rows });
  await commitAndSync(phone, buildUpsert('event', buildEvent({ title: 'Unsent' })));
  phone.services.stop();
  await setConnected(phone, true);
  phone.adapters.storage.values.set(key, text);

  const restartedPhone = await restartTestPhone(phone);

  expect(restartedPhone.getView()).toEqual(phone.server.getView(ANA.id));
  expect(listTitles(restartedPhone.getView())).toEqual(['Dentist', 'Unsent']);
});

test('a cache that the storage cannot read is fetched again', async () => {
  const phone = await startTestPhone({ rows });
  const { multiGet } = phone.adapters.storage;
  jest
    .spyOn(phone.adapters.storage, 'multiGet')
    .mockImplementation((keys) =>
      keys.includes(SHARD_KEY)
        ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
        : multiGet(keys),
    );

  const restartedPhone = await restartTestPhone(phone);

  expect(listTitles(restartedPhone.getView())).toEqual(['Dentist']);
});

test('a damaged change is reported, and the rest of the queue is kept', async () => {
  const phone = await startOfflinePhone();
  await commitAndSync(
    phone,
    ...['Damaged', 'Intact'].map((title) => buildUpsert('event', buildEvent({ title }))),
  );
  phone.adapters.storage.values.set(listStoredKeys(phone, 'queue/')[0], '{');

  const restartedPhone = await restartTestPhone(phone);

  expect(listTitles(restartedPhone.getView())).toEqual(['Intact']);
  expect(listToasts(phone)).toEqual(["An unsent change was damaged and couldn't be recovered."]);
});

test('a storage that cannot be read loses nothing', async () => {
  const phone = await startOfflinePhone();
  await commitAndSync(phone, buildUpsert('event', event));
  jest.spyOn(phone.adapters.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  const failedPhone = await restartTestPhone(phone);
  expect(getSession(failedPhone).status).toBe('signedOut');

  const restartedPhone = await restartTestPhone(failedPhone);

  expect(listTitles(restartedPhone.getView())).toEqual(['Dentist']);
});
