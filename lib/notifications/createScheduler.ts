import type { PushGateway } from '@/lib/adapters/types';
import type { Instant } from '@/lib/domain/zones';

import type { PlannedNotification } from './composeNotifications';
import { MAX_SCHEDULED_COUNT } from './planAlerts';

/** Makes the gateway's schedule equal to `notifications`, which are sorted by time. */
type UpdateSchedule = (notifications: PlannedNotification[], now: Instant) => Promise<void>;

/** The id holds the time and the text, so a changed notification replaces the scheduled one. */
function getScheduledId({ deliverAt, key, title, body }: PlannedNotification): string {
  return `${deliverAt}|${JSON.stringify([key, title, body])}`;
}

/** Android can run an alarm late. Cancelling it then would lose a notification that is due. */
function isDue(id: string, now: Instant): boolean {
  return Number.parseInt(id, 10) <= now;
}

export function createScheduler(gateway: PushGateway): UpdateSchedule {
  // A force-stop on Android removes the alarms but not their ids, so a launch sets each one again.
  let isFirstUpdate = true;

  return async (notifications, now) => {
    const expected = new Map(
      notifications.slice(0, MAX_SCHEDULED_COUNT).map((item) => [getScheduledId(item), item]),
    );
    const scheduledIds = await gateway.listScheduledIds();
    const staleIds = scheduledIds.filter((id) => !expected.has(id) && !isDue(id, now));
    await Promise.all(staleIds.map((id) => gateway.cancel(id)));
    await Promise.all(
      Array.from(expected)
        .filter(([id]) => isFirstUpdate || !scheduledIds.includes(id))
        .map(([id, { deliverAt, title, body, date }]) =>
          gateway.schedule(id, deliverAt, title, body, date),
        ),
    );
    isFirstUpdate = false;
  };
}
