import { ANA } from '@/dev/factories';
import { TEST_LOCALE } from '@/dev/stand-ins/createTestAdapters';
import { restartTestPhone, startTestPhone, waitUntilIdle } from '@/dev/stand-ins/testPhone';
import { MINUTE_MS } from '@/lib/domain/dates';
import {
  advanceTime,
  listRequests,
  listToasts,
  setConnected,
  buildUpsert,
} from '@/lib/sync/__tests__/helpers';

const spanishDevice = { getDeviceLocale: () => ({ ...TEST_LOCALE, languageTag: 'es-MX' }) };

async function setPreferences(phone, preferences) {
  phone.services.stores.preferences.setState(preferences);
  await waitUntilIdle();
}

describe('preferences', () => {
  test('survive a restart', async () => {
    const phone = await startTestPhone();
    const preferences = {
      appearance: 'dark',
      language: 'es',
      calendarMode: 'week',
      isSetupDismissed: true,
      extensionReminderDate: '2027-03-08',
    };
    await setPreferences(phone, preferences);

    const { services } = await restartTestPhone(phone);

    expect(services.stores.preferences.getState()).toMatchObject(preferences);
  });

  test('that are damaged fall back to the defaults', async () => {
    const phone = await startTestPhone();
    phone.adapters.storage.values.set('preferences', '{"version":1,"data":{"appearance":7}}');

    const { services } = await restartTestPhone(phone);

    expect(services.stores.preferences.getState().appearance).toBe('system');
  });

  test('that cannot be stored are reported', async () => {
    const phone = await startTestPhone();
    phone.adapters.storage.failWrites();

    await setPreferences(phone, { appearance: 'dark' });

    expect(listToasts(phone)).toEqual([expect.stringContaining("Couldn't save on this phone")]);
  });
});

describe('the language', () => {
  test('follows the device by default', async () => {
    const { services } = await startTestPhone({ userId: null, adapters: spanishDevice });

    expect(services.i18n.t('api.codeNotFound')).toBe('Código no encontrado');
  });

  test("follows a change of the device's language on returning to the foreground", async () => {
    const { services, adapters } = await startTestPhone({ userId: null });
    adapters.foreground.set(false);
    Object.assign(adapters, spanishDevice);

    adapters.foreground.set(true);

    expect(services.i18n.language).toBe('es');
  });

  test('follows the stored preference after a restart', async () => {
    const phone = await startTestPhone({ userId: null });
    await setPreferences(phone, { language: 'es' });

    const { services } = await restartTestPhone(phone);

    expect(services.i18n.language).toBe('es');
  });

  test('is sent with a request for a sign-in code', async () => {
    const phone = await startTestPhone({ userId: null, adapters: spanishDevice });

    await phone.services.account.requestCode('ana@example.com');

    expect(listRequests(phone, 'POST /auth/request')[0].fields.language).toBe('es');
  });

  test('of the profile follows the preference', async () => {
    const phone = await startTestPhone();

    await setPreferences(phone, { language: 'es' });

    expect(phone.server.findUser(ANA.id).language).toBe('es');
  });

  describe('of a device that changed while the app was closed', () => {
    async function relaunchInSpanish(profileFields = {}) {
      const phone = await startTestPhone();
      phone.services.stop();
      phone.server.commitEdits(ANA.id, [
        buildUpsert('profile', { ...phone.getView().user, ...profileFields }),
      ]);
      await advanceTime(phone, MINUTE_MS);
      Object.assign(phone.adapters, spanishDevice);
      await setConnected(phone, false);
      await setConnected(await restartTestPhone(phone), true);
      return phone;
    }

    test('reaches the profile', async () => {
      const { server } = await relaunchInSpanish();

      expect(server.findUser(ANA.id).language).toBe('es');
    });

    test('does not revert a profile edit from another phone', async () => {
      const { server } = await relaunchInSpanish({ timeZone: 'Europe/Lisbon' });

      expect(server.findUser(ANA.id).timeZone).toBe('Europe/Lisbon');
    });
  });

  test('of the profile is that of the phone that started last', async () => {
    const { server, clock } = await startTestPhone();

    await startTestPhone({ server, clock, adapters: spanishDevice });

    expect(server.findUser(ANA.id).language).toBe('es');
  });
});
