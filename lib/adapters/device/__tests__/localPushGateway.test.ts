import * as Notifications from 'expo-notifications';

import { createId } from '@/dev/factories';
import { createMemoryStorage } from '@/dev/stand-ins/memoryStorage';

import { createLocalPushGateway } from '../localPushGateway';

jest.mock('react-native', () => ({}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ status: 'granted' }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const createGateway = (storage = createMemoryStorage()) =>
  createLocalPushGateway({ storage, generateId: createId });

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await createGateway().getPermission()).toBe(expected);
});

test('the installation id survives a restart', async () => {
  const storage = createMemoryStorage();
  const firstId = await createGateway(storage).register();

  expect(await createGateway(storage).register()).toBe(firstId);
});

test('the tap that launched the app is reported once', () => {
  const notification = { request: { content: { data: { date: '2027-03-03' } } } };
  Notifications.getLastNotificationResponse.mockReturnValue({ notification });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  createGateway().subscribeToTaps(listener);
  createGateway().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['2027-03-03']]);
});
