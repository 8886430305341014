import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import type { NotificationPermission } from '@/lib/adapters/types';
import type { PermissionPrompt } from '@/lib/stores/createStores';

import { useDialogs } from './useDialogs';

export function useNotificationPermission(): NotificationPermission {
  return useStore(useServices().stores.notifications, (state) => state.permission);
}

interface PermissionOffer {
  /** True until the user answers this offer or the system's prompt, or turns the category off. */
  isOpen: boolean;
  /** Accepting shows the system's prompt. */
  answerOffer(isAccepted: boolean): void;
}

/** The app offers notifications once in each context, and afterwards only in Settings. */
export function usePermissionOffer(prompt: PermissionPrompt): PermissionOffer {
  const { stores, notifications } = useServices();
  const permission = useNotificationPermission();
  const isEnabled = useHouseholdView().user.notificationPrefs[prompt];
  const answeredPrompts = useStore(stores.preferences, (state) => state.answeredPrompts);

  return {
    isOpen: isEnabled && permission === 'undetermined' && !answeredPrompts.includes(prompt),
    answerOffer(isAccepted) {
      stores.preferences.setState({ answeredPrompts: [...answeredPrompts, prompt] });
      if (isAccepted) void notifications.requestPermission();
    },
  };
}

/** Returns the function to call after saving an event of which the viewer gets a reminder. */
export function useReminderPermissionDialog(): () => Promise<void> {
  const { t } = useTranslation();
  const { askConfirmation } = useDialogs();
  const { isOpen, answerOffer } = usePermissionOffer('reminders');

  return async () => {
    if (!isOpen) return;
    const isAccepted = await askConfirmation({
      title: t('notifications.offers.reminders.title'),
      message: t('notifications.offers.reminders.text'),
      confirmLabel: t('notifications.turnOn'),
      cancelLabel: t('notifications.notNow'),
    });
    answerOffer(isAccepted);
  };
}
