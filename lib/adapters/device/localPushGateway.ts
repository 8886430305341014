import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { NotificationPermission, PushGateway } from '../types';

const CHANNEL_ID = 'schedule';

export function createLocalPushGateway(generateId: () => string): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Twoshift',
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? generateId() : null;
    },
    async schedule(id, at, title, body, date) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { date } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    async send(_userId, { title, body, date }) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, data: { date } },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    async getPermission(): Promise<NotificationPermission> {
      return (await Notifications.getPermissionsAsync()).status;
    },
    async listScheduledIds() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(
        ({ identifier }) => identifier,
      );
    },
    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(
        ({ notification }) => {
          const date = notification.request.content.data?.date;
          if (typeof date === 'string') listener(date);
        },
      );
      return () => subscription.remove();
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
