import type { NotificationPermission, PushGateway, PushPayload } from '@/lib/adapters/types';
import type { Instant } from '@/lib/domain/zones';

export interface RecordingPushGateway extends PushGateway {
  scheduled: Map<string, PushPayload & { at: Instant }>;
  delivered: PushPayload[];
}

export function createRecordingPushGateway(): RecordingPushGateway {
  const scheduled: RecordingPushGateway['scheduled'] = new Map();
  const delivered: PushPayload[] = [];
  let permission: NotificationPermission = 'undetermined';

  return {
    scheduled,
    delivered,
    async register() {
      permission = 'granted';
      return 'recording-gateway';
    },
    schedule: async (id, at, title, body, date) =>
      void scheduled.set(id, { at, title, body, date }),
    cancel: async (id) => void scheduled.delete(id),
    send: async (_userId, payload) => void delivered.push(payload),
    getPermission: async () => permission,
    listScheduledIds: async () => Array.from(scheduled.keys()),
    subscribeToTaps: () => () => undefined,
    openSystemSettings: async () => undefined,
  };
}
