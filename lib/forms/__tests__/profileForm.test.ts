import { buildUser } from '@/dev/factories';
import { TEST_LOCALE } from '@/dev/stand-ins/createTestAdapters';

import { createOnboardingValues } from '../profileForm';

const NEW_USER = buildUser({ displayName: '', country: '', timeZone: 'UTC' });

test.each([
  ['Europe/Madrid', 'Europe/Madrid'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['Etc/Unknown', 'UTC'],
])('a device in %s presets the time zone %s', (timeZone, expected) => {
  expect(createOnboardingValues(NEW_USER, { ...TEST_LOCALE, timeZone }).timeZone).toBe(expected);
});

test.each([
  ['GB', 'Europe/Madrid', 'GB'],
  [null, 'Europe/Madrid', 'ES'],
  ['419', 'America/Bogota', 'CO'],
  [null, 'UTC', ''],
])('a device with region %s in %s presets the country "%s"', (regionCode, timeZone, expected) => {
  const device = { ...TEST_LOCALE, regionCode, timeZone };

  expect(createOnboardingValues(NEW_USER, device).country).toBe(expected);
});

test("a former member's profile wins over the device", () => {
  const profile = { displayName: 'Ana', colour: 'teal', timeZone: 'Europe/Lisbon', country: 'PT' };

  expect(createOnboardingValues(buildUser(profile), TEST_LOCALE)).toEqual(profile);
});
