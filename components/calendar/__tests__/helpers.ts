import { screen } from '@testing-library/react-native';

import { TEST_LOCALE } from '@/dev/stand-ins/createTestAdapters';

/** Returns the cell or week row of `spokenDate`, such as "3 March 2027". */
export function getDay(spokenDate) {
  return screen.getByRole('button', { name: matchDay(spokenDate) });
}

export function matchDay(spokenDate) {
  return new RegExp(`^\\w+ ${spokenDate}`);
}

export function getAllDays() {
  return screen.getAllByRole('button', { name: /^\w+day \d+ / });
}

export function buildDeviceAdapters(locale) {
  return { getDeviceLocale: () => ({ ...TEST_LOCALE, ...locale }) };
}
