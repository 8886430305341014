import {
  ANA_LATE,
  buildCareNeed,
  buildEvent,
  buildShift,
  buildUser,
  LUIS,
  LUIS_LATE,
  parseLocal,
} from '@/dev/factories';
import { createRecordingPushGateway } from '@/dev/stand-ins/createRecordingPushGateway';
import { createManualClock } from '@/dev/stand-ins/manualClock';
import { startTestPhone, TEST_NOW, waitUntilIdle } from '@/dev/stand-ins/testPhone';
import { advanceTime, commitAndSync, buildUpsert } from '@/lib/sync/__tests__/helpers';

import { DEBOUNCE_MS } from '../createNotificationService';

export const WEDNESDAY = '2027-03-03';
export const QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };

/** Luis works through "After school" on Wednesday and Thursday, so Ana's "Late" opens a gap. */
export const CARE_ROWS = {
  careNeeds: [buildCareNeed()],
  shiftTypes: [ANA_LATE, LUIS_LATE],
  assignments: [buildShift(LUIS_LATE, WEDNESDAY), buildShift(LUIS_LATE, '2027-03-04')],
};

export const assignLate = (date = WEDNESDAY) =>
  buildUpsert('assignment', buildShift(ANA_LATE, date));

/** Ana's "Dentist" on Wednesday at 10:00, with a reminder at 09:50. */
export const buildRemindedEvent = (overrides = {}) =>
  buildEvent({ reminderMinutes: 10, ...overrides });

export const buildUserWithPrefs = (prefs) =>
  buildUser({ notificationPrefs: { ...buildUser().notificationPrefs, ...prefs } });

export const waitForPause = (phone) => advanceTime(phone, DEBOUNCE_MS);

export const advanceTo = (phone, dateTime) =>
  advanceTime(phone, parseLocal(dateTime) - phone.clock.now());

export async function startNotifiedPhone({
  permission = 'granted',
  now = TEST_NOW,
  clock = createManualClock(now),
  installationId,
  ...options
} = {}) {
  const pushGateway = createRecordingPushGateway(clock, permission, installationId);
  const phone = await startTestPhone({ ...options, clock, adapters: { pushGateway } });
  await waitForPause(phone);
  return phone;
}

export async function commitAndPause(phone, ...edits) {
  await commitAndSync(phone, ...edits);
  await waitForPause(phone);
}

export async function commitAsPartner(phone, ...edits) {
  phone.server.commitEdits(LUIS.id, edits);
  await waitUntilIdle();
  await waitForPause(phone);
}

export function savePrefs(phone, prefs) {
  const { user } = phone.getView();
  const notificationPrefs = { ...user.notificationPrefs, ...prefs };
  return commitAndPause(phone, buildUpsert('profile', { ...user, notificationPrefs }));
}

export const getRecording = (phone) => phone.adapters.pushGateway.recording.getState();
export const listScheduledTimes = (phone) => getRecording(phone).scheduled.map(({ at }) => at);
export const listDeliveredTitles = (phone) =>
  getRecording(phone).delivered.map(({ title }) => title);
