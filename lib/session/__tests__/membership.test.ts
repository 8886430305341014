import { ANA, buildCareNeed, buildEvent, buildHousehold, LUIS, TIME_ZONE } from '@/dev/factories';
import { restartTestPhone, signIn, startTestPhone, waitUntilIdle } from '@/dev/stand-ins/testPhone';
import {
  buildErrorResponse,
  commitAndSync,
  getSession,
  listRequests,
  listStoredKeys,
  listTitles,
  setConnected,
  startOfflinePhone,
  startPartnerPhone,
  buildUpsert,
} from '@/lib/sync/__tests__/helpers';

const profile = { displayName: 'Marta', colour: 'teal', timeZone: TIME_ZONE, country: 'ES' };
const household = buildHousehold({ memberIds: [ANA.id], inviteExpiresAt: '2027-03-08T00:00:00Z' });

/** Ana is alone in her household, and Marta has just signed in for the first time. */
async function startPhones() {
  const anaPhone = await startTestPhone({
    rows: { members: [ANA], household, events: [buildEvent()] },
  });
  const phone = await startTestPhone({
    userId: null,
    server: anaPhone.server,
    clock: anaPhone.clock,
  });
  await signIn(phone, 'marta@example.com');
  return { anaPhone, phone };
}

const listNames = (phone) => phone.getView().members.map(({ displayName }) => displayName);

test('creating a household resolves with its invite code in the view', async () => {
  const { phone } = await startPhones();

  await phone.services.account.createHousehold(profile);

  expect(phone.getView().household.inviteCode).toHaveLength(6);
  expect(getSession(phone).user.householdId).toBe(phone.getView().household.id);
});

test('renewing the invite code resolves with the new one in the view', async () => {
  const { anaPhone } = await startPhones();

  await anaPhone.services.account.renewInviteCode();

  expect(anaPhone.getView().household.inviteCode).not.toBe(household.inviteCode);
});

describe('joining', () => {
  test('shows both members on both phones', async () => {
    const { anaPhone, phone } = await startPhones();

    await phone.services.account.joinHousehold(household.inviteCode, profile);
    await waitUntilIdle();

    expect(listNames(phone)).toEqual(['Marta', 'Ana']);
    expect(listNames(anaPhone)).toEqual(['Ana', 'Marta']);
  });

  test('as a sole member brings their unsent changes along', async () => {
    const { anaPhone, phone } = await startPhones();
    await phone.services.account.createHousehold(profile);
    await waitUntilIdle();
    phone.adapters.network.respondOnce('POST /changes', buildErrorResponse(503));
    await commitAndSync(
      phone,
      buildUpsert('event', buildEvent({ title: 'Gym', ownerId: 'shared' })),
    );

    await phone.services.account.joinHousehold(household.inviteCode, profile);
    await waitUntilIdle();

    expect(listTitles(anaPhone.getView())).toEqual(['Dentist', 'Gym']);
  });

  test("on another phone brings this phone's unsent changes along", async () => {
    const { anaPhone, phone } = await startPhones();
    await phone.services.account.createHousehold(profile);
    await setConnected(phone, false);
    await commitAndSync(phone, buildUpsert('careNeed', buildCareNeed()));
    const { server, clock } = phone;
    const otherPhone = await startTestPhone({ userId: getSession(phone).user.id, server, clock });
    await otherPhone.services.account.joinHousehold(household.inviteCode, profile);

    await setConnected(phone, true);

    expect(anaPhone.getView().careNeeds.size).toBe(1);
  });

  test('as a sole member moves the socket to the new household', async () => {
    const { anaPhone, phone } = await startPhones();
    await phone.services.account.createHousehold(profile);
    await phone.services.account.joinHousehold(household.inviteCode, profile);
    await waitUntilIdle();

    await commitAndSync(anaPhone, buildUpsert('event', buildEvent({ title: 'Gym' })));

    expect(listTitles(phone.getView())).toEqual(['Dentist', 'Gym']);
  });

  test("as a sole member does not reuse the earlier household's cursor", async () => {
    const { anaPhone, phone } = await startPhones();
    await phone.services.account.createHousehold(profile);
    // The clock stands still, so each write moves this household's cursor ahead of Ana's.
    for (let count = 0; count < 3; count += 1) await phone.services.account.renewInviteCode();

    await phone.services.account.joinHousehold(anaPhone.getView().household.inviteCode, profile);

    expect(listTitles(phone.getView())).toEqual(['Dentist']);
  });

  test("as a sole member never shows the earlier household's cache again", async () => {
    const { phone } = await startPhones();
    await phone.services.account.createHousehold(profile);
    phone.adapters.storage.failWrites('replica/');
    await phone.services.account.joinHousehold(household.inviteCode, profile);
    await setConnected(phone, false);

    const { services } = await restartTestPhone(phone);

    expect(services.stores.replica.getState().view).toBeNull();
  });

  test('succeeds on a second attempt when the first pull failed', async () => {
    const { phone } = await startPhones();
    phone.adapters.network.respondOnce('GET /sync', buildErrorResponse(503));
    const join = () => phone.services.account.joinHousehold(household.inviteCode, profile);
    await expect(join()).rejects.toMatchObject({ status: 503 });

    await join();

    expect(listTitles(phone.getView())).toEqual(['Dentist']);
  });
});

describe('leaving', () => {
  test('drops the household from the phone', async () => {
    const phone = await startTestPhone({ rows: { careNeeds: [buildCareNeed()] } });

    await phone.services.account.leaveHousehold();
    await setConnected(phone, false);

    expect(getSession(await restartTestPhone(phone)).user.householdId).toBeNull();
    expect(listStoredKeys(phone, 'replica/')).toEqual([]);
  });

  test("removes the member's own rows from the partner's cache", async () => {
    const events = [buildEvent(), buildEvent({ title: 'Gym', ownerId: LUIS.id })];
    const phone = await startTestPhone({ rows: { events } });
    const partnerPhone = await startPartnerPhone(phone);

    await phone.services.account.leaveHousehold();
    await waitUntilIdle();
    await setConnected(partnerPhone, false);

    expect(listTitles((await restartTestPhone(partnerPhone)).getView())).toEqual(['Gym']);
  });

  test('offline rejects and keeps the household', async () => {
    const phone = await startOfflinePhone();

    await expect(phone.services.account.leaveHousehold()).rejects.toMatchObject({
      code: 'network',
    });

    expect(listNames(phone)).toEqual(['Ana', 'Luis']);
  });

  test('is not requested while changes cannot be sent', async () => {
    const phone = await startTestPhone();
    phone.adapters.network.respondOnce('POST /changes', buildErrorResponse(503));
    phone.adapters.network.respondOnce('POST /changes', buildErrorResponse(503));
    await commitAndSync(phone, buildUpsert('event', buildEvent()));

    await expect(phone.services.account.leaveHousehold()).rejects.toMatchObject({ status: 503 });

    expect(listRequests(phone, 'POST /households/leave')).toEqual([]);
  });
});
