/** Reconciles the phone's notifications with the view, one reconciliation at a time. */
import type { PushPayload } from '@/lib/adapters/types';
import type { HouseholdView } from '@/lib/domain/householdView';
import type { Instant } from '@/lib/domain/zones';
import { createFormatter } from '@/lib/formatting/createFormatter';
import type { NotificationService, ServiceContext, Services } from '@/lib/services';
import type { Alert, SessionState } from '@/lib/stores/createStores';
import { createMutex } from '@/lib/sync/mutex';

import { createAlertBacklog } from './alertBacklog';
import { isUnread } from './alerts';
import { createAlertStorage } from './alertStorage';
import { batchAlerts } from './batchAlerts';
import { composeNotifications, type PlannedNotification } from './composeNotifications';
import { createScheduler } from './createScheduler';
import { createPermissionManager } from './permission';
import { planAlerts } from './planAlerts';

/** Waiting for a pause in the edits keeps the work off each tap, and makes one batch of them. */
export const DEBOUNCE_MS = 3000;

function hasHousehold(session: SessionState): boolean {
  return session.status === 'signedIn' && session.user.householdId !== null;
}

export function createNotificationService(
  context: ServiceContext,
  commitEdits: Services['commitEdits'],
): NotificationService {
  const { adapters, stores, i18n } = context;
  const { clock, pushGateway } = adapters;
  const alertStorage = createAlertStorage(context);
  const backlog = createAlertBacklog(adapters);
  const { refreshPermission, register } = createPermissionManager(context, commitEdits);
  const updateSchedule = createScheduler(pushGateway);
  const runExclusive = createMutex();

  let cancelTimer: (() => void) | null = null;
  let isActive = false;
  let hasCheckedToken = false;
  let hasReportedFailure = false;

  /** Never rejects. The next reconciliation repairs the schedule, so the user is told only once. */
  async function runTask(task: () => Promise<unknown>): Promise<void> {
    try {
      await runExclusive(task);
    } catch {
      if (!hasReportedFailure) adapters.showToast({ text: i18n.t('notifications.failed') });
      hasReportedFailure = true;
    }
  }

  function buildNotifications(
    view: HouseholdView,
    alerts: Alert[],
    now: Instant,
  ): PlannedNotification[] {
    const { t, language } = i18n;
    const { uses24HourClock } = adapters.getDeviceLocale();
    const formatter = createFormatter({ t, language, uses24HourClock });
    return composeNotifications(batchAlerts(view, alerts, now), { view, t, formatter });
  }

  async function sendNotifications(userId: string, notifications: PushPayload[]): Promise<void> {
    await pushGateway.setChannelName(i18n.t('notifications.channelName'));
    for (const { title, body, date } of notifications) {
      await pushGateway.send(userId, { title, body, date });
    }
  }

  /** Another phone's token is kept: two phones would overwrite each other's forever. */
  async function storeMissingToken({ user }: HouseholdView): Promise<void> {
    if (hasCheckedToken) return;
    hasCheckedToken = true;
    if (user.pushToken === null) await register();
  }

  async function reconcileView(): Promise<void> {
    const [isGranted, alerts] = await Promise.all([
      refreshPermission(),
      alertStorage.load(),
      backlog.load(),
    ]);
    const { view } = stores.replica.getState();
    if (view === null) return;
    const now = clock.now();
    const { raisedAlerts, removeAlerts } = backlog.peek(now);
    const { delivered, pending } = planAlerts(view, alerts, raisedAlerts, now);
    const notifications = isGranted ? buildNotifications(view, pending, now) : [];
    const isDue = ({ deliverAt }: { deliverAt: Instant }) => deliverAt <= now;

    // When sending fails, the alerts stay in the backlog for the next reconciliation.
    if (isGranted) await sendNotifications(view.user.id, notifications.filter(isDue));
    removeAlerts();

    const markShown = (alert: Alert) =>
      isGranted && isDue(alert) ? { ...alert, isRead: true } : alert;
    const laterNotifications = notifications.filter((notification) => !isDue(notification));
    try {
      await updateSchedule(laterNotifications, now);
    } finally {
      await alertStorage.save([...delivered, ...pending].map(markShown));
      await backlog.save();
    }
    if (isGranted && isActive) await storeMissingToken(view);
  }

  function reconcile(): Promise<void> {
    cancelTimer?.();
    cancelTimer = null;
    return runTask(reconcileView);
  }

  /** The system suspends timers in the background. */
  function requestReconciliation(): void {
    if (stores.replica.getState().view === null) return;
    cancelTimer?.();
    if (isActive) cancelTimer = clock.startTimer(() => void reconcile(), DEBOUNCE_MS);
    else void reconcile();
  }

  function clearNotifications(): void {
    cancelTimer?.();
    cancelTimer = null;
    hasCheckedToken = false;
    void runTask(async () => {
      await Promise.all([pushGateway.cancelAll(), alertStorage.load()]);
      await Promise.all([alertStorage.save([]), backlog.clear()]);
    });
  }

  stores.replica.subscribe((state, previous) => {
    backlog.addUpdate(state, previous);
    if (state.cause === 'pull') void runTask(backlog.save);
    requestReconciliation();
  });
  // Not the view: a phone that has lost its cache has reminders but no view.
  stores.session.subscribe((session, previous) => {
    if (hasHousehold(previous) && !hasHousehold(session)) clearNotifications();
  });
  i18n.on('languageChanged', requestReconciliation);

  return {
    reconcile,

    async requestPermission() {
      await runTask(register);
      await reconcile();
    },

    markAlertsRead: () =>
      runTask(async () => {
        const now = clock.now();
        const alerts = await alertStorage.load();
        await alertStorage.save(
          alerts.map((alert) => (isUnread(alert, now) ? { ...alert, isRead: true } : alert)),
        );
      }),

    setActive(isNowActive) {
      isActive = isNowActive;
      if (isActive) void runTask(() => Promise.all([refreshPermission(), alertStorage.load()]));
      if (isActive || cancelTimer) requestReconciliation();
    },
  };
}
