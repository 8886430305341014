/** Local notifications only. No device push token is requested, so no vendor is contacted. */
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import { readRecord, writeRecords } from '@/lib/storage/records';

import type { Adapters, NotificationPermission, PushGateway, PushPayload } from '../types';

const CHANNEL_ID = 'schedule';
const INSTALLATION_ID_KEY = 'installationId';

/** Android 13 reports `denied` before its first prompt, so only `canAskAgain` tells them apart. */
function toPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function toContent({ title, body, date }: PushPayload): Notifications.NotificationContentInput {
  return { title, body, data: { date }, sound: true };
}

export function createLocalPushGateway({
  storage,
  generateId,
}: Pick<Adapters, 'storage' | 'generateId'>): PushGateway {
  // Without a handler, an open app shows no notification.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function getInstallationId(): Promise<string> {
    const storedId = await readRecord(storage, INSTALLATION_ID_KEY, z.string());
    if (storedId !== null) return storedId;
    const id = generateId();
    await writeRecords(storage, [[INSTALLATION_ID_KEY, id]]);
    return id;
  }

  return {
    async register() {
      const permission = toPermission(await Notifications.requestPermissionsAsync());
      return permission === 'granted' ? getInstallationId() : null;
    },

    async schedule(id, at, title, body, date) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: toContent({ title, body, date }),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: Notifications.cancelScheduledNotificationAsync,

    async send(_userId, payload) {
      await Notifications.scheduleNotificationAsync({
        content: toContent(payload),
        trigger: { channelId: CHANNEL_ID },
      });
    },

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async setChannelName(name) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },

    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const date = notification.request.content.data?.date;
        if (typeof date === 'string') listener(date);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    openSystemSettings: () => Linking.openSettings(),
  };
}
