import { ANA, buildAssignment, buildEvent, LUIS } from '@/dev/factories';
import { restartTestPhone, startTestPhone, waitUntilIdle } from '@/dev/stand-ins/testPhone';
import { addDays } from '@/lib/domain/dates';

import {
  advanceTime,
  buildErrorResponse,
  commitAndSync,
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

const listBatchSizes = (phone) =>
  listRequests(phone, 'POST /changes').map(({ fields }) => fields.changes.length);

const buildAssignmentEdits = (count) =>
  Array.from({ length: count }, (_, index) =>
    buildUpsert('assignment', buildAssignment({ date: addDays('2027-03-01', index) })),
  );

describe('a failed push', () => {
  const STATUSES = [400, 408, 500, 503];

  async function commitWithFailedPush(status) {
    const phone = await startTestPhone();
    phone.adapters.network.respondOnce('POST /changes', buildErrorResponse(status));
    await commitAndSync(phone, buildUpsert('event', buildEvent()));
    return phone;
  }

  test.each(STATUSES)('with status %i keeps the edit in the queue', async (status) => {
    const phone = await commitWithFailedPush(status);

    expect(getSyncStatus(phone)).toMatchObject({ isOffline: true, unsentChangeCount: 1 });
  });

  test.each(STATUSES)('with status %i is retried', async (status) => {
    const phone = await commitWithFailedPush(status);

    await advanceTime(phone, 2_000);

    expect(listTitles(phone.server.getView(ANA.id))).toEqual(['Dentist']);
    expect(getSyncStatus(phone)).toMatchObject({ isOffline: false, unsentChangeCount: 0 });
  });

  test("does not hide the partner's edits while the server answers", async () => {
    const phone = await startTestPhone();
    phone.adapters.foreground.set(false);
    phone.server.commitEdits(LUIS.id, [buildUpsert('event', buildEvent({ title: 'Gym' }))]);
    phone.adapters.network.respondOnce('POST /changes', buildErrorResponse(500));

    await commitAndSync(phone, buildUpsert('event', buildEvent()));

    expect(listTitles(phone.getView())).toEqual(['Dentist', 'Gym']);
  });
});

describe('a failed pull', () => {
  async function commitWithFailedPull() {
    const phone = await startTestPhone();
    // Without the socket, which would request another pull at once.
    phone.adapters.foreground.set(false);
    phone.adapters.network.respondOnce('GET /sync', buildErrorResponse(503));
    await commitAndSync(phone, buildUpsert('event', buildEvent()));
    return phone;
  }

  test('keeps the applied edit visible and stored', async () => {
    const phone = await commitWithFailedPull();

    expect(listTitles(phone.getView())).toEqual(['Dentist']);
    expect(listStoredKeys(phone, 'queue/')).toHaveLength(1);
  });

  test('is repeated without sending the applied edit again', async () => {
    const phone = await commitWithFailedPull();

    await phone.services.syncNow();

    expect(listBatchSizes(phone)).toEqual([1]);
    expect(listStoredKeys(phone, 'queue/')).toEqual([]);
  });
});

test("after a lost response, the retry does not overwrite the partner's later edit", async () => {
  const event = buildEvent({ ownerId: 'shared' });
  const phone = await startTestPhone();
  phone.adapters.foreground.set(false);
  phone.adapters.network.dropNextResponse('POST /changes');
  await commitAndSync(phone, buildUpsert('event', event));
  phone.server.commitEdits(LUIS.id, [buildUpsert('event', { ...event, title: 'Doctor' })]);

  await phone.services.syncNow();

  expect(listBatchSizes(phone)).toEqual([1, 1]);
  expect(listTitles(phone.getView())).toEqual(['Doctor']);
  expect(listToasts(phone)).toEqual([]);
});

test('an edit during a push is sent after it', async () => {
  const event = buildEvent();
  const phone = await startTestPhone();
  const push = phone.adapters.network.holdNextResponse('POST /changes');
  await commitAndSync(phone, buildUpsert('event', event));
  await commitAndSync(phone, buildUpsert('event', { ...event, title: 'Doctor' }));

  push.release();
  await waitUntilIdle();

  expect(listTitles(phone.server.getView(ANA.id))).toEqual(['Doctor']);
});

test('an edit during a pull stays visible when the older row arrives', async () => {
  const event = buildEvent();
  const phone = await startTestPhone();
  const pull = phone.adapters.network.holdNextResponse('GET /sync');
  await commitAndSync(phone, buildUpsert('event', event));
  await commitAndSync(phone, buildUpsert('event', { ...event, title: 'Doctor' }));
  phone.adapters.network.setServerReachable(false);

  pull.release();
  await waitUntilIdle();

  expect(listTitles(phone.getView())).toEqual(['Doctor']);
});

test('a queue of 1,200 changes is sent in batches of 500', async () => {
  const phone = await startOfflinePhone();
  await commitAndSync(phone, ...buildAssignmentEdits(1200));

  await setConnected(phone, true);

  expect(listBatchSizes(phone)).toEqual([500, 500, 200]);
  expect(phone.server.getView(ANA.id).assignments.size).toBe(1200);
});

test('a batch that is too large is sent in halves', async () => {
  const phone = await startTestPhone();
  phone.adapters.network.respondOnce('POST /changes', buildErrorResponse(413));

  await commitAndSync(phone, ...buildAssignmentEdits(10));

  expect(listBatchSizes(phone)).toEqual([10, 5, 5]);
});

test('an old upsert replayed after its delete does not restore the row', async () => {
  const event = buildEvent();
  const phone = await startOfflinePhone();
  await commitAndSync(phone, buildUpsert('event', event));
  const [queueKey] = listStoredKeys(phone, 'queue/');
  const storedUpsert = phone.adapters.storage.values.get(queueKey);
  await setConnected(phone, true);
  await commitAndSync(phone, buildDelete('event', event));
  phone.adapters.storage.values.set(queueKey, storedUpsert);

  const restartedPhone = await restartTestPhone(phone);

  expect(listBatchSizes(phone)).toEqual([1, 1, 1]);
  expect(listTitles(restartedPhone.getView())).toEqual([]);
});
