import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock, NotificationPermission, PushGateway, PushPayload } from '@/lib/adapters/types';
import { DAY_MS } from '@/lib/domain/dates';
import type { LocalDate } from '@/lib/domain/rows';
import type { Instant } from '@/lib/domain/zones';

export interface RecordedNotification extends PushPayload {
  at: Instant;
}

interface Recording {
  permission: NotificationPermission;
  /** What the user answers to the system's prompt. */
  promptAnswer: 'granted' | 'denied';
  /** Sorted by time. */
  scheduled: (RecordedNotification & { id: string })[];
  delivered: RecordedNotification[];
  channelName: string | null;
  settingsOpenCount: number;
}

export interface RecordingPushGateway extends PushGateway {
  recording: StoreApi<Recording>;
  /** Taps a notification of `date`. Without a subscriber, it is the tap that launches the app. */
  tapNotification(date: LocalDate): void;
}

/** Records each call, and delivers a scheduled notification when `clock` reaches its time. */
export function createRecordingPushGateway(
  clock: Clock,
  permission: NotificationPermission,
  installationId = 'recording-gateway',
): RecordingPushGateway {
  const recording = createStore<Recording>(() => ({
    permission,
    promptAnswer: 'granted',
    scheduled: [],
    delivered: [],
    channelName: null,
    settingsOpenCount: 0,
  }));
  const { getState, setState } = recording;
  let cancelTimer: (() => void) | undefined;
  let tapListener: ((date: LocalDate) => void) | null = null;
  let launchDate: LocalDate | null = null;

  function deliverNotification({ title, body, date }: PushPayload): void {
    if (getState().permission !== 'granted') return;
    setState({ delivered: [...getState().delivered, { title, body, date, at: clock.now() }] });
  }

  function setSchedule(notifications: Recording['scheduled']): void {
    const now = clock.now();
    const scheduled = notifications
      .filter(({ at }) => at > now)
      .sort((first, second) => first.at - second.at);
    setState({ scheduled });
    notifications.filter(({ at }) => at <= now).forEach(deliverNotification);

    cancelTimer?.();
    if (!scheduled[0]) return;
    // `setTimeout` overflows at 25 days.
    const delayMs = Math.min(scheduled[0].at - now, DAY_MS);
    cancelTimer = clock.startTimer(() => setSchedule(getState().scheduled), delayMs);
  }

  const listScheduledExcept = (id: string) => getState().scheduled.filter((item) => item.id !== id);

  return {
    recording,

    async register() {
      if (getState().permission === 'undetermined') {
        setState({ permission: getState().promptAnswer });
      }
      return getState().permission === 'granted' ? installationId : null;
    },

    schedule: async (id, at, title, body, date) =>
      setSchedule([...listScheduledExcept(id), { id, at, title, body, date }]),
    cancel: async (id) => setSchedule(listScheduledExcept(id)),
    send: async (_userId, payload) => deliverNotification(payload),
    cancelAll: async () => setSchedule([]),
    listScheduledIds: async () => getState().scheduled.map(({ id }) => id),
    getPermission: async () => getState().permission,
    setChannelName: async (channelName) => setState({ channelName }),
    openSystemSettings: async () =>
      setState({ settingsOpenCount: getState().settingsOpenCount + 1 }),

    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchDate !== null) listener(launchDate);
      launchDate = null;
      return () => {
        tapListener = null;
      };
    },

    tapNotification(date) {
      if (tapListener) tapListener(date);
      else launchDate = date;
    },
  };
}
