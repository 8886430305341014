import { z } from 'zod';

import { systemClock } from '@/lib/adapters/device/systemClock';

import {
  createRecordingPushGateway,
  type RecordingPushGateway,
} from '../stand-ins/createRecordingPushGateway';

const PERMISSION_KEY = 'notificationPermission';
const permissionSchema = z.enum(['undetermined', 'granted', 'denied']).catch('undetermined');

declare global {
  interface Window {
    /** For Playwright and the browser's console. */
    pushGateway: RecordingPushGateway;
  }
}

/** The recording gateway, with a permission that survives a reload as the system's does. */
export function createBrowserPushGateway(): RecordingPushGateway {
  const storedPermission = permissionSchema.parse(localStorage.getItem(PERMISSION_KEY));
  const gateway = createRecordingPushGateway(systemClock, storedPermission);
  gateway.recording.subscribe(({ permission }) => localStorage.setItem(PERMISSION_KEY, permission));
  window.pushGateway = gateway;
  return gateway;
}
