import { buildEvent, LUIS } from '@/dev/factories';
import {
  launchTestPhone,
  restartTestPhone,
  startTestPhone,
  waitUntilIdle,
} from '@/dev/stand-ins/testPhone';
import { MINUTE_MS } from '@/lib/domain/dates';

import {
  advanceTime,
  buildErrorResponse,
  commitAndSync,
  listStoredKeys,
  listTitles,
  listToasts,
  buildDelete,
  setConnected,
  startOfflinePhone,
  buildUpsert,
} from './helpers';

const SUPERSEDED_TEXT = "Partner's newer change kept";

/** Returns an offline phone whose unsent edit is older than the partner's edit of the same row. */
async function startPhoneWithOlderEdit() {
  const event = buildEvent({ ownerId: 'shared' });
  const phone = await startOfflinePhone({ rows: { events: [event] } });
  await commitAndSync(phone, buildUpsert('event', { ...event, title: 'Older' }));
  await advanceTime(phone, MINUTE_MS);
  phone.server.commitEdits(LUIS.id, [buildUpsert('event', { ...event, title: 'Newer' })]);
  return phone;
}

describe('a rejected change', () => {
  async function rejectEvent(code, language = 'en') {
    const phone = await startTestPhone({ adapters: { generateId: () => 'change-id' } });
    await phone.services.i18n.changeLanguage(language);
    const results = [{ id: 'change-id', status: 'rejected', code, message: 'payload: Refused.' }];
    phone.adapters.network.respondOnce('POST /changes', { status: 200, body: { results } });
    await commitAndSync(phone, buildUpsert('event', buildEvent()));
    return phone;
  }

  test('between two valid ones is dropped alone', async () => {
    const phone = await startTestPhone();

    await commitAndSync(
      phone,
      ...['Dentist', '', 'Gym'].map((title) => buildUpsert('event', buildEvent({ title }))),
    );

    expect(listTitles(phone.getView())).toEqual(['Dentist', 'Gym']);
  });

  test.each([
    ['invalid', "Some of its details aren't valid. Please enter them again."],
    ['limit_exceeded', "There's no room for more. Delete some that you no longer need."],
    ['forbidden', 'Only your partner can change that.'],
    ['unknown_reference', 'Something it needs has been deleted.'],
    ['no_household', "You're no longer in this household."],
  ])("with code %s is named and explained in the user's words", async (code, expectedReason) => {
    const phone = await rejectEvent(code);

    expect(listToasts(phone)).toEqual([`“Dentist” wasn't saved. ${expectedReason}`]);
  });

  test("is explained in the user's language", async () => {
    const phone = await rejectEvent('invalid', 'es');

    expect(listToasts(phone)).toEqual([
      'No se ha guardado «Dentist». Algún dato no es válido. Vuelve a introducirlo.',
    ]);
  });

  test('does not return after a restart', async () => {
    const phone = await startTestPhone();
    phone.adapters.foreground.set(false);
    phone.adapters.network.respondOnce('GET /sync', buildErrorResponse(503));
    await commitAndSync(phone, buildUpsert('event', buildEvent({ title: '' })));
    await setConnected(phone, false);

    const restartedPhone = await restartTestPhone(phone);

    expect(listTitles(restartedPhone.getView())).toEqual([]);
  });

  test('shares one toast with the others of its batch', async () => {
    const events = [buildEvent({ ownerId: LUIS.id }), buildEvent({ ownerId: LUIS.id })];
    const phone = await startTestPhone({ rows: { events } });

    await commitAndSync(phone, ...events.map((event) => buildDelete('event', event)));

    expect(listToasts(phone)).toEqual([
      "2 changes weren't saved. Only your partner can change that.",
    ]);
  });
});

describe('a superseded change', () => {
  test("gives way to the partner's, with a toast", async () => {
    const phone = await startPhoneWithOlderEdit();

    await setConnected(phone, true);

    expect(listTitles(phone.getView())).toEqual(['Newer']);
    expect(listToasts(phone)).toEqual([SUPERSEDED_TEXT]);
  });

  test('shares its toast with a rejection, which a second toast would hide', async () => {
    const phone = await startPhoneWithOlderEdit();
    await commitAndSync(phone, buildUpsert('event', buildEvent({ title: '' })));

    await setConnected(phone, true);

    expect(listToasts(phone)).toEqual([
      expect.stringMatching(/^A change wasn't saved.*\nPartner's newer change kept$/),
    ]);
  });
});

describe('a change that is superseded in the background task', () => {
  async function supersedeInBackground() {
    const { services, server, adapters } = await startPhoneWithOlderEdit();
    services.stop();
    adapters.network.setConnected(true);
    const phone = launchTestPhone(server, adapters);
    await phone.services.syncNow();
    await waitUntilIdle();
    return phone;
  }

  test('shows no toast to an absent user', async () => {
    expect(listToasts(await supersedeInBackground())).toEqual([]);
  });

  test('is reported once, at the next launch', async () => {
    const phone = await supersedeInBackground();
    phone.adapters.toasts.length = 0;

    await restartTestPhone(await restartTestPhone(phone));

    expect(listToasts(phone)).toEqual([SUPERSEDED_TEXT]);
  });

  test('leaves no message on the phone when the account is deleted', async () => {
    const phone = await supersedeInBackground();

    await phone.services.account.deleteAccount();

    expect(listStoredKeys(phone, '')).toEqual([]);
  });
});
