import { ANA, buildEvent, LUIS } from '@/dev/factories';
import { restartTestPhone, signIn, startTestPhone, waitUntilIdle } from '@/dev/stand-ins/testPhone';
import {
  commitAndSync,
  getSession,
  getSyncStatus,
  listStoredKeys,
  listTitles,
  listToasts,
  setConnected,
  startOfflinePhone,
  buildUpsert,
} from '@/lib/sync/__tests__/helpers';

describe('signing in', () => {
  test('as a member loads the household', async () => {
    const phone = await startTestPhone({ userId: null, rows: { events: [buildEvent()] } });

    await signIn(phone, 'ana@example.com');

    expect(listTitles(phone.getView())).toEqual(['Dentist']);
  });

  test('as a new user leads to onboarding, also after a restart', async () => {
    const phone = await startTestPhone({ userId: null });
    await signIn(phone, 'new@example.com');
    await setConnected(phone, false);

    const restartedPhone = await restartTestPhone(phone);

    expect(getSession(restartedPhone)).toMatchObject({
      status: 'signedIn',
      user: { householdId: null },
    });
  });

  test('with a wrong code rejects and stays signed out', async () => {
    const phone = await startTestPhone({ userId: null });
    await phone.services.account.requestCode('ana@example.com');

    const result = phone.services.account.verifyCode('ana@example.com', '999999');

    await expect(result).rejects.toMatchObject({ code: 'invalid_code' });
    expect(getSession(phone)).toEqual({ status: 'signedOut' });
  });
});

test('a token that outlived an uninstall does not sign in', async () => {
  const phone = await startTestPhone();
  phone.adapters.storage.values.clear();

  const restartedPhone = await restartTestPhone(phone);

  expect(getSession(restartedPhone)).toEqual({ status: 'signedOut' });
});

describe('signing out', () => {
  test('offline removes the token and the replica from the phone', async () => {
    const phone = await startOfflinePhone({ rows: { events: [buildEvent()] } });

    await phone.services.account.signOut();

    expect(await phone.adapters.tokenStore.read()).toBeNull();
    expect(listStoredKeys(phone, '')).toEqual([]);
  });

  test('revokes the token', async () => {
    const phone = await startTestPhone();
    const token = await phone.adapters.tokenStore.read();

    await phone.services.account.signOut();

    expect(phone.server.handleRequest({ route: 'GET /sync', token, fields: {} }).status).toBe(401);
  });

  test('during a sync discards its response', async () => {
    const phone = await startTestPhone();
    const pull = phone.adapters.network.holdNextResponse('GET /sync');
    phone.server.commitEdits(LUIS.id, [buildUpsert('event', buildEvent())]);
    await waitUntilIdle();

    await phone.services.account.signOut();
    pull.release();
    await waitUntilIdle();

    expect(getSession(phone)).toEqual({ status: 'signedOut' });
    expect(phone.services.stores.replica.getState().view).toBeNull();
    expect(listStoredKeys(phone, '')).toEqual([]);
  });

  test("during a commit's storage write stays signed out", async () => {
    const phone = await startOfflinePhone();
    let finishWrite;
    jest
      .spyOn(phone.adapters.storage, 'multiSet')
      .mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
    phone.services.commitEdits([buildUpsert('event', buildEvent())]);
    await waitUntilIdle();
    phone.services.account.signOut();
    await waitUntilIdle();

    finishWrite();
    await waitUntilIdle();

    expect(getSession(phone)).toEqual({ status: 'signedOut' });
  });

  test('keeps a late 401 from ending the next session', async () => {
    const phone = await startTestPhone();
    const pull = phone.adapters.network.holdNextResponse('GET /sync');
    phone.server.revokeTokens(ANA.id);
    await waitUntilIdle();
    await phone.services.account.signOut();
    await signIn(phone, 'luis@example.com');

    pull.release();
    await waitUntilIdle();

    expect(getSession(phone)).toMatchObject({ status: 'signedIn', user: { id: LUIS.id } });
  });

  test('keeps unsent changes for the next sign-in', async () => {
    const phone = await startOfflinePhone();
    await commitAndSync(phone, buildUpsert('event', buildEvent()));
    await phone.services.account.signOut();
    await setConnected(phone, true);

    await signIn(phone, 'ana@example.com');

    expect(listTitles(phone.server.getView(ANA.id))).toEqual(['Dentist']);
  });
});

describe('a 401 with unsent changes', () => {
  async function revokeSessionWithUnsentChange() {
    const phone = await startOfflinePhone();
    await commitAndSync(phone, buildUpsert('event', buildEvent()));
    phone.server.revokeTokens(ANA.id);
    await setConnected(phone, true);
    return phone;
  }

  test('signs out and says so', async () => {
    const phone = await revokeSessionWithUnsentChange();

    expect(getSession(phone)).toEqual({ status: 'signedOut' });
    expect(listToasts(phone)).toEqual(["You've been signed out. Sign in again to continue."]);
  });

  test('sends them when the same user signs in again', async () => {
    const phone = await revokeSessionWithUnsentChange();

    await signIn(phone, 'ana@example.com');

    expect(listTitles(phone.server.getView(ANA.id))).toEqual(['Dentist']);
  });

  test('neither shows nor sends them for another user', async () => {
    const phone = await revokeSessionWithUnsentChange();

    await signIn(phone, 'luis@example.com');

    expect(listTitles(phone.getView())).toEqual([]);
    expect(getSyncStatus(phone).unsentChangeCount).toBe(0);
  });
});

describe('deleting the account', () => {
  test('signs out and leaves nothing on the phone', async () => {
    const phone = await startTestPhone({ rows: { events: [buildEvent()] } });
    await phone.services.loadHolidays({ country: 'ES', region: null, year: 2027, language: 'en' });
    phone.adapters.foreground.set(false);
    phone.adapters.network.dropNextResponse('POST /changes');
    await commitAndSync(phone, buildUpsert('event', buildEvent()));

    await phone.services.account.deleteAccount();

    expect(getSession(phone)).toEqual({ status: 'signedOut' });
    expect(listStoredKeys(phone, '')).toEqual([]);
  });

  test('does not report the closed socket as an ended session', async () => {
    const phone = await startTestPhone();

    await phone.services.account.deleteAccount();
    await waitUntilIdle();

    expect(listToasts(phone)).toEqual([]);
  });

  test('offline rejects and keeps the session', async () => {
    const phone = await startOfflinePhone();

    await expect(phone.services.account.deleteAccount()).rejects.toMatchObject({ code: 'network' });

    expect(getSession(phone).status).toBe('signedIn');
  });
});
