import { restartTestPhone, startTestPhone } from '@/dev/stand-ins/testPhone';
import { getHolidayKey } from '@/lib/stores/createStores';
import {
  listRequests,
  listToasts,
  setConnected,
  startOfflinePhone,
} from '@/lib/sync/__tests__/helpers';

const query = { country: 'ES', region: null, year: 2027, language: 'en' };

async function loadDates(phone, overrides = {}) {
  await phone.services.loadHolidays({ ...query, ...overrides });
  const key = getHolidayKey({ ...query, ...overrides });
  return phone.services.stores.holidays.getState()[key]?.map(({ date }) => date);
}

test('a year is requested once, also by concurrent calls', async () => {
  const phone = await startTestPhone();

  await Promise.all([loadDates(phone), loadDates(phone)]);
  await loadDates(phone);

  expect(listRequests(phone, 'GET /holidays')).toHaveLength(1);
});

test('a loaded year is available offline after a restart', async () => {
  const phone = await startTestPhone();
  await loadDates(phone);
  await setConnected(phone, false);

  const restartedPhone = await restartTestPhone(phone);

  expect(await loadDates(restartedPhone)).toEqual(['2027-01-01', '2027-01-06']);
});

test('a region has its own list', async () => {
  const phone = await startTestPhone();
  await loadDates(phone);

  expect(await loadDates(phone, { region: 'CT' })).toContain('2027-06-24');
});

test('a failure is silent', async () => {
  const phone = await startOfflinePhone();

  expect(await loadDates(phone)).toBeUndefined();
  expect(listToasts(phone)).toEqual([]);
});

test('a year that failed is requested again', async () => {
  const phone = await startOfflinePhone();
  await loadDates(phone);
  await setConnected(phone, true);

  expect(await loadDates(phone)).toContain('2027-01-01');
});
