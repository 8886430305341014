import type { ServiceContext, Services } from '@/lib/services';

interface PermissionManager {
  /** Reads the system's permission into the store. Resolves to true when it is granted. */
  refreshPermission(): Promise<boolean>;
  /** Shows the system's prompt if it has not been answered, and stores the profile's `pushToken`. */
  register(): Promise<void>;
}

export function createPermissionManager(
  { adapters, stores, i18n }: ServiceContext,
  commitEdits: Services['commitEdits'],
): PermissionManager {
  const { pushGateway } = adapters;

  return {
    async refreshPermission() {
      const permission = await pushGateway.getPermission();
      stores.notifications.setState({ permission });
      return permission === 'granted';
    },

    async register() {
      // Android shows no prompt before a channel exists.
      await pushGateway.setChannelName(i18n.t('notifications.channelName'));
      const pushToken = await pushGateway.register();
      const { view } = stores.replica.getState();
      if (pushToken === null || view === null || view.user.pushToken === pushToken) return;
      await commitEdits(({ user }) => [
        { entity: 'profile', op: 'upsert', row: { ...user, pushToken } },
      ]);
    },
  };
}
