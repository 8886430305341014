import { createApiClient } from '@/lib/api/client';

import { createEmail, createOwner, signIn } from './members';

export function defineAccountTests(backend) {
  describe('sign-in', () => {
    test('creates a user without a household', async () => {
      const { user, email } = await signIn(backend);

      expect(user).toMatchObject({ authSubject: email, householdId: null, displayName: '' });
    });

    test('ignores the case of an address and the spaces around it', async () => {
      const first = await signIn(backend);

      const second = await signIn(backend, ` ${first.email.toUpperCase()} `);

      expect(second.id).toBe(first.id);
    });

    test('refuses an invalid address', async () => {
      const result = createApiClient(backend.adapters).requestCode('ana@', 'en');

      await expect(result).rejects.toMatchObject({ status: 400, code: 'invalid' });
    });

    test('accepts a code once', async () => {
      const api = createApiClient(backend.adapters);
      const email = createEmail();
      await api.requestCode(email, 'en');
      const code = await backend.getSignInCode(email);
      await api.verifyCode(email, code);

      await expect(api.verifyCode(email, code)).rejects.toMatchObject({
        status: 400,
        code: 'invalid_code',
      });
    });
  });

  test("signing out revokes only that device's token", async () => {
    const firstDevice = await signIn(backend);
    const secondDevice = await signIn(backend, firstDevice.email);

    await firstDevice.api.revokeToken();

    await expect(firstDevice.api.pullRows()).rejects.toMatchObject({ status: 401 });
    await expect(secondDevice.api.pullRows()).resolves.toMatchObject({
      user: { id: firstDevice.id },
    });
  });

  test('signing in after deleting the account creates a new user', async () => {
    const owner = await createOwner(backend);
    await owner.api.deleteAccount();

    const { user } = await signIn(backend, owner.email);

    expect(user.id).not.toBe(owner.id);
    expect(user.householdId).toBeNull();
  });

  describe('holidays', () => {
    const query = { country: 'ES', region: null, year: 2027, language: 'en' };

    test("of Spain start with New Year's Day", async () => {
      const { api } = await signIn(backend);

      const [holiday] = await api.listHolidays(query);

      expect(holiday).toEqual({
        country: 'ES',
        date: '2027-01-01',
        localName: 'Año Nuevo',
        name: "New Year's Day",
      });
    });

    test("of a region include the region's own", async () => {
      const { api } = await signIn(backend);

      const holidays = await api.listHolidays({ ...query, region: 'CT' });

      expect(holidays.map(({ date }) => date)).toContain('2027-06-24');
    });

    test('have regions with a code and a name', async () => {
      const { api } = await signIn(backend);

      expect(await api.listHolidayRegions('ES')).toContainEqual({ code: 'MD', name: 'Madrid' });
    });
  });
}
