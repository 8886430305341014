import type { Adapters, Unsubscribe } from '@/lib/adapters/types';
import { createHolidayLoader } from '@/lib/holidays/holidayLoader';
import { createI18n } from '@/lib/i18n';
import { createNotificationService } from '@/lib/notifications/createNotificationService';
import { followLanguage, getLanguage } from '@/lib/preferences/language';
import { persistPreferences } from '@/lib/preferences/persistPreferences';
import type { EditSource, Services } from '@/lib/services';
import { createAccountService } from '@/lib/session/account';
import { createSessionManager } from '@/lib/session/sessionManager';
import { createStores } from '@/lib/stores/createStores';

/** Builds the services. Nothing is read or sent before `start` or `syncNow`. */
export function createServices(adapters: Adapters): Services {
  const stores = createStores();
  const context = { adapters, stores, i18n: createI18n(getLanguage({ adapters, stores })) };
  const sessions = createSessionManager(context);
  const refreshLanguage = followLanguage(context, commitEdits);
  const notifications = createNotificationService(context, commitEdits);
  let preferencesLoad: Promise<void> | undefined;
  let deviceSubscriptions: Unsubscribe[] = [];

  async function commitEdits(source: EditSource): Promise<void> {
    await (await sessions.getSession()).commitEdits(source);
  }

  async function restoreStoredState(): Promise<void> {
    await (preferencesLoad ??= persistPreferences(context));
    await sessions.restoreSession();
  }

  function stop(): void {
    deviceSubscriptions.forEach((unsubscribe) => unsubscribe());
    deviceSubscriptions = [];
    sessions.updateDeviceState({ isActive: false });
    notifications.setActive(false);
  }

  return {
    ...context,
    account: createAccountService(context, sessions),
    notifications,
    commitEdits,
    loadHolidays: createHolidayLoader(context, sessions),
    stop,

    async listHolidayRegions(country) {
      return (await sessions.getSession()).api.listHolidayRegions(country);
    },

    async syncNow() {
      await restoreStoredState();
      await (await sessions.findSession())?.coordinator.requestSync();
    },

    async start() {
      stop();
      sessions.updateDeviceState({ isActive: true });
      deviceSubscriptions = [
        adapters.subscribeToNetwork((isConnected) => sessions.updateDeviceState({ isConnected })),
        adapters.subscribeToForeground((isActive) => {
          sessions.updateDeviceState({ isActive });
          notifications.setActive(isActive);
          // Android does not restart the process when the system's language changes.
          refreshLanguage();
        }),
      ];
      await restoreStoredState();
    },
  };
}
